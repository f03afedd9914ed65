/** Decoders fill a cut-off picture with grey and report success, so its ending is checked here. */

export type ByteSource = {
  size: number;
  read: (offset: number, length: number) => Promise<Uint8Array>;
};

const CHUNK_BYTES = 1024 * 1024;
const TAIL_BYTES = 64;
const JPEG_START_OF_SCAN = 0xda;
const JPEG_END = [0xff, 0xd9];
const PNG_END = [0x49, 0x45, 0x4e, 0x44, 0xae, 0x42, 0x60, 0x82];
const GIF_EXTENSION = 0x21;
const GIF_FRAME = 0x2c;
const GIF_END = [0x00, 0x3b];
// Real files have tens of segments or boxes; the bound keeps a broken one quick.
const MOST_SECTIONS = 2_000;

const viewOf = (bytes: Uint8Array) => new DataView(bytes.buffer, bytes.byteOffset, bytes.length);

const lettersAt = (bytes: Uint8Array, offset: number, count: number) =>
  String.fromCharCode(...bytes.subarray(offset, offset + count));

function contains(bytes: Uint8Array, marker: number[]) {
  const first = marker[0] ?? 0;
  for (let at = bytes.indexOf(first); at >= 0; at = bytes.indexOf(first, at + 1)) {
    if (marker.every((byte, step) => bytes[at + step] === byte)) return true;
  }
  return false;
}

const tailOf = (file: ByteSource, from = 0) =>
  file.read(Math.max(from, file.size - TAIL_BYTES), TAIL_BYTES);

/** Phones append videos and notes to a picture, so its end marker is not always last. */
async function hasMarkerAfter(file: ByteSource, from: number, marker: number[]) {
  if (from >= file.size) return false;
  if (contains(await tailOf(file, from), marker)) return true;
  for (let offset = from; offset < file.size; offset += CHUNK_BYTES) {
    if (contains(await file.read(offset, CHUNK_BYTES + marker.length), marker)) return true;
  }
  return false;
}

/** Where a JPEG's own pixels start: past the metadata, whose preview has an end marker too. */
async function jpegScanOffset(file: ByteSource, head: Uint8Array) {
  let offset = 2;
  for (let section = 0; section < MOST_SECTIONS && offset + 4 <= file.size; section += 1) {
    const header =
      offset + 4 <= head.length ? head.subarray(offset, offset + 4) : await file.read(offset, 4);
    if (header[0] !== 0xff || header[1] === JPEG_START_OF_SCAN) break;
    offset += header[1] === 0xff ? 1 : 2 + viewOf(header).getUint16(2);
  }
  return offset;
}

/** HEIC and AVIF are a row of boxes that each state their length; the pixels are in `mdat`. */
async function hasWholeBoxes(file: ByteSource) {
  let offset = 0;
  for (let section = 0; section < MOST_SECTIONS && offset + 16 <= file.size; section += 1) {
    const header = await file.read(offset, 16);
    const view = viewOf(header);
    const stated = view.getUint32(0);
    if (stated === 0) return true;
    offset += stated === 1 ? view.getUint32(8) * 2 ** 32 + view.getUint32(12) : stated;
    if (lettersAt(header, 4, 4) === "mdat") return offset <= file.size;
  }
  return false;
}

const gifColourTableBytes = (flags = 0) => (flags & 0x80 ? 3 << ((flags & 7) + 1) : 0);

/** A GIF's end marker is short enough to turn up by chance, so its blocks are followed to it. */
async function hasGifEnding(file: ByteSource, head: Uint8Array) {
  let at = 13 + gifColourTableBytes(head[10]);
  while (head[at] === GIF_EXTENSION || head[at] === GIF_FRAME) {
    at += head[at] === GIF_EXTENSION ? 2 : 11 + gifColourTableBytes(head[at + 9]);
    while (head[at]) at += (head[at] ?? 0) + 1;
    at += 1;
  }
  return at < head.length || (file.size > head.length && contains(await tailOf(file), GIF_END));
}

/** True for a JPEG, PNG, GIF, WebP, HEIC or AVIF file that stops early. */
export async function isCutOff(file: ByteSource, head: Uint8Array) {
  if (head[0] === 0xff && head[1] === 0xd8) {
    return !(await hasMarkerAfter(file, await jpegScanOffset(file, head), JPEG_END));
  }
  if (lettersAt(head, 0, 4) === "\x89PNG") return !(await hasMarkerAfter(file, 0, PNG_END));
  if (lettersAt(head, 0, 4) === "GIF8") return !(await hasGifEnding(file, head));
  if (lettersAt(head, 8, 4) === "WEBP") return viewOf(head).getUint32(4, true) + 8 > file.size;
  if (/^ftyp(hei|hev|avi|mif1|msf1)/.test(lettersAt(head, 4, 8)))
    return !(await hasWholeBoxes(file));
  return false;
}
