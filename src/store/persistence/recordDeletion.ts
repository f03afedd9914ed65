/** Deletes records and their pictures ahead of the writes that are waiting, on a full disk too. */
import { Refusal } from "@/src/domain/refusal";
import { listStoredKeys, removeStored } from "@/src/services/storageService";

import { JOURNAL_KEY, POSTBOXES_KEY, VERSION_KEY } from "./storageKeys";
import { forgetKeys, storedKeys } from "./storedRecords";
import { discardPictures } from "./unwantedPictures";
import { useWaitingChanges, waitingWrites, type Change } from "./waitingChanges";
import { betweenWrites, setWaiting, succeeds, writeJournal } from "./writeQueue";

type Deletion = {
  isToDelete: (key: string) => boolean;
  deletePictures: string[];
  /** The first of these that is on disk stays there, for the caller to remove last of all. */
  leavesOneOf?: string[];
  /** Called as soon as no relaunch can undo it. */
  onCertain: () => void;
};

async function keysToRemove({ isToDelete, leavesOneOf }: Deletion) {
  const onDisk = leavesOneOf ? await listStoredKeys().catch(storedKeys) : [];
  const left = leavesOneOf?.find((key) => onDisk.includes(key));
  const known = new Set([...onDisk, ...storedKeys(), ...waitingWrites().map(({ key }) => key)]);
  return [...known].filter((key) => isToDelete(key) && key !== left && key !== JOURNAL_KEY);
}

/** Whether finishing `change` at a later launch would still do anything for those who stay. */
const isStillNeeded = (change: Change, { isToDelete }: Deletion) =>
  change.writes.some(({ key }) => !isToDelete(key) && key !== POSTBOXES_KEY && key !== VERSION_KEY);

/** iOS can fail only at saving its index, when the values are already past bringing back. */
async function haveLeftIndex(keys: string[]) {
  const listed = await listStoredKeys().catch(() => keys);
  return keys.every((key) => !listed.includes(key));
}

const waitingAfter = ({ isToDelete }: Deletion) =>
  useWaitingChanges
    .getState()
    .waiting.map((change) => ({
      ...change,
      writes: change.writes.filter(({ key }) => !isToDelete(key)),
    }))
    .filter(({ writes }) => writes.length > 0);

function forgetDeleted({ isToDelete, onCertain }: Deletion) {
  forgetKeys(isToDelete);
  onCertain();
}

/** One call removes every key, so it is whole without a journal. Resolves to whether it worked. */
async function deleteWithoutJournal(deletion: Deletion, toDelete: string[], keepsJournal: boolean) {
  const keys = keepsJournal ? toDelete : [JOURNAL_KEY, ...toDelete];
  const haveGone = await succeeds(removeStored(keys));
  if (!haveGone && !(await haveLeftIndex(toDelete))) {
    throw new Refusal("It could not be deleted. Please try again.");
  }
  // Any later write saves the index, perhaps in the room that the pictures leave.
  const anyWrite = { writes: [{ key: JOURNAL_KEY, text: null }], deletePictures: [] };
  setWaiting([...waitingAfter(deletion), ...(haveGone ? [] : [anyWrite])], keepsJournal);
  forgetDeleted(deletion);
  await discardPictures(deletion.deletePictures);
  return haveGone;
}

/** Resolves to whether the records have gone from the disk, and throws if nothing was done. */
export const deleteRecords = (deletion: Deletion) =>
  betweenWrites(async (writeWaiting) => {
    const toDelete = await keysToRemove(deletion);
    const writes = toDelete.map((key) => ({ key, text: null }));
    const removal: Change = { writes, deletePictures: deletion.deletePictures };
    const { isFirstInJournal, waiting } = useWaitingChanges.getState();
    const inJournal = isFirstInJournal ? waiting[0] : undefined;
    const keepsJournal = inJournal !== undefined && isStillNeeded(inJournal, deletion);

    if (keepsJournal || !(await succeeds(writeJournal(removal)))) {
      const staysInJournal =
        keepsJournal && inJournal.writes.some(({ key, text }) => text && deletion.isToDelete(key));
      const haveGone = await deleteWithoutJournal(deletion, toDelete, keepsJournal);
      return (await writeWaiting()) || (haveGone && !staysInJournal);
    }
    setWaiting([removal, ...waitingAfter(deletion)], true);
    forgetDeleted(deletion);
    await writeWaiting();
    return !useWaitingChanges.getState().waiting.includes(removal);
  });
