import { Modal, ScrollView, StyleSheet, useWindowDimensions } from "react-native";
import { Dialog } from "react-native-paper";

import { radius, size, space } from "@/constants/theme";
import { dismissDialog, useDialog } from "@/src/store/ui/dialogStore";

import { ActionButton } from "./ui/ActionButton";
import { InkText } from "./ui/InkText";
import { themed, usePalette } from "./ui/themed";
import { oncePerTap, TouchWatcher } from "./ui/touches";

export function DialogHost() {
  const styles = useStyles();
  const { scrim } = usePalette();
  const open = useDialog((dialog) => dialog.open);
  const window = useWindowDimensions();
  // Not a percentage: on iOS, Paper would take it of the dialog's own height.
  const box = {
    width: Math.min(size.dialog, window.width - 2 * space.lg),
    maxHeight: window.height * 0.8,
  };
  if (!open) return null;
  return (
    // The system's modal keeps screen readers and the keyboard inside the dialog.
    <Modal transparent statusBarTranslucent aria-label={open.title} onRequestClose={dismissDialog}>
      <TouchWatcher>
        <Dialog
          visible
          theme={{ colors: { backdrop: scrim } }}
          onDismiss={oncePerTap(dismissDialog)}
          style={[styles.dialog, box]}
        >
          <ScrollView style={styles.scroller} contentContainerStyle={styles.content}>
            {open.illustration}
            <InkText look="title" role="heading" centred>
              {open.title}
            </InkText>
            {open.message !== undefined && (
              <InkText look="letter" centred>
                {open.message}
              </InkText>
            )}
            {open.choices.map(({ label, icon, isDestructive }, index) => (
              <ActionButton
                key={label}
                label={label}
                icon={icon}
                tone={isDestructive ? "berry" : "primary"}
                outlined={index > 0 || !open.advisesFirstChoice}
                onPress={() => open.answer(index)}
                style={styles.button}
              />
            ))}
            <ActionButton
              label={open.dismissLabel}
              icon={open.dismissIcon}
              outlined={open.advisesFirstChoice}
              onPress={dismissDialog}
              style={styles.button}
            />
          </ScrollView>
        </Dialog>
      </TouchWatcher>
    </Modal>
  );
}

const useStyles = themed((palette) =>
  StyleSheet.create({
    dialog: {
      alignSelf: "center",
      marginHorizontal: 0,
      borderRadius: radius.button,
      backgroundColor: palette.card,
    },
    scroller: { marginTop: 0 },
    content: { alignItems: "center", gap: space.md, padding: space.lg },
    button: { alignSelf: "stretch" },
  }),
);
