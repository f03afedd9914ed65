import { findPostbox, isSealOnDisk, keptLetterOf, useFamily } from "@/src/store/familyStore";
import { draftKey } from "@/src/store/persistence/storageKeys";
import { useIsUnreadable } from "@/src/store/persistence/storedRecords";

export const useIsDraftUnreadable = (postboxId: string) => useIsUnreadable(draftKey(postboxId));

/** The letter sealed most recently in the postbox's current season. */
export const useKeptLetterKey = (postboxId: string) =>
  useFamily((family) => {
    const postbox = findPostbox(family, postboxId);
    return postbox && keptLetterOf(family, postbox)?.key;
  });

/** Whether the postbox is sealed and its letter has reached the disk. */
export const useIsSealOnDisk = (postboxId: string) =>
  useFamily((family) => {
    const postbox = findPostbox(family, postboxId);
    return postbox !== undefined && isSealOnDisk(family, postbox);
  });
