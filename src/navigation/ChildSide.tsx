import { useIsFocused } from "@react-navigation/native";
import { useEffect, type ReactNode } from "react";

import { lockParentMode, useIsParentMode } from "@/src/store/parentGate";

/** Ends Parent Mode whenever its screen shows: that is when the device changes hands. */
export function ChildSide({ children }: { children: ReactNode }) {
  const isFocused = useIsFocused();
  const isParentMode = useIsParentMode();
  useEffect(() => {
    if (isFocused && isParentMode) lockParentMode();
  }, [isFocused, isParentMode]);
  return children;
}
