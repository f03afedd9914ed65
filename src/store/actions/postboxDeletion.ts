/**
 * The list of postboxes cannot be rewritten on a full disk, so a deletion removes the version key
 * with the postbox's own. While that key is missing, a listed postbox with no keys is a deleted one.
 */
import { SCHEMA_VERSION } from "@/src/domain/limits";
import { picturesMentionedIn } from "@/src/domain/pictureNames";
import type { Postbox } from "@/src/domain/records";
import { Refusal } from "@/src/domain/refusal";
import { inSentence, isSameNickname } from "@/src/domain/text";

import { existingPostbox, useFamily } from "../familyStore";
import { askParentAgain } from "../parentGate";
import { deleteRecords } from "../persistence/recordDeletion";
import * as keys from "../persistence/storageKeys";
import * as records from "../persistence/storedRecords";
import { hasUndeletedPictures } from "../persistence/unwantedPictures";
import { useWaitingChanges } from "../persistence/waitingChanges";
import { closeBatch } from "../pictures/photoBatchStore";
import {
  hasPicturesOfUnknownOwner,
  picturesReleasedBy,
  sweepPictures,
} from "../pictures/pictureCleanup";
import { keysWithPictures, picturesUsedBy } from "../pictures/picturesInUse";

export type DeletionResult =
  "deleted" | "nicknameLeft" | "picturesLeft" | "picturesMayBeLeft" | "recordsLeft";

/** Saves the list without the deleted postboxes, and only then puts the version key back. */
export function saveListAfterDeletion(postboxes: Postbox[]) {
  void records.saveRecords({ [keys.POSTBOXES_KEY]: postboxes });
  void records.saveRecords({ [keys.VERSION_KEY]: SCHEMA_VERSION });
}

/** Damaged text cannot be searched for one child, so a copy that could name any child goes too. */
const couldNameAnyChild = (key: string) =>
  keys.ownerOf(key) === undefined && keys.canMentionPictures(key) && key !== keys.POSTBOXES_KEY;

const without = <Value>(record: Record<string, Value>, isGone: (key: string) => boolean) =>
  Object.fromEntries(Object.entries(record).filter(([key]) => !isGone(key)));

function forgetPostbox(postboxId: string) {
  const family = useFamily.getState();
  const postboxes = family.postboxes.filter(({ id }) => id !== postboxId);
  const isOthers = (letter: keys.LetterEntry) => letter.postboxId !== postboxId;
  saveListAfterDeletion(postboxes);
  useFamily.setState({
    postboxes,
    contents: without(family.contents, (id) => id === postboxId),
    letters: without(family.letters, (key) => keys.ownerOf(key) === postboxId),
    letterIndex: family.letterIndex.filter(isOthers),
    unsavedLetters: family.unsavedLetters.filter(isOthers),
    interruptedWish: null,
    interruptedPostbox: null,
  });
}

async function picturesOf(postboxId: string) {
  // What was kept for its damaged records may be another child's.
  const isOwn = (key: string) => keys.ownerOf(key) === postboxId && !keys.isKeptFor(key);
  const stored = await picturesUsedBy(keysWithPictures().filter(isOwn));
  const { contents, interruptedWish, interruptedPostbox } = useFamily.getState();
  const inMemory = [
    existingPostbox(postboxId),
    [interruptedWish, interruptedPostbox].filter((form) => form?.postboxId === postboxId),
    picturesReleasedBy(postboxId),
    stored.areAllKnown ? [] : contents[postboxId]?.wishes,
  ];
  const pictures = new Set([...stored.mentioned, ...picturesMentionedIn(JSON.stringify(inMemory))]);
  return { pictures: [...pictures], areAllKnown: stored.areAllKnown };
}

const protectsPictures = (key: string) =>
  keys.canMentionPictures(key) && (keys.isSetAside(key) || keys.isKeptFor(key));

/** Resolves to false if the parent backed out. */
export async function deletePostbox(
  postboxId: string,
  typedNickname: string,
): Promise<DeletionResult | false> {
  const { nickname } = existingPostbox(postboxId);
  if (!isSameNickname(nickname, typedNickname)) {
    throw new Refusal(`Type ${inSentence(nickname)} to delete this postbox.`);
  }
  records.refuseIfUnreadable(keys.POSTBOXES_KEY);
  if (!(await askParentAgain("Delete this postbox"))) return false;
  closeBatch(postboxId);

  const isToDelete = (key: string) =>
    key === keys.VERSION_KEY || keys.ownerOf(key) === postboxId || couldNameAnyChild(key);
  const { pictures, areAllKnown } = await picturesOf(postboxId);
  const wasDamaged = !areAllKnown || records.storedKeys().filter(protectsPictures).some(isToDelete);
  const haveRecordsGone = await deleteRecords({
    isToDelete,
    deletePictures: pictures,
    onCertain: () => forgetPostbox(postboxId),
  });
  // The pictures of its damaged or unreadable records are among those that no record mentions.
  if (wasDamaged) await sweepPictures();
  if (!haveRecordsGone) return "recordsLeft";
  if (hasUndeletedPictures()) return "picturesLeft";
  if (wasDamaged && (await hasPicturesOfUnknownOwner().catch(() => true)))
    return "picturesMayBeLeft";
  return useWaitingChanges.getState().isStuck ? "nicknameLeft" : "deleted";
}
