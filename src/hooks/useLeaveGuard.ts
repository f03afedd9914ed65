import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { useEffect, useState } from "react";

import { confirmLoss } from "@/src/store/ui/dialogStore";
import { attempt } from "@/src/store/ui/toastStore";

type Options = {
  hasChanges: boolean;
  onDiscard?: () => void;
  /** While set, going back closes a step inside the screen instead of leaving it. */
  closeStep?: () => void;
};

/** Asks before any way of going back drops changes. Returns a way to save and leave. */
export function useLeaveGuard({ hasChanges, onDiscard, closeStep }: Options) {
  const navigation = useNavigation();
  const [isSaved, setIsSaved] = useState(false);

  usePreventRemove(!isSaved && (hasChanges || closeStep !== undefined), async ({ data }) => {
    if (closeStep) return closeStep();
    const message = "Your changes have not been saved.";
    if (!(await confirmLoss("Leave without saving?", message, "Leave", "Keep editing"))) return;
    onDiscard?.();
    navigation.dispatch(data.action);
  });

  useEffect(() => {
    if (isSaved) navigation.goBack();
  }, [isSaved, navigation]);

  return (save: () => void) =>
    attempt(() => {
      if (isSaved) return;
      save();
      setIsSaved(true);
    });
}
