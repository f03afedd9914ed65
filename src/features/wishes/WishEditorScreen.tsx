import type { StaticScreenProps } from "@react-navigation/native";
import { StyleSheet } from "react-native";

import { radius, space } from "@/constants/theme";
import { ChildPage } from "@/src/components/ChildPage";
import { ActionButton } from "@/src/components/ui/ActionButton";
import { FormField } from "@/src/components/ui/FormField";
import { Glyph } from "@/src/components/ui/Glyph";
import { InkText } from "@/src/components/ui/InkText";
import { Notice } from "@/src/components/ui/Notice";
import { Tappable } from "@/src/components/ui/Tappable";
import { themed } from "@/src/components/ui/themed";
import type { Postbox, Wish } from "@/src/domain/records";
import { toyOf } from "@/src/domain/toys";
import { usePostbox, usePostboxPart } from "@/src/hooks/usePostbox";

import { PicturePanel } from "./components/PicturePanel";
import { RoomQuestion } from "./components/RoomQuestion";
import { TitleField } from "./components/TitleField";
import { useCutting } from "./hooks/useCutting";
import { useWishForm, type WishTarget } from "./hooks/useWishForm";
import { TrimScreen } from "./TrimScreen";

export function WishEditorScreen({ route: { params } }: StaticScreenProps<WishTarget>) {
  const postbox = usePostbox(params.postboxId);
  const wishes = usePostboxPart(params.postboxId, "wishes");
  return postbox && wishes ? <WishForm postbox={postbox} wishes={wishes} target={params} /> : null;
}

type FormProps = { postbox: Postbox; wishes: Wish[]; target: WishTarget };

function WishForm({ postbox, wishes, target }: FormProps) {
  const styles = useStyles();
  const form = useWishForm(target, wishes);
  const cutting = useCutting(postbox.id, form);
  const { fields, problems, work, original, change } = form;
  const { picturePath, favourite } = fields;

  if (form.roomQuestion) return <RoomQuestion postbox={postbox} {...form.roomQuestion} />;
  if (original.page) {
    return (
      <TrimScreen
        key={original.page.address}
        page={original.page}
        cuts={cutting.cuts}
        work={work}
        wouldBlur={cutting.wouldBlur}
        onPickOriginal={form.pickOriginal}
        onDone={cutting.finish}
        onCutAnother={cutting.cutAnother}
      />
    );
  }
  return (
    <ChildPage
      postbox={postbox}
      title={target.wishId && !form.isNew ? "Change my wish" : "A new wish"}
      footer={<ActionButton label="Save" icon="check" disabled={work.isBusy} onPress={form.save} />}
    >
      {form.hasWaitingPhotos && (
        <Notice
          tone="pine"
          icon="image-outline"
          message="Your pictures are here. Save adds them."
        />
      )}
      <PicturePanel
        wish={{ picturePath, title: fields.title || form.automaticTitle }}
        work={work}
        startsWithToys={target.startWith === "toys" && picturePath === null}
        onPhoto={form.pickPhoto}
        onReplace={form.replacePicture}
        onTrim={cutting.start}
      />
      <TitleField
        typed={fields.title}
        automatic={form.automaticTitle}
        isWorthKeeping={toyOf(picturePath) !== undefined}
        problem={problems.title}
        onType={form.typeTitle}
      />
      <Tappable
        role="checkbox"
        aria-label="Favourite"
        aria-checked={favourite}
        onPress={() => change({ favourite: !favourite })}
        style={styles.favourite}
      >
        <Glyph
          name={favourite ? "star" : "star-outline"}
          ink={favourite ? "gold" : "muted"}
          side={28}
        />
        <InkText look="strong">Favourite</InkText>
      </Tappable>
      <FormField
        label="Note"
        placeholder="Which colour? Why do you love it?"
        value={fields.note}
        problem={problems.note}
        multiline
        onChangeText={(note) => change({ note })}
      />
      <FormField
        label="Link"
        placeholder="A website, for a grown-up to open"
        value={fields.link}
        problem={problems.link}
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        onChangeText={(link) => change({ link })}
      />
    </ChildPage>
  );
}

const useStyles = themed((palette) =>
  StyleSheet.create({
    favourite: {
      flexDirection: "row",
      alignItems: "center",
      gap: space.sm,
      padding: space.md,
      borderRadius: radius.field,
      backgroundColor: palette.card,
    },
  }),
);
