/** The app's own picture folders. Callers know file names only: iOS moves them on updates. */
import { Directory, File, Paths } from "expo-file-system";
import { Image } from "expo-image";
import { Platform } from "react-native";

// Made once, since each one parses a URL, and they move only between launches.
const pictures = new Directory(Paths.document, "pictures");
// Named in plugins/withAndroidLetterStorage.js. After a cloud restore it is all that there is.
const backup = new Directory(Paths.document, "thumbnail-backup");

/** An iOS backup takes the pictures themselves. */
export const NEEDS_THUMBNAIL_BACKUP = Platform.OS === "android";

const folders = NEEDS_THUMBNAIL_BACKUP ? [pictures, backup] : [pictures];
const filesIn = (folder: Directory) => (folder.exists ? folder.list() : []);

function findFile(name: string) {
  for (const folder of folders) {
    const file = new File(folder, name);
    if (file.exists) return file;
  }
  return undefined;
}

export const pictureAddress = async (name: string) => findFile(name)?.uri ?? null;

export const pictureBytes = (name: string) => findFile(name)?.size;

export const listPictureFiles = async () => [
  ...new Set(folders.flatMap(filesIn).map(({ name }) => name)),
];

function placeIn(folder: Directory, name: string) {
  folder.create({ idempotent: true });
  return new File(folder, name);
}

export const keepPictureFile = async (scratchAddress: string, name: string) =>
  new File(scratchAddress).move(placeIn(pictures, name));

/** Tries every file, and then rejects if any would not go. */
export async function deletePictureFiles(names: string[]) {
  const files = folders.flatMap((folder) => names.map((name) => new File(folder, name)));
  const deletions = files.map(async (file) => file.exists && file.delete());
  await Promise.all([...deletions, Image.clearMemoryCache()]);
}

export const backedUpBytesByName = () =>
  new Map(filesIn(backup).map(({ name, size }) => [name, size]));

// These two are synchronous, so that a deletion cannot come between the look and the copy.

export function addToBackup(name: string) {
  const file = new File(pictures, name);
  if (file.exists) file.copySync(placeIn(backup, name), { overwrite: true });
}

export function takeOutOfBackup(name: string) {
  const [file, copy] = [placeIn(pictures, name), new File(backup, name)];
  if (!copy.exists) return;
  if (file.exists) copy.delete();
  else copy.moveSync(file);
}
