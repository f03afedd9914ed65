import { useState, type ReactNode } from "react";
import { StyleSheet } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";

import type { Extent } from "@/src/domain/pictureTrim";

/** Fills the page, and draws its content once its size is known. */
export function GestureArea({ children }: { children: (area: Extent) => ReactNode }) {
  const [area, setArea] = useState<Extent>();
  return (
    <GestureHandlerRootView
      style={styles.area}
      onLayout={({ nativeEvent: { layout } }) => layout.height > 0 && setArea(layout)}
    >
      {area && children(area)}
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  area: { flex: 1, overflow: "hidden" },
});
