/** Deleting when the disk is full or broken, or a file will not go. */
import { deleteAllData } from "@/src/store/actions/familyDeletion";
import { saveDraft, sealLetter } from "@/src/store/actions/letterActions";
import { deletePostbox } from "@/src/store/actions/postboxDeletion";
import { planNextChristmas, startNextChristmas } from "@/src/store/actions/seasonActions";
import { completeSetup } from "@/src/store/actions/setupActions";
import { isSealOnDisk } from "@/src/store/familyStore";
import { startHousekeeping } from "@/src/store/lifecycle/housekeeping";
import { unlockParentMode } from "@/src/store/parentGate";
import { flushWrites } from "@/src/store/persistence/writeQueue";

import { failAfter, isAndroid, phone, setAppState } from "../fakes/phone";
import {
  everythingVisible,
  family,
  filesIn,
  filesReferredToBy,
  relaunch,
  settle,
  snapshotDisk,
  startChristmas,
  storedRecords,
  toasts,
} from "../family";
import { settledFamily } from "./settledFamily";

const STILL_FULL = { step: 0, mode: "full" };

let pip, juno, whole;

beforeEach(async () => {
  ({ pip, juno } = await settledFamily());
  whole = await everythingVisible();
});

const everythingStored = () => JSON.stringify([...phone.storage]);
const filesOf = (...postboxes) => filesReferredToBy({ postboxes });

describe("on a disk that stays full", () => {
  beforeEach(() => failAfter(0, "full"));

  test("a postbox is deleted, ahead of a write that is stuck, and stays deleted", async () => {
    saveDraft(juno, "Waiting");
    expect(await deletePostbox(pip, "Pip")).toBe("nicknameLeft");
    expect([...phone.storage.keys()].join()).not.toContain(pip);
    expect(filesIn("documents/")).toEqual(filesOf(whole.postboxes[1]));

    for (const fault of [STILL_FULL, null]) {
      await relaunch(fault);
      // iOS saves a short write that it had refused, along with the next change to its index.
      const draft = isAndroid ? "Dear Santa" : "Waiting";
      expect((await everythingVisible()).postboxes).toEqual([{ ...whole.postboxes[1], draft }]);
      expect(toasts).toEqual([]);
    }
    expect(everythingStored()).not.toMatch(new RegExp(`Pip|${pip}`));
    expect(storedRecords("schemaVersion")).toEqual([1]);
  });

  test("all data is deleted", async () => {
    saveDraft(juno, "Waiting");
    await deleteAllData();
    expect([phone.storage.size, phone.files.size, phone.scheduled.size, toasts]).toEqual([
      0,
      0,
      0,
      [],
    ]);
    expect(await flushWrites()).toBe(true);
  });

  test("a seal and a new season are not reported until they are on disk", async () => {
    const isJunoSealed = () => isSealOnDisk(family(), family().postboxes[1]);
    await sealLetter(juno);
    await settle();
    expect([isJunoSealed(), family().letterIndex.length]).toEqual([false, 2]);
    phone.fault = null;
    await flushWrites();
    expect([isJunoSealed(), family().letterIndex.length]).toEqual([true, 3]);

    failAfter(0, "full");
    await unlockParentMode();
    await deletePostbox(pip, "Pip");
    expect(family().postboxes.map((box) => isSealOnDisk(family(), box))).toEqual([true]);
    expect(await startChristmas()).toBe(false);
  });
});

test("the room that a deletion frees lets the waiting writes through", async () => {
  phone.databaseCapBytes = 0;
  failAfter(0, "full");
  saveDraft(juno, "Waiting");
  await settle();
  // The journal finds no room; the removal makes some.
  const { delete: remove } = phone.storage;
  phone.storage.delete = function (key) {
    Object.assign(phone, { fault: null, databaseCapBytes: Infinity });
    return remove.call(this, key);
  };
  expect(await deletePostbox(pip, "Pip")).toBe("deleted");
  expect(storedRecords("draft:")).toMatchObject([{ body: "Waiting" }]);
  expect(everythingStored()).not.toContain("Pip");
});

test.each([
  ["its own seal", () => sealLetter(juno)],
  [
    "a new season that keeps its draft",
    () => {
      jest.setSystemTime(new Date(2028, 10, 1));
      saveDraft(juno, "Next year's");
      return startChristmas();
    },
  ],
])("a postbox deleted while the disk fills during %s does not come back", async (_what, act) => {
  const restoreDisk = snapshotDisk();
  for (let step = 0; step < 8; step += 1) {
    restoreDisk();
    await relaunch();
    await everythingVisible();
    failAfter(step, "full");
    await act();
    await unlockParentMode();
    await deletePostbox(juno, "Juno");
    await relaunch();
    const { settings, postboxes } = await everythingVisible();
    expect(postboxes).toMatchObject([{ id: pip, season: settings.currentSeason }]);
    expect(everythingStored()).not.toMatch(new RegExp(`Juno|${juno}`));
  }
});

test.each([
  ["Delete Postbox", () => deletePostbox(pip, "Pip"), "recordsLeft"],
  ["Delete All Data", () => deleteAllData().then(() => toasts.at(-1)), "Not everything"],
])("when nothing can be written or removed, %s says so", async (_name, remove, onIos) => {
  failAfter(0, "broken");
  // iOS has dropped the values by the time that it fails, so there the deletion goes on.
  const told = await remove().catch(({ message }) => message);
  expect(told).toContain(isAndroid ? "could not be deleted" : onIos);
  phone.fault = null;
  await flushWrites();
  await relaunch();
  expect(everythingStored().includes(pip)).toBe(isAndroid);
});

test("on iOS, a retry after the index was not saved does save it", async () => {
  failAfter(3, "once");
  await sealLetter(juno);
  await settle();
  expect(await flushWrites()).toBe(true);
  expect(phone.storage.has("santa:journal")).toBe(false);
});

describe("a picture file that will not go", () => {
  let stuck;

  beforeEach(() => {
    stuck = whole.postboxes[0].wishes[0].picturePath;
    phone.undeletable.add(`documents/pictures/${stuck}`);
  });

  test("holds up no other file and no write, and goes on a later return to the app", async () => {
    const stop = startHousekeeping();
    expect(await deletePostbox(pip, "Pip")).toBe("picturesLeft");
    expect(filesIn("documents/")).toEqual([...filesOf(whole.postboxes[1]), stuck].sort());
    saveDraft(juno, "Still saved");
    await settle();
    expect(storedRecords("draft:")).toMatchObject([{ body: "Still saved" }]);

    phone.undeletable.clear();
    setAppState("active");
    await settle();
    stop();
    expect(filesIn("documents/")).toEqual(filesOf(whole.postboxes[1]));
  });

  test("is tried again after a relaunch", async () => {
    await deletePostbox(pip, "Pip");
    await relaunch();
    phone.undeletable.clear();
    await relaunch();
    expect(filesIn("documents/")).toEqual(filesOf(whole.postboxes[1]));
  });

  test("is reported by Delete All Data, and tried at each launch", async () => {
    await deleteAllData();
    expect([toasts.at(-1), filesIn("documents/")]).toEqual([
      expect.stringContaining("Not everything"),
      [stuck],
    ]);
    await relaunch();
    expect(family().settings.setupComplete).toBe(false);
    phone.undeletable.clear();
    await relaunch();
    expect([phone.storage.size, phone.files.size]).toEqual([0, 0]);
  });

  test("does not keep the family from setting up again", async () => {
    await deleteAllData();
    await completeSetup();
    phone.undeletable.clear();
    await relaunch();
    expect([family().settings.setupComplete, phone.files.size]).toEqual([true, 0]);
  });
});

test.each([
  [
    "journal",
    () => `{"writes":[{"key":"letter:${juno}:2027:1:a","text":"{\\"nickname\\":\\"Juno\\",\\"body`,
  ],
  ["postboxes", (text) => text.slice(0, -20)],
  ["interruptedWish", () => `{"postboxId":"${juno}","fields":{"title":"Juno's`],
  ["interruptedPostbox", () => '{"fields":{"nickname":"Juno"'],
])("no set-aside copy of %s keeps anything of a deleted child", async (kind, damage) => {
  phone.storage.set(`santa:${kind}`, damage(phone.storage.get(`santa:${kind}`)));
  await relaunch();
  await unlockParentMode();
  expect(everythingStored()).toContain(`setAside:${kind}`);
  await deletePostbox(juno, family().postboxes.find(({ id }) => id === juno).nickname);
  expect(everythingStored()).not.toMatch(new RegExp(`Juno|${juno}`));
  expect(filesIn("documents/")).toEqual(filesOf(whole.postboxes[0]));
});

test.each([
  ["cut short", (key) => phone.storage.set(key, phone.storage.get(key).slice(0, 40))],
  ["unreadable", (key) => phone.unreadableKeys.add(key)],
])("the pictures of a wish list that is %s go with its postbox", async (_how, spoil) => {
  spoil(`santa:wishes:${juno}`);
  await relaunch();
  await unlockParentMode();
  await deletePostbox(juno, "Juno");
  expect(filesIn("documents/")).toEqual(filesOf(whole.postboxes[0]));
});

test("a deletion is not reported while a stuck change's journal has that child's words", async () => {
  saveDraft(juno, "Juno's own words");
  jest.setSystemTime(new Date(2028, 10, 20));
  await unlockParentMode();
  const plan = await planNextChristmas(juno);
  await settle();
  failAfter(isAndroid ? 1 : 2, "full");
  await startNextChristmas(plan);
  expect(phone.storage.get("santa:journal")).toContain("Juno's own words");
  expect(await deletePostbox(juno, "Juno")).toBe("recordsLeft");
  await relaunch();
  expect(everythingStored()).not.toContain("Juno");
});
