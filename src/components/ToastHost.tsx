import { StyleSheet, View } from "react-native";
import { Snackbar } from "react-native-paper";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { radius, size, space } from "@/constants/theme";
import { hideToast, useToast } from "@/src/store/ui/toastStore";

import { SpokenText } from "./ui/SpokenText";
import { themed } from "./ui/themed";

const readingTime = (message: string) => 3_000 + message.length * 50;

/** Untouchable, and between the header's buttons: never under the keyboard or over Back or Lock. */
export function ToastHost() {
  const styles = useStyles();
  const { message, serial } = useToast();
  const position = { top: useSafeAreaInsets().top };
  if (message === null) return null;
  return (
    <View style={[styles.host, position]}>
      <Snackbar
        key={serial}
        visible
        duration={readingTime(message)}
        onDismiss={hideToast}
        // Or Android could say it twice.
        accessibilityLiveRegion="none"
        wrapperStyle={styles.wrapper}
        style={styles.toast}
      >
        <SpokenText ink="page" role="alert">
          {message}
        </SpokenText>
      </Snackbar>
    </View>
  );
}

const useStyles = themed((palette) =>
  StyleSheet.create({
    host: {
      position: "absolute",
      left: size.touch + space.lg,
      right: size.touch + space.lg,
      alignItems: "center",
      pointerEvents: "none",
    },
    wrapper: { position: "relative", maxWidth: size.dialog, paddingBottom: 0 },
    toast: { borderRadius: radius.field, backgroundColor: palette.text },
  }),
);
