import { useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import type { Extent } from "@/src/domain/pictureTrim";

/** Fills the page, and draws its content once its size is known. */
export function MeasuredArea({ children }: { children: (area: Extent) => ReactNode }) {
  const [area, setArea] = useState<Extent>();
  return (
    <View
      style={styles.area}
      onLayout={({ nativeEvent: { layout } }) => layout.height > 0 && setArea(layout)}
    >
      {area && children(area)}
    </View>
  );
}

const styles = StyleSheet.create({
  area: { flex: 1, overflow: "hidden" },
});
