import { StyleSheet, View } from "react-native";

import { space, tinted } from "@/constants/theme";
import { useSpeech } from "@/src/hooks/useSpeech";
import { retrySaving, useHasUnsavedChanges } from "@/src/hooks/useUnsavedChanges";

import { ActionButton } from "./ui/ActionButton";
import { ButtonRow, rowStyles } from "./ui/ButtonRow";
import { InkText } from "./ui/InkText";
import { themed } from "./ui/themed";

const UNSAVED = "Not saved yet";

/** Every page has a banner, so the app has one voice for them all. */
export function UnsavedSpeech() {
  useSpeech(useHasUnsavedChanges() ? UNSAVED : undefined);
  return null;
}

export function UnsavedBanner() {
  const styles = useStyles();
  const isStuck = useHasUnsavedChanges();
  if (!isStuck) return null;
  return (
    <View style={styles.banner}>
      <ButtonRow>
        <InkText look="strong" role="alert" aria-live="polite" style={rowStyles.grow}>
          {UNSAVED}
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
