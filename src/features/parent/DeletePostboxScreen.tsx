import { StackActions, useNavigation, type StaticScreenProps } from "@react-navigation/native";
import { useState } from "react";

import { ParentPage } from "@/src/components/ParentPage";
import { ActionButton } from "@/src/components/ui/ActionButton";
import { FormField } from "@/src/components/ui/FormField";
import { Notice } from "@/src/components/ui/Notice";
import { inSentence, isSameNickname } from "@/src/domain/text";
import { usePostbox } from "@/src/hooks/usePostbox";
import { useSingleAction } from "@/src/hooks/useSingleAction";
import { deletePostbox, type DeletionResult } from "@/src/store/actions/postboxDeletion";
import { showToast } from "@/src/store/ui/toastStore";

const MESSAGES: Record<DeletionResult, string> = {
  deleted: "Postbox deleted",
  nicknameLeft: "Postbox deleted. Its nickname is erased as soon as the app can save again.",
  picturesLeft: "Postbox deleted. A picture could not be removed yet, so the app will try again.",
  picturesMayBeLeft:
    "Postbox deleted. Some of its pictures may be left until the app can tell them from another postbox's.",
  recordsLeft: "The postbox is not fully deleted yet. The app will try again.",
};

export function DeletePostboxScreen({ route }: StaticScreenProps<{ postboxId: string }>) {
  const { postboxId } = route.params;
  const navigation = useNavigation();
  const nickname = usePostbox(postboxId)?.nickname;
  const [typed, setTyped] = useState("");
  const { run, isBusy } = useSingleAction();
  if (nickname === undefined) return null;

  const remove = async () => {
    const result = await deletePostbox(postboxId, typed);
    if (!result) return;
    navigation.dispatch(StackActions.popTo("ParentDashboard"));
    showToast(MESSAGES[result]);
  };

  return (
    <ParentPage
      title="Delete this postbox?"
      footer={
        <ActionButton
          label="Delete Postbox"
          icon="trash-can-outline"
          tone="berry"
          disabled={isBusy || !isSameNickname(nickname, typed)}
          onPress={() => run(remove)}
        />
      }
    >
      <Notice
        message={`${inSentence(nickname)}'s wishes, pictures, sealed letters and Advent doors will be deleted. This cannot be undone. Type “${inSentence(nickname)}” to go on.`}
      />
      <FormField label="Nickname" value={typed} autoCorrect={false} onChangeText={setTyped} />
    </ParentPage>
  );
}
