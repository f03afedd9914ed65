import { useNavigation } from "@react-navigation/native";
import { Keyboard, StyleSheet } from "react-native";

import { typeScale, type Tone } from "@/constants/theme";
import { ChildPage } from "@/src/components/ChildPage";
import { SealedNotice } from "@/src/components/SealedNotice";
import { ActionButton } from "@/src/components/ui/ActionButton";
import { ButtonRow } from "@/src/components/ui/ButtonRow";
import { FormField } from "@/src/components/ui/FormField";
import type { GlyphName } from "@/src/components/ui/Glyph";
import { Notice } from "@/src/components/ui/Notice";
import { TileButton } from "@/src/components/ui/TileButton";
import { letterLengthProblem } from "@/src/domain/inputRules";
import { TEXT_LIMITS } from "@/src/domain/limits";
import type { Postbox } from "@/src/domain/records";
import { isBlank, isTooBigToStore, tidyParagraphs } from "@/src/domain/text";
import { useLeaveGuard } from "@/src/hooks/useLeaveGuard";
import { usePostboxPart } from "@/src/hooks/usePostbox";
import { draftKey } from "@/src/store/persistence/storageKeys";
import { useIsUnreadable } from "@/src/store/persistence/storedRecords";

import { LetterSheet } from "./components/LetterSheet";
import { useDraft } from "./hooks/useDraft";

const PROMPTS: { label: string; icon: GlyphName; tone: Tone; starter: string }[] = [
  {
    label: "A happy memory",
    icon: "emoticon-happy-outline",
    tone: "pine",
    starter: "My happiest memory this year is ",
  },
  {
    label: "My Christmas wish",
    icon: "star-outline",
    tone: "gold",
    starter: "My Christmas wish is ",
  },
];

const TITLE = "My letter";

export function LetterScreen({ postbox }: { postbox: Postbox }) {
  const draft = usePostboxPart(postbox.id, "draft");
  const isUnreadable = useIsUnreadable(draftKey(postbox.id));
  if (isUnreadable) {
    return (
      <ChildPage postbox={postbox} title={TITLE} aboveTabs>
        <Notice message="Your letter could not be read just now. Go back and open your postbox again." />
      </ChildPage>
    );
  }
  if (draft !== undefined && postbox.status === "writing") {
    return <LetterEditor postbox={postbox} saved={draft} />;
  }
  return (
    <ChildPage postbox={postbox} title={TITLE} aboveTabs>
      {draft !== undefined && (
        <>
          <SealedNotice />
          <LetterSheet
            body={tidyParagraphs(draft)}
            nickname={postbox.nickname}
            season={postbox.season}
          />
        </>
      )}
    </ChildPage>
  );
}

function LetterEditor({ postbox, saved }: { postbox: Postbox; saved: string }) {
  const navigation = useNavigation();
  const { text, write, save } = useDraft(postbox.id, saved);
  const cannotBeKept = isTooBigToStore(text, TEXT_LIMITS.letter);
  useLeaveGuard({ hasChanges: cannotBeKept });

  const addStarter = (starter: string) =>
    write(`${isBlank(text) ? "Dear Santa," : text.trimEnd()}\n\n${starter}`);

  const review = () => {
    save();
    Keyboard.dismiss();
    navigation.navigate("Review", { postboxId: postbox.id });
  };

  return (
    <ChildPage
      postbox={postbox}
      title={TITLE}
      aboveTabs
      footer={
        <ActionButton
          label="Review"
          icon="email-outline"
          disabled={cannotBeKept}
          onPress={review}
        />
      }
    >
      <ButtonRow>
        {PROMPTS.map(({ starter, ...chip }) => (
          <TileButton key={starter} {...chip} onPress={() => addStarter(starter)} />
        ))}
      </ButtonRow>
      <FormField
        label="Your letter"
        placeholder="Dear Santa,"
        value={text}
        problem={letterLengthProblem(text)}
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
