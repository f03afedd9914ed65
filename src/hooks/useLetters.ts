import { findPostbox, useFamily } from "@/src/store/familyStore";
import { draftKey } from "@/src/store/persistence/storageKeys";
import { useIsUnreadable } from "@/src/store/persistence/storedRecords";
import { useWriteQueue } from "@/src/store/persistence/writeQueue";

export const useIsDraftUnreadable = (postboxId: string) => useIsUnreadable(draftKey(postboxId));

/** The letter sealed most recently in the postbox's current season. */
export const useKeptLetterKey = (postboxId: string) =>
  useFamily((family) => {
    const season = findPostbox(family, postboxId)?.season;
    return family.letterIndex.find((it) => it.postboxId === postboxId && it.season === season)?.key;
  });

/** Whether the postbox is sealed and its letter has reached the disk. */
export function useIsSealOnDisk(postboxId: string) {
  const key = useKeptLetterKey(postboxId);
  const isSealed = useFamily((family) => findPostbox(family, postboxId)?.status === "sealed");
  const isWaiting = useWriteQueue(({ waiting }) =>
    waiting.some(({ writes }) => writes.length > 1 && writes.some((it) => it.key === key)),
  );
  return isSealed && !isWaiting;
}
