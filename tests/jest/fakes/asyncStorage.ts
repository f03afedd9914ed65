/**
 * Android is a database with transactions. iOS keeps long values in files, and the rest in an index
 * that it changes in memory and then saves. This follows the patched iOS code, in which a read that
 * fails does not drop its key.
 */
import type Library from "@react-native-async-storage/async-storage";

import type { Faked } from "./faked";
import { diskOperation, diskRemoval, isAndroid, isCutOff, phone } from "./phone";

const CURSOR_WINDOW_BYTES = 2 * 2 ** 20;
const LONGEST_IN_INDEX = 1024;

export const storedBytes = () =>
  [...phone.storage].reduce((sum, [key, text]) => sum + key.length + Buffer.byteLength(text), 0);

const current = (key: string): string | null =>
  (phone.unsavedIndex.has(key) ? phone.unsavedIndex : phone.storage).get(key) ?? null;

const isInFile = (text: string | null | undefined) => (text?.length ?? 0) > LONGEST_IN_INDEX;

function dropFileOf(key: string) {
  if (!isAndroid && isInFile(phone.storage.get(key))) phone.missingValueFiles.add(key);
}

function store(key: string, text: string | null) {
  phone.missingValueFiles.delete(key);
  if (text === null) phone.storage.delete(key);
  else phone.storage.set(key, text);
}

/** A process that is cut off makes no call at all. One that lives keeps its index in memory. */
function changeIndex(changes: [string, string | null][], save: () => void) {
  if (isAndroid || isCutOff()) save();
  for (const [key, text] of changes) {
    if (!isInFile(text)) dropFileOf(key);
    phone.unsavedIndex.set(key, text);
  }
  if (!isAndroid) save();
  for (const [key, text] of phone.unsavedIndex) store(key, text);
  phone.unsavedIndex.clear();
}

const asyncStorage = {
  async getAllKeys() {
    if (phone.unreadableKeys.has("*")) throw new Error("Database Error");
    const keys = new Set<string>([...phone.storage.keys(), ...phone.unsavedIndex.keys()]);
    return [...keys].filter((key) => current(key) !== null);
  },

  async getItem(key: string) {
    phone.storageLog.push({ read: key });
    if (phone.unreadableKeys.has(key) || phone.unreadableOnce.delete(key)) {
      throw new Error("Failed to read storage file.");
    }
    // iOS gives no error for a listed key whose file is missing: it reads as absent.
    if (phone.missingValueFiles.has(key) && !phone.unsavedIndex.has(key)) return null;
    const text = current(key);
    if (isAndroid && Buffer.byteLength(text ?? "") > CURSOR_WINDOW_BYTES) {
      throw new Error("Row too big to fit into CursorWindow");
    }
    return text;
  },

  async setItem(key: string, text: string) {
    const bytes = Buffer.byteLength(text);
    if (isAndroid && storedBytes() + bytes > phone.databaseCapBytes) {
      throw new Error("database or disk is full (code 13 SQLITE_FULL)");
    }
    const goesInFile = !isAndroid && isInFile(text);
    if (goesInFile) diskOperation();
    // Where the index already points to the file, it is not saved again.
    if (!goesInFile || !isInFile(current(key))) changeIndex([[key, text]], diskOperation);
    else if (phone.unsavedIndex.has(key)) phone.unsavedIndex.set(key, text);
    else store(key, text);
    phone.storageLog.push({ wrote: key, bytes });
  },

  async multiRemove(keys: readonly string[]) {
    const present = keys.filter((key) => current(key) !== null);
    if (present.length === 0 && !isCutOff()) return;
    changeIndex(
      present.map((key) => [key, null]),
      diskRemoval,
    );
  },

  removeItem: (key: string): Promise<void> => asyncStorage.multiRemove([key]),
} satisfies Faked<typeof Library>;

export default asyncStorage;
