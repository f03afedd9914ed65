/** The pretend phone behind every fake: what it holds, how it is set up and what goes wrong. */
import { newPhotoState } from "./photoState";

// Set by whoever loads the fakes: Jest, or a run of a release bundle.
export const isAndroid = globalThis.pretendPlatform === "android";

const newPhone = () => ({
  storage: new Map(),
  /** AsyncStorage's own default on Android. */
  databaseCapBytes: 6 * 2 ** 20,
  unreadableKeys: new Set(),
  unreadableOnce: new Set(),
  /** On iOS: changes that are lost with the process, and listed keys whose file has gone. */
  unsavedIndex: new Map(),
  missingValueFiles: new Set(),
  storageLog: [],

  /** Paths start with `documents/` or `cache/`, below a container that iOS can move. */
  files: new Map(),
  folders: new Set(["documents", "cache"]),
  container: "file:///containers/first/",
  openHandles: 0,
  /** Paths that no deletion removes. */
  undeletable: new Set(),

  /** Counts every operation that changes storage or a file. */
  operations: 0,
  /**
   * `{ at, mode }`: the app is "cut off" there, or that step fails "once", or from there on the
   * disk is "broken", or it is "full" and can only delete.
   */
  fault: null,

  hasPasscode: true,
  /** What the person does at each prompt; then "success". */
  unlockAnswers: [],
  prompts: 0,

  ...newPhotoState(),

  hasMail: true,
  mailAnswer: "sent",
  composed: [],
  openedPages: [],
  closePage: null,

  notificationPermission: "undetermined",
  allowsNotifications: true,
  permissionDialogs: 0,
  channels: new Set(),
  scheduled: new Map(),

  haptics: 0,
  appStateListeners: new Set<(state: string) => void>(),
});

export const phone = newPhone();

export const resetPhone = () => Object.assign(phone, newPhone());

export const codedError = (code, message = code) => Object.assign(new Error(message), { code });

export const hasFaultStruck = () => phone.fault !== null && phone.operations > phone.fault.at;

export function diskOperation() {
  const index = phone.operations;
  phone.operations += 1;
  if (!hasFaultStruck() || (phone.fault.mode === "once" && index !== phone.fault.at)) return;
  throw new Error(phone.fault.mode === "full" ? "ENOSPC (No space left on device)" : "I/O error");
}

/** Deleting needs no room. */
export function diskRemoval(path?: string) {
  if (phone.fault?.mode === "full") phone.operations += 1;
  else diskOperation();
  if (phone.undeletable.has(path)) throw new Error("Operation not permitted");
}

export const isCutOff = () => phone.fault?.mode === "cut off" && phone.operations >= phone.fault.at;

export function failAfter(operations, mode) {
  phone.fault = { at: phone.operations + operations, mode };
}

export function setAppState(...states) {
  for (const state of states) for (const listener of [...phone.appStateListeners]) listener(state);
}

/** Android pauses the activity for a system sheet. The answer comes before `active` on both. */
export async function systemSheet(answer, iosState = "inactive") {
  const state = isAndroid ? "background" : iosState;
  if (state) setAppState(state);
  try {
    return await answer();
  } finally {
    if (state) setImmediate(() => setAppState("active"));
  }
}
