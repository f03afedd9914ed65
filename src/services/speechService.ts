import { AccessibilityInfo } from "react-native";

/** Has a screen reader, if one is on, say this after whatever it is saying now. */
export const speak = (words: string) =>
  AccessibilityInfo.announceForAccessibilityWithOptions(words, { queue: true });
