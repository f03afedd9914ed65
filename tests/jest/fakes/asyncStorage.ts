import { diskOperation, isAndroid, phone } from "./phone";

const CURSOR_WINDOW_BYTES = 2 * 2 ** 20;

export const storedBytes = () =>
  [...phone.storage].reduce((sum, [key, text]) => sum + key.length + Buffer.byteLength(text), 0);

export default {
  async getAllKeys() {
    if (phone.unreadableKeys.has("*")) throw new Error("Database Error");
    return [...phone.storage.keys()];
  },

  async getItem(key) {
    phone.storageLog.push({ read: key });
    if (phone.unreadableKeys.has(key)) {
      // iOS gives no error for a listed key whose file is missing: it reads as absent.
      if (!isAndroid && phone.keysThatFailedOnce.has(key)) return null;
      phone.keysThatFailedOnce.add(key);
      throw new Error("Failed to read storage file.");
    }
    const text = phone.storage.get(key) ?? null;
    if (isAndroid && Buffer.byteLength(text ?? "") > CURSOR_WINDOW_BYTES) {
      throw new Error("Row too big to fit into CursorWindow");
    }
    return text;
  },

  async setItem(key, text) {
    diskOperation();
    if (isAndroid && storedBytes() + Buffer.byteLength(text) > phone.databaseCapBytes) {
      throw new Error("database or disk is full (code 13 SQLITE_FULL)");
    }
    phone.storageLog.push({ wrote: key, bytes: Buffer.byteLength(text) });
    phone.storage.set(key, text);
  },

  async removeItem(key) {
    diskOperation();
    phone.storage.delete(key);
  },
};
