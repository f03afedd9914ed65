import type { ReactNode } from "react";
import { StyleSheet, View, type GestureResponderEvent } from "react-native";

import { countsAsPress, noteLift, noteTouch } from "@/src/services/touchService";

// On a phone `timeStamp` is when JavaScript heard of the touch. A browser's click has no other.
const timeOf = (event: GestureResponderEvent) => event.nativeEvent.timestamp ?? event.timeStamp;

function momentOf(event: GestureResponderEvent, { pageX, pageY } = event.nativeEvent) {
  return { pageX, pageY, timeStamp: timeOf(event) };
}

function watch(event: GestureResponderEvent) {
  noteTouch(momentOf(event));
  return false;
}

function watchLift(event: GestureResponderEvent) {
  const [finger] = Array.from(event.nativeEvent.changedTouches);
  if (finger) noteLift(momentOf(event, finger));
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
