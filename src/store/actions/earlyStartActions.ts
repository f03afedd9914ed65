/** The way back from a Christmas that was started before the last one was over. */
import { seasonAt } from "@/src/domain/christmasDates";
import { isSameList } from "@/src/domain/frozenWishes";
import { withAdditions } from "@/src/domain/goingBack";
import type { Postbox, PostboxContents, PostboxState } from "@/src/domain/records";
import { isSeasonAhead, isSeasonOver } from "@/src/domain/seasons";
import { now } from "@/src/services/clockService";

import { changedNow, keptLetterOf, useFamily } from "../familyStore";
import { askForParent, isParentModeOpen } from "../parentGate";
import { decodeLetter, decodePostboxState } from "../persistence/decoding";
import { earlyStartsAmong } from "../persistence/storageKeys";
import * as records from "../persistence/storedRecords";
import { releasePictures } from "../pictures/pictureCleanup";
import { picturesUsedBy } from "../pictures/picturesInUse";
import { refreshToday } from "../todayStore";
import { moveFamily } from "./seasonMove";

const family = () => useFamily.getState();

const earlyStarts = () => earlyStartsAmong(records.storedKeys());

const canGoBackTo = (season: number) =>
  season < family().settings.currentSeason && !isSeasonOver(season, now());

/** What an early start cleared is kept only while the family can go back to it. */
export async function forgetSpentEarlyStarts() {
  for (const { key, postboxId, season } of earlyStarts().filter((it) => !canGoBackTo(it.season))) {
    const { mentioned } = await picturesUsedBy([key]);
    // Another early start may have come during the read.
    if (canGoBackTo(season)) continue;
    void records.saveRecords({ [key]: null });
    releasePictures([...mentioned], postboxId);
  }
}

/** What each early start since `season` found in a postbox, oldest first. */
async function statesKeptSince(season: number, postbox: Postbox) {
  const states = new Map<number, PostboxState>();
  for (const { key, postboxId, season: left } of earlyStarts()) {
    if (postboxId !== postbox.id || left < season || left >= postbox.season) continue;
    const state = await records.loadRecord(key, decodePostboxState, `Christmas ${left}`);
    records.refuseIfUnreadable(key);
    if (state) states.set(left, state);
  }
  return states;
}

/** Nothing was kept by a start before 1.2.0, or by one that a wrong clock passed off as on time. */
async function asLastSealed(postboxId: string, season: number) {
  const entry = keptLetterOf(family(), { id: postboxId, season });
  const letter = entry && (await records.peekRecord(entry.key, decodeLetter));
  if (!letter) return undefined;
  const draft = { postboxId, season, body: letter.body, updatedAt: letter.sealedAt };
  return { draft, wishes: letter.wishSnapshot };
}

async function stateOnReturnTo(season: number, postbox: Postbox, contents: PostboxContents) {
  const states = await statesKeptSince(season, postbox);
  const kept = states.get(season);
  const letter =
    kept?.status === "writing" || kept?.draft ? undefined : await asLastSealed(postbox.id, season);
  const restored = [...states.values(), contents].reduce<PostboxContents>(
    (earlier, later) => withAdditions(earlier, later, changedNow(postbox.id)),
    { draft: letter?.draft ?? null, doors: null, wishes: [] },
  );
  const sealed = letter ?? (kept?.status === "sealed" ? kept : undefined);
  const isAsSealed =
    sealed !== undefined &&
    sealed.draft?.body === restored.draft?.body &&
    isSameList(sealed.wishes, restored.wishes);
  const wasSealed =
    sealed !== undefined || [postbox, ...states.values()].some((it) => it.status === "sealed");
  const state: PostboxState = { ...restored, status: isAsSealed ? "sealed" : "writing" };
  return { state, mustSealAgain: wasSealed && !isAsSealed };
}

/** Resolves, once it is on disk, to the season and the children who were sealed and are not now. */
export async function returnToComingChristmas() {
  const reason = `Go back to Christmas ${seasonAt(now())}`;
  if (!isParentModeOpen() && !(await askForParent(reason))) return undefined;
  refreshToday();
  if (!isSeasonAhead(family().settings.currentSeason, now())) return undefined;

  const season = seasonAt(now());
  const unsealed = new Set<string>();
  const isSaved = await moveFamily(season, async (postbox, contents) => {
    const { state, mustSealAgain } = await stateOnReturnTo(season, postbox, contents);
    if (mustSealAgain) unsealed.add(postbox.id);
    return state;
  });
  await forgetSpentEarlyStarts();
  const mustSealAgain = family().postboxes.filter(({ id }) => unsealed.has(id));
  return isSaved ? { season, mustSealAgain } : undefined;
}
