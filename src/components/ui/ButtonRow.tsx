import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { space } from "@/constants/theme";

/** Controls side by side, wrapping on a narrow screen or with large text. */
export function ButtonRow({ children }: { children: ReactNode }) {
  return <View style={rowStyles.row}>{children}</View>;
}

export const rowStyles = StyleSheet.create({
  row: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "center",
    gap: space.sm,
  },
  /** For the child that takes the spare width. */
  grow: { flexGrow: 1 },
});
