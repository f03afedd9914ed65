/** Run as its own process, because a time zone cannot be changed inside Jest. */
import { readFileSync } from "node:fs";

import * as dates from "@/src/domain/christmasDates";
import { doorState } from "@/src/domain/doors";

const answers = JSON.parse(readFileSync(0, "utf8")).map((instant) => {
  const now = new Date(instant);
  const reminders = (mode) => dates.reminderDates(mode, now).map((date) => date.getTime());
  return {
    sleeps: dates.sleepsToChristmas(now),
    season: dates.seasonAt(now),
    openDoors: dates.ADVENT_DAYS.filter(
      (door) => doorState(door, now.getFullYear(), [], now) === "ready",
    ).length,
    midnight: now.getTime() + dates.msUntilMidnight(now),
    daily: reminders("daily"),
    weekly: reminders("weekly"),
  };
});
process.stdout.write(JSON.stringify(answers));
