import AsyncStorage from "@react-native-async-storage/async-storage";

// In a browser the store is shared with whatever else was served from the same address.
const PREFIX = "santa:";

export const readStored = (key: string) => AsyncStorage.getItem(PREFIX + key);

/** `null` removes the key. */
export const writeStored = (key: string, text: string | null) =>
  text === null ? AsyncStorage.removeItem(PREFIX + key) : AsyncStorage.setItem(PREFIX + key, text);

export async function listStoredKeys() {
  const keys = await AsyncStorage.getAllKeys();
  return keys.filter((key) => key.startsWith(PREFIX)).map((key) => key.slice(PREFIX.length));
}
