import { keptLetterOf, useFamily } from "../familyStore";
import { decodeLetter, decodePostboxes, decodeText, decodeWishes, type Decoder } from "./decoding";
import { POSTBOXES_KEY, wishesKey } from "./storageKeys";
import { readFromDisk } from "./storedRecords";

async function isWhole(key: string, decoder: Decoder<unknown>) {
  const text = await readFromDisk(key);
  return text !== null && decodeText(text, decoder).isWhole;
}

/** Whether every record that can refer to a picture is there, readable and undamaged. */
export async function isStorageIntact() {
  if (!(await isWhole(POSTBOXES_KEY, decodePostboxes))) return false;

  const family = useFamily.getState();
  for (const postbox of family.postboxes) {
    if (postbox.status === "sealed" && !keptLetterOf(family, postbox)) return false;
    if (!(await isWhole(wishesKey(postbox.id), decodeWishes))) return false;
  }
  for (const { key } of family.letterIndex) if (!(await isWhole(key, decodeLetter))) return false;
  return true;
}
