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
import { withComposedLetter, withStarter } from "@/src/domain/letters/composer";
import { GREETING, type Starter } from "@/src/domain/letters/starters";
import type { Draft, Postbox } from "@/src/domain/records";
import { useToday } from "@/src/store/todayStore";
import { showToast } from "@/src/store/ui/toastStore";

import { useDraft } from "../hooks/useDraft";

const CHIPS: { starter: Starter; label: string; icon: GlyphName; tone: Tone }[] = [
  { starter: "memory", label: "A happy\nmemory", icon: "emoticon-happy-outline", tone: "pine" },
  { starter: "wish", label: "My Christmas\nwish", icon: "star-outline", tone: "gold" },
];

export const LETTER_PAGE = { title: "My letter", aboveTabs: true };

export function LetterEditor({ postbox, saved }: { postbox: Postbox; saved: Draft | null }) {
  const navigation = useNavigation();
  const today = useToday();
  const { draft, wishes, write, type, save } = useDraft(postbox, saved);
  const [caret, setCaret] = useState<Caret>();

  const addStarter = (starter: Starter) => {
    const added = withStarter(draft, starter, postbox.nickname);
    write(added.draft);
    setCaret({ start: added.cursor, end: added.cursor });
  };
  const compose = () => {
    const added = withComposedLetter(draft, postbox, wishes, today);
    Keyboard.dismiss();
    if (added.draft.body === draft.body) return showToast("It's in your letter already.");
    write(added.draft);
    setCaret({ start: added.cursor, end: added.cursor, withoutKeyboard: true });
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
        value={draft.body}
        problem={letterLengthProblem(draft.body)}
        caret={caret}
        multiline
        fills
        onChangeText={type}
        style={styles.paper}
      />
    </ChildPage>
  );
}

const styles = StyleSheet.create({
  paper: { lineHeight: typeScale.letter.lineHeight },
});
