import { ADVENT_DAYS, dayOfDecember, seasonAt } from "./christmasDates";
import type { DoorProgress } from "./records";

export type DoorState = "locked" | "ready" | "opened";

export const yearOpened = ({ openedIn, season }: DoorProgress) => openedIn ?? season;

/** They are shut again when the next December comes. */
export function doorsOpenAt(now: Date, progress: DoorProgress | null) {
  const lastDecember = now.getFullYear() - (dayOfDecember(now) > 0 ? 0 : 1);
  return progress && yearOpened(progress) >= lastDecember ? progress.openedDoors : [];
}

export function doorState(door: number, season: number, opened: number[], now: Date): DoorState {
  const today = dayOfDecember(now);
  if (today === 0) return opened.includes(door) ? "opened" : "locked";
  const isForNextDecember = seasonAt(now) > now.getFullYear() && season > now.getFullYear();
  if (!ADVENT_DAYS.includes(door) || door > today || isForNextDecember) return "locked";
  return opened.includes(door) ? "opened" : "ready";
}
