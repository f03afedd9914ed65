import { useIsFocused } from "@react-navigation/native";
import { useState, type ReactNode } from "react";

/** Draws nothing until its screen first shows, so a tab behind the ceremony does not delay it. */
export function OnceSeen({ children }: { children: ReactNode }) {
  const isFocused = useIsFocused();
  const [hasBeenSeen, setHasBeenSeen] = useState(isFocused);
  if (isFocused && !hasBeenSeen) setHasBeenSeen(true);
  return hasBeenSeen ? children : null;
}
