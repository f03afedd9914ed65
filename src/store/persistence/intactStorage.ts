import { useFamily } from "../familyStore";
import { decodeLetter, decodePostboxes, decodeText, decodeWishes, type Decoder } from "./decoding";
import { isSetAside, POSTBOXES_KEY, wishesKey } from "./storageKeys";
import { isUnreadable, readFromDisk, storedKeys } from "./storedRecords";

async function isWhole(key: string, decoder: Decoder<unknown>) {
  const text = await readFromDisk(key);
  return text !== null && decodeText(text, decoder).isWhole;
}

/** Whether every record that can refer to a picture is there, readable and undamaged. */
export async function isStorageIntact() {
  if (storedKeys().some((key) => isSetAside(key) || isUnreadable(key))) return false;
  if (!(await isWhole(POSTBOXES_KEY, decodePostboxes))) return false;

  const { postboxes, letterIndex } = useFamily.getState();
  for (const { id, status, season } of postboxes) {
    const hasLetter = letterIndex.some((it) => it.postboxId === id && it.season === season);
    if (status === "sealed" && !hasLetter) return false;
    if (!(await isWhole(wishesKey(id), decodeWishes))) return false;
  }
  for (const { key } of letterIndex) if (!(await isWhole(key, decodeLetter))) return false;
  return true;
}
