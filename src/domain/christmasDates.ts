/** Every date here is in the device's own time zone. */
import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";

import { DOOR_COUNT } from "./limits";
import type { ReminderMode } from "./records";

const DECEMBER = 11;
const SUNDAY = 0;
const REMINDER_HOUR = 18;

export const ADVENT_DAYS = Array.from({ length: DOOR_COUNT }, (_, index) => index + 1);

/** Negative from 26 December to the end of the year. */
export const sleepsToChristmas = (now: Date) =>
  differenceInCalendarDays(new Date(now.getFullYear(), DECEMBER, 25), now);

/** The year of the Christmas that is coming, or that is today. */
export const seasonAt = (now: Date) => now.getFullYear() + (dayOfDecember(now) > 25 ? 1 : 0);

/** 0 outside December. */
export const dayOfDecember = (now: Date) => (now.getMonth() === DECEMBER ? now.getDate() : 0);

export const msUntilMidnight = (now: Date) =>
  new Date(now.getFullYear(), now.getMonth(), now.getDate() + 1).getTime() - now.getTime();

/** For the coming December, whatever season the family is in. */
export function reminderDates(mode: ReminderMode, now: Date) {
  if (mode === "off") return [];
  const year = seasonAt(now);
  return ADVENT_DAYS.map((day) => new Date(year, DECEMBER, day, REMINDER_HOUR)).filter(
    (date) => date > now && (mode === "daily" || date.getDay() === SUNDAY),
  );
}
