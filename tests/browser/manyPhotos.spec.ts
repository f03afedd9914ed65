import { expect, test } from "./fixtures";
import {
  countTouches,
  openList,
  pickerTaps,
  pickMany,
  storedPicture,
  storedWishes,
  titles,
  watchPickerCopies,
} from "./pictureSteps";
import { cameraPhoto } from "../support/drawnPictures";
import { manyWishes } from "../support/storedFamily";

/** Each has a height of its own, by which it is known afterwards. */
const photos = (count, width = 400) =>
  Promise.all(Array.from({ length: count }, (_, at) => cameraPhoto(width, 0.5 * width + 10 * at)));

async function storedHeights(app) {
  const heights = [];
  for (const wish of await storedWishes(app)) heights.push((await storedPicture(app, wish)).height);
  return heights;
}

test("ten photos become ten wishes, in order and one by one, in at most 13 taps", async ({
  app,
  page,
}) => {
  await openList(app);
  const touches = await countTouches(page);
  const copies = await watchPickerCopies(page);
  await page.evaluate(`window.seen = new Set(); new MutationObserver(() => {
    const place = /(\\d+) of 10/.exec(document.body.innerText)?.[1];
    if (place && document.querySelector('[aria-label="My wish 1"]')) seen.add(place);
  }).observe(document.body, { subtree: true, childList: true, characterData: true })`);
  await pickMany(app, await photos(10, 4000));
  await expect.poll(() => titles(app), { timeout: 90_000 }).toHaveLength(10);
  await expect(app.control("Stop")).toBeHidden();

  expect((await touches()) + pickerTaps(10)).toBe(12);
  expect(await page.evaluate("[...seen]")).toContain("3");
  expect(await storedHeights(app)).toEqual(Array.from({ length: 10 }, (_, at) => 800 + 4 * at));
  expect(new Set(await titles(app)).size).toBe(10);
  await expect(app.control("My wish 10", "img")).toBeInViewport();
  expect([await copies(), (await app.pictureFiles()).length]).toEqual([0, 20]);
});

test("a bad file costs only itself, and is reported with its cause", async ({ app }) => {
  await openList(app);
  const [first, second] = await photos(2);
  const words = Buffer.from("Dear Santa");
  await pickMany(app, [words, first, Buffer.alloc(0), words, second]);
  await expect(app.page.getByRole("alert")).toHaveText(
    /^Pictures 1 and 4: That file is not a picture.*\sPicture 3: That file is empty/,
  );
  expect(await storedHeights(app)).toEqual([200, 210]);
  await app.tap("OK");
  await expect(app.page.getByRole("alert")).toBeHidden();
});

test("Stop keeps the finished wishes, and no other file", async ({ app, page }) => {
  await openList(app);
  const copies = await watchPickerCopies(page);
  await pickMany(app, Array(40).fill(await cameraPhoto(4000, 3000)));
  await app.control("My wish 1").waitFor();
  await app.tap("Stop");
  await expect(app.control("Stop")).toBeHidden();
  const { length } = await titles(app);
  expect(length).toBeLessThan(40);
  await page.waitForTimeout(2_000);
  await expect.poll(app.pictureFiles).toHaveLength(2 * length);
  expect([await copies(), (await titles(app)).length]).toEqual([0, length]);
});

test("the limit of 100 is said before any work starts", async ({ app, page }) => {
  await openList(app, manyWishes(98));
  const copies = await watchPickerCopies(page);
  for (const answer of ["Back", "Add the first 2"]) {
    await pickMany(app, await photos(3));
    await app.text("There is room for 2 more wishes").waitFor();
    expect([await copies(), await app.pictureFiles()]).toEqual([3, []]);
    await app.tap(answer);
    await expect.poll(copies).toBe(0);
  }
  await expect.poll(() => titles(app)).toHaveLength(100);
  await expect.poll(app.pictureFiles).toHaveLength(4);
});
