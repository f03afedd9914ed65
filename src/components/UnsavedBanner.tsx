import { StyleSheet, View } from "react-native";

import { space, tinted } from "@/constants/theme";
import { retrySaving, useHasUnsavedChanges } from "@/src/hooks/useUnsavedChanges";

import { ActionButton } from "./ui/ActionButton";
import { ButtonRow, rowStyles } from "./ui/ButtonRow";
import { InkText } from "./ui/InkText";
import { themed } from "./ui/themed";

export function UnsavedBanner() {
  const styles = useStyles();
  const isStuck = useHasUnsavedChanges();
  if (!isStuck) return null;
  return (
    <View style={styles.banner}>
      <ButtonRow>
        <InkText look="strong" role="alert" aria-live="polite" style={rowStyles.grow}>
          Not saved yet
        </InkText>
        <ActionButton
          label="Try again"
          icon="refresh"
          tone="berry"
          outlined
          onPress={retrySaving}
        />
      </ButtonRow>
    </View>
  );
}

const useStyles = themed((palette) =>
  StyleSheet.create({
    banner: {
      paddingHorizontal: space.lg,
      paddingVertical: space.sm,
      backgroundColor: tinted(palette.berry),
    },
  }),
);
