export type Extent = { width: number; height: number };
export type Point = { x: number; y: number };

/** A part of the upright picture, in fractions of its width and height. */
export type Frame = Point & Extent;

/** The part to keep, and the clockwise quarter turns to give it. */
export type Trim = { frame: Frame; quarterTurns: number };

export const UNTRIMMED: Trim = { frame: { x: 0, y: 0, width: 1, height: 1 }, quarterTurns: 0 };

/** As large as fits in `room`. `shape` is width over height, and square if it is not known. */
export function fittedIn(room: Extent, shape = 1) {
  const width = Math.min(room.width, room.height * shape);
  return { width, height: width / shape };
}

// Less than a point on screen, and more than the rounding of a trip through the cropper.
const UNNOTICED = 0.0002;

export const isSameTrim = (one: Trim, other: Trim) =>
  one.quarterTurns === other.quarterTurns &&
  (["x", "y", "width", "height"] as const).every(
    (side) => Math.abs(one.frame[side] - other.frame[side]) < UNNOTICED,
  );

export const clamped = (value: number, least: number, most: number) =>
  Math.min(Math.max(value, least), most);

function span(start: number, length: number, pixels: number) {
  const from = clamped(Math.round(start * pixels), 0, pixels - 1);
  return { from, length: clamped(Math.round(length * pixels), 1, pixels - from) };
}

/** Whole pixels inside the picture: Android throws on a crop that overhangs. */
export function cropWithin(frame: Frame, picture: Extent) {
  const across = span(frame.x, frame.width, picture.width);
  const down = span(frame.y, frame.height, picture.height);
  return { originX: across.from, originY: down.from, width: across.length, height: down.length };
}
