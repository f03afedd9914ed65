import { refuseIf } from "@/src/domain/inputRules";
import { finishedLetter, sealProblem } from "@/src/domain/letterText";
import { TEXT_LIMITS } from "@/src/domain/limits";
import type { LetterDraft, Postbox, SealedLetter } from "@/src/domain/records";
import { Refusal } from "@/src/domain/refusal";
import { frozen, isSeasonOver, seasonAfter } from "@/src/domain/seasons";
import { isTooBigToStore, lengthProblem, withoutPlaceholders } from "@/src/domain/text";
import { now } from "@/src/services/clockService";
import { newId } from "@/src/services/idService";

import {
  editableContents,
  existingPostbox,
  isSeasonsLetter,
  keptLetterOf,
  postboxesWith,
  updateContents,
  useFamily,
} from "../familyStore";
import { askForParent, lockParentMode } from "../parentGate";
import * as keys from "../persistence/storageKeys";
import { refuseIfUnreadable, saveRecords } from "../persistence/storedRecords";
import { isAddingPhotos } from "../pictures/photoBatchStore";
import { refreshToday } from "../todayStore";

/** A draft past the limit is kept too; it only cannot be sealed. */
export function saveDraft(postboxId: string, typed: string) {
  const body = withoutPlaceholders(typed);
  if (editableContents(postboxId).draft === body) return;
  if (isTooBigToStore(body, TEXT_LIMITS.letter)) {
    refuseIf(lengthProblem(body, TEXT_LIMITS.letter, "A letter"));
  }
  const { season } = existingPostbox(postboxId);
  const draft: LetterDraft = { postboxId, season, body, updatedAt: now().toISOString() };
  void saveRecords({ [keys.draftKey(postboxId)]: draft });
  updateContents(postboxId, { draft: body });
}

function refuseIfSeasonOver(postboxId: string, at: Date) {
  const { season } = existingPostbox(postboxId);
  if (!isSeasonOver(season, at)) return;
  // The screen may not know yet, and has the offer to show.
  refreshToday();
  throw new Refusal(
    `Christmas ${season} is over. Start Christmas ${seasonAfter(season, at)}, then seal this letter.`,
  );
}

function listAsKept(key: string) {
  const { letterIndex, unsavedLetters } = useFamily.getState();
  const entry = unsavedLetters.find((it) => it.key === key);
  // Its postbox may have been deleted while it waited.
  if (!entry) return;
  const others = letterIndex.filter((it) => it.key !== key);
  const newer = others.filter((it) => keys.newestFirst(it, entry) < 0).length;
  useFamily.setState({
    letterIndex: [...others.slice(0, newer), entry, ...others.slice(newer)],
    unsavedLetters: unsavedLetters.filter((it) => it !== entry),
  });
}

function keepLetter(postbox: Postbox, letter: SealedLetter) {
  const family = useFamily.getState();
  const previous =
    family.unsavedLetters.find((entry) => isSeasonsLetter(entry, postbox)) ??
    keptLetterOf(family, postbox);
  const key = keys.letterKey(letter, previous);
  const postboxes = postboxesWith(postbox.id, { status: "sealed" });
  void saveRecords({ [key]: letter, [keys.POSTBOXES_KEY]: postboxes }, () => listAsKept(key));
  useFamily.setState({
    postboxes,
    unsavedLetters: [...keys.letterIndexOf([key]), ...family.unsavedLetters],
  });
}

/** Resolves to whether a parent agreed. `isSealOnDisk` says when the letter is kept. */
export async function sealLetter(postboxId: string) {
  const reviewed = editableContents(postboxId);
  refuseIfUnreadable(keys.wishesKey(postboxId), keys.draftKey(postboxId), keys.POSTBOXES_KEY);
  refuseIf(sealProblem(reviewed.draft));
  refuseIfSeasonOver(postboxId, now());
  if (isAddingPhotos(postboxId)) {
    throw new Refusal("Your pictures are still being added. Seal it when they are all there.");
  }
  if (!(await askForParent("Seal this letter"))) return false;

  const { draft, wishes } = editableContents(postboxId);
  if (draft !== reviewed.draft || wishes !== reviewed.wishes) {
    throw new Refusal("Something changed just now. Read it once more, then seal it.");
  }
  const sealedAt = now();
  refuseIfSeasonOver(postboxId, sealedAt);
  const postbox = existingPostbox(postboxId);
  keepLetter(postbox, {
    id: newId(),
    postboxId,
    nickname: postbox.nickname,
    season: postbox.season,
    body: finishedLetter(draft),
    wishSnapshot: wishes.map(frozen),
    sealedAt: sealedAt.toISOString(),
    emailLog: [],
  });
  // The child holds the device next.
  lockParentMode();
  return true;
}
