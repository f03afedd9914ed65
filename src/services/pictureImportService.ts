/** The one way a picture gets into the app's folder, for wishes and postboxes alike. */
import { inspectPicture } from "@/src/domain/pictureInspection";
import { thumbnailOf } from "@/src/domain/pictureNames";
import { PictureProblem } from "@/src/domain/pictureProblems";
import type { Trim } from "@/src/domain/pictureTrim";

import { encodePicture, type Rendition } from "./pictureCodecService";
import { keepPictureFile, pictureAddress } from "./pictureFileService";
import { discardScratchFile, openScratchFile } from "./scratchFileService";

const keepAs = (name: string) => async (scratchAddress: string, rendition: Rendition) => {
  try {
    // Android ignores a failed encode, and leaves an empty or cut-off file.
    const cause = await inspectPicture(await openScratchFile(scratchAddress)).catch(() => null);
    if (cause === null || cause === "notAPicture") throw new PictureProblem("notSaved");
    await keepPictureFile(scratchAddress, rendition === "picture" ? name : thumbnailOf(name));
  } finally {
    discardScratchFile(scratchAddress);
  }
};

export async function importPhoto(address: string, name: string) {
  const undecodable = await inspectPicture(await openScratchFile(address));
  await encodePicture({ address, undecodable, keep: keepAs(name) });
}

/** A stored picture never changes, so the trimmed one gets a name of its own. */
export async function importTrimmed(original: string, trim: Trim, name: string) {
  const address = await pictureAddress(original);
  if (address === null) throw new PictureProblem("missing");
  await encodePicture({ address, trim, undecodable: "missing", keep: keepAs(name) });
}
