/** What the trim screen shows, kept in the picture's own terms so that it outlasts a turn. */
import { isScrollingScreenshot } from "./pictureSizes";
import { clamped, fittedIn, type Extent, type Point, type Trim } from "./pictureTrim";

export type FrameShape = "whole" | "square" | "wide" | "tall";

export type Framing = {
  quarterTurns: number;
  /** As it is seen, after the turns. */
  shape: FrameShape;
  /** At 1 the frame is the largest of its shape that fits the picture. */
  zoom: number;
  /** In fractions of the upright picture. */
  centre: Point;
};

export const MOST_ZOOM = 8;

const RATIOS = { square: 1, wide: 5 / 3, tall: 3 / 5 };
const SHAPE_AFTER_TURN = { whole: "whole", square: "square", wide: "tall", tall: "wide" } as const;
const MIDDLE = { x: 0.5, y: 0.5 };

export const startingFraming = (picture: Extent): Framing =>
  isScrollingScreenshot(picture)
    ? { quarterTurns: 0, shape: "square", zoom: 1, centre: { x: 0.5, y: 0 } }
    : { quarterTurns: 0, shape: "whole", zoom: 1, centre: MIDDLE };

export const turnedExtent = ({ width, height }: Extent, quarterTurns: number) =>
  quarterTurns % 2 === 0 ? { width, height } : { width: height, height: width };

const turnedPoint = ({ x, y }: Point, quarterTurns: number): Point =>
  quarterTurns === 0 ? { x, y } : turnedPoint({ x: -y, y: x }, quarterTurns - 1);

/** The framed part's size in the picture's pixels, as it is seen. */
export function framedExtent({ quarterTurns, shape, zoom }: Framing, picture: Extent) {
  const seen = turnedExtent(picture, quarterTurns);
  const ratio = shape === "whole" ? seen.width / seen.height : RATIOS[shape];
  const width = fittedIn(seen, ratio).width / zoom;
  return { width, height: width / ratio };
}

export function trimOf(framing: Framing, picture: Extent): Trim {
  const { quarterTurns, centre } = framing;
  const framed = turnedExtent(framedExtent(framing, picture), quarterTurns);
  const [width, height] = [framed.width / picture.width, framed.height / picture.height];
  const x = clamped(centre.x - width / 2, 0, 1 - width);
  const y = clamped(centre.y - height / 2, 0, 1 - height);
  return { quarterTurns, frame: { x, y, width, height } };
}

export const withTurn = (framing: Framing): Framing => ({
  ...framing,
  quarterTurns: (framing.quarterTurns + 1) % 4,
  shape: SHAPE_AFTER_TURN[framing.shape],
});

export const withShape = (framing: Framing, shape: FrameShape): Framing => ({
  ...framing,
  shape,
  zoom: shape === "whole" ? 1 : framing.zoom,
});

export const withZoom = (framing: Framing, factor: number): Framing => ({
  ...framing,
  zoom: clamped(framing.zoom * factor, 1, MOST_ZOOM),
});

/** How far the picture's middle lies from the middle of a frame `frameWidth` points wide. */
export function shiftOf(framing: Framing, picture: Extent, frameWidth: number) {
  const { x, y, width, height } = trimOf(framing, picture).frame;
  const pointsPerPixel = frameWidth / framedExtent(framing, picture).width;
  const upright = {
    x: (MIDDLE.x - x - width / 2) * picture.width * pointsPerPixel,
    y: (MIDDLE.y - y - height / 2) * picture.height * pointsPerPixel,
  };
  return turnedPoint(upright, framing.quarterTurns);
}

/** The reverse of `shiftOf`. */
export function withShift(framing: Framing, picture: Extent, frameWidth: number, shift: Point) {
  const pointsPerPixel = frameWidth / framedExtent(framing, picture).width;
  const upright = turnedPoint(shift, (4 - framing.quarterTurns) % 4);
  const centre = {
    x: MIDDLE.x - upright.x / (picture.width * pointsPerPixel),
    y: MIDDLE.y - upright.y / (picture.height * pointsPerPixel),
  };
  return { ...framing, centre };
}
