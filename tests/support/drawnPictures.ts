/** Test pictures, drawn on demand. */
import { crc32 } from "node:zlib";
import sharp from "sharp";

import { emoji, placed, svg } from "@/scripts/drawings";

export const QUARTERS = {
  topLeft: "#ff0000",
  topRight: "#00ff00",
  bottomLeft: "#0000ff",
  bottomRight: "#ffff00",
};

/** Four flat colours, which show at a glance how a picture was turned or cut. */
export function quarters(width: number, height: number) {
  const blocks = Object.values(QUARTERS).map(
    (colour, index) =>
      `<rect x="${((index % 2) * width) / 2}" y="${(Math.floor(index / 2) * height) / 2}" width="${width / 2}" height="${height / 2}" fill="${colour}"/>`,
  );
  return sharp(Buffer.from(svg(width, height, blocks.join(""))));
}

/** The colour in the middle of each quarter, rounded to the nearest pure one. */
export async function quartersOf(file: Buffer) {
  const { data } = await sharp(file)
    .removeAlpha()
    .resize(4, 4, { fit: "fill", kernel: "nearest" })
    .raw()
    .toBuffer({ resolveWithObject: true });
  const colourAt = (pixel: number) =>
    `#${[...data.subarray(pixel * 3, pixel * 3 + 3)].map((level) => (level > 127 ? "ff" : "00")).join("")}`;
  return {
    topLeft: colourAt(0),
    topRight: colourAt(3),
    bottomLeft: colourAt(12),
    bottomRight: colourAt(15),
  };
}

/** As a camera stores it: pixels that show the drawing only once the EXIF orientation is applied. */
export async function cameraPhoto(width: number, height: number, orientation = 1, draw = quarters) {
  const turn = [0, 0, 180, 180, 270, 270, 90, 90][orientation - 1];
  const isMirrored = [2, 4, 5, 7].includes(orientation);
  const mirrored = await draw(width, height).flop(isMirrored).png().toBuffer();
  return sharp(mirrored)
    .rotate(turn)
    .withExif({
      IFD0: { Make: "Testcam" },
      IFD3: {
        GPSLatitudeRef: "N",
        GPSLatitude: "66/1 32/1 36/1",
        GPSLongitudeRef: "E",
        GPSLongitude: "25/1 50/1 50/1",
      },
    })
    .withMetadata({ orientation })
    .jpeg()
    .toBuffer();
}

export function catalogue() {
  const toys = ["teddy-bear", "rocket", "castle", "locomotive", "unicorn", "robot"].map(
    (toy, index) => {
      const [x, y] = [40 + (index % 3) * 520, 60 + Math.floor(index / 3) * 560];
      const shapes = emoji(toy).replace(/<\/?svg[^>]*>/g, "");
      return `<rect x="${x}" y="${y}" width="480" height="520" rx="30" fill="#fff"/>${placed(shapes, x + 48, y + 68, 12)}`;
    },
  );
  return sharp(
    Buffer.from(
      svg(1600, 1200, `<rect width="1600" height="1200" fill="#F4B9A7"/>${toys.join("")}`),
    ),
  )
    .jpeg()
    .toBuffer();
}

/** A whole PNG whose header claims another size. */
export async function pngClaiming(width: number, height: number) {
  const file = await quarters(8, 8).png().toBuffer();
  file.writeUInt32BE(width, 16);
  file.writeUInt32BE(height, 20);
  file.writeUInt32BE(crc32(file.subarray(12, 29)), 29);
  return file;
}

/** An AVIF container under HEIC's brand and codec names, which a browser cannot decode. */
export async function heicLookalike() {
  const file = await quarters(64, 48).avif().toBuffer();
  const relabelled = file
    .toString("latin1")
    .replaceAll("avif", "heic")
    .replace("av01", "hvc1")
    .replace("av1C", "hvcC");
  return Buffer.from(relabelled, "latin1");
}

/** Its pixels are found by their offset, so the box around them may have any name. */
export async function avifWithoutMdat(width: number, height: number) {
  const file = await quarters(width, height).avif().toBuffer();
  return Buffer.from(file.toString("latin1").replace("mdat", "free"), "latin1");
}

/** Red rises from left to right and green from top to bottom, so a pixel tells where it was. */
export function gradient(width: number, height: number) {
  const SIDE = 256;
  const pixels = Buffer.alloc(SIDE * SIDE * 3).map(
    (_, at) => [(at / 3) % SIDE, Math.floor(at / 3 / SIDE), 128][at % 3] ?? 0,
  );
  return sharp(pixels, { raw: { width: SIDE, height: SIDE, channels: 3 } }).resize(width, height, {
    fit: "fill",
  });
}

export const EDGES = { top: "#ff00ff", right: "#00ff00", bottom: "#0000ff", left: "#00ffff" };

/** Grey, with a band of its own colour along the outer twentieth of each side. */
export function withMarkedEdges(width: number, height: number) {
  const bands = `<rect width="100%" height="100%" fill="#888"/>
<rect width="5%" height="100%" fill="${EDGES.left}"/><rect x="95%" width="5%" height="100%" fill="${EDGES.right}"/>
<rect x="5%" width="90%" height="5%" fill="${EDGES.top}"/><rect x="5%" y="95%" width="90%" height="5%" fill="${EDGES.bottom}"/>`;
  return sharp(Buffer.from(svg(width, height, bands)))
    .png()
    .toBuffer();
}

/** The sides of `withMarkedEdges` whose colours are in a screenshot. */
export async function edgesIn(screenshot: Buffer) {
  const pixels = await sharp(screenshot).removeAlpha().raw().toBuffer();
  const isShown = (colour: string) => {
    const levels = Buffer.from(colour.slice(1), "hex");
    const isAt = (at: number) =>
      levels.every((level, part) => Math.abs(level - (pixels[at + part] ?? 0)) < 80);
    return pixels.some((_level, at) => at % 3 === 0 && isAt(at));
  };
  return Object.entries(EDGES).flatMap(([side, colour]) => (isShown(colour) ? side : []));
}

/** Its header has two bytes for each side, where a Windows bitmap's has four. */
export function os2Bitmap(width: number, height: number) {
  const file = Buffer.alloc(26 + 4 * Math.ceil((3 * width) / 4) * height);
  file.write("BM");
  [file.length, 0, 26, 12].forEach((value, at) => file.writeUInt32LE(value, 2 + 4 * at));
  [width, height, 1, 24].forEach((value, at) => file.writeUInt16LE(value, 18 + 2 * at));
  return file;
}
