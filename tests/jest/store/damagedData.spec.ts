import { deleteAllData } from "@/src/store/actions/familyDeletion";
import { saveDraft, sealLetter } from "@/src/store/actions/letterActions";
import { createPostbox, unlockList } from "@/src/store/actions/postboxActions";
import { deletePostbox } from "@/src/store/actions/postboxDeletion";
import { planNextChristmas } from "@/src/store/actions/seasonActions";
import { addWish, deleteWish } from "@/src/store/actions/wishActions";
import { openFamily } from "@/src/store/lifecycle/launch";
import { openPostbox } from "@/src/store/lifecycle/postboxContents";
import * as decoding from "@/src/store/persistence/decoding";
import { useWaitingChanges } from "@/src/store/persistence/waitingChanges";
import { flushWrites } from "@/src/store/persistence/writeQueue";
import { sweepPictures } from "@/src/store/pictures/pictureCleanup";

import { failAfter, phone } from "../fakes/phone";
import {
  everythingVisible,
  family,
  filesIn,
  filesReferredToBy,
  launch,
  postboxFields,
  relaunch,
  settle,
  storedRecords,
  toasts,
  wishFields,
} from "../family";
import { settledFamily } from "./settledFamily";

let pip, juno, whole, pictures;

beforeEach(async () => {
  ({ pip, juno } = await settledFamily());
  whole = await everythingVisible();
  pictures = filesIn("documents/");
});

const keyOf = (kind) =>
  [...phone.storage.keys()].find((key) => key.startsWith(`santa:${kind}`)) ?? `santa:${kind}`;
const lettersIn = ({ postboxes }) => postboxes.flatMap(({ letters }) => letters);
const setAsideTexts = () =>
  [...phone.storage].filter(([key]) => key.includes("setAside:")).map(([, text]) => text);
const edit = (kind, change) =>
  phone.storage.set(
    keyOf(kind),
    JSON.stringify(change(JSON.parse(phone.storage.get(keyOf(kind))))),
  );

const KINDS = [
  "schemaVersion",
  "settings",
  "postboxes",
  "wishes:",
  "draft:",
  "doors:",
  "letter:",
  "journal",
  "interruptedWish",
  "interruptedPostbox",
];

/** Two launches later, all that is lost is the letter that was itself damaged. */
async function expectNothingElseLost(kind) {
  for (let launches = 0; launches < 2; launches += 1) {
    await relaunch();
    const visible = await everythingVisible();
    expect(visible.settings).toMatchObject({ setupComplete: true, currentSeason: 2027 });
    expect(visible.postboxes.map(({ id }) => id).sort()).toEqual([pip, juno].sort());
    expect(lettersIn(visible)).toEqual(lettersIn(whole).slice(0, kind === "letter:" ? 1 : 2));
    expect(filesIn("documents/")).toEqual(pictures);
  }
}

describe.each(KINDS)("the %s key", (kind) => {
  test.each([
    ["cut off", (text) => text.slice(0, Math.floor(text.length / 4))],
    ["of the wrong shape", () => '{"postboxId":7}'],
    ["null", () => "null"],
  ])("%s is set aside, with a message", async (_damage, damage) => {
    const damaged = damage(phone.storage.get(keyOf(kind)) ?? '{"writes":[]}');
    phone.storage.set(keyOf(kind), damaged);
    await relaunch();
    await everythingVisible();
    expect(toasts).toEqual([expect.stringContaining("had been damaged")]);
    await expectNothingElseLost(kind);
    expect(setAsideTexts()).toEqual([damaged]);
    expect(toasts).toEqual([]);
  });
});

describe.each(KINDS.filter((kind) => kind !== "journal"))("the %s key", (kind) => {
  test("that cannot be read is announced, and is whole again once it can", async () => {
    const key = keyOf(kind);
    const before = new Map(phone.storage);
    if (!before.has(key)) phone.storage.set(key, "{}");
    phone.unreadableKeys.add(key);
    await relaunch();
    await everythingVisible();
    expect(family().phase).toBe("ready");
    expect(toasts[0]).toContain("could not be read");
    expect(phone.storage).toEqual(before);
    phone.unreadableKeys.clear();
    await relaunch();
    expect(await everythingVisible()).toEqual(whole);
    expect(filesIn("documents/")).toEqual(pictures);
    expect(phone.scheduled.size).toBe(20);
  });
});

test.each(["settings", "postboxes", "wishes:"])(
  "a vanished %s key costs no letter or picture",
  async (kind) => {
    phone.storage.delete(keyOf(kind));
    await expectNothingElseLost(kind);
  },
);

test("a vanished letter's pictures are kept while its postbox says sealed", async () => {
  for (const key of phone.storage.keys()) if (key.includes("letter:")) phone.storage.delete(key);
  await relaunch();
  expect(filesIn("documents/")).toEqual(pictures);
});

test("pictures restored without any records are not swept", async () => {
  phone.storage.clear();
  await relaunch();
  expect(filesIn("documents/")).toEqual(pictures);
});

test("one bad wish costs only that wish", async () => {
  edit("wishes:", ([first, second]) => [{ ...first, picturePath: "../../secret.webp" }, second]);
  await relaunch();
  expect((await everythingVisible()).postboxes[0].wishes).toEqual([whole.postboxes[0].wishes[1]]);
  await expectNothingElseLost();
});

test("one bad wish in a letter costs only that wish", async () => {
  edit("letter:", (letter) => ({ ...letter, wishSnapshot: [letter.wishSnapshot[0], 7] }));
  await relaunch();
  expect(lettersIn(await everythingVisible())[1]).toMatchObject({
    body: "First letter",
    wishSnapshot: [{ title: "Bike" }],
  });
  await relaunch();
  expect(filesIn("documents/")).toEqual(pictures);
});

test("one bad postbox is rebuilt from its letters, and the other is untouched", async () => {
  edit("postboxes", ([first, second]) => [{ ...first, status: 3 }, second]);
  await relaunch();
  const { postboxes } = await everythingVisible();
  expect(postboxes).toMatchObject([
    whole.postboxes[1],
    { id: pip, nickname: "Pip", status: "sealed" },
  ]);
  await expectNothingElseLost();
});

test("what could not be read is neither overwritten nor sealed, until a later read works", async () => {
  for (const key of [`wishes:${juno}`, `draft:${juno}`, "postboxes"])
    phone.unreadableKeys.add(`santa:${key}`);
  const before = new Map(phone.storage);
  await relaunch();
  await everythingVisible();
  await openPostbox(juno);
  expect(() => addWish(juno, wishFields("Ball"))).toThrow("could not be read");
  expect(() => saveDraft(juno, "Over it")).toThrow("could not be read");
  expect(() => createPostbox(postboxFields("New"))).toThrow("could not be read");
  await expect(sealLetter(juno)).rejects.toThrow("could not be read");
  expect(phone.storage).toEqual(before);

  phone.unreadableKeys.clear();
  await openPostbox(juno);
  expect(family().contents[juno]).toMatchObject({
    draft: { body: "Dear Santa" },
    wishes: [{ title: "Drum" }],
  });
});

test("a picture is kept while a letter that may hold it cannot be read", async () => {
  phone.storage.set(
    "santa:postboxes",
    phone.storage.get("santa:postboxes").replace("sealed", "writing"),
  );
  for (const key of phone.storage.keys())
    if (key.includes("letter:")) phone.unreadableKeys.add(key);
  await relaunch();
  await openPostbox(pip);
  deleteWish(pip, family().contents[pip].wishes[0].id);
  await settle();
  expect(filesIn("documents/")).toEqual(pictures);
});

test.each([
  ["schemaVersion", () => 2],
  ["settings", (settings) => ({ schemaVersion: 2, family: settings })],
])("a newer version in %s leaves everything untouched", async (kind, change) => {
  edit(kind, change);
  phone.storage.set(
    "santa:journal",
    '{"writes":[{"key":"postboxes","text":null}],"deletePictures":[]}',
  );
  const operations = phone.operations;
  await launch();
  expect(family().phase).toBe("madeByNewerApp");
  expect(phone.operations).toBe(operations);
});

test("storage that does not answer is not taken for a fresh install", async () => {
  phone.unreadableKeys.add("*");
  await launch();
  expect(family().phase).toBe("unavailable");
  phone.unreadableKeys.clear();
  await openFamily();
  expect(await everythingVisible()).toEqual(whole);
});

test("a failed write stays in memory, and is retried with the next change", async () => {
  failAfter(0, "full");
  for (const body of ["One", "Two", "Three"]) saveDraft(juno, body);
  expect(await flushWrites()).toBe(false);
  expect(useWaitingChanges.getState()).toMatchObject({ isStuck: true, waiting: { length: 1 } });
  phone.fault = null;
  addWish(juno, wishFields("Ball"));
  await settle();
  expect(useWaitingChanges.getState().isStuck).toBe(false);
  expect(storedRecords(`draft:${juno}`)).toMatchObject([{ body: "Three" }]);
});

test("a long value survives a failed write of a short one", async () => {
  const long = "Dear Santa. ".repeat(200);
  saveDraft(juno, long);
  await relaunch({ step: 0, mode: "full" });
  await openPostbox(juno);
  saveDraft(juno, "Short");
  await relaunch();
  await openPostbox(juno);
  expect([family().contents[juno].draft.body, toasts]).toEqual([long, []]);

  saveDraft(juno, "Short");
  await relaunch();
  await openPostbox(juno);
  expect([family().contents[juno].draft.body, toasts]).toEqual(["Short", []]);
});

test("Delete All Data removes set-aside copies, cached pictures and waiting writes", async () => {
  phone.storage.set(keyOf("doors:"), "{");
  await relaunch();
  await everythingVisible();
  phone.folders.add("cache/ImagePicker");
  phone.files.set("cache/ImagePicker/left.jpeg", Buffer.from("GPS"));
  failAfter(0, "full");
  saveDraft(juno, "Still waiting");
  await settle();
  phone.fault = null;
  phone.storageLog.length = 0;
  await deleteAllData();
  await settle();
  expect([phone.storage.size, phone.files.size, phone.scheduled.size]).toEqual([0, 0, 0]);
  const written = phone.storageLog.flatMap(({ wrote }) => wrote ?? []);
  expect(written.filter((key) => key.startsWith("santa:"))).toEqual(["santa:journal"]);
});

const addStray = (name) => phone.files.set(`documents/pictures/${name}.webp`, Buffer.from("photo"));

test.each(["draft:", "doors:", "settings"])(
  "damage to %s, which names no picture, protects none",
  async (kind) => {
    addStray("stray");
    phone.storage.set(keyOf(kind), "{");
    await launch();
    await everythingVisible();
    expect(setAsideTexts()).toEqual(["{"]);
    await relaunch();
    expect(filesIn("documents/")).toEqual(pictures);

    addStray("stray");
    phone.unreadableKeys.add(keyOf(kind));
    await launch();
    await everythingVisible();
    await sweepPictures();
    expect(filesIn("documents/")).toEqual(pictures);
  },
);

test.each([() => `wishes:${juno}`, () => "postboxes", () => "letter:"])(
  "damage that could have named a picture protects those of its day, and no later one (%#)",
  async (kind) => {
    phone.storage.set(keyOf(kind()), "[{");
    await relaunch();
    await everythingVisible();
    await relaunch();
    addStray("later");
    await relaunch();
    expect(filesIn("documents/")).toEqual(pictures);
  },
);

test.each([
  ["its letter was rewritten", () => saveDraft(pip, "Third letter"), ["Pip"]],
  ["a wish was added", () => addWish(pip, wishFields("Ball")), []],
])(
  "a lost postbox is rebuilt as Writing if %s after its seal",
  async (_change, change, warnedOf) => {
    unlockList(pip);
    change();
    await settle();
    edit("postboxes", ([, second]) => [7, second]);
    await relaunch();
    expect(family().postboxes[1]).toMatchObject({ id: pip, status: "writing" });
    const { losingWords } = await planNextChristmas();
    expect(losingWords.map(({ nickname }) => nickname)).toEqual(["Juno", ...warnedOf]);
  },
);

test("a postbox whose only key has vanished is not taken for a deleted one", async () => {
  for (const kind of ["wishes", "draft"]) phone.storage.delete(`santa:${kind}:${juno}`);
  await relaunch();
  expect(family().postboxes).toHaveLength(2);
  expect(filesIn("documents/")).toEqual(pictures);
});

test.each([
  ["both version keys fail to read", () => phone.unreadableKeys.add("santa:settings")],
  ["one fails and the other is damaged", () => phone.storage.set("santa:settings", "{")],
])("when %s, nothing is written", async (_when, spoil) => {
  phone.storage.set("santa:schemaVersion", "2");
  phone.storage.set("santa:postboxes", '{"a newer":"shape"}');
  phone.unreadableKeys.add("santa:schemaVersion");
  spoil();
  const before = new Map(phone.storage);
  await launch();
  await openFamily();
  expect(family().phase).toBe("unavailable");
  phone.unreadableKeys.clear();
  await openFamily();
  await settle();
  expect([family().phase, phone.storage]).toEqual(["madeByNewerApp", before]);
});

describe("a journal that stays unreadable", () => {
  let atCutOff;

  beforeEach(async () => {
    failAfter(2, "cut off");
    await deletePostbox(pip, "Pip");
    phone.unreadableKeys.add("santa:journal");
    atCutOff = new Map(phone.storage);
    await launch();
  });

  test("shows no half-made change, and is finished once it can be read", async () => {
    expect([family().phase, phone.storage]).toEqual(["unavailable", atCutOff]);
    phone.unreadableKeys.clear();
    await openFamily();
    expect((await everythingVisible()).postboxes).toEqual([whole.postboxes[1]]);
  });

  test("is dropped at the second try, so that the family is not shut out", async () => {
    await openFamily();
    expect((await everythingVisible()).postboxes).toEqual([whole.postboxes[1]]);
    expect(toasts).toEqual([expect.stringContaining("could not be read")]);
    expect(phone.storage.has("santa:journal")).toBe(false);
  });
});

test("a deletion that the first release left in the journal is finished", async () => {
  const own = [...phone.storage.keys()].filter((key) => key.includes(pip));
  const writes = [
    ...own.map((key) => ({ key: key.replace("santa:", ""), text: null })),
    { key: "postboxes", text: JSON.stringify(storedRecords("postboxes")[0].slice(1)) },
  ];
  const deletePictures = [whole.postboxes[0].wishes[0].picturePath];
  phone.storage.set("santa:journal", JSON.stringify({ writes, deletePictures }));
  phone.storage.delete(own[0]);
  await relaunch();
  const visible = await everythingVisible();
  expect([visible.postboxes, toasts]).toEqual([[whole.postboxes[1]], []]);
  expect(filesIn("documents/")).toEqual(filesReferredToBy(visible));
});

test("each field of each record is checked", async () => {
  const decoders = {
    settings: decoding.decodeSettings,
    postboxes: decoding.decodePostboxes,
    "wishes:": decoding.decodeWishes,
    "draft:": decoding.decodeDraft,
    "doors:": decoding.decodeDoors,
    "letter:": decoding.decodeLetter,
  };
  for (const [kind, decode] of Object.entries(decoders)) {
    const [stored] = storedRecords(kind);
    const [record, wrap] = Array.isArray(stored) ? [stored[0], (it) => [it]] : [stored, (it) => it];
    expect(decode(wrap(record)).isWhole).toBe(true);
    for (const field of Object.keys(record)) {
      const isFreeText = /^(nickname|title|note|body|link)$/.test(field);
      const isAdded = /^(stamp|earlierStamp|sealsBefore|openedIn|isTitleTyped)$/.test(field);
      const wrong = [
        ...(isAdded ? [] : [undefined]),
        {},
        1.5,
        [0],
        ...(isFreeText ? [] : ["../?"]),
        ...(/Path|link|avatarId|earlierStamp/.test(field) ? [] : [null]),
      ];
      const accepted = wrong.filter((it) => decode(wrap({ ...record, [field]: it })).isWhole);
      expect([kind, field, accepted]).toEqual([kind, field, []]);
    }
  }
});
