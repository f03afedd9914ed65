/** The shape of each file that has been drawn, so that its place keeps its size when drawn again. */
import { create } from "zustand";

import type { Extent } from "@/src/domain/pictureTrim";

/** Width over height, by file name. */
export const usePictureShapes = create<Record<string, number | undefined>>(() => ({}));

export function noteShape(file: string, { width, height }: Extent) {
  if (!usePictureShapes.getState()[file] && width > 0 && height > 0)
    usePictureShapes.setState({ [file]: width / height });
}

/** As large as fits in `room`. A toy, and a file that has not been drawn, are square. */
export function fittedIn(room: Extent, shape = 1) {
  const width = Math.min(room.width, room.height * shape);
  return { width, height: width / shape };
}
