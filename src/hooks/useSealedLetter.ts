import { useEffect } from "react";

import { openKeptLetter, openSealedLetter } from "@/src/store/actions/sealedLetterActions";
import { useFamily } from "@/src/store/familyStore";
import { useIsParentMode } from "@/src/store/parentGate";
import { useIsUnreadable } from "@/src/store/persistence/storedRecords";
import { attempt } from "@/src/store/ui/toastStore";

import { useIsSealOnDisk, useKeptLetterKey } from "./useLetters";

/** For a parent. Undefined until it has been read, and null if it cannot be. */
export function useSealedLetter(letterKey: string) {
  const isParentMode = useIsParentMode();
  useEffect(() => {
    if (isParentMode) void attempt(() => openSealedLetter(letterKey));
  }, [isParentMode, letterKey]);
  return useFamily((family) => family.letters[letterKey]);
}

/** The letter that a child's sealed postbox shows, with its key. Undefined and null as above. */
export function useKeptLetter(postboxId: string) {
  const newestKey = useKeptLetterKey(postboxId);
  // While a new seal waits for the disk, the newest kept letter is the one before it.
  const letterKey = useIsSealOnDisk(postboxId) ? newestKey : undefined;
  const letter = useFamily((family) =>
    letterKey === undefined ? null : family.letters[letterKey],
  );
  useEffect(() => {
    if (letterKey !== undefined) void attempt(() => openKeptLetter(letterKey));
  }, [letterKey]);
  if (letterKey === undefined) return null;
  return letter && { letterKey, letter };
}

/** For when `useKeptLetter` gives null: true if no later try can read the letter. */
export function useIsKeptLetterDamaged(postboxId: string) {
  const letterKey = useKeptLetterKey(postboxId);
  const mayReadLater = useIsUnreadable(letterKey ?? "");
  const hasNoLetter = useFamily(({ letters }) => !letterKey || letters[letterKey] === null);
  return useIsSealOnDisk(postboxId) && hasNoLetter && !mayReadLater;
}
