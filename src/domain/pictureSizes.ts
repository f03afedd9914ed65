import type { Extent, Frame } from "./pictureTrim";

export const PICTURE_SIDE = 1600;

// A print on the keepsake is about this many pixels across its short side.
export const THUMBNAIL_SHORT_SIDE = 360;
// A longer picture would be a mere line if all of it were shown.
const LONGEST_SHAPE = 3;

// 64 MB as a bitmap. A 12 MP photo and a long screenshot both fit whole.
const ORIGINAL_SQUARE_SIDE = 4096;
const ORIGINAL_MOST_PIXELS = ORIGINAL_SQUARE_SIDE ** 2;
const ORIGINAL_MOST_SIDE = 16_384;

export const isScrollingScreenshot = ({ width, height }: Extent) => height > LONGEST_SHAPE * width;

/** A small part of `picture`, with too few pixels for a sharp print. */
export const isBlurryCut = (cut: Extent, picture: Extent) =>
  Math.min(cut.width, cut.height) < THUMBNAIL_SHORT_SIDE &&
  2 * cut.width * cut.height < picture.width * picture.height;

/** The longest side at which to decode an original, given the size that its header states. */
export function originalSideFor(stated: Extent | undefined) {
  const pixels = stated ? stated.width * stated.height : 0;
  const longest = stated ? Math.max(stated.width, stated.height) : 0;
  if (pixels <= ORIGINAL_MOST_PIXELS) {
    return Math.min(Math.max(longest, ORIGINAL_SQUARE_SIDE), ORIGINAL_MOST_SIDE);
  }
  // Android decodes at a half, a quarter and so on, then scales, so that first step is bounded too.
  const halvings = Math.max(Math.ceil(Math.log2(pixels / (2 * ORIGINAL_MOST_PIXELS)) / 2), 0);
  const scale = Math.min(2 ** -halvings, Math.sqrt(ORIGINAL_MOST_PIXELS / pixels));
  return Math.min(Math.floor(longest * scale), ORIGINAL_MOST_SIDE);
}

/** All of most pictures; the top of a very tall one, and the middle of a very wide one. */
export function thumbnailFrame({ width, height }: Extent): Frame {
  const across = Math.min(1, (LONGEST_SHAPE * height) / width);
  const down = Math.min(1, (LONGEST_SHAPE * width) / height);
  return { x: (1 - across) / 2, y: 0, width: across, height: down };
}

/** The longest side of the thumbnail made from a part of this size. */
export const thumbnailSideFor = ({ width, height }: Extent) =>
  Math.round((THUMBNAIL_SHORT_SIDE * Math.max(width, height)) / Math.min(width, height));
