import { imageSize } from "image-size";
import { Platform } from "react-native";

import { pictureAddress } from "@/src/services/pictureFileService";
import { abandonImport } from "@/src/store/pictures/pictureActions";
import { releasePictures, sweepPictures } from "@/src/store/pictures/pictureCleanup";

import { cameraPhoto, heicLookalike, os2Bitmap, pngClaiming } from "../../support/drawnPictures";
import { webpOfSize } from "../fakes/imageManipulator";
import { codedError, failAfter, isAndroid, phone } from "../fakes/phone";
import {
  addPictureWish,
  everythingVisible,
  filesIn,
  importPhoto,
  relaunch,
  settle,
  setUpFamily,
} from "../family";
import { cutPickedPhoto, trimPicture } from "../pictureSteps";

let pip;

beforeEach(async () => {
  [pip] = await setUpFamily("Pip");
});

afterEach(async () => {
  await settle();
  expect({
    refs: phone.liveImageRefs.size,
    handles: phone.openHandles,
    cache: filesIn("cache/"),
  }).toEqual({ refs: 0, handles: 0, cache: [] });
});

function sizeOf(name) {
  const { width, height, type } = imageSize(phone.files.get(`documents/pictures/${name}`));
  return `${width}x${height} ${type}`;
}

test.each([
  ["a 48 MP photo", () => webpOfSize(8000, 6000), "1600x1200", "480x360"],
  ["a photo stored on its side", () => cameraPhoto(1800, 2400, 6), "1200x1600", "360x480"],
  ["a small picture", () => webpOfSize(200, 100), "200x100", "200x100"],
  ["a HEIC file named .jpeg", heicLookalike, "64x48", "64x48"],
])(
  "%s is decoded at a bounded size, though the picker measures it as zero",
  async (_kind, make, picture, thumbnail) => {
    const name = await importPhoto(await make());
    expect(filesIn("documents/")).toEqual([name.replace(".webp", ".thumb.webp"), name]);
    expect(filesIn("documents/").map(sizeOf)).toEqual([`${thumbnail} webp`, `${picture} webp`]);
    expect(phone.largestBitmap).toBeLessThanOrEqual(1600);
  },
);

test.each([
  ["an empty file", () => Buffer.alloc(0), "empty"],
  ["a text file", () => Buffer.from("Dear Santa"), "not a picture"],
  ["a file over 100 MB", () => Buffer.alloc(100 * 2 ** 20 + 1), "over 100 MB"],
  ["a file over 250 megapixels", () => pngClaiming(25_001, 10_000), "over 250 megapixels"],
  [
    "a format the device lacks",
    () => (phone.undecodableTypes = ["webp"]) && webpOfSize(9, 9),
    "could not read that picture",
  ],
  [
    "a bitmap whose header is misread",
    () => (phone.undecodableTypes = ["bmp"]) && os2Bitmap(64, 91),
    "could not read that picture",
  ],
  [
    "an encoder that writes nothing",
    () => (phone.encodesEmptyFiles = true) && webpOfSize(9, 9),
    "could not be saved",
  ],
  [
    "an encoder that stops half way",
    () => (phone.encodesShortFiles = true) && webpOfSize(9, 9),
    "could not be saved",
  ],
  [
    "an offline cloud photo",
    () => codedError("ERR_FAILED_TO_READ_IMAGE"),
    "connect to the internet",
  ],
  ["photos refused", () => codedError("ERR_USER_REJECTED_PERMISSIONS"), "Photos are switched off"],
])("%s is named, and leaves nothing", async (_kind, make, cause) => {
  await expect(importPhoto(await make())).rejects.toThrow(cause);
  await settle();
  expect(filesIn("")).toEqual([]);
});

test.each([0, 1, 2, 3, 4])("a disk that fills at step %i is named", async (step) => {
  failAfter(step, "full");
  await expect(importPhoto()).rejects.toThrow("This device is full");
  await relaunch();
  expect(filesIn("")).toEqual([]);
});

test("the camera's permission is asked only when the camera is, and only after the prompt", async () => {
  await importPhoto();
  const { prompts } = phone;
  phone.unlockAnswers = ["user_cancel"];
  expect(await importPhoto(undefined, "camera")).toBeNull();
  expect(phone.cameraPermission).toBe("undetermined");
  for (let use = 0; use < 2; use += 1)
    expect(sizeOf(await importPhoto(undefined, "camera"))).toBe("1600x1200 webp");
  phone.cameraPermission = "denied";
  await expect(importPhoto(undefined, "camera")).rejects.toThrow("The camera is switched off");
  expect(phone.prompts - prompts).toBe(2);
});

test("before Android 10 the camera's storage question needs the prompt too", async () => {
  const version = jest.spyOn(Platform, "Version", "get").mockReturnValue(28);
  Object.assign(phone, { cameraPermission: "granted", storagePermission: "undetermined" });
  const { prompts } = phone;
  await importPhoto(undefined, "camera");
  version.mockRestore();
  expect(phone.prompts - prompts).toBe(isAndroid ? 1 : 0);
});

test("a picker's copy that cannot be deleted spoils no import, and goes when it can", async () => {
  const isStuck = jest.spyOn(phone.undeletable, "has");
  isStuck.mockImplementation((path) => path.includes("ImagePicker"));
  expect(sizeOf(await importPhoto())).toBe("1600x1200 webp");
  expect(filesIn("cache/")).toHaveLength(1);
  isStuck.mockRestore();
  await relaunch();
});

test("backing out of the picker is not an error, and does not open it again", async () => {
  expect(await importPhoto(null)).toBeNull();
  expect(phone.pickersShown).toBe(1);
});

test("a photo that arrives after its import was left is thrown away, and spoils no later one", async () => {
  let arrive;
  const slow = importPhoto(new Promise((resolve) => (arrive = resolve)));
  await settle();
  abandonImport();
  const quick = importPhoto(webpOfSize(50, 50));
  arrive(webpOfSize(99, 99));
  expect(await slow).toBeNull();
  await quick;
  await settle();
  expect(filesIn("documents/").map(sizeOf)).toEqual(["50x50 webp", "50x50 webp"]);
});

test("a trim that overhangs is clamped, and makes a new picture", async () => {
  const original = await importPhoto();
  const trimmed = await trimPicture(original, {
    quarterTurns: 1,
    frame: { x: 0.5, y: -0.01, width: 0.52, height: 0.5 },
  });
  expect(sizeOf(trimmed)).toBe(isAndroid ? "600x800 webp" : "599x800 webp");
  expect(sizeOf(original)).toBe("1600x1200 webp");
});

test.each([
  ["a 12 MP page", [4000, 3000], { width: 0.3, height: 0.4 }, "1200x1200"],
  ["a 200 MP photo", [16_320, 12_240], { width: 0.5, height: 0.5 }, "1600x1200"],
  ["a scrolling screenshot", [1170, 9000], { width: 1, height: 0.13 }, "1170x1170"],
])("a cut from %s is made from the original, in bounded memory", async (_kind, size, part, cut) => {
  phone.photo = webpOfSize(...size);
  const name = await cutPickedPhoto({ quarterTurns: 0, frame: { x: 0, y: 0, ...part } });
  expect(sizeOf(name)).toBe(`${cut} webp`);
  expect(phone.mostBitmapPixels).toBeLessThanOrEqual(4096 ** 2);
});

test.each([
  [[1170, 9000], "360x1080"],
  [[1170, 2532], "360x779"],
  [[8000, 1000], "1080x360"],
  [[3000, 3000], "360x360"],
  [[1, 5000], "1x3"],
])("a picture of %j has a thumbnail as sharp as it can be", async (size, thumbnail) => {
  const name = await importPhoto(webpOfSize(...size));
  expect(sizeOf(name.replace(".webp", ".thumb.webp"))).toBe(`${thumbnail} webp`);
});

test("a picture in an open editor is not swept; once let go, no copy of it is left", async () => {
  const name = await importPhoto();
  await sweepPictures();
  expect(filesIn("")).toHaveLength(2);
  releasePictures([name], pip);
  await settle();
  expect(filesIn("")).toEqual([]);
  expect(phone.imageCacheClears).toBe(1);
});

test("pictures are found after the document folder moves", async () => {
  await addPictureWish(pip, "Bike");
  await settle();
  phone.container = "file:///containers/after-update/";
  await relaunch();
  const [{ picturePath }] = (await everythingVisible()).postboxes[0].wishes;
  expect(await pictureAddress(picturePath)).toBe(
    `file:///containers/after-update/documents/pictures/${picturePath}`,
  );
});
