import { useIsFocused } from "@react-navigation/native";
import { useEffect, useState, type ReactNode } from "react";
import { Keyboard, StyleSheet, View } from "react-native";

import { ParentUnlockScreen } from "@/src/features/parent/ParentUnlockScreen";
import { enforceParentDeadline, useIsParentMode } from "@/src/store/parentGate";
import { dismissDialog } from "@/src/store/ui/dialogStore";

/** Covers a parent screen while locked. The screen stays mounted, so a form keeps its text. */
export function ParentGuard({ children }: { children: ReactNode }) {
  const isOpen = useIsParentMode();
  const isFocused = useIsFocused();
  const [hasBeenOpen, setHasBeenOpen] = useState(isOpen);
  if (isOpen && !hasBeenOpen) setHasBeenOpen(true);

  useEffect(() => {
    if (!isFocused) return;
    if (isOpen) return enforceParentDeadline();
    Keyboard.dismiss();
    dismissDialog();
  }, [isOpen, isFocused]);

  return (
    <>
      {hasBeenOpen && <View style={isOpen ? styles.shown : styles.hidden}>{children}</View>}
      {!isOpen && <ParentUnlockScreen promptsAtOnce={!hasBeenOpen} />}
    </>
  );
}

const styles = StyleSheet.create({
  shown: { flex: 1 },
  hidden: { display: "none" },
});
