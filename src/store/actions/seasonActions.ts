/** Moves the family to the next Christmas. */
import { frozenText } from "@/src/domain/frozenWishes";
import { hasWords } from "@/src/domain/letters/starters";
import { PARENT_MODE_MS } from "@/src/domain/limits";
import type { Postbox, PostboxContents, PostboxState, Wish } from "@/src/domain/records";
import { Refusal } from "@/src/domain/refusal";
import { isForNextSeason, isSeasonOver, seasonAfter } from "@/src/domain/seasons";
import { isChangedSinceSeal } from "@/src/domain/sinceSeal";
import { renumbered } from "@/src/domain/wishOrder";
import { now } from "@/src/services/clockService";

import { everySealOf, openedContents, useFamily } from "../familyStore";
import { askForParent, askParentAgain, isParentModeOpen } from "../parentGate";
import { decodeLetter } from "../persistence/decoding";
import { peekRecord } from "../persistence/storedRecords";
import { refreshToday } from "../todayStore";
import { moveFamily, openEveryPostbox } from "./seasonMove";

/** What a parent is told before agreeing. Nothing beyond it is cleared. */
type SeasonPlan = {
  from: number;
  season: number;
  /** The Christmas that it leaves is not over. */
  isEarly: boolean;
  /** The children whose unsealed words it clears. */
  losingWords: Postbox[];
  canFreshenLists: boolean;
  /** The postbox whose draft is under Review. */
  keepDraftOf: string | undefined;
  /** When a parent answered the prompt, if that came before the question. */
  unlockedAt: number | undefined;
};

const currentSeason = () => useFamily.getState().settings.currentSeason;

function fateOfDraft({ id, season, status }: Postbox, keepDraftOf: string | undefined) {
  const { draft } = openedContents(id);
  if (!draft || status === "sealed") return "cleared";
  if (id === keepDraftOf || isForNextSeason(draft, season)) return "kept";
  return hasWords(draft) && isChangedSinceSeal(draft, everySealOf(id)) ? "lost" : "cleared";
}

function wishesAsSealed(postboxId: string) {
  const seals = everySealOf(postboxId);
  return openedContents(postboxId).wishes.filter((wish) => !isChangedSinceSeal(wish, seals));
}

/** A wish goes only once it has been found in a letter, since that letter may have been damaged. */
async function freshList(postboxId: string, wishes: Wish[]) {
  const sought = new Set(wishesAsSealed(postboxId));
  const found = new Set<Wish>();
  for (const { key } of everySealOf(postboxId)) {
    if (found.size === sought.size) break;
    const held = new Set((await peekRecord(key, decodeLetter))?.wishSnapshot.map(frozenText));
    for (const wish of sought) if (held.has(frozenText(wish))) found.add(wish);
  }
  return renumbered(wishes.filter((wish) => !found.has(wish)));
}

/** Outside Parent Mode the prompt comes first, so that a parent reads it. Undefined if none does. */
export async function planNextChristmas(keepDraftOf?: string): Promise<SeasonPlan | undefined> {
  const isChildsScreen = !isParentModeOpen();
  const reason = `Start Christmas ${seasonAfter(currentSeason(), now())}`;
  if (isChildsScreen && !(await askForParent(reason))) return undefined;
  await openEveryPostbox();
  const { postboxes } = useFamily.getState();
  const from = currentSeason();
  return {
    from,
    season: seasonAfter(from, now()),
    isEarly: !isSeasonOver(from, now()),
    losingWords: postboxes.filter((postbox) => fateOfDraft(postbox, keepDraftOf) === "lost"),
    canFreshenLists: postboxes.some(({ id }) => wishesAsSealed(id).length > 0),
    keepDraftOf,
    unlockedAt: isChildsScreen ? now().getTime() : undefined,
  };
}

async function hasParentAgreed({ season, unlockedAt }: SeasonPlan) {
  const reason = `Start Christmas ${season}`;
  if (unlockedAt === undefined) return askParentAgain(reason);
  // A question that was left open may have changed hands.
  return Math.abs(now().getTime() - unlockedAt) < PARENT_MODE_MS || askForParent(reason);
}

/** Resolves to whether the new season is on disk. */
export async function startNextChristmas(plan: SeasonPlan, { freshensLists = false } = {}) {
  const { from, season, isEarly, losingWords, keepDraftOf } = plan;
  // Asking twice moves one year.
  if (!(await hasParentAgreed(plan)) || currentSeason() !== from) return false;
  refreshToday();
  if (season !== seasonAfter(from, now()) || !(isEarly || isSeasonOver(from, now()))) {
    throw new Refusal("The date has just changed. Please try again.");
  }

  const stateOf = async (
    postbox: Postbox,
    { draft, wishes }: PostboxContents,
  ): Promise<PostboxState> => {
    const fate = fateOfDraft(postbox, keepDraftOf);
    const isUnwarnedLoss = fate === "lost" && losingWords.every(({ id }) => id !== postbox.id);
    return {
      status: "writing",
      draft: fate === "kept" || isUnwarnedLoss ? draft : null,
      doors: null,
      wishes: freshensLists ? await freshList(postbox.id, wishes) : wishes,
    };
  };
  return moveFamily(season, stateOf, { isEarlyStart: isEarly });
}
