import { useNavigation, type StaticScreenProps } from "@react-navigation/native";
import { Fragment } from "react";
import { useShallow } from "zustand/react/shallow";

import { NewChristmasOffer } from "@/src/components/NewChristmasOffer";
import { ParentPage } from "@/src/components/ParentPage";
import { PostboxAvatar } from "@/src/components/PostboxAvatar";
import { useStatusLook } from "@/src/components/postboxStatus";
import { ActionButton } from "@/src/components/ui/ActionButton";
import { ButtonRow, rowStyles } from "@/src/components/ui/ButtonRow";
import { WishReading } from "@/src/components/wishes/WishReading";
import { inSentence } from "@/src/domain/text";
import { usePostbox, usePostboxPart } from "@/src/hooks/usePostbox";
import { unlockList } from "@/src/store/actions/postboxActions";
import { lettersOf, useFamily } from "@/src/store/familyStore";
import { attempt, showToast } from "@/src/store/ui/toastStore";

import { letterShelfRows } from "./components/LetterShelf";

export function PostboxDetailScreen({ route }: StaticScreenProps<{ postboxId: string }>) {
  const { postboxId } = route.params;
  const navigation = useNavigation();
  const postbox = usePostbox(postboxId);
  const wishes = usePostboxPart(postboxId, "wishes");
  const letters = useFamily(useShallow((family) => lettersOf(family, postboxId)));
  const status = useStatusLook(postboxId);
  if (!postbox) return null;

  const reopen = () => {
    unlockList(postboxId);
    showToast(
      `${inSentence(postbox.nickname)} can change the list and letter again. The sealed copy is kept.`,
    );
  };

  const above = [
    <Fragment key="actions">
      <NewChristmasOffer />
      {postbox.status === "sealed" && (
        <ActionButton
          label="Unlock List"
          icon="lock-open-variant-outline"
          onPress={() => attempt(reopen)}
        />
      )}
      <ButtonRow>
        <ActionButton
          label="Edit"
          icon="pencil-outline"
          outlined
          onPress={() => navigation.navigate("PostboxForm", { postboxId })}
          style={rowStyles.grow}
        />
        <ActionButton
          label="Delete Postbox"
          icon="trash-can-outline"
          tone="berry"
          outlined
          onPress={() => navigation.navigate("DeletePostbox", { postboxId })}
          style={rowStyles.grow}
        />
      </ButtonRow>
    </Fragment>,
    ...letterShelfRows(letters, (letterKey) => navigation.navigate("SealedLetter", { letterKey })),
  ];

  return (
    <ParentPage
      title={postbox.nickname}
      subtitle={status.label}
      trailing={<PostboxAvatar postbox={postbox} />}
      fixed
    >
      {wishes && <WishReading wishes={wishes} above={above} source={{ postboxId }} isParents />}
    </ParentPage>
  );
}
