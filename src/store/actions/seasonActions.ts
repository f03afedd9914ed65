/** Moves the family to the next Christmas, or back from one that was started too early. */
import { seasonAt } from "@/src/domain/christmasDates";
import type { LetterDraft, Postbox, Wish } from "@/src/domain/records";
import { Refusal } from "@/src/domain/refusal";
import * as seasons from "@/src/domain/seasons";
import { now } from "@/src/services/clockService";

import {
  keptLetterOf,
  lettersOf,
  openedContents,
  useFamily,
  type PostboxContents,
} from "../familyStore";
import { rescheduleReminders } from "./reminderActions";
import { openPostbox } from "../lifecycle/postboxContents";
import { askForParent, askParentAgain, requireParent } from "../parentGate";
import { decodeDraft, decodeLetter } from "../persistence/decoding";
import {
  doorsKey,
  draftKey,
  POSTBOXES_KEY,
  SETTINGS_KEY,
  wishesKey,
} from "../persistence/storageKeys";
import { isUnreadable, peekRecord, saveRecords } from "../persistence/storedRecords";
import { refreshToday } from "../todayStore";

/** What a parent is told before agreeing. Nothing beyond it is cleared. */
type SeasonPlan = {
  from: number;
  season: number;
  /** The Christmas that it leaves is not over. */
  isEarly: boolean;
  /** The children whose unsealed words it clears. */
  losingWords: Postbox[];
  canEmptyLists: boolean;
  /** The postbox whose draft is under Review. */
  keepDraftOf: string | undefined;
};

/** One postbox's part in a change of season. */
type Move = {
  status?: Postbox["status"];
  /** `null` clears it. */
  draft?: LetterDraft | null;
  wishes?: Wish[];
};

const family = () => useFamily.getState();

const openEveryPostbox = () => Promise.all(family().postboxes.map(({ id }) => openPostbox(id)));

async function isSealedAlready({ id, season }: Postbox, words: string) {
  for (const entry of lettersOf(family(), id).filter((it) => it.season >= season)) {
    const letter = await peekRecord(entry.key, decodeLetter);
    if (letter && seasons.holdsWords(letter, words)) return true;
  }
  return false;
}

async function draftOf(postbox: Postbox, keepDraftOf: string | undefined) {
  const key = draftKey(postbox.id);
  const draft = isUnreadable(key) ? null : await peekRecord(key, decodeDraft);
  if (!draft) return undefined;
  const isKept = postbox.id === keepDraftOf || seasons.isForNextSeason(draft, postbox.season);
  const isLoss =
    !isKept && seasons.hasWords(draft.body) && !(await isSealedAlready(postbox, draft.body));
  return { draft, isKept, isLoss };
}

async function neverSealed(postboxId: string, wishes: Wish[]) {
  let left = wishes;
  for (const { key } of lettersOf(family(), postboxId)) {
    const letter = left.length > 0 && (await peekRecord(key, decodeLetter));
    if (letter) left = seasons.wishesNotHeldBy(letter, left);
  }
  return left.length < wishes.length ? left.map((wish, order) => ({ ...wish, order })) : undefined;
}

export async function planNextChristmas(keepDraftOf?: string): Promise<SeasonPlan> {
  await openEveryPostbox();
  const { postboxes, settings, contents } = family();
  const drafts = await Promise.all(postboxes.map((postbox) => draftOf(postbox, keepDraftOf)));
  const from = settings.currentSeason;
  return {
    from,
    season: seasons.seasonAfter(from, now()),
    isEarly: !seasons.isSeasonOver(from, now()),
    losingWords: postboxes.filter((_, index) => drafts[index]?.isLoss),
    canEmptyLists: postboxes.some(
      ({ id }) => contents[id]?.wishes.length && lettersOf(family(), id).length,
    ),
    keepDraftOf,
  };
}

/** Works out each postbox's move, and saves them all as one change. */
async function moveFamily(
  season: number,
  moveOf: (postbox: Postbox, contents: PostboxContents) => Promise<Move>,
  { closesDoors }: { closesDoors: boolean },
) {
  // No read may be left running that would bring a cleared draft back.
  await openEveryPostbox();
  const before = family();
  const moves = await Promise.all(
    before.postboxes.map((box) => moveOf(box, openedContents(box.id))),
  );
  const { settings: oldSettings, postboxes: oldPostboxes, contents: oldContents } = family();
  if (oldPostboxes !== before.postboxes || oldContents !== before.contents) {
    throw new Refusal("Something changed just now. Please try again.");
  }

  const records: Record<string, unknown> = {};
  const contents: Record<string, PostboxContents> = {};
  const postboxes = oldPostboxes.map((postbox, index): Postbox => {
    const { id } = postbox;
    const { status = "writing", draft, wishes } = moves[index] ?? {};
    const old = openedContents(id);
    if (draft !== undefined) records[draftKey(id)] = draft && { ...draft, season };
    if (wishes) records[wishesKey(id)] = wishes;
    if (closesDoors) records[doorsKey(id)] = null;
    contents[id] = {
      draft: draft === undefined ? old.draft : (draft?.body ?? ""),
      wishes: wishes ?? old.wishes,
      openedDoors: closesDoors ? [] : old.openedDoors,
    };
    return { ...postbox, status, season };
  });
  const settings = { ...oldSettings, currentSeason: season };
  const saving = saveRecords({ ...records, [POSTBOXES_KEY]: postboxes, [SETTINGS_KEY]: settings });
  useFamily.setState({ settings, postboxes, contents });
  void rescheduleReminders();
  return saving;
}

/** Resolves to whether the new season is on disk. Only an early start needs Parent Mode too. */
export async function startNextChristmas(plan: SeasonPlan, { emptiesLists = false } = {}) {
  const { from, season, isEarly, losingWords, keepDraftOf } = plan;
  if (!(await (isEarly ? askParentAgain : askForParent)(`Start Christmas ${season}`))) return false;
  // Asking twice moves one year.
  if (family().settings.currentSeason !== from) return false;
  refreshToday();
  if (
    season !== seasons.seasonAfter(from, now()) ||
    !(isEarly || seasons.isSeasonOver(from, now()))
  ) {
    throw new Refusal("The date has just changed. Please try again.");
  }

  const moveOf = async (postbox: Postbox, { wishes }: PostboxContents) => {
    const found = await draftOf(postbox, keepDraftOf);
    const isUnwarnedLoss = found?.isLoss && losingWords.every(({ id }) => id !== postbox.id);
    return {
      draft: found && (found.isKept || isUnwarnedLoss ? found.draft : null),
      wishes: emptiesLists ? await neverSealed(postbox.id, wishes) : undefined,
    };
  };
  return moveFamily(season, moveOf, { closesDoors: true });
}

/** Clears nothing. A child who has written nothing since gets that Christmas's letter back. */
export async function returnToComingChristmas() {
  requireParent();
  refreshToday();
  if (!seasons.isSeasonAhead(family().settings.currentSeason, now())) return false;
  const season = seasonAt(now());

  const moveOf = async ({ id }: Postbox, { draft, wishes }: PostboxContents): Promise<Move> => {
    const kept = keptLetterOf(family(), { id, season });
    const letter = kept && (await peekRecord(kept.key, decodeLetter));
    if (!letter || draft !== "" || isUnreadable(draftKey(id))) return {};
    const { body, sealedAt } = letter;
    return {
      status: seasons.isAsSealed(letter, body, wishes) ? "sealed" : "writing",
      draft: { postboxId: id, season, body, updatedAt: sealedAt },
    };
  };
  return moveFamily(season, moveOf, { closesDoors: false });
}
