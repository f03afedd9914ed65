/** The steps of a picture job. Each resolves to nothing once its job has been stopped. */
import pLimit from "p-limit";

import { pictureFileName, thumbnailOf } from "@/src/domain/pictureNames";
import { PictureProblem } from "@/src/domain/pictureProblems";
import type { Extent, Trim } from "@/src/domain/pictureTrim";
import { Refusal } from "@/src/domain/refusal";
import { newId } from "@/src/services/idService";
import * as picker from "@/src/services/pickerService";
import type { Bitmap } from "@/src/services/pictureCodecService";
import { pictureAddress } from "@/src/services/pictureFileService";
import { decodeOriginal, importCut, importPhoto } from "@/src/services/pictureImportService";
import { copyToScratch, isDiskFull } from "@/src/services/scratchFileService";

import { askForParent } from "../parentGate";
import { usePhotoBatches } from "./photoBatchStore";
import { holdPicture, releasePictures } from "./pictureCleanup";
import { forgetJobs, giveCopies, isWanted, tidyScratchFiles, type PictureJob } from "./pictureJobs";

// Two large photos in memory at once could get the app closed.
const oneAtATime = pLimit(1);

const inTurn = <Result>(job: PictureJob, decode: () => Promise<Result>) =>
  oneAtATime(() => (isWanted(job) ? decode() : undefined));

/** Stops every job. It touches no file, so `tidyScratchFiles` has to follow. */
export function abandonImport() {
  forgetJobs();
  usePhotoBatches.setState({}, true);
}

/** What to tell the family about a step that failed. */
export function explainFailure(error: unknown): Refusal {
  if (error instanceof Refusal && !(error instanceof PictureProblem)) return error;
  const known = error instanceof PictureProblem ? error : new PictureProblem("notSaved", error);
  const mayBeTheDisk = ["notSaved", "notFetched", "noCamera"].includes(known.kind);
  return mayBeTheDisk && isDiskFull(known.cause) ? new PictureProblem("diskFull") : known;
}

async function takeCopies(job: PictureJob, arriving: Promise<string[]>) {
  // A stopped job has been tidied up after already, and the picker may have written since.
  const addresses = await arriving.finally(tidyScratchFiles);
  giveCopies(job, addresses);
  return isWanted(job) ? addresses : [];
}

/** The picker's copies, which last as long as `job`. A child is never asked for a permission. */
export async function pickPhotos(job: PictureJob, source: picker.PhotoSource, most = 1) {
  const needsParent = source === "camera" && (await picker.wouldCameraAsk());
  if (needsParent && !(await askForParent("Allow the camera"))) return [];
  return isWanted(job) ? takeCopies(job, picker.pickPhotos(source, most)) : [];
}

export const resumeInterruptedPick = (job: PictureJob) =>
  takeCopies(job, picker.takeInterruptedPhotos());

/** A copy to cut from, which outlasts the stored picture being replaced by a cut. */
export async function copyStoredPicture(job: PictureJob, name: string) {
  const address = (await pictureAddress(name)) ?? (await pictureAddress(thumbnailOf(name)));
  if (address === null) throw new PictureProblem("missing");
  const [copy] = await takeCopies(job, Promise.all([copyToScratch(address, newId())]));
  return copy;
}

/** The picture is held until whoever asked for it releases it. */
async function makePicture(job: PictureJob, make: (name: string) => Promise<Extent>) {
  const name = pictureFileName(newId());
  holdPicture(name);
  let picture;
  try {
    const size = await inTurn(job, () => make(name));
    picture = size && isWanted(job) ? { name, size } : undefined;
    return picture;
  } finally {
    if (!picture) releasePictures([name], null);
    tidyScratchFiles();
  }
}

export const keepPhoto = (job: PictureJob, address: string) =>
  makePicture(job, (name) => importPhoto(address, name));

export const keepCut = (job: PictureJob, original: Bitmap, trim: Trim) =>
  makePicture(job, (name) => importCut(original, trim, name));

export async function openOriginal(job: PictureJob, address: string) {
  const bitmap = await inTurn(job, () => decodeOriginal(address));
  if (isWanted(job)) return bitmap;
  bitmap?.release();
  return undefined;
}

/** Waits for a cut that is still being made from it. */
export const closeOriginal = (bitmap: Bitmap) => void oneAtATime(() => bitmap.release());
