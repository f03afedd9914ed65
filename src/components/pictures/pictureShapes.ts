/** The shape of each file that has been drawn, so that its place keeps its size when drawn again. */
import { create } from "zustand";

import type { Extent } from "@/src/domain/pictureTrim";

/** Width over height, by file name. */
export const usePictureShapes = create<Record<string, number | undefined>>(() => ({}));

export function noteShape(file: string, { width, height }: Extent) {
  if (!usePictureShapes.getState()[file] && width > 0 && height > 0)
    usePictureShapes.setState({ [file]: width / height });
}
