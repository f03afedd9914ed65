import { AppState, Platform, type AppStateStatus } from "react-native";

let ownSheet: object | null = null;

/**
 * Runs a call that covers the app with a system sheet: the unlock prompt, the picker or a
 * permission dialog. Android reports these as the background, though the parent has not left.
 */
export async function behindOwnSheet<Result>(open: () => Promise<Result>) {
  const sheet = {};
  ownSheet = sheet;
  try {
    return await open();
  } finally {
    if (ownSheet === sheet) ownSheet = null;
  }
}

function onStatus(listener: (status: AppStateStatus) => void) {
  const subscription = AppState.addEventListener("change", listener);
  return () => subscription.remove();
}

export const onForeground = (listener: () => void) =>
  onStatus((status) => status === "active" && listener());

/** The app may be closed from here on without another word. */
export const onLosingFocus = (listener: () => void) =>
  onStatus((status) => status !== "active" && listener());

/** The person has gone to another app or put the device to sleep. */
export function onLeavingApp(listener: () => void) {
  // A sheet's promise can be stranded, so its excuse also ends with a return or a new activity.
  ownSheet = null;
  return onStatus((status) => {
    if (status === "active") ownSheet = null;
    if (status === "background" && !(Platform.OS === "android" && ownSheet)) listener();
  });
}
