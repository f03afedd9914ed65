/** Runs the real store on the pretend phone. */
import { saveDraft, sealLetter } from "@/src/store/actions/letterActions";
import { createPostbox } from "@/src/store/actions/postboxActions";
import { openSealedLetter } from "@/src/store/actions/sealedLetterActions";
import { planNextChristmas, startNextChristmas } from "@/src/store/actions/seasonActions";
import { completeSetup } from "@/src/store/actions/setupActions";
import { addWish, editWish } from "@/src/store/actions/wishActions";
import { useFamily } from "@/src/store/familyStore";
import { tidyAfterLaunch } from "@/src/store/lifecycle/housekeeping";
import { openFamily } from "@/src/store/lifecycle/launch";
import { openPostbox } from "@/src/store/lifecycle/postboxContents";
import { unlockParentMode } from "@/src/store/parentGate";
import { releasePictures } from "@/src/store/pictures/pictureCleanup";
import { useToast } from "@/src/store/ui/toastStore";

import { forgetAppModules } from "./appProcess/modules";
import { webpOfSize } from "./fakes/imageManipulator";
import { failAfter, phone } from "./fakes/phone";
import { choosePhoto } from "./pictureSteps";

/** The fakes never wait for a timer, so two turns of the event loop finish everything. */
export async function settle() {
  await new Promise(setImmediate);
  await new Promise(setImmediate);
}

export const family = () => useFamily.getState();

export const toasts = [];

/** All that outlives it is the disk and the phone's own settings. */
function endProcess() {
  forgetAppModules();
  // Clearing the timers also winds the clock back.
  const time = Date.now();
  jest.clearAllTimers();
  jest.setSystemTime(time);
  phone.appStateListeners.clear();
  phone.unsavedIndex.clear();
}

/** The process ends, and a new one opens the same disk. */
export async function launch(fault = null) {
  await settle();
  endProcess();
  phone.fault = null;
  if (fault) failAfter(fault.step, fault.mode);
  toasts.length = 0;
  useToast.subscribe(({ message }) => message && toasts.push(message));
  await openFamily();
  await settle();
}

export async function relaunch(fault = null) {
  await launch(fault);
  await tidyAfterLaunch();
  await settle();
}

export const postboxFields = (nickname, photoPath = null) => ({
  nickname,
  avatarId: "deer",
  photoPath,
});

export const wishFields = (title, more = {}) => ({
  title,
  note: "",
  favourite: false,
  link: "",
  picturePath: null,
  ...more,
});

/** Resolves to the new postboxes' ids, with Parent Mode open. */
export async function setUpFamily(...nicknames) {
  await launch();
  await completeSetup();
  const ids = nicknames.map((nickname) => createPostbox(postboxFields(nickname)));
  await settle();
  return ids;
}

export function importPhoto(photo = webpOfSize(4000, 3000), source = "library") {
  phone.photo = photo;
  return choosePhoto(source);
}

/** What an editor does: import, save, and let go of the picture. */
export async function withPhoto(postboxId, save) {
  const picture = await importPhoto();
  try {
    return save(picture);
  } finally {
    releasePictures([picture], postboxId);
  }
}

export const addPictureWish = (postboxId, title) =>
  withPhoto(postboxId, (picturePath) => addWish(postboxId, wishFields(title, { picturePath })));

export const replacePicture = (postboxId, { id, title }) =>
  withPhoto(postboxId, (picturePath) =>
    editWish(postboxId, id, wishFields(title, { picturePath })),
  );

/** Seals, and opens Parent Mode again. */
export async function writeAndSeal(postboxId, body) {
  saveDraft(postboxId, body);
  await sealLetter(postboxId);
  await unlockParentMode();
  await settle();
}

/** A parent who agrees to whatever the confirmation says. */
export const startChristmas = async () => startNextChristmas(await planNextChristmas());

/** Those still waiting for the disk too. */
export const letterKeysOf = (id) =>
  [...family().unsavedLetters, ...family().letterIndex].flatMap(({ postboxId, key }) =>
    postboxId === id ? key : [],
  );

export const filesIn = (folder) =>
  [...phone.files.keys()]
    .filter((path) => path.startsWith(folder))
    .map((path) => path.split("/").at(-1))
    .sort();

export const storedRecords = (prefix) =>
  [...phone.storage]
    .filter(([key]) => key.startsWith(`santa:${prefix}`))
    .map(([, text]) => JSON.parse(text));

/** Everything that the family can reach through the app. */
export async function everythingVisible() {
  await unlockParentMode();
  const postboxes = [];
  for (const postbox of family().postboxes) {
    await openPostbox(postbox.id);
    const letters = await Promise.all(letterKeysOf(postbox.id).map(openSealedLetter));
    const { wishes, draft, doors } = family().contents[postbox.id];
    postboxes.push({
      ...postbox,
      wishes,
      draft: draft?.body ?? "",
      openedDoors: doors?.openedDoors ?? [],
      letters: letters.filter(Boolean),
    });
  }
  await settle();
  return { settings: family().settings, postboxes };
}

export function filesReferredToBy({ postboxes }) {
  const pictures = postboxes.flatMap(({ id, photoPath, earlierStamp, wishes, letters }) => [
    photoPath,
    earlierStamp?.photoPath,
    ...letters.map(({ stamp }) => stamp?.photoPath),
    ...[
      ...wishes,
      ...storedRecords(`earlyStart:${id}`).flatMap((kept) => kept.wishes),
      ...letters.flatMap(({ wishSnapshot }) => wishSnapshot),
    ].map(({ picturePath }) => picturePath),
  ]);
  return [...new Set(pictures)]
    .filter((name) => name?.endsWith(".webp"))
    .flatMap((name) => [name, name.replace(".webp", ".thumb.webp")])
    .sort();
}

/** Returns a way to put the disk back as it is now. */
export function snapshotDisk() {
  const [storage, files, folders] = [[...phone.storage], [...phone.files], [...phone.folders]];
  return () =>
    Object.assign(phone, {
      storage: new Map(storage),
      files: new Map(files),
      folders: new Set(folders),
      missingValueFiles: new Set(),
    });
}
