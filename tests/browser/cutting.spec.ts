import sharp from "sharp";

import { expect, test } from "./fixtures";
import {
  countTouches,
  openList,
  pickerTaps,
  pickMany,
  saved,
  startWith,
  storedPicture,
  storedWishes,
  titles,
  watchPickerCopies,
} from "./pictureSteps";
import { cameraPhoto, gradient } from "../support/drawnPictures";
import { manyWishes } from "../support/storedFamily";

const CORNERS = [
  [0.1, 0.1],
  [0.9, 0.1],
  [0.1, 0.9],
  [0.9, 0.9],
];

/** For a part of `gradient`: where in the original, in hundredths, its corners were. */
async function placesIn(file) {
  const { data, info } = await sharp(file)
    .removeAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });
  return CORNERS.flatMap(([x, y]) => {
    const at = 3 * (Math.floor(y * info.height) * info.width + Math.floor(x * info.width));
    return [data[at] / 2.55, data[at + 1] / 2.55];
  });
}

function expectSamePlaces(one, other, message?) {
  const furthest = Math.max(...one.map((place, index) => Math.abs(place - other[index])));
  expect(furthest, message).toBeLessThan(2);
}

async function frameBox(app) {
  await expect(app.control("The picture to trim", "img")).toHaveJSProperty("complete", true);
  return app.page.getByTestId("frame").boundingBox();
}

async function framed(app) {
  const clip = await frameBox(app);
  return placesIn(await app.page.screenshot({ clip, animations: "disabled" }));
}

/** Moves the picture by so many widths and heights of the frame. */
async function drag(app, across, down) {
  const { x, y, width, height } = await frameBox(app);
  const middle = { x: x + width / 2, y: y + height / 2 };
  const end = (side) => ({
    x: middle.x + (side * across * width) / 2,
    y: middle.y + (side * down * height) / 2,
  });
  await app.slide([end(-1), end(1)]);
}

async function zoomIn(app, steps) {
  for (let step = 0; step < steps; step += 1) await app.control("Zoom in").tap();
}

async function openTrim(app, file) {
  await startWith(app, file);
  await app.tap("Turn and trim");
}

const page12MP = () => gradient(4000, 3000).jpeg().toBuffer();

test("one toy is cut from a 12 MP page at the page's own sharpness", async ({ app, page }) => {
  await openList(app);
  const copies = await watchPickerCopies(page);
  await openTrim(app, await page12MP());
  await app.tap("Square", "radio");
  await zoomIn(app, 4);
  await app.tap("Done");

  // A bad cut is undone from the original.
  await app.tap("Turn and trim");
  await app.tap("Zoom out");
  await app.tap("Zoom out");
  await drag(app, 0.5, 0.3);
  const shown = await framed(app);
  await app.tap("Done");
  await app.control("Save").waitFor();
  expect(await copies()).toBe(1);
  const cut = await saved(app);
  expect(cut).toMatchObject({ width: 1531, height: 1531 });
  expectSamePlaces(await placesIn(cut.file), shown);
  await expect.poll(app.pictureFiles).toHaveLength(2);
  await expect.poll(copies).toBe(0);
});

test("a scrolling screenshot opens framed at its top, and is kept at its own width", async ({
  app,
}) => {
  await openList(app);
  await app.pick("Start with a picture", await gradient(1170, 9000).png().toBuffer());
  expectSamePlaces(await framed(app), [10, 1.3, 90, 1.3, 10, 11.7, 90, 11.7]);
  await drag(app, 0, -1);
  const shown = await framed(app);
  expect(shown[1]).toBeGreaterThan(10);
  await app.tap("Done");
  const cut = await saved(app);
  expect(cut).toMatchObject({ width: 1170, height: 1170 });
  expectSamePlaces(await placesIn(cut.file), shown);
});

test("six toys come from one page, picked once, in at most 24 taps", async ({ app, page }) => {
  await openList(app);
  const touches = await countTouches(page);
  await openTrim(app, await page12MP());
  await app.tap("Square", "radio");
  await zoomIn(app, 2);
  const moves = [
    [0.9, 0.6],
    [-0.85, 0],
    [-0.9, 0],
    [0, -1],
    [0.85, 0],
    [0.9, 0],
  ];
  for (const [index, [across, down]] of moves.entries()) {
    await drag(app, across, down);
    await app.tap(index < 5 ? "Cut another" : "Done");
    if (index < 5) await app.text(`${index + 1} ${index ? "wishes" : "wish"} made`).waitFor();
  }
  await saved(app);
  expect((await touches()) + pickerTaps(1)).toBe(20);

  expect(await titles(app)).toEqual([1, 2, 3, 4, 5, 6].map((number) => `My wish ${number}`));
  const cells = [];
  for (const wish of await storedWishes(app)) {
    const { file, width, height } = await storedPicture(app, wish);
    expect([width, height]).toEqual([1531, 1531]);
    const [left, top, , , , , right, bottom] = await placesIn(file);
    cells.push(`${Math.floor((3 * (left + right)) / 200)},${Math.floor((top + bottom) / 100)}`);
  }
  expect(cells).toEqual(["0,0", "1,0", "2,0", "2,1", "1,1", "0,1"]);
  await expect.poll(app.pictureFiles).toHaveLength(12);
});

for (let orientation = 1; orientation <= 8; orientation += 1) {
  test(`in orientation ${orientation}, each turn stores what the frame showed`, async ({ app }) => {
    await openList(app);
    await openTrim(app, await cameraPhoto(1200, 900, orientation, gradient));
    await app.tap("Wide", "radio");
    await zoomIn(app, 2);
    await drag(app, 0.3, -0.4);
    const first = await framed(app);
    expect([first[0] < first[2], first[1] < first[5]], "upright").toEqual([true, true]);

    let expected = first;
    for (let turns = 0; turns < 4; turns += 1) {
      const shown = await framed(app);
      expectSamePlaces(shown, expected, "a turn keeps what was framed");
      const before = await app.pictureFiles();
      await app.tap("Done");
      await app.tap("Turn and trim");
      const name = (await app.pictureFiles()).findLast((file) => !before.includes(file));
      const { file, width, height } = await storedPicture(app, { picturePath: name });
      expect([width, height]).toEqual(turns % 2 ? [367, 612] : [612, 367]);
      expectSamePlaces(await placesIn(file), shown, `${turns} turns`);
      await app.tap("Turn");
      expected = [2, 0, 3, 1].flatMap((corner) => shown.slice(2 * corner, 2 * corner + 2));
    }
  });
}

test("Zoom in at its limit does nothing, and Whole brings everything back", async ({ app }) => {
  await openList(app);
  await openTrim(app, await gradient(900, 1200).png().toBuffer());
  await app.tap("Wide", "radio");
  await zoomIn(app, 7);
  await drag(app, 0.9, 0.9);
  const atLimit = await framed(app);
  await zoomIn(app, 3);
  expect(await framed(app)).toEqual(atLimit);
  await app.tap("Done");
  await app.tap("Turn and trim");
  await app.tap("Whole", "radio");
  await app.tap("Done");
  expect(await saved(app)).toMatchObject({ width: 900, height: 1200 });
});

test("Cut another gives the typed words to the first cut, and never the same cut twice", async ({
  app,
}) => {
  await openList(app);
  await startWith(app, await gradient(1200, 900).png().toBuffer());
  await app.field("Title").fill("Kite");
  await app.tap("Turn and trim");
  await app.tap("Tall", "radio");
  await app.tap("Cut another");
  await app.text("1 wish made").waitFor();
  await app.tap("Cut another");
  await app.text(/^That one is on your list/).waitFor();
  await drag(app, 0.8, 0);
  await app.tap("Cut another");
  await app.text("2 wishes made").waitFor();
  await app.tap("Done");
  await app.control("Add a wish").waitFor();
  expect(await titles(app)).toEqual(["Kite", "My wish 2"]);
  for (const wish of await storedWishes(app))
    expect(await storedPicture(app, wish)).toMatchObject({ width: 540, height: 900 });
  await expect.poll(app.pictureFiles).toHaveLength(4);
});

test("Cut another stops at 100 wishes, and Back then leaves with no question", async ({ app }) => {
  await openList(app, manyWishes(99));
  await openTrim(app, await gradient(400, 300).png().toBuffer());
  await app.tap("Cut another");
  await app.text("1 wish made").waitFor();
  await zoomIn(app, 1);
  await app.tap("Cut another");
  await app.text(/^This list is full/).waitFor();
  await app.tap("Back");
  await app.control("Add a wish").waitFor();
  expect(await titles(app)).toHaveLength(100);
  await expect.poll(app.pictureFiles).toHaveLength(2);
});

async function storedShapes(app) {
  const shapes = [];
  for (const wish of await storedWishes(app)) {
    const { width, height } = await storedPicture(app, wish);
    shapes.push(`${wish.title}: ${width}x${height}`);
  }
  return shapes;
}

async function reopenSavedPage(app, file) {
  await openList(app);
  await startWith(app, file);
  await app.field("Title").fill("Page");
  await saved(app);
  await app.tap("Page");
  await app.tap("Turn and trim");
}

async function cutDollThenAnother(app) {
  await app.tap("Tall", "radio");
  await app.tap("Done");
  await app.field("Title").fill("Doll");
  await app.tap("Turn and trim");
  await app.tap("Square", "radio");
  await app.tap("Cut another");
  await app.text("2 wishes made").waitFor();
  await app.tap("Done");
  await app.control("Add a wish").waitFor();
}

test("Cut another makes a new wish from a saved page, which stays", async ({ app }) => {
  await reopenSavedPage(app, await gradient(1200, 900).png().toBuffer());
  const [before] = await storedWishes(app);
  await app.tap("Tall", "radio");
  await app.tap("Cut another");
  await app.text("1 wish made").waitFor();
  await app.tap("Square", "radio");
  await app.tap("Done");
  await saved(app);
  expect((await storedWishes(app))[0]).toEqual(before);
  expect(await storedShapes(app)).toEqual([
    "Page: 1200x900",
    "My wish 2: 540x900",
    "My wish 3: 900x900",
  ]);
  await expect.poll(app.pictureFiles).toHaveLength(6);
});

test("Cut another keeps a cut that was taken with Done, with its name", async ({ app }) => {
  await openList(app);
  await openTrim(app, await gradient(1200, 900).png().toBuffer());
  await cutDollThenAnother(app);
  expect(await storedShapes(app)).toEqual(["Doll: 540x900", "My wish 2: 900x900"]);
  await expect.poll(app.pictureFiles).toHaveLength(4);
});

test("Cut another keeps both a saved page and a cut taken from it with Done", async ({ app }) => {
  await reopenSavedPage(app, await gradient(1200, 900).png().toBuffer());
  await cutDollThenAnother(app);
  expect(await storedShapes(app)).toEqual([
    "Page: 1200x900",
    "Doll: 540x900",
    "My wish 3: 900x900",
  ]);
  await expect.poll(app.pictureFiles).toHaveLength(6);
});

test("scrolling screenshots among several photos open in turn, after the rest", async ({
  app,
  page,
}) => {
  await openList(app);
  const copies = await watchPickerCopies(page);
  const screenshot = await gradient(1170, 9000).png().toBuffer();
  await pickMany(app, [screenshot, screenshot, await cameraPhoto(400, 300)]);
  await app.control("Done").waitFor({ timeout: 60_000 });
  expect(await titles(app)).toHaveLength(3);
  await app.tap("Done");
  await app.tap("Save");
  await app.tap("Wide", "radio");
  await app.tap("Cut another");
  await app.text("1 wish made").waitFor();
  await app.tap("Done");
  await app.control("Add a wish").waitFor();
  expect(await storedShapes(app)).toEqual([
    "My wish 1: 1170x1170",
    "My wish 2: 1170x702",
    "My wish 3: 400x300",
  ]);
  await expect.poll(app.pictureFiles).toHaveLength(6);
  await expect.poll(copies).toBe(0);
});

test.describe("a cut from a saved picture that would be blurry", () => {
  let shown;
  test.beforeEach(async ({ app }) => {
    await reopenSavedPage(app, await page12MP());
    await app.tap("Square", "radio");
    await zoomIn(app, 5);
    await drag(app, 0.8, 0.5);
    shown = await framed(app);
    await app.tap("Done");
    await app.text("This cut would be blurry.").waitFor();
  });

  test("is made from the original, picked again, with the same frame", async ({ app }) => {
    await app.pick("Pick the original again", await page12MP());
    await app.tap("Done");
    const cut = await saved(app);
    expect(cut).toMatchObject({ width: 558, height: 558 });
    expectSamePlaces(await placesIn(cut.file), shown);
    await expect.poll(app.pictureFiles).toHaveLength(2);
  });

  test("can be made anyway", async ({ app }) => {
    await app.tap("Cut anyway");
    expect(await saved(app)).toMatchObject({ width: 223, height: 223 });
  });
});
