/** Decodes upright at a bounded size, and encodes anew, which leaves all metadata behind. */
import { ImageManipulator, SaveFormat, type ImageRef } from "expo-image-manipulator";

import { cropWithin, type Trim } from "@/src/domain/pictureTrim";

/** A picture in memory, which its owner must release. */
export type Bitmap = ImageRef;

type Context = ReturnType<typeof ImageManipulator.manipulate>;

const within = (side: number) => ({ maxWidth: side, maxHeight: side });

const render = (context: Context) => context.renderAsync().finally(() => context.release());

/** Undefined if the device cannot decode it. It is never enlarged. */
export async function decodeBitmap(address: string, side: number) {
  const context = ImageManipulator.manipulate(address, within(side));
  const bitmap = await render(context).catch(() => undefined);
  if (bitmap?.width && bitmap.height) return bitmap;
  bitmap?.release();
  return undefined;
}

/** A new bitmap of the framed part. It is shrunk before it is turned, which takes less memory. */
export async function cutBitmap(source: Bitmap, { frame, quarterTurns }: Trim, side: number) {
  const crop = cropWithin(frame, source);
  const isWhole = crop.width === source.width && crop.height === source.height;
  const part = isWhole ? source : await render(ImageManipulator.manipulate(source).crop(crop));
  try {
    const context = ImageManipulator.manipulate(part, within(side));
    return await render(quarterTurns ? context.rotate(quarterTurns * 90) : context);
  } finally {
    if (part !== source) part.release();
  }
}

/** The address of a scratch file. WebP keeps transparency, which JPEG would turn black. */
export const encodeBitmap = async (bitmap: Bitmap, quality: number) =>
  (await bitmap.saveAsync({ format: SaveFormat.WEBP, compress: quality })).uri;
