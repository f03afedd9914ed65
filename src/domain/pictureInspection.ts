import { imageSize } from "image-size";

import { MAX_PICTURE_BYTES, MAX_PICTURE_PIXELS, PictureProblem } from "./pictureProblems";
import type { Extent } from "./pictureTrim";

export type ByteSource = { size: number; readStart: (length: number) => Promise<Uint8Array> };

type PictureHeader = { format: string; size: Extent | undefined };

// Other formats have variants whose headers are misread, as an OS/2 bitmap's is.
const FORMATS_WITH_TRUSTED_SIZE = ["jpg", "png", "webp", "gif", "avif", "heic", "heif"];

// Enough to get past a camera's metadata to the picture's size.
const HEAD_BYTES = 1024 * 1024;
const WEBP_HEAD_BYTES = 64;

function headerOf(head: Uint8Array) {
  try {
    return imageSize(head);
  } catch {
    return undefined;
  }
}

/** Refuses only what is too big to try. Whether it is a picture is for the decoder to say. */
export async function inspectPicture(file: ByteSource): Promise<PictureHeader | undefined> {
  if (file.size === 0) throw new PictureProblem("empty");
  if (file.size > MAX_PICTURE_BYTES) throw new PictureProblem("tooManyBytes");
  const header = headerOf(await file.readStart(HEAD_BYTES));
  if (!header?.type) return undefined;
  const size = FORMATS_WITH_TRUSTED_SIZE.includes(header.type) ? header : undefined;
  if (size && size.width * size.height > MAX_PICTURE_PIXELS) {
    throw new PictureProblem("tooManyPixels");
  }
  return { format: header.type, size };
}

/** All that is known about a file on which the decoder failed. */
export function undecodableProblem(header: PictureHeader | undefined) {
  if (!header) return new PictureProblem("notAPicture");
  const isHeic = /^(hei|hev)/.test(header.format);
  return new PictureProblem(isHeic ? "unreadableHeic" : "unreadable");
}

/** Android ignores a failed encode, and leaves a file that is empty or shorter than it says. */
export async function isWholeEncode(file: ByteSource) {
  const head = file.size > 0 ? await file.readStart(WEBP_HEAD_BYTES) : new Uint8Array();
  if (headerOf(head)?.type !== "webp") return false;
  return new DataView(head.buffer, head.byteOffset).getUint32(4, true) + 8 <= file.size;
}
