import { imageSize } from "image-size";

import { isCutOff, type ByteSource } from "./pictureEndings";
import {
  MAX_PICTURE_BYTES,
  MAX_PICTURE_PIXELS,
  PictureProblem,
  type PictureProblemKind,
} from "./pictureProblems";

// Enough to get past a camera's metadata to the picture's size.
const HEAD_BYTES = 1024 * 1024;

function headerOf(head: Uint8Array) {
  try {
    return imageSize(head);
  } catch {
    return undefined;
  }
}

/**
 * Refuses a file by its bytes, before anything is decoded; its name plays no part.
 * Returns the cause to give if the device's decoder then fails on it.
 */
export async function inspectPicture(file: ByteSource): Promise<PictureProblemKind> {
  if (file.size === 0) throw new PictureProblem("empty");
  if (file.size > MAX_PICTURE_BYTES) throw new PictureProblem("tooManyBytes");

  const head = await file.read(0, HEAD_BYTES);
  const header = headerOf(head);
  if (header && header.width * header.height > MAX_PICTURE_PIXELS) {
    throw new PictureProblem("tooManyPixels");
  }
  if (await isCutOff(file, head)) throw new PictureProblem("cutOff");

  if (!header) return "notAPicture";
  return /^(hei|hev|mif)/.test(header.type ?? "") ? "unreadableHeic" : "unreadable";
}
