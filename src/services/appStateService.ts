import { AppState, Platform, type AppStateStatus } from "react-native";

function onStatus(listener: (status: AppStateStatus) => void) {
  const subscription = AppState.addEventListener("change", listener);
  return () => subscription.remove();
}

export const onForeground = (listener: () => void) =>
  onStatus((status) => status === "active" && listener());

/** The app may be closed from here on without another word. */
export const onLosingFocus = (listener: () => void) =>
  onStatus((status) => status !== "active" && listener());

let ownSheet: object | null = null;

/**
 * Runs a call that covers the app with a system sheet: the unlock prompt, the picker or a
 * permission dialog. Android reports these as the background, though the parent has not left.
 */
export async function behindOwnSheet<Result>(open: () => Promise<Result>) {
  const sheet = {};
  const close = () => {
    stopWatching();
    if (ownSheet === sheet) ownSheet = null;
  };
  // Its promise can be stranded, so a return to the app also counts as its end.
  const stopWatching = onForeground(close);
  ownSheet = sheet;
  try {
    return await open();
  } finally {
    close();
  }
}

/** For a new Android activity, which never hears from a sheet that the last one opened. */
export function forgetOwnSheet() {
  ownSheet = null;
}

/** The person has gone to another app or put the device to sleep. */
export const onLeavingApp = (listener: () => void) =>
  onStatus((status) => {
    if (status === "background" && !(Platform.OS === "android" && ownSheet)) listener();
  });
