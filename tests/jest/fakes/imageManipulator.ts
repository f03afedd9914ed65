/** Follows sizes and lifetimes, not pixels: the browser tests look at those. */
import type * as Library from "expo-image-manipulator";
import { imageSize } from "image-size";

import type { Faked } from "./faked";
import { File, writeToCache } from "./fileSystem";
import { codedError, isAndroid, phone } from "./phone";

export const SaveFormat = { JPEG: "jpeg", PNG: "png", WEBP: "webp" } satisfies Faked<
  typeof Library.SaveFormat
>;

/** A WebP file that is all header. */
export function webpOfSize(width, height) {
  const file = Buffer.alloc(30);
  file.write("RIFF\x16\0\0\0WEBPVP8X\x0a", "latin1");
  file.writeUIntLE(width - 1, 24, 3);
  file.writeUIntLE(height - 1, 27, 3);
  return file;
}

class SharedObject {
  constructor() {
    phone.liveImageRefs.add(this);
  }

  release() {
    phone.liveImageRefs.delete(this);
  }

  requireLive() {
    if (!phone.liveImageRefs.has(this)) throw codedError("ERR_USING_RELEASED_SHARED_OBJECT");
  }
}

class ImageRef extends SharedObject implements Faked<Library.ImageRef> {
  nativeRefType = "image";
  width: number;
  height: number;

  constructor(size) {
    super();
    Object.assign(this, { width: size.width, height: size.height });
    phone.livePixels += this.width * this.height;
    phone.peakPixels = Math.max(phone.peakPixels, phone.livePixels);
  }

  release() {
    if (phone.liveImageRefs.has(this)) phone.livePixels -= this.width * this.height;
    super.release();
  }

  async saveAsync({ format }: Library.SaveOptions) {
    this.requireLive();
    // Android ignores what `Bitmap.compress` returns; iOS throws.
    if (phone.encodesEmptyFiles && !isAndroid) throw codedError("ERR_CORRUPTED_IMAGE_DATA");
    const bytes = phone.encodesEmptyFiles ? Buffer.alloc(0) : webpOfSize(this.width, this.height);
    if (phone.encodesShortFiles) bytes.writeUInt32LE(50_000, 4);
    return {
      uri: writeToCache("ImageManipulator", format, bytes),
      width: this.width,
      height: this.height,
    };
  }
}

function decode(source) {
  if (source instanceof ImageRef) {
    source.requireLive();
    return source;
  }
  const {
    width,
    height,
    type,
    orientation = 1,
  } = imageSize(phone.files.get(new File(source).path));
  if (phone.undecodableTypes.includes(type)) {
    // A UIImage with no CGImage behind it measures zero.
    if (!isAndroid) return { width: 0, height: 0 };
    throw codedError("ERR_IMAGE_LOADING_FAILED");
  }
  return orientation >= 5 ? { width: height, height: width } : { width, height };
}

class Context extends SharedObject implements Faked<Library.ImageManipulatorContext> {
  task: Promise<{ width: number; height: number }>;

  constructor(source, { maxWidth = Infinity, maxHeight = Infinity } = {}) {
    super();
    this.task = Promise.resolve().then(() => {
      const { width, height } = decode(source);
      const scale = Math.min(1, maxWidth / width, maxHeight / height);
      const scaled = (side) => side && Math.max(Math.round(side * scale), 1);
      const size = { width: scaled(width), height: scaled(height) };
      phone.largestBitmap = Math.max(phone.largestBitmap, size.width, size.height);
      phone.mostBitmapPixels = Math.max(phone.mostBitmapPixels, size.width * size.height);
      return size;
    });
  }

  addStep(step) {
    this.requireLive();
    this.task = this.task.then(step);
    return this;
  }

  rotate(degrees) {
    // iOS rounds the turned frame down, which can cost a pixel.
    const lost = isAndroid ? 0 : 1;
    return this.addStep(({ width, height }) =>
      degrees % 180 ? { width: height - lost, height: width } : { width, height },
    );
  }

  crop({ originX, originY, width, height }) {
    return this.addStep((size) => {
      const isInside =
        originX >= 0 &&
        originY >= 0 &&
        originX + width <= size.width &&
        originY + height <= size.height;
      if (!isInside || width < 1 || height < 1) throw codedError("ERR_IMAGE_INVALID_CROP");
      return { width, height };
    });
  }

  async renderAsync() {
    this.requireLive();
    return new ImageRef(await this.task);
  }
}

export const ImageManipulator = {
  manipulate: (source, options) => new Context(source, options),
} satisfies Faked<typeof Library.ImageManipulator>;
