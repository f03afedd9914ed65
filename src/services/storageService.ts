import AsyncStorage from "@react-native-async-storage/async-storage";
import { Platform } from "react-native";

// In a browser the store is shared with whatever else was served from the same address.
const PREFIX = "santa:";

// iOS keeps a longer value in a file. Given a short one for that key, it deletes the file before it
// saves its index, and so loses both if that save fails. Spaces after the JSON keep it in its file.
const SHORTEST_IN_FILE = 1025;
const keysInFiles = new Set<string>();

function noteLength(key: string, text: string | null) {
  if (text && text.length >= SHORTEST_IN_FILE && Platform.OS === "ios") keysInFiles.add(key);
}

export async function readStored(key: string) {
  const text = await AsyncStorage.getItem(PREFIX + key);
  noteLength(key, text);
  return text;
}

// iOS changes its index of keys in memory, then saves it. After a save that failed, a retry finds
// nothing left to change and reports success, with the index on disk as it was.
let mayIndexBeUnsaved = false;

async function saveIndex() {
  const key = "santa-index-check";
  await AsyncStorage.setItem(key, "").catch(() => undefined);
  await AsyncStorage.removeItem(key);
}

async function changeStorage(change: Promise<void>) {
  const wasUnsaved = mayIndexBeUnsaved;
  mayIndexBeUnsaved = Platform.OS === "ios";
  await change;
  if (wasUnsaved) await saveIndex();
  mayIndexBeUnsaved = false;
}

export function writeStored(key: string, text: string) {
  noteLength(key, text);
  const padded = keysInFiles.has(key) ? text.padEnd(SHORTEST_IN_FILE) : text;
  return changeStorage(AsyncStorage.setItem(PREFIX + key, padded));
}

/** One transaction on Android, and one save of the index on iOS. */
export async function removeStored(keys: string[]) {
  await changeStorage(AsyncStorage.multiRemove(keys.map((key) => PREFIX + key)));
  for (const key of keys) keysInFiles.delete(key);
}

/** iOS answers with no error for a listed key whose file has gone. No later read can do better. */
export async function hasLostItsValue(key: string) {
  try {
    return (await readStored(key)) === null && (await listStoredKeys()).includes(key);
  } catch {
    return false;
  }
}

export async function listStoredKeys() {
  const keys = await AsyncStorage.getAllKeys();
  return keys.filter((key) => key.startsWith(PREFIX)).map((key) => key.slice(PREFIX.length));
}
