import { returnToComingChristmas } from "@/src/store/actions/earlyStartActions";
import { deleteAllData } from "@/src/store/actions/familyDeletion";
import { saveDraft, sealLetter } from "@/src/store/actions/letterActions";
import { unlockList } from "@/src/store/actions/postboxActions";
import { deletePostbox } from "@/src/store/actions/postboxDeletion";
import { planNextChristmas, startNextChristmas } from "@/src/store/actions/seasonActions";
import { deleteWish } from "@/src/store/actions/wishActions";
import { useWaitingChanges } from "@/src/store/persistence/waitingChanges";
import { flushWrites } from "@/src/store/persistence/writeQueue";

import asyncStorage from "../fakes/asyncStorage";
import { failAfter, isAndroid, phone } from "../fakes/phone";
import {
  addPictureWish,
  everythingVisible,
  family,
  filesIn,
  filesReferredToBy,
  relaunch,
  replacePicture,
  settle,
  snapshotDisk,
  storedRecords,
  toasts,
  startChristmas,
} from "../family";
import { settledFamily } from "./settledFamily";

const OPERATIONS = {
  Seal: ({ juno }) => sealLetter(juno),
  "Unlock List": async ({ pip }) => unlockList(pip),
  "picture import": ({ juno }) => addPictureWish(juno, "Ball"),
  "picture replacement": ({ juno }) => replacePicture(juno, family().contents[juno].wishes[0]),
  "Delete Postbox": ({ pip }) => deletePostbox(pip, "Pip"),
  "Start Next Christmas": () => startChristmas(),
  "Start Next Christmas with fresh lists": async () =>
    startNextChristmas(await planNextChristmas(), { freshensLists: true }),
  "Delete All Data": () => deleteAllData(),
};

const AFTER_EARLY_START = {
  "going back from an early start": () => returnToComingChristmas(),
  "Delete Postbox after an early start": ({ juno }) => deletePostbox(juno, "Juno"),
  "Delete All Data after an early start": () => deleteAllData(),
};

/** Juno's drum and its picture are then held only by what the start kept. */
async function startEarly({ juno }) {
  await startNextChristmas(await planNextChristmas(), { freshensLists: true });
  deleteWish(juno, family().contents[juno].wishes[0].id);
  await settle();
}

/** What the next launch finds. Ids made by the operation differ from run to run. */
async function stateAfterRelaunch(knownText) {
  await relaunch();
  const visible = await everythingVisible();
  expect(toasts).toEqual([]);
  expect(filesIn("documents/")).toEqual(filesReferredToBy(visible));
  expect(filesIn("cache/")).toEqual([]);
  const state = JSON.stringify({
    visible,
    keys: phone.storage.size,
    reminders: [...phone.scheduled.values()],
  });
  return state.replace(/\b[a-z0-9]{20}\b/g, (id) => (knownText.includes(id) ? id : "new"));
}

describe.each(Object.entries({ ...OPERATIONS, ...AFTER_EARLY_START }))("%s", (name, operate) => {
  let run, before, after, steps, stateNow;

  beforeEach(async () => {
    const ids = await settledFamily();
    if (name in AFTER_EARLY_START) await startEarly(ids);
    const restoreDisk = snapshotDisk();
    stateNow = stateAfterRelaunch.bind(null, JSON.stringify([...phone.storage]));
    run = async (step, mode) => {
      restoreDisk();
      await relaunch();
      await everythingVisible();
      const start = phone.operations;
      failAfter(step, mode);
      const wasRefused = await operate(ids).then(
        () => false,
        () => true,
      );
      await settle();
      return { wasRefused, steps: phone.operations - start };
    };
    before = await stateNow();
    ({ steps } = await run(Infinity));
    after = await stateNow();
    expect(after).not.toBe(before);
  });

  test("cut off at each step in turn, is wholly done or wholly undone", async () => {
    const outcomes = [];
    for (let step = 0; step <= steps; step += 1) {
      await run(step, "cut off");
      const isReportedSaved = useWaitingChanges.getState().waiting.length === 0;
      const state = await stateNow();
      expect([before, after]).toContain(state);
      outcomes.push({ isDone: state === after, isReportedSaved });
    }
    expect(outcomes[0].isDone).toBe(false);
    expect(outcomes.at(-1)).toEqual({ isDone: true, isReportedSaved: true });
  });

  test("cut off at each step, with the journal's first read failing, is done or undone", async () => {
    for (let step = 0; step <= steps; step += 1) {
      await run(step, "cut off");
      phone.unreadableOnce.add("santa:journal");
      expect([before, after]).toContain(await stateNow());
      phone.unreadableOnce.clear();
    }
  });

  test.each(["once", "full"])(
    "failing at each step (%s) and then closed, is done or undone",
    async (mode) => {
      for (let step = 0; step < steps; step += 1) {
        await run(step, mode);
        expect([before, after]).toContain(await stateNow());
      }
    },
  );

  test.each(["once", "full", "broken"])(
    "failing at each step (%s), is refused or saved on a retry",
    async (mode) => {
      for (let step = 0; step < steps; step += 1) {
        const { wasRefused } = await run(step, mode);
        const { waiting, isStuck } = useWaitingChanges.getState();
        expect(isStuck).toBe(waiting.length > 0);
        phone.fault = null;
        expect(await flushWrites()).toBe(true);
        expect(await stateNow()).toBe(wasRefused ? before : after);
      }
    },
  );
});

test("the repair at launch can itself be cut off, or meet a disk that is still full", async () => {
  const { juno } = await settledFamily();
  failAfter(isAndroid ? 1 : 2, "cut off");
  await sealLetter(juno);
  await settle();
  const restoreDisk = snapshotDisk();
  for (let step = 0; step < 2; step += 1) {
    restoreDisk();
    await relaunch({ step, mode: "full" });
    expect(useWaitingChanges.getState().isStuck).toBe(true);
    const sealedJuno = { status: "sealed", letters: [{ body: "Dear Santa" }] };
    expect((await everythingVisible()).postboxes[1]).toMatchObject(sealedJuno);
    await relaunch();
    expect((await everythingVisible()).postboxes[1]).toMatchObject(sealedJuno);
  }
});

async function startOnTime(keepDraftOf) {
  jest.setSystemTime(new Date(2028, 10, 20));
  await startNextChristmas(await planNextChristmas(keepDraftOf));
}

test.each([
  ["seal", sealLetter, { status: "sealed", letters: { length: 1 } }],
  ["new season", startOnTime, { season: 2028 }],
])(
  "a %s whose long journal fails to go is found whole, with no warning",
  async (_what, act, done) => {
    const { juno } = await settledFamily();
    const draft = "I have been good. ".repeat(100);
    saveDraft(juno, draft);
    await settle();
    const { multiRemove } = asyncStorage;
    const removal = jest.spyOn(asyncStorage, "multiRemove").mockImplementation((keys) => {
      if (keys.includes("santa:journal")) failAfter(0, "once");
      return multiRemove(keys);
    });
    await act(juno);
    await settle();
    removal.mockRestore();
    expect(phone.storage.get("santa:journal").length).toBeGreaterThan(1024);

    await relaunch();
    const { postboxes } = await everythingVisible();
    expect([family().phase, toasts, phone.storage.has("santa:journal")]).toEqual([
      "ready",
      [],
      false,
    ]);
    expect(postboxes[1]).toMatchObject({ ...done, draft });
  },
);

test.each([
  ["its postbox", ({ juno }) => deletePostbox(juno, "Juno"), 1],
  ["Delete All Data", () => deleteAllData(), 0],
  [
    "the end of that Christmas",
    () => {
      jest.setSystemTime(new Date(2027, 11, 26));
      return relaunch();
    },
    0,
  ],
])("what an early start kept goes with %s, pictures too", async (_, end, recordsLeft) => {
  const ids = await settledFamily();
  const [{ picturePath }] = family().contents[ids.juno].wishes;
  await startEarly(ids);
  expect(filesIn("documents/")).toContain(picturePath);
  await end(ids);
  await settle();
  expect(filesIn("documents/")).not.toContain(picturePath);
  expect([...phone.storage.values()].join()).not.toContain("Drum");
  expect(storedRecords("earlyStart:")).toHaveLength(recordsLeft);
});
