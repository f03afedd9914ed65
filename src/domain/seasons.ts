/** Which Christmas things belong to. A season is the year of its Christmas. */
import { seasonAt } from "./christmasDates";
import type { LetterDraft } from "./records";

/** From 26 December of its year. */
export const isSeasonOver = (season: number, now: Date) => season < seasonAt(now);

/** It was started early: an earlier Christmas is still to come. */
export const isSeasonAhead = (season: number, now: Date) => season > seasonAt(now);

/** Years in which the app was not opened are skipped. */
export const seasonAfter = (season: number, now: Date) => Math.max(season + 1, seasonAt(now));

/** Words written once their season was over are the next Christmas's letter. */
export const isForNextSeason = ({ updatedAt }: LetterDraft, season: number) =>
  isSeasonOver(season, new Date(updatedAt));
