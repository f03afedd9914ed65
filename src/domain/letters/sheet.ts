/** The letter as Review shows it and a seal keeps it, and what can stand in a seal's way. */
import { frozen } from "../frozenWishes";
import { letterProblem } from "../inputRules";
import type { Draft, Postbox, SealedLetter, Wish } from "../records";
import { isSeasonOver, seasonAfter } from "../seasons";
import { EMPTY_DRAFT } from "./draftEdits";
import { followingList } from "./following";
import { portraitOf } from "./stamps";
import { finishedLetter } from "./starters";

/** A sealed letter, or one that is ready to be: only a sealed one has its date. */
export type Sheet = Pick<SealedLetter, "nickname" | "stamp" | "season" | "body" | "wishSnapshot"> &
  Partial<Pick<SealedLetter, "sealedAt">>;

export const sheetOfDraft = (postbox: Postbox, draft: Draft | null, wishes: Wish[]): Sheet => ({
  nickname: postbox.nickname,
  stamp: portraitOf(postbox),
  season: postbox.season,
  body: finishedLetter(followingList(draft ?? EMPTY_DRAFT, postbox, wishes)),
  wishSnapshot: wishes.map(frozen),
});

type SealObstacle = { cause: "season" | "letter" | "photos"; message: string };

export function sealObstacle(
  { body, season }: Sheet,
  isAddingPhotos: boolean,
  today: Date,
): SealObstacle | undefined {
  if (isSeasonOver(season, today)) {
    const message = `Christmas ${season} is over. Start Christmas ${seasonAfter(season, today)}, then seal this letter.`;
    return { cause: "season", message };
  }
  const problem = letterProblem(body);
  if (problem !== undefined) return { cause: "letter", message: problem };
  const message = "Your pictures are still being added. Seal it when they are all there.";
  return isAddingPhotos ? { cause: "photos", message } : undefined;
}
