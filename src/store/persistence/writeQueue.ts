/** Takes changes to disk strictly in order, and each one wholly or not at all. */
import { create } from "zustand";

import { withThumbnails } from "@/src/domain/pictureNames";
import { deletePictureFiles } from "@/src/services/pictureFileService";
import { writeStored } from "@/src/services/storageService";

import { JOURNAL_KEY } from "./storageKeys";

export type Change = {
  /** A `null` text removes the key. */
  writes: { key: string; text: string | null }[];
  /** Files that go with the records being removed. */
  deletePictures: string[];
  isInJournal?: boolean;
};

type WriteQueue = {
  waiting: Change[];
  /** The first waiting change could not be written. */
  isStuck: boolean;
  draining: Promise<boolean> | null;
  /** Counts changes, so that a long read can tell that it is out of date. */
  revision: number;
};

export const useWriteQueue = create<WriteQueue>(() => ({
  waiting: [],
  isStuck: false,
  draining: null,
  revision: 0,
}));

const soleKeyOf = (change: Change | undefined) =>
  change?.writes.length === 1 && change.deletePictures.length === 0 && !change.isInJournal
    ? change.writes[0]?.key
    : undefined;

/** A change of several steps is written whole to the journal first, for launch to finish. */
async function apply(change: Change) {
  const { writes, deletePictures } = change;
  if (soleKeyOf(change) === undefined && !change.isInJournal) {
    await writeStored(JOURNAL_KEY, JSON.stringify({ writes, deletePictures }));
    change.isInJournal = true;
  }
  for (const { key, text } of writes) await writeStored(key, text);
  if (deletePictures.length > 0) await deletePictureFiles(withThumbnails(deletePictures));
  if (change.isInJournal) await writeStored(JOURNAL_KEY, null);
}

const firstWaiting = () => useWriteQueue.getState().waiting[0];

async function drain() {
  for (let change = firstWaiting(); change; change = firstWaiting()) {
    const done = change;
    try {
      await apply(change);
      useWriteQueue.setState(({ waiting }) => ({ waiting: waiting.filter((it) => it !== done) }));
    } catch {
      // A change that was replaced while it failed holds nothing up.
      if (firstWaiting() === change) break;
    }
  }
  const isStuck = firstWaiting() !== undefined;
  useWriteQueue.setState({ isStuck, draining: null });
  return !isStuck;
}

/** Writes whatever is waiting. Resolves to whether all of it is now on disk. */
export function flushWrites() {
  const draining = useWriteQueue.getState().draining ?? Promise.resolve().then(drain);
  useWriteQueue.setState({ draining });
  return draining;
}

function setWaiting(waiting: Change[]) {
  useWriteQueue.setState(({ revision }) => ({ waiting, revision: revision + 1 }));
  return flushWrites();
}

export function queueChange(change: Change) {
  const { waiting } = useWriteQueue.getState();
  const key = soleKeyOf(change);
  // Autosaves on a full disk would otherwise pile up.
  const supersedesLast = key !== undefined && key === soleKeyOf(waiting.at(-1));
  return setWaiting([...(supersedesLast ? waiting.slice(0, -1) : waiting), change]);
}

export const queueInsteadOfWaiting = (change: Change) => setWaiting([change]);

export const waitingWrites = () => useWriteQueue.getState().waiting.flatMap(({ writes }) => writes);
