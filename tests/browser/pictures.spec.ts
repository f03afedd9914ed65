import sharp from "sharp";

import { expect, test } from "./fixtures";
import { openList, saved, startWith, titles } from "./pictureSteps";
import {
  avifWithoutMdat,
  cameraPhoto,
  heicLookalike,
  os2Bitmap,
  pngClaiming,
  quarters,
  QUARTERS,
  quartersOf,
} from "../support/drawnPictures";
import { manyWishes } from "../support/storedFamily";

// A Samsung panorama ends in the maker's own data.
const SAMSUNG_TRAILER = Buffer.from("\0\0Panorama_Shot_InfoSEFH\0\0\0\0SEFT", "latin1");

test("a photo is stored upright in all 8 orientations, with no location or camera data", async ({
  app,
}) => {
  await openList(app);
  for (let orientation = 1; orientation <= 8; orientation += 1) {
    const photo = await cameraPhoto(2400, 1800, orientation);
    expect(photo.includes("Testcam")).toBe(true);
    await startWith(app, photo);
    const { file, width, height, format, exif, xmp } = await saved(app);
    expect({ width, height, format, exif, xmp }).toEqual({
      width: 1600,
      height: 1200,
      format: "webp",
    });
    expect(await quartersOf(file), `orientation ${orientation}`).toEqual(QUARTERS);
  }
});

test("each format is read by its bytes, and never enlarged", async ({ app }) => {
  await openList(app);
  const photo = await quarters(400, 300).jpeg().toBuffer();
  const kinds = {
    "png-named.jpg": [await quarters(400, 300).png().toBuffer(), 400, 300],
    "webp-named.txt": [await quarters(400, 300).webp().toBuffer(), 400, 300],
    "gif-named.svg": [await quarters(160, 160).gif().toBuffer(), 160, 160],
    avif: [await quarters(400, 300).avif().toBuffer(), 400, 300],
    "cmyk.jpg": [await quarters(400, 300).toColourspace("cmyk").jpeg().toBuffer(), 400, 300],
    "grey.png": [await quarters(400, 300).toColourspace("b-w").png().toBuffer(), 400, 300],
    "panorama.jpg": [await quarters(4096, 512).jpeg({ progressive: true }).toBuffer(), 1600, 200],
    "no-end-marker.jpg": [Buffer.concat([photo.subarray(0, -2), SAMSUNG_TRAILER]), 400, 300],
    "no-mdat.avif": [await avifWithoutMdat(400, 300), 400, 300],
    "os2.bmp": [os2Bitmap(64, 91), 64, 91],
    "with-video.jpg": [Buffer.concat([photo, Buffer.alloc(5_000, 7)]), 400, 300],
  };
  for (const [name, [file, width, height]] of Object.entries(kinds)) {
    await startWith(app, file, name);
    expect(await saved(app), name).toMatchObject({ format: "webp", width, height });
  }
});

test("transparency is kept, and a thumbnail is stored beside the picture", async ({ app }) => {
  await openList(app);
  await startWith(
    app,
    await quarters(1000, 1000).extend({ top: 1000, background: "#0000" }).png().toBuffer(),
  );
  const { name, file } = await saved(app);
  const thumbnail = await app.pictureFile(name.replace(".webp", ".thumb.webp"));
  expect(await sharp(thumbnail).metadata()).toMatchObject({ width: 360, height: 720 });
  for (const stored of [file, thumbnail]) {
    const alpha = await sharp(stored).extractChannel("alpha").raw().toBuffer();
    expect([alpha[0], alpha.at(-1)]).toEqual([0, 255]);
  }
});

test("each bad file is named, and the typed wish and old picture stay", async ({ app }) => {
  await openList(app);
  await startWith(app, await cameraPhoto(400, 300));
  await app.field("Title").fill("Kite");
  const before = await app.pictureFiles();
  for (const [file, message] of [
    [Buffer.alloc(0), /^That file is empty/],
    [Buffer.from("Dear Santa"), /^That file is not a picture/],
    [await pngClaiming(20_000, 13_000), /over 250 megapixels/],
    [await heicLookalike(), /^This device could not read that HEIC picture/],
    [await quarters(40, 30).tiff().toBuffer(), /^This device could not read that picture/],
  ]) {
    await app.pick("Choose a picture", file);
    await expect(app.text(message)).toBeVisible();
  }
  await expect(app.field("Title")).toHaveValue("Kite");
  expect(await app.pictureFiles()).toEqual(before);
  expect(before).toContain((await saved(app)).name);
});

test("a full disk is named, and leaves no file", async ({ app, page }) => {
  await openList(app);
  await page.evaluate(() => {
    const { put } = IDBObjectStore.prototype;
    IDBObjectStore.prototype.put = function (file, name) {
      if (name.includes("thumb")) throw new DOMException("Full", "QuotaExceededError");
      return put.call(this, file, name);
    };
  });
  await app.pick("Start with the camera", await cameraPhoto(400, 300));
  await expect(app.text(/^This device is full/)).toBeVisible();
  await expect.poll(app.pictureFiles).toEqual([]);
});

test("a whole list can be made with no typing", async ({ app }) => {
  await openList(app);
  await app.tap("Start with a toy");
  await app.tap("Robot", "radio");
  await app.tap("Pick a toy");
  await app.tap("Unicorn", "radio");
  await app.tap("Save");
  await startWith(app, await cameraPhoto(400, 300));
  await app.tap("Save");
  for (const title of ["Unicorn", "My wish 2"])
    await expect(app.control(title, "img")).toBeVisible();
});

test("an automatic title follows the picture, and a typed one stays", async ({ app, page }) => {
  const wishes = [
    { title: "Robot", picturePath: "toy:robot" },
    { title: "My wish 3", picturePath: "a.webp" },
  ];
  await app.open([{ nickname: "Pip", wishes }]);
  await app.postbox("Pip");
  await app.tap("Robot");
  await app.tap("Remove picture");
  await expect(app.field("Title")).toHaveValue("");
  await app.tap("Pick a toy");
  await app.tap("Unicorn", "radio");
  await app.tap("Save");

  await startWith(app, await cameraPhoto(400, 300));
  await expect(app.field("Title")).toHaveValue("My wish 4");
  await app.tapOn(app.field("Title"));
  await page.keyboard.type("Robot");
  for (const toy of ["Robot", "Jigsaw"]) {
    await app.tap("Pick a toy");
    await app.tap(toy, "radio");
  }
  await app.tap("Save");
  await expect.poll(() => titles(app)).toEqual(["Unicorn", "My wish 3", "Robot"]);
});

test("a typed title stays after saving, even if it is its toy's name", async ({ app, page }) => {
  await openList(app);
  await app.tap("Start with a toy");
  await app.field("Title").fill("Bicycle");
  await app.tap("Bicycle", "radio");
  await app.tap("Save");
  await expect.poll(() => titles(app)).toEqual(["Bicycle"]);
  await page.reload();
  await app.postbox("Pip");
  await app.tap("Bicycle");
  await app.pick("Choose a picture", await cameraPhoto(400, 300));
  expect(await saved(app)).toMatchObject({ width: 400 });
  expect(await titles(app)).toEqual(["Bicycle"]);
});

test("a toy's name can be added to, or rubbed out", async ({ app, page }) => {
  await openList(app);
  await app.tap("Start with a toy");
  await app.tap("Teddy bear", "radio");
  await app.tap("Save");
  await app.tap("Teddy bear");
  await app.tapOn(app.field("Title"));
  await page.keyboard.type(" pink");
  await expect(app.field("Title")).toHaveValue("Teddy bear pink");
  await app.field("Title").clear();
  await page.keyboard.type("Ted");
  await app.tap("Save");
  await expect.poll(() => titles(app)).toEqual(["Ted"]);
});

test("on a small screen, the toy box and a picture's message come into view", async ({
  app,
  page,
}) => {
  await page.setViewportSize({ width: 360, height: 640 });
  await openList(app);
  await startWith(app, await cameraPhoto(400, 300));
  await app.pick("Choose a picture", Buffer.from("Dear Santa"));
  await expect(app.text(/^That file is not a picture/)).toBeInViewport({ ratio: 1 });
  await app.tap("Pick a toy");
  await expect(app.control("Toys", "radiogroup")).toBeInViewport({ ratio: 1 });
  await app.tap("Jigsaw", "radio");
  await expect(app.control("Jigsaw", "img")).toBeInViewport({ ratio: 1 });
});

test("the delete question shows the wish's picture", async ({ app, page }) => {
  await app.open([{ nickname: "Pip", wishes: [{ title: "Robot", picturePath: "toy:robot" }] }]);
  await app.postbox("Pip");
  await app.tap("Move or delete Robot");
  await app.tap("Delete");
  await app.text("Delete this wish?").waitFor();
  await expect(page.getByRole("dialog").getByRole("img", { name: "Robot" })).toBeVisible();
});

test("where only a thumbnail is left, it is shown and can be trimmed", async ({ app }) => {
  const file = await quarters(480, 360).webp().toBuffer();
  const wishes = [{ title: "Kite", picturePath: "a.webp" }];
  await app.open([{ nickname: "Pip", wishes }], "", { "a.thumb.webp": file });
  await app.postbox("Pip");
  await app.tap("See the picture of Kite");
  await app.control("Kite", "heading").waitFor();
  await expect(app.control("Kite", "img")).toHaveJSProperty("naturalWidth", 480);
  await app.tap("Back");
  await app.tap("Kite");
  await app.tap("Turn and trim");
  await app.tap("Square", "radio");
  await app.tap("Done");
  expect(await saved(app)).toMatchObject({ width: 360, height: 360 });
});

test("cancelling at any step keeps the old picture and leaves no file", async ({ app, page }) => {
  await openList(app);
  await startWith(app, await cameraPhoto(400, 300));
  const { name } = await saved(app);
  const before = await app.pictureFiles();
  await app.tap("My wish 1");
  await app.pick("Take a photo", await cameraPhoto(300, 400));
  await app.tap("Turn and trim");
  await app.tap("Turn");
  await app.tap("Back");
  page.on("filechooser", () => undefined);
  await app.tap("Choose a picture");
  await app.tap("Stop");
  await app.tap("Back");
  await app.tap("Leave");
  await expect.poll(app.pictureFiles).toEqual(before);
  expect((await app.records("wishes:"))[0][0].picturePath).toBe(name);

  await app.tap("My wish 1");
  await app.tap("Remove picture");
  await app.field("Title").fill("Kite");
  await app.tap("Save");
  await expect.poll(app.pictureFiles).toEqual([]);
});

test("a sealed letter keeps its picture through a deleted wish and a new Christmas", async ({
  app,
  page,
}) => {
  await openList(app);
  await startWith(app, await cameraPhoto(400, 300));
  await saved(app);
  await app.seal();
  expect(await app.pictureFiles()).toHaveLength(2);
  await app.tap("Back");
  await app.enterParentMode();
  await app.tap("Start Next Christmas");
  await app.tap("Start 2028");
  await app.tap("Unlock");
  await app.tap("Lock");
  await app.postbox("Pip");
  await app.tap("Move or delete My wish 1");
  await app.tap("Delete");
  await app.tap("Delete");
  await app.text("What would you love this Christmas?").waitFor();
  await page.reload();
  await app.enterParentMode();
  await app.postbox("Pip");
  await app.tap(/^Sealed letter, /);
  await app.tap("See the picture of My wish 1");
  await expect(app.control("My wish 1", "img")).toHaveJSProperty("naturalWidth", 400);
});

test("the viewer zooms by double tap and pinch, and goes to the next wish", async ({
  app,
  page,
}) => {
  const file = await quarters(800, 600).webp().toBuffer();
  const wishes = [
    { title: "Kite", picturePath: "a.webp" },
    { title: "Plain" },
    { title: "Robot", picturePath: "toy:robot" },
  ];
  await app.open([{ nickname: "Pip", wishes, sealed: true }], "", {
    "a.webp": file,
    "a.thumb.webp": file,
  });
  await app.postbox("Pip");
  await app.tap("See the picture of Kite");
  await app.text("1 of 2").waitFor();
  const width = async () => (await app.control("Kite", "img").boundingBox()).width;
  const doubleTap = () => page.mouse.dblclick(195, 420, { delay: 40 });
  await expect.poll(width).toBe(390);
  await doubleTap();
  await expect.poll(width).toBeGreaterThan(1_000);
  await page.waitForTimeout(700);
  await doubleTap();
  await expect.poll(width).toBe(390);
  await app.slide(
    [
      { x: 170, y: 420 },
      { x: 60, y: 420 },
    ],
    [
      { x: 220, y: 420 },
      { x: 330, y: 420 },
    ],
  );
  await expect.poll(width).toBeGreaterThan(600);
  await app.tap("Next wish");
  await expect(app.control("Robot", "img")).toBeInViewport({ ratio: 0.9 });
});

test("a missing or unreadable file shows the placeholder, and offers a replacement", async ({
  app,
}) => {
  const wishes = [
    { title: "Gone", picturePath: "gone.webp" },
    { title: "Broken", picturePath: "broken.webp" },
  ];
  await app.open([{ nickname: "Pip", wishes }], "", { "broken.thumb.webp": Buffer.from("noise") });
  await app.postbox("Pip");
  await expect(app.control(/\(picture missing\)$/, "img")).toHaveCount(2);
  await app.tap("Pick a picture for Broken");
  await expect(app.text(/^This picture is no longer on this device/)).toBeVisible();
  await app.pick("Choose a picture", await cameraPhoto(400, 300));
  expect(await saved(app)).toMatchObject({ width: 400 });
});

test("a list of 100 picture wishes loads only thumbnails, and only those near the screen", async ({
  app,
  page,
}) => {
  const file = await quarters(32, 24).webp().toBuffer();
  const wishes = manyWishes(100, (index) => ({ picturePath: `p${index}.webp` }));
  await app.open(
    [{ nickname: "Pip", wishes }],
    "",
    Object.fromEntries(wishes.map((_, index) => [`p${index}.thumb.webp`, file])),
  );
  const filesRead = await app.watchPictureReads();
  await app.postbox("Pip");
  await expect(app.control("Wish 5", "img")).toHaveJSProperty("naturalWidth", 32);
  await page.waitForTimeout(1_000);
  const read = await filesRead();
  expect(read.filter((name) => !name.endsWith(".thumb.webp"))).toEqual([]);
  expect(read.length).toBeLessThan(30);
});

test("a postbox photo goes through the same import, and goes when it is replaced", async ({
  app,
}) => {
  await app.open([{ nickname: "Pip" }]);
  await app.enterParentMode();
  await app.postbox("Pip");
  await app.tap("Edit");
  await app.pick("Choose a picture", await cameraPhoto(2000, 1500, 6));
  await app.tap("Save");
  await app.tap("Edit");
  const [[{ avatarKind, photoPath }]] = await app.records("postboxes");
  expect(avatarKind).toBe("photo");
  expect(await quartersOf(await app.pictureFile(photoPath))).toEqual(QUARTERS);
  await app.tap("Penguin", "radio");
  await app.tap("Save");
  await expect.poll(app.pictureFiles).toEqual([]);
});
