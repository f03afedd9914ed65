import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { radius, space } from "@/constants/theme";

import { InkText } from "./InkText";
import { themed } from "./themed";

/** A section of a page, on a card. */
export function Panel({ title, children }: { title?: string; children: ReactNode }) {
  const styles = useStyles();
  return (
    <View style={styles.panel}>
      {title !== undefined && (
        <InkText look="strong" role="heading">
          {title}
        </InkText>
      )}
      {children}
    </View>
  );
}

const useStyles = themed((palette) =>
  StyleSheet.create({
    panel: {
      gap: space.sm,
      padding: space.md,
      borderRadius: radius.panel,
      backgroundColor: palette.card,
    },
  }),
);
