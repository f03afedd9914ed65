import type { ComponentRef } from "react";
import type { TextInput } from "react-native";

/** A phone's field scrolls to a selection that is set for it, with or without the focus. */
export const scrollToCaret = (input: ComponentRef<typeof TextInput>, start: number, end: number) =>
  input.setSelection(start, end);
