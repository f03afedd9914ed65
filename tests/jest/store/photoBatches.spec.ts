import { deleteAllData } from "@/src/store/actions/familyDeletion";
import { addWish, deleteWish, renameWishes } from "@/src/store/actions/wishActions";
import { addPhotoWishes } from "@/src/store/pictures/photoBatchActions";
import { closeBatch, usePhotoBatches } from "@/src/store/pictures/photoBatchStore";

import { writeToCache } from "../fakes/fileSystem";
import { webpOfSize } from "../fakes/imageManipulator";
import { failAfter, phone } from "../fakes/phone";
import {
  everythingVisible,
  family,
  filesIn,
  filesReferredToBy,
  relaunch,
  settle,
  setUpFamily,
  snapshotDisk,
  storedRecords,
  toasts,
  wishFields,
} from "../family";

let pip;

beforeEach(async () => {
  [pip] = await setUpFamily("Pip");
});

const picked = (count) =>
  Array.from({ length: count }, () => writeToCache("ImagePicker", "jpeg", webpOfSize(4000, 3000)));

const wishes = () => family().contents[pip].wishes;

async function expectNoFileLeftOver() {
  await settle();
  expect(filesIn("")).toEqual(filesReferredToBy(await everythingVisible()));
  expect(phone.liveImageRefs.size).toBe(0);
}

function atPhoto(place, act) {
  const stop = usePhotoBatches.subscribe((batches) => {
    if (batches[pip]?.place !== place) return;
    stop();
    void act();
  });
}

test("ten photos take no more memory than one", async () => {
  await addPhotoWishes(pip, picked(1));
  const forOne = phone.peakPixels;
  await addPhotoWishes(pip, picked(10));
  expect([wishes().length, phone.peakPixels]).toEqual([11, forOne]);
  await expectNoFileLeftOver();
});

test("Stop keeps what was finished", async () => {
  atPhoto(3, () => closeBatch(pip));
  await addPhotoWishes(pip, picked(5));
  expect(wishes().map(({ title }) => title)).toEqual(["My wish 1", "My wish 2"]);
  await expectNoFileLeftOver();
});

test("a list that fills meanwhile ends the work, and says how many were left", async () => {
  atPhoto(2, () => {
    while (wishes().length < 100) addWish(pip, wishFields("Kite"));
  });
  await addPhotoWishes(pip, picked(4));
  expect(toasts).toEqual([expect.stringMatching(/^3 pictures were not added. This list is full/)]);
  await expectNoFileLeftOver();
});

test.each([
  ["its wish", () => deleteWish(pip, wishes()[0].id)],
  ["everything", () => deleteAllData()],
])(
  "a long screenshot's original waits to be trimmed, until %s is deleted",
  async (_what, remove) => {
    await addPhotoWishes(pip, [
      writeToCache("ImagePicker", "png", webpOfSize(1170, 9000)),
      ...picked(1),
    ]);
    expect(filesIn("cache/")).toHaveLength(1);
    await remove();
    expect(filesIn("cache/")).toEqual([]);
  },
);

test("Delete All Data in the middle leaves nothing", async () => {
  atPhoto(2, deleteAllData);
  await addPhotoWishes(pip, picked(20));
  await settle();
  expect([filesIn(""), [...phone.storage], usePhotoBatches.getState()]).toEqual([[], [], {}]);
});

test.each(["cut off", "once", "full"])(
  "with the disk %s at any step, finished wishes are whole and no file is left over",
  async (mode) => {
    const restore = snapshotDisk();
    const counts = new Set();
    for (let step = 0; step < 30; step += 1) {
      restore();
      await relaunch();
      await everythingVisible();
      const addresses = picked(3);
      failAfter(step, mode);
      await addPhotoWishes(pip, addresses);
      await relaunch();
      await expectNoFileLeftOver();
      counts.add(wishes().length);
    }
    expect([...counts].sort()).toEqual(mode === "once" ? [2, 3] : [0, 1, 2, 3]);
  },
);

test("several wishes are named in one write, and a blank name keeps the old one", async () => {
  await addPhotoWishes(pip, picked(3));
  await settle();
  const [first, second, third] = wishes().map(({ id }) => id);
  expect(() => renameWishes(pip, { [first]: "Lost", [second]: "x".repeat(61) })).toThrow("60");
  const { operations } = phone;
  renameWishes(pip, { [first]: " Kite ", [second]: " ", [third]: "Bike https://shop.example/b" });
  await settle();
  expect(phone.operations - operations).toBe(1);
  expect(storedRecords("wishes:")[0]).toMatchObject([
    { title: "Kite" },
    { title: "My wish 2" },
    { title: "Bike", link: "https://shop.example/b" },
  ]);
});
