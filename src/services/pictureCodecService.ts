import { ImageManipulator, SaveFormat, type ImageRef } from "expo-image-manipulator";

import { PictureProblem, type PictureProblemKind } from "@/src/domain/pictureProblems";
import { cropWithin, type Trim } from "@/src/domain/pictureTrim";

// WebP keeps transparency, which JPEG would turn black. docs/performance.md measures the qualities.
const PICTURE = { side: 1600, quality: 0.75 };
const THUMBNAIL = { side: 320, quality: 0.7 };

export type Rendition = "picture" | "thumbnail";

type Job = {
  address: string;
  trim?: Trim;
  /** The cause to give if the device cannot decode it. */
  undecodable: PictureProblemKind;
  /** Takes over each encoded scratch file. */
  keep: (scratchAddress: string, rendition: Rendition) => Promise<void>;
};

/** Decodes upright at a bounded size, and encodes anew, which leaves all metadata behind. */
export async function encodePicture({ address, trim, undecodable, keep }: Job) {
  const refs: { release: () => void }[] = [];
  function releasedLater<Ref extends { release: () => void }>(ref: Ref) {
    refs.push(ref);
    return ref;
  }
  const within = (side: number, source: string | ImageRef) =>
    releasedLater(ImageManipulator.manipulate(source, { maxWidth: side, maxHeight: side }));

  async function save(image: ImageRef, quality: number, rendition: Rendition) {
    const { uri } = await image.saveAsync({ format: SaveFormat.WEBP, compress: quality });
    await keep(uri, rendition);
  }

  try {
    const decoding = within(PICTURE.side, address);
    if (trim?.quarterTurns) decoding.rotate(trim.quarterTurns * 90);
    let image = await decoding.renderAsync().then(releasedLater, () => undefined);
    if (!image?.width || !image.height) throw new PictureProblem(undecodable);
    if (trim) {
      // Measured after the turn, in which iOS can lose a pixel.
      image = releasedLater(await decoding.crop(cropWithin(trim.frame, image)).renderAsync());
    }
    await save(image, PICTURE.quality, "picture");
    const thumbnail = releasedLater(await within(THUMBNAIL.side, image).renderAsync());
    await save(thumbnail, THUMBNAIL.quality, "thumbnail");
  } finally {
    for (const ref of refs) ref.release();
  }
}
