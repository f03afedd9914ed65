import { saveDraft, sealLetter } from "@/src/store/actions/letterActions";
import { editPostbox, unlockList } from "@/src/store/actions/postboxActions";
import {
  addWish,
  deleteWish,
  editWish,
  moveWish,
  toggleFavourite,
} from "@/src/store/actions/wishActions";
import { isParentModeOpen } from "@/src/store/parentGate";

import { phone } from "../fakes/phone";
import {
  addPictureWish,
  family,
  filesIn,
  postboxFields,
  settle,
  setUpFamily,
  storedRecords,
  wishFields,
  writeAndSeal,
} from "../family";

let pip, bike;

beforeEach(async () => {
  [pip] = await setUpFamily("Pip");
  bike = addWish(
    pip,
    wishFields(" Bike ", { note: "Red", link: "www.shop.example", picturePath: "toy:bicycle" }),
  );
  saveDraft(pip, "  Dear Santa\r\nHello\n");
});

test("a seal prompts even in Parent Mode, keeps one frozen copy, and ends Parent Mode", async () => {
  const prompts = phone.prompts;
  expect(await Promise.all([sealLetter(pip), sealLetter(pip)])).toEqual([true, false]);
  await settle();
  expect(phone.prompts).toBe(prompts + 1);
  expect(isParentModeOpen()).toBe(false);
  expect(storedRecords("letter:")).toEqual([
    {
      id: expect.any(String),
      postboxId: pip,
      nickname: "Pip",
      stamp: { avatarId: "deer", photoPath: null },
      season: 2027,
      body: "Dear Santa\nHello",
      wishSnapshot: [
        {
          title: "Bike",
          note: "Red",
          favourite: false,
          link: "https://www.shop.example/",
          picturePath: "toy:bicycle",
        },
      ],
      sealedAt: new Date().toISOString(),
      emailLog: [],
    },
  ]);
});

test("the store refuses every change to a sealed list and letter", async () => {
  await sealLetter(pip);
  for (const change of [
    async () => addWish(pip, wishFields("Kite")),
    async () => editWish(pip, bike, wishFields("Kite")),
    async () => toggleFavourite(pip, bike),
    async () => moveWish(pip, bike, 0),
    async () => deleteWish(pip, bike),
    async () => saveDraft(pip, "Changed"),
    () => sealLetter(pip),
  ]) {
    await expect(change()).rejects.toThrow("Sealed — a grown-up can unlock it");
  }
});

test("what changed behind the prompt is not sealed unseen", async () => {
  const sealing = sealLetter(pip);
  toggleFavourite(pip, bike);
  await expect(sealing).rejects.toThrow("Something changed");
  expect(family().letterIndex).toEqual([]);
});

test("an import that finishes after the seal changes nothing, and leaves no file", async () => {
  const late = addPictureWish(pip, "Late").catch((error) => error.message);
  await sealLetter(pip);
  expect(await late).toContain("Sealed");
  await settle();
  expect(storedRecords("wishes:")[0]).toHaveLength(1);
  expect(filesIn("")).toEqual([]);
});

test("a second seal adds a letter, and the first keeps the nickname of its day", async () => {
  await writeAndSeal(pip, "First");
  unlockList(pip);
  expect(family().contents[pip].draft.body).toBe("First");
  editPostbox(pip, postboxFields("Pippa"));
  await writeAndSeal(pip, "Second");
  expect(storedRecords("letter:")).toMatchObject([
    { nickname: "Pip", body: "First" },
    { nickname: "Pippa", body: "Second" },
  ]);
});
