/** Which Christmas things belong to. A season is the year of its Christmas. */
import { ADVENT_DAYS, dayOfDecember, seasonAt } from "./christmasDates";
import { finishedLetter } from "./letterText";
import type { FrozenWish, LetterDraft, SealedLetter } from "./records";

/** From 26 December of its year. */
export const isSeasonOver = (season: number, now: Date) => season < seasonAt(now);

/** It was started early: an earlier Christmas is still to come. */
export const isSeasonAhead = (season: number, now: Date) => season > seasonAt(now);

/** Years in which the app was not opened are skipped. */
export const seasonAfter = (season: number, now: Date) => Math.max(season + 1, seasonAt(now));

/** Words written once their season was over are the next Christmas's letter. */
export const isForNextSeason = ({ updatedAt }: LetterDraft, season: number) =>
  isSeasonOver(season, new Date(updatedAt));

export type DoorState = "locked" | "ready" | "opened";

export function doorState(door: number, season: number, opened: number[], now: Date): DoorState {
  const today = dayOfDecember(now);
  if (today === 0) return opened.includes(door) ? "opened" : "locked";
  const isForNextDecember = seasonAt(now) > now.getFullYear() && season > now.getFullYear();
  if (!ADVENT_DAYS.includes(door) || door > today || isForNextDecember) return "locked";
  return opened.includes(door) ? "opened" : "ready";
}

/** A wish as a sealed letter keeps it. */
export const frozen = ({ title, note, favourite, link, picturePath }: FrozenWish): FrozenWish => ({
  title,
  note,
  favourite,
  link,
  picturePath,
});

const likeness = (wish: FrozenWish) => JSON.stringify(frozen(wish));

export function wishesNotHeldBy<Wish extends FrozenWish>(letter: SealedLetter, wishes: Wish[]) {
  const held = new Set(letter.wishSnapshot.map(likeness));
  return wishes.filter((wish) => !held.has(likeness(wish)));
}

export const hasWords = (draft: string) => finishedLetter(draft) !== "";

export const holdsWords = (letter: SealedLetter, draft: string) =>
  finishedLetter(letter.body) === finishedLetter(draft);

/** Whether nothing has been changed since `letter` was sealed. */
export const isAsSealed = (letter: SealedLetter, draft: string, wishes: FrozenWish[]) =>
  holdsWords(letter, draft) &&
  letter.wishSnapshot.map(likeness).join() === wishes.map(likeness).join();
