/** Takes changes to disk strictly in order, and each one wholly or not at all. */
import pLimit from "p-limit";

import { Refusal } from "@/src/domain/refusal";
import { listStoredKeys, removeStored, writeStored } from "@/src/services/storageService";

import { JOURNAL_KEY, POSTBOXES_KEY, VERSION_KEY } from "./storageKeys";
import { discardPictures } from "./unwantedPictures";
import { useWaitingChanges, waitingWrites, type Change } from "./waitingChanges";

const oneAtATime = pLimit(1);

const queue = () => useWaitingChanges.getState();

const succeeds = (work: Promise<unknown>) =>
  work.then(
    () => true,
    () => false,
  );

const hasSeveralSteps = ({ writes, deletePictures }: Change) =>
  writes.length > 1 || deletePictures.length > 0;

const writeJournal = ({ writes, deletePictures }: Change) =>
  writeStored(JOURNAL_KEY, JSON.stringify({ writes, deletePictures }));

/** A change of several steps is written whole to the journal first, for launch to finish. */
async function apply(change: Change) {
  if (hasSeveralSteps(change) && !queue().isFirstInJournal) {
    await writeJournal(change);
    useWaitingChanges.setState({ isFirstInJournal: true });
  }
  // What is removed goes first, to make room.
  const removed = change.writes.filter(({ text }) => text === null).map(({ key }) => key);
  if (removed.length > 0) await removeStored(removed);
  if (change.deletePictures.length > 0) await discardPictures(change.deletePictures);
  for (const { key, text } of change.writes) if (text !== null) await writeStored(key, text);
  if (queue().isFirstInJournal) await removeStored([JOURNAL_KEY]);
}

async function drain() {
  for (let change = queue().waiting[0]; change; change = queue().waiting[0]) {
    const isWritten = await succeeds(apply(change));
    // A change that was replaced meanwhile has left the queue, and holds nothing up.
    if (queue().waiting[0] !== change) continue;
    if (!isWritten) break;
    useWaitingChanges.setState({ waiting: queue().waiting.slice(1), isFirstInJournal: false });
    change.onWritten?.();
  }
  const isStuck = queue().waiting.length > 0;
  if (isStuck !== queue().isStuck) useWaitingChanges.setState({ isStuck });
  return !isStuck;
}

/** Writes whatever is waiting. Resolves to whether all of it is now on disk. */
export const flushWrites = () => oneAtATime(drain);

function setWaiting(waiting: Change[], isFirstInJournal = queue().isFirstInJournal) {
  useWaitingChanges.setState({ waiting, isFirstInJournal, revision: queue().revision + 1 });
}

const soleKeyOf = (change: Change | undefined) =>
  change && !hasSeveralSteps(change) && !change.onWritten ? change.writes[0]?.key : undefined;

export function queueChange(change: Change) {
  const { waiting, isFirstInJournal } = queue();
  const key = soleKeyOf(change);
  const last = isFirstInJournal && waiting.length === 1 ? undefined : waiting.at(-1);
  // Autosaves on a full disk would otherwise build up.
  const supersedesLast = key !== undefined && key === soleKeyOf(last);
  setWaiting([...(supersedesLast ? waiting.slice(0, -1) : waiting), change]);
  return flushWrites();
}

/** For launch, with nothing else waiting. */
export function queueFromJournal(change: Change) {
  setWaiting([change], true);
  return flushWrites();
}

export type Deletion = {
  isToDelete: (key: string) => boolean;
  deletePictures: string[];
  /** Called as soon as no relaunch can undo it. */
  onCertain: () => void;
};

/** Whether finishing `change` at a later launch would still do anything for those who stay. */
const outlives = (change: Change, { isToDelete }: Deletion) =>
  change.writes.some(({ key }) => !isToDelete(key) && key !== POSTBOXES_KEY && key !== VERSION_KEY);

/** iOS can fail only at saving its index, when the values are already past bringing back. */
async function haveLeftIndex(keys: string[]) {
  const listed = await listStoredKeys().catch(() => keys);
  return keys.every((key) => !listed.includes(key));
}

const waitingAfter = ({ isToDelete }: Deletion) =>
  queue()
    .waiting.map((change) => ({
      ...change,
      writes: change.writes.filter(({ key }) => !isToDelete(key)),
    }))
    .filter(({ writes }) => writes.length > 0);

/** One call removes every key, so it is whole without a journal. */
async function deleteWithoutRoom(deletion: Deletion, toDelete: string[], keepsJournal: boolean) {
  const staysInJournal =
    keepsJournal &&
    queue().waiting[0]?.writes.some(({ key, text }) => text && deletion.isToDelete(key));
  const keys = keepsJournal ? toDelete : [JOURNAL_KEY, ...toDelete];
  const haveGone = await succeeds(removeStored(keys));
  if (!haveGone && !(await haveLeftIndex(toDelete))) {
    throw new Refusal("It could not be deleted. Please try again.");
  }
  // Any later write saves the index, perhaps in the room that the pictures leave.
  const anyWrite = { writes: [{ key: JOURNAL_KEY, text: null }], deletePictures: [] };
  setWaiting([...waitingAfter(deletion), ...(haveGone ? [] : [anyWrite])], keepsJournal);
  deletion.onCertain();
  await discardPictures(deletion.deletePictures);
  return (await drain()) || (haveGone && !staysInJournal);
}

/**
 * Deletes ahead of whatever is waiting, and needs no free space. Resolves to whether the keys have
 * gone from the disk, and throws if nothing was done.
 */
export const deleteAhead = (deletion: Deletion, storedKeys: () => string[]) =>
  oneAtATime(async () => {
    const known = new Set([...storedKeys(), ...waitingWrites().map(({ key }) => key)]);
    const toDelete = [...known].filter(deletion.isToDelete);
    const writes = toDelete.map((key) => ({ key, text: null }));
    const removal: Change = { writes, deletePictures: deletion.deletePictures };
    const inJournal = queue().isFirstInJournal ? queue().waiting[0] : undefined;
    const keepsJournal = inJournal !== undefined && outlives(inJournal, deletion);
    if (keepsJournal || !(await succeeds(writeJournal(removal)))) {
      return deleteWithoutRoom(deletion, toDelete, keepsJournal);
    }
    setWaiting([removal, ...waitingAfter(deletion)], true);
    deletion.onCertain();
    await drain();
    return !queue().waiting.includes(removal);
  });
