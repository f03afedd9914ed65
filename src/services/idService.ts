import { getRandomValues, randomUUID } from "expo-crypto";
import { customRandom } from "nanoid";

// One case only: ids name files, and not every file system tells cases apart.
const ALPHABET = "0123456789abcdefghijklmnopqrstuvwxyz";

export const newPostboxId = () => randomUUID();

// Phones have no global `crypto`, which plain nanoid would reach for.
export const newId = customRandom(ALPHABET, 20, (count) => getRandomValues(new Uint8Array(count)));
