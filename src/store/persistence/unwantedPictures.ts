/** Deletes pictures that nothing refers to. A file that will not go holds up nothing else. */
import { picturesInFolder, withThumbnails } from "@/src/domain/pictureNames";
import { deletePictureFiles, listPictureFiles } from "@/src/services/pictureFileService";

/** Tried again with the next deletion and on foreground. After a relaunch, the sweep finds them. */
const undeleted = new Set<string>();

export const hasUndeletedPictures = () => undeleted.size > 0;

export const forgetUndeletedPictures = () => undeleted.clear();

export const storedPictures = async () => picturesInFolder(await listPictureFiles());

export async function discardPictures(unwanted: string[]) {
  const pictures = [...undeleted, ...unwanted];
  if (pictures.length === 0) return;
  const left = new Set(
    await deletePictureFiles(withThumbnails(pictures)).then(
      () => [],
      () => storedPictures().catch(() => pictures),
    ),
  );
  for (const picture of pictures) {
    if (left.has(picture)) undeleted.add(picture);
    else undeleted.delete(picture);
  }
}
