/** The changes that have not reached the disk. Apart from the queue, which launch need not load. */
import { create } from "zustand";

export type Change = {
  /** A `null` text removes the key. */
  writes: { key: string; text: string | null }[];
  /** Files that go with the records being removed. */
  deletePictures: string[];
  onWritten?: () => void;
};

export const useWaitingChanges = create(() => ({
  waiting: [] as Change[],
  /** The first waiting change could not be written. */
  isStuck: false,
  isFirstInJournal: false,
  /** Counts changes, so that a long read can tell that it is out of date. */
  revision: 0,
}));

export const waitingWrites = () =>
  useWaitingChanges.getState().waiting.flatMap(({ writes }) => writes);
