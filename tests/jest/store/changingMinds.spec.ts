/** Seeded histories of one letter. Each typed word is unlike any other, so it can be followed. */
import * as fc from "fast-check";

import { withComposedLetter, withStarter } from "@/src/domain/letters/composer";
import { withTyping } from "@/src/domain/letters/draftEdits";
import { followingList, namesNoLongerListed } from "@/src/domain/letters/following";
import { sheetOfDraft } from "@/src/domain/letters/sheet";
import { saveDraft, sealLetter } from "@/src/store/actions/letterActions";
import { editPostbox, unlockList } from "@/src/store/actions/postboxActions";
import { planNextChristmas, startNextChristmas } from "@/src/store/actions/seasonActions";
import {
  addWish,
  deleteWish,
  editWish,
  moveWish,
  toggleFavourite,
} from "@/src/store/actions/wishActions";
import { openPostbox } from "@/src/store/lifecycle/postboxContents";
import { unlockParentMode } from "@/src/store/parentGate";

import { resetPhone } from "../fakes/phone";
import {
  family,
  postboxFields,
  relaunch,
  settle,
  setUpFamily,
  storedRecords,
  toasts,
  wishFields,
} from "../family";

const HISTORIES = Number(process.env.SEQUENCES ?? 150);
const TYPED = /[Ww]ord\d+/g;
const TITLES = /Toy\d+/g;
const ANSWERED_STARTERS = /(?:year|Christmas wish) is\s+[Ww]ord\d+/g;

const postbox = () => family().postboxes[0];
const contents = () => family().contents[postbox().id];
/** What the editor shows. */
const shown = () => followingList(contents().draft ?? { body: "" }, postbox(), contents().wishes);
const save = ({ body, appWords }) => saveDraft(postbox().id, body, appWords);
const all = (pattern, text) => text.match(pattern) ?? [];

const seen = new Set();
let typed, wasEverEdited;

const onWish = (change) => (step) => {
  const { wishes } = contents();
  if (wishes.length > 0) change(postbox().id, wishes[step.n % wishes.length].id, step);
};

function typeInstead(change) {
  const before = shown();
  const after = withTyping(before, change(before.body));
  wasEverEdited ||= after.appWords?.sentences.length !== before.appWords?.sentences.length;
  typed = all(TYPED, after.body);
  save(after);
}

function expectTrueToList(draft, { body, wishSnapshot, nickname }) {
  const titles = wishSnapshot.map(({ title }) => title);
  const starred = wishSnapshot.flatMap(({ title, favourite }) => (favourite ? title : []));
  const sentences = draft.appWords?.sentences ?? [];
  for (const { part, start, end } of sentences) {
    const words = draft.body.slice(start, end);
    expect(body).toContain(words);
    expect(words).not.toMatch(/ord\d/);
    expect(titles).toEqual(expect.arrayContaining(all(TITLES, words)));
    if (part === "favourites") expect(all(TITLES, words)).toEqual(starred.slice(0, 5));
    if (part === "wishes") expect(words.includes("surprise")).toBe(titles.length === 0);
    if (part === "signOff") expect(words.split(" ").at(-1)).toBe(nickname);
  }
  if (!wasEverEdited && sentences.some(({ part }) => part !== "greeting")) {
    const others = titles.filter((title) => !starred.includes(title));
    expect(all(TITLES, body)).toEqual([...starred.slice(0, 5), ...others.slice(0, 5)]);
    seen.add("an unedited letter");
  }
  const gone = new Set(all(TITLES, body).filter((title) => !titles.includes(title)));
  expect(new Set(namesNoLongerListed(draft, contents().wishes))).toEqual(gone);
  if (gone.size > 0) seen.add("a wish that has left");
}

const ACTIONS = {
  add: ({ serial }) => addWish(postbox().id, wishFields(`Toy${serial}`)),
  remove: onWish(deleteWish),
  star: onWish(toggleFavourite),
  move: onWish((id, wishId) => moveWish(id, wishId, 0)),
  rename: onWish((id, wishId, { serial }) => editWish(id, wishId, wishFields(`Toy${serial}`))),
  nickname: ({ serial }) => editPostbox(postbox().id, postboxFields(`Pip${serial}`)),
  compose: () => save(withComposedLetter(shown(), postbox(), contents().wishes, new Date()).draft),
  chip: ({ n }) => save(withStarter(shown(), n % 2 ? "wish" : "memory", postbox().nickname).draft),
  type: ({ n, serial }) =>
    typeInstead((body) => {
      const gaps = [...body.matchAll(/\s+|$/g)];
      const { index } = gaps[n % gaps.length];
      const words = [` word${serial}`, `\n\nWord${serial}`, `\nLove from Word${serial}`][
        serial % 3
      ];
      return body.slice(0, index) + words + body.slice(index);
    }),
  erase: ({ n }) =>
    typeInstead((body) => {
      const words = body.split(/(?<=\s)(?=\S)/);
      words.splice(n % words.length, 1 + (n % 4));
      return words.join("");
    }),
  async relaunch() {
    await relaunch();
    await openPostbox(postbox().id);
    expect(toasts).toEqual([]);
  },
  newSeason: async () => startNextChristmas(await planNextChristmas(postbox().id)),
  async seal() {
    const draft = shown();
    const reviewed = sheetOfDraft(postbox(), contents().draft, contents().wishes);
    expect(all(TYPED, reviewed.body)).toEqual(typed);
    if (reviewed.body === "") return;
    await sealLetter(postbox().id);
    await settle();
    const letter = storedRecords("letter:").at(-1);
    expect(letter).toMatchObject(reviewed);
    for (const answer of all(ANSWERED_STARTERS, draft.body)) {
      expect(letter.body).toContain(answer);
      seen.add("an answered starter");
    }
    const barStarters = (text) =>
      all(/\S+/g, text.replace(/My (Christmas wish|happiest memory this year) is/g, ""));
    expect(barStarters(letter.body)).toEqual(barStarters(draft.body));
    expectTrueToList(draft, letter);
    await unlockParentMode();
    unlockList(postbox().id);
  },
};

const WEIGHTS = { add: 5, type: 5, compose: 3, chip: 3, remove: 2, star: 2 };

const step = fc.record({
  action: fc.constantFrom(
    ...Object.keys(ACTIONS).flatMap((name) => Array(WEIGHTS[name] ?? 1).fill(name)),
  ),
  n: fc.nat(999),
});

test(
  `${HISTORIES} children change their minds, and seal a true letter with all their words`,
  async () => {
    const history = fc.array(step, { maxLength: 30, size: "max" });
    await fc.assert(
      fc.asyncProperty(history, async (steps) => {
        resetPhone();
        await setUpFamily("Pip");
        [typed, wasEverEdited] = [[], false];
        for (const [serial, { action, n }] of [...steps, { action: "seal" }].entries()) {
          await unlockParentMode();
          const answers = all(ANSWERED_STARTERS, shown().body);
          await ACTIONS[action]({ n, serial });
          expect(all(TYPED, shown().body)).toEqual(typed);
          // Only the child may part a starter from its answer.
          if (!["type", "erase"].includes(action))
            for (const answer of answers)
              expect(shown().body.replace(/\s+/g, " ")).toContain(answer.replace(/\s+/g, " "));
        }
      }),
      { seed: 2412, numRuns: HISTORIES },
    );
    expect([...seen].sort()).toEqual([
      "a wish that has left",
      "an answered starter",
      "an unedited letter",
    ]);
  },
  HISTORIES * 1_000,
);
