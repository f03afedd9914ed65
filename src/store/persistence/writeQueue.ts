/** Takes changes to disk strictly in order, and each one wholly or not at all. */
import pLimit from "p-limit";

import { removeStored, writeStored } from "@/src/services/storageService";

import { JOURNAL_KEY } from "./storageKeys";
import { discardPictures } from "./unwantedPictures";
import { useWaitingChanges, type Change } from "./waitingChanges";

const oneAtATime = pLimit(1);

const queue = () => useWaitingChanges.getState();

export const succeeds = (work: Promise<unknown>) =>
  work.then(
    () => true,
    () => false,
  );

const hasSeveralSteps = ({ writes, deletePictures }: Change) =>
  writes.length > 1 || deletePictures.length > 0;

export const writeJournal = ({ writes, deletePictures }: Change) =>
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

/** Gives `work` the disk to itself, and a way to write what is waiting. */
export const betweenWrites = <Result>(work: (writeWaiting: typeof drain) => Promise<Result>) =>
  oneAtATime(work, drain);

export function setWaiting(waiting: Change[], isFirstInJournal = queue().isFirstInJournal) {
  useWaitingChanges.setState({ waiting, isFirstInJournal, revision: queue().revision + 1 });
}

const soleKeyOf = (change: Change | undefined) =>
  change && !hasSeveralSteps(change) && !change.onWritten ? change.writes[0]?.key : undefined;

export function queueChange(change: Change) {
  const { waiting, isFirstInJournal } = queue();
  const key = soleKeyOf(change);
  const last = isFirstInJournal && waiting.length === 1 ? undefined : waiting.at(-1);
  // Autosaves on a full disk would otherwise build up.
  const replacesLast = key !== undefined && key === soleKeyOf(last);
  setWaiting([...(replacesLast ? waiting.slice(0, -1) : waiting), change]);
  return flushWrites();
}

/** For launch, with nothing else waiting. */
export function queueFromJournal(change: Change) {
  setWaiting([change], true);
  return flushWrites();
}
