import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { Keyboard, StyleSheet } from "react-native";

import { typeScale, type Tone } from "@/constants/theme";
import { ChildPage } from "@/src/components/ChildPage";
import { ActionButton } from "@/src/components/ui/ActionButton";
import { ButtonRow } from "@/src/components/ui/ButtonRow";
import { FormField, type Caret } from "@/src/components/ui/FormField";
import type { GlyphName } from "@/src/components/ui/Glyph";
import { TileButton } from "@/src/components/ui/TileButton";
import { letterLengthProblem } from "@/src/domain/inputRules";
import { withComposedLetter } from "@/src/domain/letterComposer";
import { GREETING, withStarter, type Starter } from "@/src/domain/letterText";
import type { Postbox } from "@/src/domain/records";
import { openedContents } from "@/src/store/familyStore";
import { showToast } from "@/src/store/ui/toastStore";

import { useDraft } from "../hooks/useDraft";

const CHIPS: { starter: Starter; label: string; icon: GlyphName; tone: Tone }[] = [
  { starter: "memory", label: "A happy\nmemory", icon: "emoticon-happy-outline", tone: "pine" },
  { starter: "wish", label: "My Christmas\nwish", icon: "star-outline", tone: "gold" },
];

export const LETTER_PAGE = { title: "My letter", aboveTabs: true };

export function LetterEditor({ postbox, saved }: { postbox: Postbox; saved: string }) {
  const navigation = useNavigation();
  const { text, write, save } = useDraft(postbox.id, saved);
  const [caret, setCaret] = useState<Caret>();

  const addStarter = (starter: Starter) => {
    const edit = withStarter(text, starter);
    write(edit.text);
    setCaret({ start: edit.cursor, end: edit.cursor });
  };
  const compose = () => {
    const composed = withComposedLetter(text, openedContents(postbox.id).wishes);
    if (composed === text) showToast("It's in your letter already.");
    else write(composed);
    Keyboard.dismiss();
  };
  const review = () => {
    save();
    Keyboard.dismiss();
    navigation.navigate("Review", { postboxId: postbox.id });
  };

  return (
    <ChildPage
      {...LETTER_PAGE}
      postbox={postbox}
      footer={<ActionButton label="Review" icon="email-outline" onPress={review} />}
    >
      <ButtonRow>
        <TileButton label={"Write it\nfor me"} icon="auto-fix" tone="berry" onPress={compose} />
        {CHIPS.map(({ starter, ...chip }) => (
          <TileButton key={starter} {...chip} repeats onPress={() => addStarter(starter)} />
        ))}
      </ButtonRow>
      <FormField
        label="Your letter"
        placeholder={GREETING}
        value={text}
        problem={letterLengthProblem(text)}
        caret={caret}
        multiline
        fills
        onChangeText={write}
        style={styles.paper}
      />
    </ChildPage>
  );
}

const styles = StyleSheet.create({
  paper: { lineHeight: typeScale.letter.lineHeight },
});
