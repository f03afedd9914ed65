import sharp from "sharp";

export async function openList(app, wishes = []) {
  await app.open([{ nickname: "Pip", draft: "Dear Santa", wishes }]);
  await app.postbox("Pip");
}

export async function startWith(app, file, name?) {
  await app.pick("Start with a picture", file, name);
  await app.control("Turn and trim").waitFor();
}

export async function pickMany(app, files) {
  const chooser = app.page.waitForEvent("filechooser");
  await app.tap("Start with a picture");
  await (await chooser).setFiles(files.map((buffer) => ({ name: "a.jpg", mimeType: "", buffer })));
}

export const storedWishes = async (app) => (await app.records("wishes:"))[0];

export const titles = async (app) => (await storedWishes(app)).map(({ title }) => title);

export async function storedPicture(app, { picturePath }) {
  const file = await app.pictureFile(picturePath);
  return { name: picturePath, file, ...(await sharp(file).metadata()) };
}

/** Saves the wish being edited, and reads back its stored picture. */
export async function saved(app) {
  await app.tap("Save");
  await app.control("Add a wish").waitFor();
  return storedPicture(app, (await storedWishes(app)).at(-1));
}

/** Counts every time that a finger comes down in the app, for a drag too. */
export async function countTouches(page) {
  await page.evaluate(`window.touches = 0;
    addEventListener("touchstart", (event) => (touches += event.isTrusted), { capture: true })`);
  return () => page.evaluate("touches");
}

/** In a phone's picker: one for each photo, and one for Add. */
export const pickerTaps = (photos) => photos + 1;

/** Blob addresses are the preview's cache files. Returns a way to count those of picked files. */
export async function watchPickerCopies(page) {
  await page.evaluate(`window.copies = new Set();
    const { createObjectURL, revokeObjectURL } = URL;
    URL.createObjectURL = (blob) => { const address = createObjectURL(blob); if (!blob.type) copies.add(address); return address; };
    URL.revokeObjectURL = (address) => { copies.delete(address); revokeObjectURL(address); }; 0`);
  return () => page.evaluate("copies.size");
}
