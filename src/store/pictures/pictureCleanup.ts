/** Deletes a picture once nothing on disk, waiting for the disk or in an editor refers to it. */
import pLimit from "p-limit";

import { isPictureFile } from "@/src/domain/pictureNames";

import { findPictureUse, keysWithPictures } from "./picturesInUse";
import * as keys from "../persistence/storageKeys";
import { isStored, saveRecords } from "../persistence/storedRecords";
import {
  discardPictures,
  forgetUndeletedPictures,
  storedPictures,
} from "../persistence/unwantedPictures";
import { useWaitingChanges, waitingWrites } from "../persistence/waitingChanges";
import { flushWrites } from "../persistence/writeQueue";

/** Pictures that an open editor has and no record does yet. */
const held = new Set<string>();
const importedSinceLaunch = new Set<string>();
/** Pictures that lost a reference, each with the postbox to look for others in. */
const released = new Set<{ picture: string; postboxId: string | null }>();

let isSweepUnfinished = false;

const oneAtATime = pLimit(1);

const notHeld = (pictures: string[]) => pictures.filter((picture) => !held.has(picture));

const releasedPictures = () => Array.from(released, ({ picture }) => picture);

/** On a full disk, Delete Postbox's last two writes may be waiting for the room of its pictures. */
function isOnlyDeletionWaiting() {
  const waiting = waitingWrites().map(({ key }) => key);
  return (
    waiting.includes(keys.VERSION_KEY) &&
    waiting.every((key) => key === keys.VERSION_KEY || key === keys.POSTBOXES_KEY)
  );
}

/** An answer that a relaunch cannot change; undefined while the disk lacks a change. */
async function findSavedUse(pictures: string[], isInScope: (key: string) => boolean) {
  for (;;) {
    const isSaved = await flushWrites();
    if (!isSaved && !isOnlyDeletionWaiting()) return undefined;
    const { revision, waiting } = useWaitingChanges.getState();
    if (isSaved && waiting.length > 0) continue;
    // The list on disk may still have a photo that was replaced since.
    if (!isSaved && releasedPictures().some((it) => pictures.includes(it))) return undefined;
    const use = await findPictureUse(pictures, keysWithPictures().filter(isInScope));
    // A reference may have moved between keys during the reading.
    if (revision === useWaitingChanges.getState().revision) return use;
  }
}

async function sweep(): Promise<void> {
  // Pictures with no records at all may be half of a restore.
  if (!isStored(keys.POSTBOXES_KEY)) return;
  isSweepUnfinished = true;
  const use = await findSavedUse(await storedPictures(), () => true);
  if (!use || use.unreadKeys.length > 0) return;
  if (use.areAllKnown) {
    isSweepUnfinished = false;
    return discardPictures(notHeld(use.unused));
  }
  // What was damaged could have mentioned any of these, but no picture that is imported later.
  const kept = use.notKnown.filter((picture) => !importedSinceLaunch.has(picture));
  const stillThere = keysWithPictures().filter((key) => use.damagedKeys.includes(key));
  for (const key of stillThere) void saveRecords({ [keys.keptForKey(key)]: kept });
  return sweep();
}

async function deleteReleased() {
  const entries = [...released];
  if (entries.length === 0) return discardPictures([]);
  const owners = new Set([undefined, ...entries.map(({ postboxId }) => postboxId)]);
  const use = await findSavedUse(releasedPictures(), (key) => owners.has(keys.ownerOf(key)));
  if (!use) return;
  for (const entry of entries) if (!use.notKnown.includes(entry.picture)) released.delete(entry);
  await discardPictures(notHeld(use.unused));
  if (use.damagedKeys.length > 0) void sweepPictures();
}

export const deleteReleasedPictures = () => oneAtATime(deleteReleased);

/** Removes what an import or a deletion left behind. If the folder will not list, next time. */
export const sweepPictures = () => oneAtATime(sweep).catch(() => undefined);

/** For when what could not be read, saved or deleted before may work. */
export function retryPictureCleanup() {
  void deleteReleasedPictures();
  if (isSweepUnfinished) void sweepPictures();
}

export function holdPicture(picture: string) {
  held.add(picture);
  importedSinceLaunch.add(picture);
}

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

export const picturesReleasedBy = (postboxId: string) =>
  [...released].flatMap((entry) => (entry.postboxId === postboxId ? entry.picture : []));

/** Whether any picture stays only because a damaged or unreadable record may be using it. */
export async function hasPicturesOfUnknownOwner() {
  const records = keysWithPictures().filter((key) => !keys.isKeptFor(key));
  const { unused, notKnown } = await findPictureUse(notHeld(await storedPictures()), records);
  return unused.length > 0 || notKnown.length > 0;
}
