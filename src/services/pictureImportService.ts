/** The one way a picture gets into the app's folder, for wishes and postboxes alike. */
import { inspectPicture, isWholeEncode, undecodableProblem } from "@/src/domain/pictureInspection";
import { thumbnailOf } from "@/src/domain/pictureNames";
import { PictureProblem } from "@/src/domain/pictureProblems";
import * as sizes from "@/src/domain/pictureSizes";
import { cropWithin, UNTRIMMED, type Extent, type Trim } from "@/src/domain/pictureTrim";

import { cutBitmap, decodeBitmap, encodeBitmap, type Bitmap } from "./pictureCodecService";
import { keepPictureFile } from "./pictureFileService";
import { discardScratchFile, openScratchFile } from "./scratchFileService";

const PICTURE_QUALITY = 0.75;
const THUMBNAIL_QUALITY = 0.6;

async function using<Result>(made: Promise<Bitmap>, work: (bitmap: Bitmap) => Promise<Result>) {
  const bitmap = await made;
  return work(bitmap).finally(() => bitmap.release());
}

async function decodeFile(address: string, sideFor: (stated: Extent | undefined) => number) {
  const header = await inspectPicture(await openScratchFile(address));
  const bitmap = await decodeBitmap(address, sideFor(header?.size));
  if (!bitmap) throw undecodableProblem(header);
  return bitmap;
}

/** As large as memory allows, for cutting from. */
export const decodeOriginal = (address: string) => decodeFile(address, sizes.originalSideFor);

async function keep(bitmap: Bitmap, quality: number, name: string) {
  const address = await encodeBitmap(bitmap, quality);
  try {
    if (!(await isWholeEncode(await openScratchFile(address))))
      throw new PictureProblem("notSaved");
    await keepPictureFile(address, name);
  } finally {
    discardScratchFile(address);
  }
}

function keepThumbnail(source: Bitmap, name: string) {
  const frame = sizes.thumbnailFrame(source);
  const side = sizes.thumbnailSideFor(cropWithin(frame, source));
  return using(cutBitmap(source, { ...UNTRIMMED, frame }, side), (thumbnail) =>
    keep(thumbnail, THUMBNAIL_QUALITY, thumbnailOf(name)),
  );
}

/** The two encodes run side by side. Both end before a failure is passed on and tidied up after. */
async function keepWithThumbnail(picture: Bitmap, name: string, thumbnail: () => Promise<void>) {
  const files = [keep(picture, PICTURE_QUALITY, name), thumbnail()];
  await Promise.allSettled(files);
  await Promise.all(files);
  return { width: picture.width, height: picture.height };
}

/** A long screenshot or a panorama is left too narrow by the limit on its longest side. */
const isTooNarrowForThumbnail = ({ width, height }: Extent) =>
  Math.max(width, height) === sizes.PICTURE_SIDE &&
  Math.min(width, height) < sizes.THUMBNAIL_SHORT_SIDE;

/** Resolves to the stored picture's size. */
export const importPhoto = (address: string, name: string) =>
  using(
    decodeFile(address, () => sizes.PICTURE_SIDE),
    (picture) =>
      keepWithThumbnail(picture, name, () =>
        isTooNarrowForThumbnail(picture)
          ? using(decodeOriginal(address), (original) => keepThumbnail(original, name))
          : keepThumbnail(picture, name),
      ),
  );

/** A stored picture never changes, so each cut gets a name of its own. */
export const importCut = (original: Bitmap, trim: Trim, name: string) =>
  using(cutBitmap(original, trim, sizes.PICTURE_SIDE), (picture) =>
    keepWithThumbnail(picture, name, () => keepThumbnail(picture, name)),
  );
