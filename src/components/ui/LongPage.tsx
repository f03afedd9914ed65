import type { ReactElement } from "react";
import { FlatList, StyleSheet } from "react-native";

import { space } from "@/constants/theme";

import { columnStyles } from "./ScrollArea";

/** A page of keyed rows, of which only those on or beside the screen are drawn. */
export function LongPage({ rows }: { rows: ReactElement[] }) {
  return (
    <FlatList
      data={rows}
      renderItem={({ item }) => item}
      initialNumToRender={5}
      maxToRenderPerBatch={4}
      windowSize={3}
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[columnStyles.column, styles.page]}
    />
  );
}

const styles = StyleSheet.create({
  page: { padding: space.lg },
});
