import { interpolate } from "react-native-reanimated";

/** When each step of the folding ends, in milliseconds from its start. */
export const SHOWN = 700;
export const EDGE_ON = 1_000;
export const FOLDED = 1_300;
export const TUCKED_IN = 1_850;
export const CLOSED = 2_250;

/** Long enough to hand the phone over. */
export const WAX_WAITS_MS = 10_000;

/** The same for the posting, from the stamp. In all, 750 ms of the 15 seconds are left for the save. */
export const ADMIRED = 500;
export const OVER_SLOT = 1_000;
export const HALF_IN = 1_170;
export const DROPPED = 1_500;
export const POSTED = 2_000;

export function between(time: number, from: number, to: number, start: number, end: number) {
  "worklet";
  return interpolate(time, [from, to], [start, end], "clamp");
}
