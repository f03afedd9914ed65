import { onLeavingApp } from "@/src/services/appStateService";
import { deleteAllData } from "@/src/store/actions/familyDeletion";
import { sealLetter } from "@/src/store/actions/letterActions";
import { openWishLink } from "@/src/store/actions/linkActions";
import { createPostbox, editPostbox, unlockList } from "@/src/store/actions/postboxActions";
import { deletePostbox } from "@/src/store/actions/postboxDeletion";
import { chooseReminders } from "@/src/store/actions/reminderActions";
import { openSealedLetter, sendCopy } from "@/src/store/actions/sealedLetterActions";
import { planNextChristmas, startNextChristmas } from "@/src/store/actions/seasonActions";
import { addWish } from "@/src/store/actions/wishActions";
import {
  isParentModeOpen,
  lockParentMode,
  requireParent,
  unlockParentMode,
  useParentGate,
} from "@/src/store/parentGate";

import { isAndroid, phone, setAppState } from "../fakes/phone";
import { family, importPhoto, postboxFields, settle, storedRecords, wishFields } from "../family";
import { settledFamily } from "./settledFamily";

let pip, juno, plan;

const PARENT_ACTIONS = {
  "Create Postbox": async () => createPostbox(postboxFields("New")),
  Edit: async () => editPostbox(pip, postboxFields("Renamed")),
  "Unlock List": async () => unlockList(pip),
  "reading a letter": () => openSealedLetter(family().letterIndex[0].key),
  "Send Copy": () => sendCopy(family().letterIndex[0].key),
  "opening a link": () => openWishLink("https://shop.example/"),
  Reminders: () => chooseReminders("off"),
  "Delete Postbox": () => deletePostbox(pip, "Pip"),
  "Start Next Christmas": () => startNextChristmas(plan),
  "Delete All Data": () => deleteAllData(),
};

const ENDINGS = {
  Lock: lockParentMode,
  "5 minutes": () => jest.advanceTimersByTime(5 * 60_000),
  "5 minutes with timers stopped": () => jest.setSystemTime(Date.now() + 5 * 60_000),
  "a clock set back": () => jest.setSystemTime(Date.now() - 1_000),
  "the background": () => setAppState(...(isAndroid ? [] : ["inactive"]), "background", "active"),
};

beforeEach(async () => {
  ({ pip, juno } = await settledFamily());
  plan = await planNextChristmas();
  onLeavingApp(lockParentMode);
});

const effects = () => [
  phone.operations,
  phone.composed.length,
  phone.openedPages.length,
  phone.scheduled.size,
  family(),
];

describe.each(Object.entries(ENDINGS))("after %s", (_ending, end) => {
  test.each(Object.entries(PARENT_ACTIONS))("%s is refused", async (_action, act) => {
    end();
    const before = effects();
    await expect(act()).rejects.toThrow("Parent Mode is locked");
    await settle();
    expect(effects()).toEqual(before);
  });
});

test("Parent Mode lasts until just before 5 minutes, however it is used", () => {
  jest.advanceTimersByTime(5 * 60_000 - 1);
  expect(isParentModeOpen()).toBe(true);
  jest.advanceTimersByTime(1);
  expect(useParentGate.getState().session).toBeNull();
});

test("a clock set back to within the 5 minutes ends it too", () => {
  jest.advanceTimersByTime(4 * 60_000);
  expect(requireParent).not.toThrow();
  jest.setSystemTime(Date.now() - 3 * 60_000);
  expect(isParentModeOpen()).toBe(false);
});

test.each(["Delete Postbox", "Start Next Christmas", "Delete All Data"])(
  "%s prompts again, and a cancel changes nothing",
  async (action) => {
    const before = effects();
    phone.unlockAnswers = ["user_cancel"];
    expect(await PARENT_ACTIONS[action]()).toBe(false);
    await settle();
    expect(effects()).toEqual(before);
    expect(isParentModeOpen()).toBe(true);
  },
);

test("the app's own picker and permission dialogs do not lock it, but leaving afterwards does", async () => {
  phone.notificationPermission = "undetermined";
  for (const open of [
    () => importPhoto(),
    () => importPhoto(undefined, "camera"),
    () => chooseReminders("weekly"),
  ]) {
    await open();
    await settle();
    expect(isParentModeOpen()).toBe(true);
  }
  setAppState("background");
  expect(isParentModeOpen()).toBe(false);
});

test("a picker that never answers does not keep it open for a later trip away", async () => {
  void importPhoto(new Promise(() => undefined));
  await settle();
  setAppState("active", "background");
  expect(isParentModeOpen()).toBe(false);
});

test("mail and the browser lock it on Android only, and the mail result is still logged", async () => {
  await PARENT_ACTIONS["Send Copy"]();
  await settle();
  expect(isParentModeOpen()).toBe(!isAndroid);
  expect(storedRecords("letter:")[1].emailLog).toHaveLength(1);
  await unlockParentMode();
  void PARENT_ACTIONS["opening a link"]();
  await settle();
  expect(isParentModeOpen()).toBe(!isAndroid);
});

test.each([
  ["is removed", () => (phone.hasPasscode = false)],
  [
    "is removed just as the prompt opens",
    () => (phone.unlockAnswers = ["no passcode", "no passcode"]),
  ],
])("when the passcode %s, nothing unlocks and the child carries on", async (_when, remove) => {
  lockParentMode();
  remove();
  await expect(unlockParentMode()).rejects.toThrow("Set a device passcode in Settings to continue");
  await expect(sealLetter(juno)).rejects.toThrow("Set a device passcode in Settings to continue");
  addWish(juno, wishFields("Ball"));
  expect(family().contents[juno].wishes).toHaveLength(2);
});

test("a lockout is explained, and opens nothing", async () => {
  lockParentMode();
  phone.unlockAnswers = ["lockout"];
  await expect(unlockParentMode()).rejects.toThrow("did not unlock");
  expect(isParentModeOpen()).toBe(false);
});

test("asking twice for the next Christmas moves one year", async () => {
  await Promise.all([startNextChristmas(plan), startNextChristmas(plan)]);
  await startNextChristmas(plan);
  expect(family().settings.currentSeason).toBe(2028);
});
