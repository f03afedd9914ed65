/** One picture job at a time. The picture it makes is held until the editor releases it. */
import { create } from "zustand";

import { pictureFileName } from "@/src/domain/pictureNames";
import { PictureProblem } from "@/src/domain/pictureProblems";
import type { Trim } from "@/src/domain/pictureTrim";
import { newId } from "@/src/services/idService";
import { pickPhoto, takeInterruptedPhoto, type PhotoSource } from "@/src/services/pickerService";
import { importPhoto, importTrimmed } from "@/src/services/pictureImportService";
import * as scratch from "@/src/services/scratchFileService";

import { useFamily } from "./familyStore";
import { holdPicture, releasePictures } from "./pictureCleanup";

export const usePictureJob = create<{ wanted: string | null; decoding: Promise<unknown> }>(() => ({
  /** The name that the job in hand will give its picture. */
  wanted: null,
  decoding: Promise.resolve(),
}));

const isWanted = (name: string) => usePictureJob.getState().wanted === name;

/** A cloud photo may never arrive. Whatever the job still makes is deleted. */
export const abandonImport = () => usePictureJob.setState({ wanted: null });

export function tidyScratchFiles() {
  // The copy in use, or one that Android is about to hand back, must stay.
  if (usePictureJob.getState().wanted || useFamily.getState().interruptedWish) return;
  try {
    scratch.emptyScratchFolders();
  } catch {
    // The next import or launch tries again.
  }
}

/** Two large photos in memory at once could get the app closed. */
function afterEarlierDecoding(name: string, decode: () => Promise<void>) {
  const turn = usePictureJob
    .getState()
    .decoding.then(() => (isWanted(name) ? decode() : undefined));
  usePictureJob.setState({ decoding: turn.catch(() => undefined) });
  return turn;
}

function explain(error: unknown) {
  const known = error instanceof PictureProblem ? error : new PictureProblem("notSaved");
  const mayBeTheDisk = ["notSaved", "notFetched", "noCamera"].includes(known.kind);
  const cause = error instanceof PictureProblem ? error.cause : error;
  return mayBeTheDisk && scratch.isDiskFull(cause) ? new PictureProblem("diskFull") : known;
}

/** Resolves to the new picture's name, or null if the job was cancelled or abandoned. */
async function runJob(make: (name: string) => Promise<boolean>) {
  const name = pictureFileName(newId());
  usePictureJob.setState({ wanted: name });
  holdPicture(name);
  let isKept = false;
  try {
    isKept = (await make(name)) && isWanted(name);
    return isKept ? name : null;
  } catch (error) {
    if (isWanted(name)) throw explain(error);
    return null;
  } finally {
    if (!isKept) releasePictures([name], null);
    if (isWanted(name)) abandonImport();
    tidyScratchFiles();
  }
}

const importFrom = (pick: () => Promise<string | null>) =>
  runJob(async (name) => {
    const address = await pick();
    if (address === null) return false;
    try {
      await afterEarlierDecoding(name, () => importPhoto(address, name));
      return true;
    } finally {
      scratch.discardScratchFile(address);
    }
  });

/** `beforePicker` saves whatever must survive Android restarting the app behind the picker. */
export const choosePhoto = (source: PhotoSource, beforePicker?: Promise<unknown>) =>
  importFrom(async () => {
    await beforePicker;
    return pickPhoto(source);
  });

export const resumeInterruptedPhoto = () => importFrom(takeInterruptedPhoto);

export const trimPicture = (original: string, trim: Trim) =>
  runJob(async (name) => {
    await afterEarlierDecoding(name, () => importTrimmed(original, trim, name));
    return true;
  });
