/** The store against a plain model of it. SEQUENCES sets how many random histories are tried. */
import * as fc from "fast-check";

import { Refusal } from "@/src/domain/refusal";
import { openDoor } from "@/src/store/actions/doorActions";
import { deleteAllData } from "@/src/store/actions/familyDeletion";
import { saveDraft, sealLetter } from "@/src/store/actions/letterActions";
import { createPostbox, editPostbox, unlockList } from "@/src/store/actions/postboxActions";
import { deletePostbox } from "@/src/store/actions/postboxDeletion";
import { chooseReminders } from "@/src/store/actions/reminderActions";
import { sendCopy } from "@/src/store/actions/sealedLetterActions";
import { completeSetup } from "@/src/store/actions/setupActions";
import {
  addWish,
  deleteWish,
  editWish,
  moveWish,
  toggleFavourite,
} from "@/src/store/actions/wishActions";
import { flushWrites } from "@/src/store/persistence/writeQueue";
import {
  deleteReleasedPictures,
  releasePictures,
  sweepPictures,
} from "@/src/store/pictures/pictureCleanup";

import { failAfter, hasFaultStruck, phone, resetPhone } from "../fakes/phone";
import {
  everythingVisible,
  family,
  filesIn,
  filesReferredToBy,
  importPhoto,
  letterKeysOf,
  postboxFields,
  relaunch,
  settle,
  setUpFamily,
  wishFields,
  withPhoto,
  startChristmas,
} from "../family";
import { trimPicture } from "../pictureSteps";

const SEQUENCES = Number(process.env.SEQUENCES ?? 120);

const emptyBox = (nickname) => ({
  nickname,
  photoPath: null,
  status: "writing",
  wishes: [],
  draft: "",
  openedDoors: [],
  letters: [],
});
const newWish = (title, picturePath = null) => ({ title, favourite: false, picturePath });
const isOpen = ({ box }) => box?.status === "writing";
const hasWish = (step) => isOpen(step) && step.wish !== undefined;
const hasBox = ({ box }) => box !== undefined;
const sealedThisSeason = ({ box, model }) =>
  box?.letters.some(({ season }) => season === model.season);

const editing = ({ id, wishId, wish }, picturePath) => {
  editWish(
    id,
    wishId,
    wishFields(wish?.title ?? "Any", { favourite: wish?.favourite ?? false, picturePath }),
  );
  return picturePath;
};

/** Each action: when the rules allow it, what it calls, and what it does to the model. */
const ACTIONS = {
  create: {
    allowed: ({ model, n }) =>
      model.boxes.length < 8 && model.boxes.every(({ nickname }) => nickname !== `Child ${n}`),
    call: ({ n }) => createPostbox(postboxFields(`Child ${n}`)),
    effect: ({ model, n }) => model.boxes.push(emptyBox(`Child ${n}`)),
  },
  photograph: {
    allowed: hasBox,
    call: ({ id, box }) =>
      withPhoto(null, (photo) => [editPostbox(id, postboxFields(box?.nickname, photo)), photo][1]),
    effect: ({ box }, photo) => (box.photoPath = photo),
  },
  addToy: {
    allowed: (step) => isOpen(step) && step.box.wishes.length < 100,
    call: ({ id, text }) => addWish(id, wishFields(text, { picturePath: "toy:robot" })),
    effect: ({ box, text }) => box.wishes.push(newWish(text, "toy:robot")),
  },
  addPhoto: {
    allowed: (step) => isOpen(step) && step.box.wishes.length < 100,
    call: ({ id, text }) =>
      withPhoto(id, (picturePath) => addWish(id, wishFields(text, { picturePath })) && picturePath),
    effect: ({ box, text }, picture) => box.wishes.push(newWish(text, picture)),
  },
  replacePicture: {
    allowed: hasWish,
    call: (step) => withPhoto(step.id, (picture) => editing(step, picture)),
    effect: ({ wish }, picture) => (wish.picturePath = picture),
  },
  removePicture: {
    allowed: hasWish,
    call: (step) => editing(step, null),
    effect: ({ wish }) => (wish.picturePath = null),
  },
  cancelEditor: {
    allowed: () => true,
    call: async ({ id, wish }) => {
      const picked = await importPhoto();
      const trim = { quarterTurns: 1, frame: { x: 0, y: 0, width: 0.5, height: 0.5 } };
      const trimmed = await trimPicture(picked, trim).finally(() =>
        releasePictures([picked, wish?.picturePath], id),
      );
      releasePictures([trimmed], id);
    },
    effect: () => undefined,
  },
  star: {
    allowed: hasWish,
    call: ({ id, wishId }) => toggleFavourite(id, wishId),
    effect: ({ wish }) => (wish.favourite = !wish.favourite),
  },
  move: {
    allowed: hasWish,
    call: ({ id, wishId, n }) => moveWish(id, wishId, n % 3),
    effect: ({ box, wish, n }) =>
      box.wishes.splice(n % 3, 0, ...box.wishes.splice(box.wishes.indexOf(wish), 1)),
  },
  deleteWish: {
    allowed: hasWish,
    call: ({ id, wishId }) => deleteWish(id, wishId),
    effect: ({ box, wish }) => box.wishes.splice(box.wishes.indexOf(wish), 1),
  },
  write: {
    allowed: isOpen,
    call: ({ id, text }) => saveDraft(id, text),
    effect: ({ box, text }) => (box.draft = text),
  },
  seal: {
    allowed: (step) => isOpen(step) && step.box.draft !== "",
    call: ({ id }) => sealLetter(id),
    effect: ({ box, model }) => {
      box.status = "sealed";
      box.letters.unshift({
        body: box.draft,
        season: model.season,
        wishSnapshot: copy(box.wishes),
        emailLog: [],
      });
    },
  },
  unlock: {
    allowed: hasBox,
    call: ({ id }) => unlockList(id),
    effect: ({ box }) => (box.status = "writing"),
  },
  knock: {
    allowed: sealedThisSeason,
    call: ({ id, n }) => openDoor(id, n + 1),
    effect: ({ box, n }) =>
      n < 6 && !box.openedDoors.includes(n + 1) && box.openedDoors.push(n + 1),
  },
  email: {
    allowed: ({ box }) => box?.letters.length > 0,
    call: ({ id }) => sendCopy(letterKeysOf(id)[0] ?? "none"),
    effect: ({ box }) => box.letters[0].emailLog.push({ result: "failed" }),
  },
  remind: {
    allowed: () => true,
    call: ({ n }) => chooseReminders(n % 2 ? "weekly" : "off"),
    effect: ({ model, n }) => (model.reminderMode = n % 2 ? "weekly" : "off"),
  },
  nextChristmas: {
    allowed: () => true,
    call: () => startChristmas(),
    effect: ({ model }) => {
      model.season += 1;
      for (const box of model.boxes)
        Object.assign(box, { status: "writing", draft: "", openedDoors: [] });
    },
  },
  deletePostbox: {
    allowed: hasBox,
    call: ({ id, box }) => deletePostbox(id, box?.nickname ?? ""),
    effect: ({ model, box }) =>
      (model.boxes = model.boxes.filter(({ nickname }) => nickname !== box.nickname)),
    goesFirst: true,
  },
  deleteAll: {
    allowed: () => true,
    call: () => deleteAllData(),
    effect: ({ model }) => Object.assign(model, { season: 2027, reminderMode: "off", boxes: [] }),
    goesFirst: true,
  },
};

const WEIGHTS = {
  deleteAll: 1,
  deletePostbox: 4,
  remind: 2,
  nextChristmas: 3,
  addPhoto: 14,
  write: 14,
  seal: 14,
  unlock: 10,
};

const FAULTS = {
  "cut off": { mode: "cut off" },
  "cut off, then a failed read of the journal": { mode: "cut off", failsJournalRead: true },
  once: { mode: "once", passes: true },
  full: { mode: "full", passes: true },
  "full until a relaunch": { mode: "full" },
  "full through a relaunch": { mode: "full", lasts: true },
  "a file that never goes": { pinsFile: true },
};

const stepArbitrary = fc.record({
  action: fc.oneof(
    ...Object.keys(ACTIONS).map((name) => ({
      arbitrary: fc.constant(name),
      weight: WEIGHTS[name] ?? 6,
    })),
  ),
  child: fc.nat(2),
  n: fc.nat(11),
  fault: fc.oneof(
    { arbitrary: fc.constant(null), weight: 4 },
    {
      arbitrary: fc.record({
        step: fc.nat(8),
        mode: fc.constantFrom(...Object.keys(FAULTS)),
      }),
      weight: 1,
    },
  ),
  relaunches: fc.nat(7).map((roll) => roll === 0),
});

const copy = (value) => JSON.parse(JSON.stringify(value));
const pick = (record, ...fields) =>
  Object.fromEntries(fields.map((field) => [field, record[field]]));

async function observed() {
  const visible = await everythingVisible();
  const wishesOf = (wishes) =>
    wishes.map((wish) => pick(wish, "title", "favourite", "picturePath"));
  const boxes = visible.postboxes.map((box) => ({
    ...pick(box, "nickname", "photoPath", "status", "draft", "openedDoors"),
    wishes: wishesOf(box.wishes),
    letters: box.letters.map((letter) => ({
      ...pick(letter, "body", "season"),
      wishSnapshot: wishesOf(letter.wishSnapshot),
      emailLog: letter.emailLog.map((entry) => pick(entry, "result")),
    })),
  }));
  const { currentSeason: season, reminderMode } = visible.settings;
  return { state: { season, reminderMode, boxes }, files: filesReferredToBy(visible) };
}

async function perform(model, { action, child, n }, text, mayFind) {
  const { allowed, call, effect, goesFirst } = ACTIONS[action];
  const at = child % Math.max(model.boxes.length, 1);
  const [box, id = "none"] = [model.boxes[at], family().postboxes[at]?.id];
  const wishAt = n % Math.max(box?.wishes.length ?? 0, 1);
  const step = {
    model,
    box,
    id,
    n,
    text,
    wish: box?.wishes[wishAt],
    wishId: family().contents[id]?.wishes[wishAt]?.id,
  };
  const isAllowed = Boolean(allowed(step));
  let result;
  try {
    result = await call(step);
  } catch (error) {
    expect(error).toBeInstanceOf(Refusal);
    // The calendar also waits for a seal that has not reached the disk.
    const isWaitingForSeal = action === "knock" && family().unsavedLetters.length > 0;
    expect(!isAllowed || hasFaultStruck() || isWaitingForSeal).toBe(true);
    // Nobody sees the refusal of an app that was cut off, and the deletion may have been recorded.
    if (isAllowed && goesFirst && phone.fault.mode === "cut off") {
      for (const earlier of copy(mayFind)) {
        effect({ ...step, model: earlier });
        mayFind.push(earlier);
      }
    }
    return;
  }
  expect(isAllowed).toBe(true);
  effect(step, result);
  // A deletion goes ahead of the writes that are waiting, and no relaunch undoes it.
  if (goesFirst) for (const earlier of mayFind) effect({ ...step, model: earlier });
}

async function runHistory([childCount, startsNearlyFull, steps]) {
  resetPhone();
  jest.setSystemTime(new Date(2027, 11, 6, 12));
  phone.hasMail = false;
  const nicknames = Array.from({ length: childCount }, (_, index) => `Child ${index}`);
  const [first] = await setUpFamily(...nicknames);
  let model = { season: 2027, reminderMode: "off", boxes: nicknames.map(emptyBox) };
  for (let count = 0; count < (startsNearlyFull ? 99 : 0); count += 1) {
    addWish(first, wishFields("Filler"));
    model.boxes[0].wishes.push(newWish("Filler"));
  }
  await settle();

  // The states that a launch may find: the last one reported saved, and each one since.
  let mayFind = [copy(model)];
  let lasting = null;
  let mayHaveStrays = false;
  for (const [index, step] of steps.entries()) {
    jest.advanceTimersByTime(1_000);
    const { mode, passes, lasts, failsJournalRead, pinsFile } = FAULTS[step.fault?.mode] ?? {};
    if (mode) {
      failAfter(step.fault.step, mode);
      lasting = lasts ? { step: 0, mode } : null;
    }
    const pictures = filesIn("documents/");
    if (pinsFile) phone.undeletable.add(`documents/pictures/${pictures[step.n % pictures.length]}`);
    await perform(model, step, `Text ${index}`, mayFind);
    await settle();
    if (passes) phone.fault = null;
    mayFind = (await flushWrites()) ? [copy(model)] : [...mayFind, copy(model)];

    const hasRelaunched = mode === "cut off" || step.relaunches;
    if (hasRelaunched) {
      if (failsJournalRead) phone.unreadableOnce.add("santa:journal");
      await relaunch(lasting);
      phone.unreadableOnce.clear();
      model = (await observed()).state;
      expect(mayFind).toContainEqual(model);
      mayFind = [copy(model)];
      // What a launch on a full disk could not sweep waits for the next launch.
      mayHaveStrays = lasting !== null;
    }
    if (!family().settings.setupComplete) {
      await completeSetup();
      // A launch with no records at all sweeps nothing; the one after setup does.
      if (hasRelaunched) await sweepPictures();
    }
    if (!phone.fault) await deleteReleasedPictures();

    const { state, files } = await observed();
    expect(state).toEqual(model);
    const isExcused = (file) =>
      phone.fault || mayHaveStrays || phone.undeletable.has(`documents/pictures/${file}`);
    expect(
      filesIn("documents/").filter((file) => files.includes(file) || !isExcused(file)),
    ).toEqual(files);
  }
  expect([phone.liveImageRefs.size, phone.openHandles]).toEqual([0, 0]);
}

test(
  `${SEQUENCES} random families match the model, with exactly the files they refer to`,
  async () => {
    const history = fc.tuple(
      fc.constantFrom(1, 1, 2, 3, 8),
      fc.nat(14).map((roll) => roll === 7),
      fc.array(stepArbitrary, { minLength: 10, maxLength: 40, size: "max" }),
    );
    await fc.assert(fc.asyncProperty(history, runHistory), { seed: 2512, numRuns: SEQUENCES });
  },
  SEQUENCES * 2_000,
);
