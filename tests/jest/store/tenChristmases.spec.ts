/** Families over ten years. The expected dates are worked out here, not by the app's own rules. */
import * as fc from "fast-check";

import { Refusal } from "@/src/domain/refusal";
import { openDoor } from "@/src/store/actions/doorActions";
import { returnToComingChristmas } from "@/src/store/actions/earlyStartActions";
import { saveDraft, sealLetter } from "@/src/store/actions/letterActions";
import { unlockList } from "@/src/store/actions/postboxActions";
import { chooseReminders } from "@/src/store/actions/reminderActions";
import { planNextChristmas, startNextChristmas } from "@/src/store/actions/seasonActions";
import { askToStartChristmas } from "@/src/store/actions/seasonQuestion";
import { addWish, toggleFavourite } from "@/src/store/actions/wishActions";
import { keptLetterOf } from "@/src/store/familyStore";
import { openPostbox } from "@/src/store/lifecycle/postboxContents";
import { unlockParentMode } from "@/src/store/parentGate";
import { dismissDialog, useDialog } from "@/src/store/ui/dialogStore";

import { phone, resetPhone } from "../fakes/phone";
import {
  family,
  relaunch,
  settle,
  setUpFamily,
  storedRecords,
  wishFields,
  writeAndSeal,
} from "../family";

const FAMILIES = Number(process.env.SEQUENCES ?? 30);
const NICKNAMES = ["Pip", "Juno", "Arlo"];
const [MINUTE, DAY] = [60_000, 86_400_000];

const boxingDay = (year) => new Date(year, 11, 26);
const comingChristmas = (at = new Date()) =>
  at.getFullYear() + Number(at >= boxingDay(at.getFullYear()));
const moveClock = (ms) => jest.setSystemTime(Date.now() + ms);
const letters = () => [...phone.storage].filter(([key]) => key.startsWith("santa:letter:"));
const draftOf = (id) => storedRecords(`draft:${id}`)[0];

/** How often each situation came up, so that no rule holds only because it was never tried. */
const seen = new Proxy({}, { get: (counts, name) => counts[name] ?? 0 });

const orRefused = (work) =>
  work.catch((error) => {
    if (!(error instanceof Refusal)) throw error;
    return "refused";
  });

/** By postbox, the ids of the wishes made or changed since its last seal. */
let sinceSeal;

const everyRecord = () =>
  Object.fromEntries([...phone.storage].map(([key, text]) => [key, JSON.parse(text)]));

const ACTIONS = {
  write: async ({ id, text }) => saveDraft(id, text),
  // Few titles, so that a wish is often just like one that was sealed.
  wish: async ({ id, n }) => void sinceSeal[id].add(addWish(id, wishFields(`Toy ${n % 3}`))),
  async starTwice({ id }) {
    for (const wish of family().contents[id].wishes.slice(0, 1)) {
      toggleFavourite(id, wish.id);
      toggleFavourite(id, wish.id);
      sinceSeal[id].add(wish.id);
    }
  },
  unlock: async ({ id }) => unlockList(id),
  remind: ({ n }) => chooseReminders(["daily", "weekly", "daily", "off"][n % 4]),
  setClock: async ({ jump }) => moveClock(jump),
  relaunch: () => relaunch(),

  async seal({ id, jump }) {
    const sealing = orRefused(sealLetter(id));
    moveClock(jump);
    const isOver = new Date() >= boxingDay(family().settings.currentSeason);
    const outcome = await sealing;
    await settle();
    if (isOver) expect(outcome).toBe("refused");
    seen[isOver ? "seals refused" : "seals tried"] += 1;
    if (outcome !== true) return;
    sinceSeal[id].clear();
    const { key } = keptLetterOf(
      family(),
      family().postboxes.find((box) => box.id === id),
    );
    expect(key).toBe(letters().at(-1)[0].replace("santa:", ""));
  },

  async knock({ id, n }) {
    const isOpen = openDoor(id, n + 1);
    const today = new Date();
    if (today.getMonth() !== 11) return;
    const isForNextYear =
      today.getDate() > 25 && family().settings.currentSeason > today.getFullYear();
    expect(isOpen).toBe(n < today.getDate() && !isForNextYear);
    seen[isOpen ? "doors opened" : "doors shut"] += 1;
  },

  async start({ id, n, jump }) {
    const from = family().settings.currentSeason;
    const asking = orRefused(askToStartChristmas(n % 3 === 0 ? id : undefined));
    await settle();
    const { message, choices, answer } = useDialog.getState().open;
    const season = Math.max(from + 1, comingChristmas());
    expect(choices.at(-1).label).toBe(`Start ${season}`);
    moveClock(jump);
    answer(n % 2 ? 0 : choices.length - 1);
    await asking;
    dismissDialog();
    if (family().settings.currentSeason === from) return "";
    expect(family().settings.currentSeason).toBe(Math.max(from + 1, comingChristmas()));
    if (from >= comingChristmas()) expect(message).toContain(`Christmas ${from} is not over yet`);
    seen[from >= comingChristmas() ? "early starts" : "starts"] += 1;
    if (season > from + 1) seen["gaps"] += 1;
    return message;
  },

  async startEarlyAndGoBack({ n }) {
    if (family().settings.currentSeason !== comingChristmas()) return;
    await relaunch();
    const before = everyRecord();
    for (let starts = 0; starts <= n % 3; starts += 1) {
      await startNextChristmas(await planNextChristmas(), {
        freshensLists: (n >> starts) % 2 === 0,
      });
      await relaunch();
    }
    expect(family().settings.currentSeason).toBe(comingChristmas() + 1 + (n % 3));
    expect(await returnToComingChristmas()).toMatchObject({ mustSealAgain: [] });
    await relaunch();
    expect(everyRecord()).toEqual(before);
    seen["early starts undone"] += 1;
  },

  async goBack() {
    const before = family().settings.currentSeason;
    await returnToComingChristmas();
    expect(family().settings.currentSeason).toBe(Math.min(before, comingChristmas()));
    if (before > comingChristmas()) seen["ways back"] += 1;
  },
};

function expectNothingLost(before, confirmation) {
  expect(letters().slice(0, before.letters.length)).toEqual(before.letters);
  const kept = storedRecords("letter:");
  for (const { season, sealedAt } of kept)
    expect(new Date(sealedAt) < boxingDay(season)).toBe(true);

  for (const { id, nickname, draft, wishes } of before.postboxes) {
    const own = kept.filter(({ postboxId }) => postboxId === id);
    const titles = [
      ...storedRecords(`wishes:${id}`)[0],
      ...own.flatMap((it) => it.wishSnapshot),
    ].map(({ title }) => title);
    expect(titles).toEqual(expect.arrayContaining(wishes.map(({ title }) => title)));
    const listed = storedRecords(`wishes:${id}`)[0].map((wish) => wish.id);
    expect(listed).toEqual(expect.arrayContaining([...sinceSeal[id]]));
    if (listed.length < wishes.length && sinceSeal[id].size > 0) seen["new wishes spared"] += 1;
    if (!draft || draftOf(id)) continue;
    expect(new Date(draft.updatedAt) < boxingDay(before.season)).toBe(true);
    if (own.some(({ body }) => body === draft.body)) continue;
    expect(confirmation).toContain(nickname);
    seen["words cleared"] += 1;
  }
}

function expectRemindersForComingDecember() {
  const { reminderMode } = family().settings;
  const evenings = Array.from(
    { length: 24 },
    (_, day) => new Date(comingChristmas(), 11, day + 1, 18),
  );
  const isChosen = (date) =>
    reminderMode === "daily" || (reminderMode === "weekly" && date.getDay() === 0);
  const expected = evenings.filter((date) => date > new Date() && isChosen(date));
  expect([...phone.scheduled.values()].map(({ date }) => date)).toEqual(expected);
  if (expected.length > 0) seen["reminders"] += 1;
}

async function liveThrough(years) {
  resetPhone();
  jest.setSystemTime(new Date(2027, 9, 1, 12));
  const ids = await setUpFamily(...NICKNAMES);
  sinceSeal = Object.fromEntries(ids.map((id) => [id, new Set()]));
  let count = 0;
  for (const [yearsOn, visits] of years.entries()) {
    for (const {
      day: [month, date, hour],
      steps,
    } of visits) {
      jest.setSystemTime(new Date(2027 + yearsOn, month, date, hour, 59));
      await relaunch();
      expectRemindersForComingDecember();
      for (const step of steps) {
        await Promise.all([unlockParentMode(), ...ids.map(openPostbox)]);
        const before = {
          season: family().settings.currentSeason,
          letters: letters(),
          postboxes: family().postboxes.map((box) => ({
            ...box,
            draft: draftOf(box.id),
            wishes: storedRecords(`wishes:${box.id}`)[0],
          })),
        };
        count += 1;
        const told = await orRefused(
          ACTIONS[step.action]({ ...step, id: ids[step.child], text: `Text ${count}` }),
        );
        await settle();
        expectNothingLost(before, told);
        const hasMoved = family().settings.currentSeason !== before.season;
        if (hasMoved || ["remind", "relaunch"].includes(step.action))
          expectRemindersForComingDecember();
      }
    }
  }
}

const WEIGHTS = { write: 6, wish: 4, seal: 6, knock: 4, start: 2, goBack: 2 };

const visit = fc.record({
  // Month, day and hour, in order: the last minute of Christmas Day and of the year among them.
  day: fc.constantFrom(
    [10, 15, 12],
    [10, 30, 23],
    [11, 5, 12],
    [11, 24, 18],
    [11, 25, 23],
    [11, 28, 12],
    [11, 31, 23],
    [12, 3, 12],
  ),
  steps: fc.array(
    fc.record({
      action: fc.oneof(
        ...Object.keys(ACTIONS).map((name) => ({
          arbitrary: fc.constant(name),
          weight: WEIGHTS[name] ?? 1,
        })),
      ),
      child: fc.constantFrom(0, 0, 0, 1, 2),
      n: fc.nat(23),
      // For a seal or a start, this happens while the parent is being asked.
      jump: fc.constantFrom(
        0,
        0,
        0,
        0,
        2 * MINUTE,
        2 * MINUTE,
        -DAY / 2,
        DAY / 2,
        -5 * DAY,
        366 * DAY,
        -366 * DAY,
      ),
    }),
    { minLength: 4, maxLength: 10 },
  ),
});

const inOrder = (visits) => visits.sort(({ day: a }, { day: b }) => a[0] - b[0] || a[1] - b[1]);

test(
  `${FAMILIES} families keep every letter under the right Christmas for ten years`,
  async () => {
    const years = fc.array(fc.array(visit, { maxLength: 3 }).map(inOrder), {
      minLength: 10,
      maxLength: 10,
    });
    await fc.assert(fc.asyncProperty(years, liveThrough), { seed: 2612, numRuns: FAMILIES });
    expect(Object.keys(seen).sort()).toEqual([
      "doors opened",
      "doors shut",
      "early starts",
      "early starts undone",
      "gaps",
      "new wishes spared",
      "reminders",
      "seals refused",
      "seals tried",
      "starts",
      "ways back",
      "words cleared",
    ]);
  },
  FAMILIES * 4_000,
);

test("words saved after the confirmation was shown are not cleared", async () => {
  const [pip] = await setUpFamily("Pip");
  const plan = await planNextChristmas();
  saveDraft(pip, "Just in time");
  await startNextChristmas(plan);
  expect(draftOf(pip)).toMatchObject({ season: 2028, body: "Just in time" });
});

test("a draft that cannot be read is not cleared", async () => {
  const [pip] = await setUpFamily("Pip");
  saveDraft(pip, "Out of sight");
  phone.unreadableKeys.add(`santa:draft:${pip}`);
  await relaunch();
  await unlockParentMode();
  expect(await startNextChristmas(await planNextChristmas())).toBe(true);
  expect(draftOf(pip).body).toBe("Out of sight");
});

test("the letter sealed last is the kept one, however often the clock was set back", async () => {
  const [pip] = await setUpFamily("Pip");
  for (const [body, jump] of [
    ["First", 0],
    ["Second", -DAY],
    ["Third", MINUTE],
    ["Fourth", -DAY],
  ]) {
    moveClock(jump);
    await unlockParentMode();
    unlockList(pip);
    await writeAndSeal(pip, body);
  }
  const inMemory = family().letterIndex;
  await relaunch();
  expect(family().letterIndex).toEqual(inMemory);
  expect(inMemory.map(({ key }) => storedRecords(key)[0].body)).toEqual([
    "Fourth",
    "Third",
    "Second",
    "First",
  ]);
});
