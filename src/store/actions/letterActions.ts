import { refuseIf } from "@/src/domain/inputRules";
import { EMPTY_DRAFT, isSameDraft, withTyping } from "@/src/domain/letters/draftEdits";
import { sealObstacle, sheetOfDraft } from "@/src/domain/letters/sheet";
import { earlierStampOf } from "@/src/domain/letters/stamps";
import { TEXT_LIMITS } from "@/src/domain/limits";
import type { AppWords, LetterDraft, Postbox, SealedLetter } from "@/src/domain/records";
import { Refusal } from "@/src/domain/refusal";
import { isTooBigToStore, lengthProblem, withoutPlaceholders } from "@/src/domain/text";
import { now } from "@/src/services/clockService";
import { newId } from "@/src/services/idService";

import {
  changedNow,
  editableContents,
  everySealOf,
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
export function saveDraft(postboxId: string, typed: string, appWords?: AppWords) {
  const words = withTyping({ body: typed, appWords }, withoutPlaceholders(typed));
  if (isSameDraft(editableContents(postboxId).draft ?? EMPTY_DRAFT, words)) return;
  if (isTooBigToStore(words.body, TEXT_LIMITS.letter)) {
    refuseIf(lengthProblem(words.body, TEXT_LIMITS.letter, "A letter"));
  }
  const { season } = existingPostbox(postboxId);
  const draft: LetterDraft = { postboxId, season, ...words, ...changedNow(postboxId) };
  void saveRecords({ [keys.draftKey(postboxId)]: draft });
  updateContents(postboxId, { draft });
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
  const earlierStamp = earlierStampOf(postbox, everySealOf(postbox.id).length > 0);
  const postboxes = postboxesWith(postbox.id, { status: "sealed", earlierStamp });
  void saveRecords({ [key]: letter, [keys.POSTBOXES_KEY]: postboxes }, () => listAsKept(key));
  useFamily.setState({
    postboxes,
    unsavedLetters: [...keys.letterIndexOf([key]), ...family.unsavedLetters],
  });
}

function sheetReadyToSeal(postboxId: string, at: Date) {
  const { draft, wishes } = editableContents(postboxId);
  refuseIfUnreadable(keys.wishesKey(postboxId), keys.draftKey(postboxId), keys.POSTBOXES_KEY);
  const sheet = sheetOfDraft(existingPostbox(postboxId), draft, wishes);
  const obstacle = sealObstacle(sheet, isAddingPhotos(postboxId), at);
  // The screen may not know yet, and has the offer to show.
  if (obstacle?.cause === "season") refreshToday();
  refuseIf(obstacle?.message);
  return sheet;
}

/** Resolves to whether a parent agreed. `isSealOnDisk` says when the letter is kept. */
export async function sealLetter(postboxId: string) {
  const reviewed = sheetReadyToSeal(postboxId, now());
  if (!(await askForParent("Seal this letter"))) return false;

  const sealedAt = now();
  if (JSON.stringify(sheetReadyToSeal(postboxId, sealedAt)) !== JSON.stringify(reviewed)) {
    throw new Refusal("Something changed just now. Read it once more, then seal it.");
  }
  keepLetter(existingPostbox(postboxId), {
    id: newId(),
    postboxId,
    ...reviewed,
    sealedAt: sealedAt.toISOString(),
    emailLog: [],
  });
  // The child holds the device next.
  lockParentMode();
  return true;
}
