import { StackActions, useNavigation, type StaticScreenProps } from "@react-navigation/native";
import { useState } from "react";

import { ParentPage } from "@/src/components/ParentPage";
import { ActionButton } from "@/src/components/ui/ActionButton";
import { FormField } from "@/src/components/ui/FormField";
import { Notice } from "@/src/components/ui/Notice";
import { isSameNickname } from "@/src/domain/text";
import { usePostbox } from "@/src/hooks/usePostbox";
import { useSingleAction } from "@/src/hooks/useSingleAction";
import { deletePostbox } from "@/src/store/postboxActions";
import { showToast } from "@/src/store/toastStore";

export function DeletePostboxScreen({ route }: StaticScreenProps<{ postboxId: string }>) {
  const { postboxId } = route.params;
  const navigation = useNavigation();
  const nickname = usePostbox(postboxId)?.nickname;
  const [typed, setTyped] = useState("");
  const { run, isBusy } = useSingleAction();
  if (nickname === undefined) return null;

  const remove = async () => {
    if (!(await deletePostbox(postboxId, typed))) return;
    navigation.dispatch(StackActions.popTo("ParentDashboard"));
    showToast("Postbox deleted");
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
        message={`${nickname}'s wishes, pictures, sealed letters and Advent doors will be deleted. This cannot be undone. Type “${nickname}” to go on.`}
      />
      <FormField label="Nickname" value={typed} autoCorrect={false} onChangeText={setTyped} />
    </ParentPage>
  );
}
