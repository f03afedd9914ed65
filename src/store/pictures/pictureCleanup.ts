/** Deletes a picture once nothing on disk, waiting for the disk or in an editor refers to it. */
import pLimit from "p-limit";

import { isPictureFile, picturesMentionedIn } from "@/src/domain/pictureNames";
import type { Postbox } from "@/src/domain/records";

import { isStorageIntact } from "../persistence/intactStorage";
import {
  canMentionPictures,
  isKeptFor,
  isSetAside,
  keptForKey,
  ownerOf,
} from "../persistence/storageKeys";
import {
  isStored,
  readFromDisk,
  readLatest,
  saveRecords,
  storedKeys,
} from "../persistence/storedRecords";
import {
  discardPictures,
  forgetUndeletedPictures,
  storedPictures,
} from "../persistence/unwantedPictures";
import { useWaitingChanges } from "../persistence/waitingChanges";
import { flushWrites } from "../persistence/writeQueue";

/** Pictures that an open editor has and no record does yet. */
const held = new Set<string>();
/** Pictures that lost a reference, each with the postbox to look for others in. */
const released = new Set<{ picture: string; postboxId: string | null }>();

const oneAtATime = pLimit(1);

const notHeld = (pictures: string[]) => pictures.filter((picture) => !held.has(picture));

/** Of `pictures`, those that no key in scope mentions; undefined while that cannot be known. */
async function unreferenced(pictures: string[], isInScope: (key: string) => boolean) {
  for (;;) {
    if (!(await flushWrites())) return undefined;
    const { revision, waiting } = useWaitingChanges.getState();
    if (waiting.length > 0) continue;
    const left = new Set(pictures);
    for (const key of storedKeys().filter((it) => isInScope(it) && canMentionPictures(it))) {
      const text = left.size > 0 ? await readFromDisk(key) : "";
      if (text === null) return undefined;
      for (const picture of picturesMentionedIn(text)) left.delete(picture);
    }
    // A reference may have moved between keys during the reading.
    if (revision === useWaitingChanges.getState().revision) return notHeld([...left]);
  }
}

async function deleteReleased() {
  const entries = [...released];
  if (entries.length === 0) return discardPictures([]);
  const owners = new Set([undefined, ...entries.map(({ postboxId }) => postboxId)]);
  const unused = await unreferenced(
    entries.map(({ picture }) => picture),
    (key) => owners.has(ownerOf(key)),
  );
  if (!unused) return;
  for (const entry of entries) released.delete(entry);
  await discardPictures(unused);
}

async function sweep() {
  const unused = await unreferenced(await storedPictures(), () => true);
  if (!unused) return;
  // Damaged text could have mentioned any of these, but no picture that is imported later.
  const newCopies = storedKeys().filter(
    (key) => isSetAside(key) && canMentionPictures(key) && !isStored(keptForKey(key)),
  );
  for (const key of newCopies) void saveRecords({ [keptForKey(key)]: unused });
  if (newCopies.length > 0 || unused.length === 0) return;

  // Checking every record is slow, and needed only when there is something to delete.
  const { revision } = useWaitingChanges.getState();
  const isIntact = await isStorageIntact();
  // A repair made during the check would have hidden the damage from it.
  if (revision !== useWaitingChanges.getState().revision) return sweep();
  if (isIntact) await discardPictures(notHeld(unused));
}

export const deleteReleasedPictures = () => oneAtATime(deleteReleased);

/** Removes what an import or a deletion left behind. If the folder will not list, next time. */
export const sweepPictures = () => oneAtATime(sweep).catch(() => undefined);

export const holdPicture = (picture: string) => void held.add(picture);

/** `postboxId` is null for a picture that no postbox's wishes or letters can have. */
export function releasePictures(paths: (string | null)[], postboxId: string | null) {
  const pictures = paths.filter(isPictureFile);
  if (pictures.length === 0) return;
  for (const picture of pictures) {
    held.delete(picture);
    released.add({ picture, postboxId });
  }
  void deleteReleasedPictures();
}

/** For when every picture is about to go. */
export function forgetPictures() {
  held.clear();
  released.clear();
  forgetUndeletedPictures();
}

export async function picturesOwnedBy({ id, photoPath }: Postbox) {
  const keys = storedKeys().filter((key) => ownerOf(key) === id && canMentionPictures(key));
  const texts = await Promise.all(keys.filter((key) => !isKeptFor(key)).map(readLatest));
  const mentioned = picturesMentionedIn(texts.join());
  const dropped = [...released].flatMap((entry) => (entry.postboxId === id ? entry.picture : []));
  return {
    pictures: [...new Set([photoPath, ...mentioned, ...dropped])].filter(isPictureFile),
    // A record that is unreadable or cut short could mention more.
    areAllKnown: texts.every((text) => /]}?$/.test(text?.trimEnd().slice(-2) ?? "")),
  };
}
