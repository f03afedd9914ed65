/** Puts what an early start found together with whatever was added after it. */
import { yearOpened } from "./doors";
import { allMentions, appWordsOf } from "./letters/draftEdits";
import { appsEndingOf, withParagraphAt } from "./letters/ending";
import { childsWords, hasWords } from "./letters/starters";
import type { DoorProgress, LastChange, LetterDraft, PostboxContents, Wish } from "./records";
import { renumbered } from "./wishOrder";

function bothLists(earlier: Wish[], later: Wish[]) {
  const newestById = new Map([...earlier, ...later].map((wish) => [wish.id, wish]));
  return renumbered([...newestById.values()]);
}

function bothDrafts(earlier: LetterDraft | null, later: LetterDraft | null, now: LastChange) {
  if (!later || !hasWords(later)) return earlier ?? later;
  if (!earlier || !hasWords(earlier)) return later;
  // One letter has no use for a second set of the app's sentences.
  const added = childsWords(later);
  if (added === "" || added === childsWords(earlier)) return { ...earlier, ...now };

  const { draft } = withParagraphAt(earlier, appsEndingOf(earlier) ?? earlier.body.length, [added]);
  const takenOver = allMentions([earlier, later].map((it) => appWordsOf(it).takenOver));
  return { ...earlier, ...now, body: draft.body, appWords: { ...appWordsOf(draft), takenOver } };
}

function bothCalendars(earlier: DoorProgress | null, later: DoorProgress | null) {
  if (!earlier || !later || yearOpened(earlier) !== yearOpened(later)) return later ?? earlier;
  return { ...later, openedDoors: [...new Set([...earlier.openedDoors, ...later.openedDoors])] };
}

export const withAdditions = (
  earlier: PostboxContents,
  later: PostboxContents,
  now: LastChange,
): PostboxContents => ({
  draft: bothDrafts(earlier.draft, later.draft, now),
  doors: bothCalendars(earlier.doors, later.doors),
  wishes: bothLists(earlier.wishes, later.wishes),
});
