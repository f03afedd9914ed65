import type { ReactNode } from "react";
import { StyleSheet, View, type GestureResponderEvent } from "react-native";

import { countsAsPress, noteLift, noteTouch } from "@/src/services/touchService";

const momentOf = ({ nativeEvent: { pageX, pageY }, timeStamp }: GestureResponderEvent) => ({
  pageX,
  pageY,
  timeStamp,
});

function watch(event: GestureResponderEvent) {
  noteTouch(momentOf(event));
  return false;
}

function watchLift({ nativeEvent: { changedTouches }, timeStamp }: GestureResponderEvent) {
  const [finger] = Array.from(changedTouches);
  if (finger) noteLift({ pageX: finger.pageX, pageY: finger.pageY, timeStamp });
}

/** Sees each touch begin, before the control under it does. Every window needs one. */
export function TouchWatcher({ children }: { children: ReactNode }) {
  return (
    <View onStartShouldSetResponderCapture={watch} onTouchEnd={watchLift} style={styles.fill}>
      {children}
    </View>
  );
}

/** An `onPress` that ignores the second touch of a double tap. */
export const oncePerTap =
  (action: () => void, repeats?: boolean) => (event?: GestureResponderEvent) => {
    if (countsAsPress(event?.nativeEvent && momentOf(event), repeats)) action();
  };

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
