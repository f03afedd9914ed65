import AsyncStorage from "@react-native-async-storage/async-storage";
import { Platform } from "react-native";

// In a browser the store is shared with whatever else was served from the same address.
const PREFIX = "santa:";

export const readStored = (key: string) => AsyncStorage.getItem(PREFIX + key);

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

export const writeStored = (key: string, text: string) =>
  changeStorage(AsyncStorage.setItem(PREFIX + key, text));

/** One transaction on Android, and one save of the index on iOS. */
export const removeStored = (keys: string[]) =>
  changeStorage(AsyncStorage.multiRemove(keys.map((key) => PREFIX + key)));

export async function listStoredKeys() {
  const keys = await AsyncStorage.getAllKeys();
  return keys.filter((key) => key.startsWith(PREFIX)).map((key) => key.slice(PREFIX.length));
}
