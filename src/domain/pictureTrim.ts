export type Extent = { width: number; height: number };

/** Clockwise quarter turns, then a frame in fractions of the turned picture. */
export type Trim = { quarterTurns: number; frame: { x: number; y: number } & Extent };

function span(start: number, length: number, pixels: number) {
  const from = Math.min(Math.max(Math.round(start * pixels), 0), pixels - 1);
  return { from, length: Math.min(Math.max(Math.round(length * pixels), 1), pixels - from) };
}

/** Whole pixels inside the picture: Android throws on a crop that overhangs. */
export function cropWithin(frame: Trim["frame"], picture: Extent) {
  const across = span(frame.x, frame.width, picture.width);
  const down = span(frame.y, frame.height, picture.height);
  return { originX: across.from, originY: down.from, width: across.length, height: down.length };
}
