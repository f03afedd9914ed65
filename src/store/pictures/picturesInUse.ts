/** The one answer to "which pictures are in use?", for clean-up, deletions and the backup. */
import { picturesMentionedIn } from "@/src/domain/pictureNames";

import { useFamily } from "../familyStore";
import { isWholeText } from "../persistence/decoding";
import * as keys from "../persistence/storageKeys";
import { isLostLetter, isStored, readLatest, storedKeys } from "../persistence/storedRecords";

/** Every record that can refer to a picture, counting those that should be stored and are not. */
export function keysWithPictures() {
  const { settings, postboxes } = useFamily.getState();
  const stored = storedKeys().filter(keys.canMentionPictures);
  if (!settings.setupComplete) return stored;
  const expected = postboxes.flatMap(({ id, status, season }) => {
    const letter = keys.seasonLettersPrefix(id, season);
    const lacksLetter = status === "sealed" && !stored.some((key) => key.includes(letter));
    return lacksLetter ? [keys.wishesKey(id), letter] : keys.wishesKey(id);
  });
  return [...new Set([keys.POSTBOXES_KEY, ...expected, ...stored])];
}

type Search = { checksForDamage?: boolean; stopsOnceFound?: string[] };

async function searchRecords(inKeys: string[], { checksForDamage, stopsOnceFound }: Search) {
  const mentioned = new Set<string>();
  const unreadKeys: string[] = [];
  const damaged = inKeys.filter(keys.isSetAside);
  let textLength = 0;
  for (const key of inKeys) {
    if (isStored(key) && stopsOnceFound?.every((picture) => mentioned.has(picture))) continue;
    const text = isStored(key) ? await readLatest(key) : null;
    if (text === null) {
      ((await isLostLetter(key)) ? damaged : unreadKeys).push(key);
      continue;
    }
    if (checksForDamage && !isWholeText(key, text)) damaged.push(key);
    for (const picture of picturesMentionedIn(text)) mentioned.add(picture);
    textLength += text.length;
  }
  // Once the sweep has listed what a damaged record could have mentioned, the list speaks for it.
  const damagedKeys = damaged.filter((key) => !isStored(keys.keptForKey(key)));
  const areAllKnown = unreadKeys.length === 0 && damagedKeys.length === 0;
  return { mentioned, areAllKnown, unreadKeys, damagedKeys, textLength };
}

/** What the records mention. Unless `areAllKnown`, they may be using other pictures too. */
export const picturesUsedBy = (inKeys: string[]) =>
  searchRecords(inKeys, { checksForDamage: true });

/**
 * Each of `pictures` is `mentioned` by the records, `unused` or `notKnown`. With `readsAll`,
 * `mentioned` has every picture of theirs, in the order of their keys.
 */
export async function findPictureUse(
  pictures: string[],
  inKeys: string[],
  { readsAll = false } = {},
) {
  const notAmong = (mentioned: Set<string>) => pictures.filter((it) => !mentioned.has(it));
  const quick = await searchRecords(inKeys, readsAll ? {} : { stopsOnceFound: pictures });
  // Checking every record is slow, and matters only for a picture that seems to be unused.
  const found = notAmong(quick.mentioned).length > 0 ? await picturesUsedBy(inKeys) : quick;
  const others = notAmong(found.mentioned);
  return {
    ...found,
    unused: found.areAllKnown ? others : [],
    notKnown: found.areAllKnown ? [] : others,
  };
}
