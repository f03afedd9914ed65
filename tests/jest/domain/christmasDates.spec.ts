import { execFileSync } from "node:child_process";

import adventContent from "@/src/features/advent/adventContent.json";

const [HOUR, DAY] = [3_600_000, 86_400_000];

function answersIn(TZ, instants) {
  const args = [require.resolve("tsx/cli"), require.resolve("./datesInThisZone.ts")];
  const options = {
    env: { ...process.env, TZ },
    input: JSON.stringify(instants),
    maxBuffer: 2 ** 26,
  };
  return JSON.parse(execFileSync(process.execPath, args, options));
}

/** The wall clock in a zone, from Intl alone, written as if it were UTC. */
function wallClockIn(timeZone) {
  const format = new Intl.DateTimeFormat("sv-SE", {
    timeZone,
    dateStyle: "short",
    timeStyle: "medium",
  });
  const seen = new Map();
  return (instant) => {
    if (!seen.has(instant))
      seen.set(instant, new Date(`${format.format(instant).replace(" ", "T")}Z`));
    return seen.get(instant);
  };
}

test.each([
  "America/Los_Angeles",
  "America/Santiago",
  "Europe/London",
  "Asia/Kolkata",
  "Pacific/Auckland",
  "Pacific/Kiritimati",
])("every day of 2027 and leap 2028 in %s", (zone) => {
  const wall = wallClockIn(zone);
  // Every 7 hours visits each day three times, at all hours in turn.
  const instants = Array.from(
    { length: Math.ceil((733 * 24) / 7) },
    (_, step) => Date.UTC(2026, 11, 31, 0, 1) + step * 7 * HOUR,
  );
  const answers = answersIn(zone, instants);

  const expected = instants.map((instant) => {
    const now = wall(instant);
    const dayNumber = Math.floor(now / DAY);
    const sleeps = Date.UTC(now.getUTCFullYear(), 11, 25) / DAY - dayNumber;
    const season = now.getUTCFullYear() + (sleeps < 0 ? 1 : 0);
    const evenings = Array.from(
      { length: 24 },
      (_, day) => new Date(Date.UTC(season, 11, day + 1, 18)),
    ).filter((date) => date > now);
    return {
      sleeps,
      season,
      openDoors: now.getUTCMonth() === 11 ? Math.min(now.getUTCDate(), 24) : 0,
      midnight: [dayNumber, dayNumber + 1],
      daily: evenings.map(Number),
      weekly: evenings.filter((date) => date.getUTCDay() === 0).map(Number),
    };
  });
  const onTheWall = answers.map(({ midnight, daily, weekly, ...rest }) => ({
    ...rest,
    midnight: [midnight - 1_000, midnight].map((instant) => Math.floor(wall(instant) / DAY)),
    daily: daily.map(wall).map(Number),
    weekly: weekly.map(wall).map(Number),
  }));
  expect(onTheWall).toEqual(expected);
});

test.each([
  ["Europe/London", "2027-12-20T23:59:00Z", { sleeps: 5 }],
  ["America/Los_Angeles", "2027-12-09T17:00:00-08:00", { openDoors: 9 }],
  ["Pacific/Auckland", "2027-12-10T00:01:00+13:00", { openDoors: 10 }],
])("in %s at %s", (zone, instant, answer) => {
  expect(answersIn(zone, [instant])).toMatchObject([answer]);
});

test("the calendar has 24 different entries of all three kinds, and promises nothing", () => {
  expect(adventContent.map(({ day }) => day)).toEqual(
    Array.from({ length: 24 }, (_, index) => index + 1),
  );
  expect(new Set(adventContent.map(({ text }) => text)).size).toBe(24);
  expect(new Set(adventContent.map(({ type }) => type))).toEqual(
    new Set(["activity", "kindness", "joke"]),
  );
  expect(adventContent.filter(({ text }) => /santa|present|gift|buy/i.test(text))).toEqual([]);
});

test("each door that has a child cut something asks a grown-up to help", () => {
  const cutting = adventContent.filter(({ text }) => /\b(cut|snip)/i.test(text));
  expect(cutting.map(({ text }) => text.includes("Ask a grown-up"))).toEqual([true, true]);
});
