/** The app's own picture folder. Callers know file names only: iOS moves the folder on updates. */
import { Directory, File, Paths } from "expo-file-system";
import { Image } from "expo-image";

const folder = () => new Directory(Paths.document, "pictures");

export async function pictureAddress(name: string) {
  const file = new File(folder(), name);
  return file.exists ? file.uri : null;
}

export async function listPictureFiles() {
  const pictures = folder();
  return pictures.exists ? pictures.list().map((entry) => entry.name) : [];
}

export async function keepPictureFile(scratchAddress: string, name: string) {
  const pictures = folder();
  pictures.create({ idempotent: true });
  await new File(scratchAddress).move(new File(pictures, name));
}

export async function deletePictureFiles(names: string[]) {
  const pictures = folder();
  for (const name of names) {
    const file = new File(pictures, name);
    if (file.exists) file.delete();
  }
  await Image.clearMemoryCache();
}
