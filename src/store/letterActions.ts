import { letterProblem, refuseIf } from "@/src/domain/inputRules";
import { TEXT_LIMITS } from "@/src/domain/limits";
import type { FrozenWish, LetterDraft, SealedLetter, Wish } from "@/src/domain/records";
import { Refusal } from "@/src/domain/refusal";
import {
  isTooBigToStore,
  lengthProblem,
  tidyParagraphs,
  withoutPlaceholders,
} from "@/src/domain/text";
import { now } from "@/src/services/clockService";
import { newId } from "@/src/services/idService";

import {
  editableContents,
  existingPostbox,
  postboxesWith,
  updateContents,
  useFamily,
} from "./familyStore";
import { askForParent, lockParentMode } from "./parentGate";
import * as keys from "./persistence/storageKeys";
import { refuseIfUnreadable, saveRecords, storedKeys } from "./persistence/storedRecords";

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

const frozen = ({ title, note, favourite, link, picturePath }: Wish): FrozenWish => ({
  title,
  note,
  favourite,
  link,
  picturePath,
});

/** Resolves to whether a parent agreed. The letter is on disk once no write is waiting. */
export async function sealLetter(postboxId: string) {
  const reviewed = editableContents(postboxId);
  refuseIfUnreadable(keys.wishesKey(postboxId), keys.draftKey(postboxId), keys.POSTBOXES_KEY);
  refuseIf(letterProblem(reviewed.draft));
  if (!(await askForParent("Seal this letter"))) return false;

  const { draft, wishes } = editableContents(postboxId);
  if (draft !== reviewed.draft || wishes !== reviewed.wishes) {
    throw new Refusal("Something changed just now. Read it once more, then seal it.");
  }
  const { nickname, season } = existingPostbox(postboxId);
  const letter: SealedLetter = {
    id: newId(),
    postboxId,
    nickname,
    season,
    body: tidyParagraphs(draft),
    wishSnapshot: wishes.map(frozen),
    sealedAt: now().toISOString(),
    emailLog: [],
  };
  const postboxes = postboxesWith(postboxId, { status: "sealed" });
  void saveRecords({ [keys.letterKey(letter)]: letter, [keys.POSTBOXES_KEY]: postboxes });
  useFamily.setState({ postboxes, letterIndex: keys.letterIndexOf(storedKeys()) });
  // The child holds the device next.
  lockParentMode();
  return true;
}
