import { interpolate } from "react-native-reanimated";

/** When each step of the ceremony ends, in milliseconds from its start. */
export const SHOWN = 900;
export const EDGE_ON = 1_200;
export const FOLDED = 1_500;
export const TUCKED_IN = 2_050;
export const CLOSED = 2_450;
export const STAMPS_ITSELF = 5_800;

/** From the stamp to Countdown. With the above, that leaves a second of the eight for the save. */
export const FAREWELL_MS = 1_200;

export function between(time: number, from: number, to: number, start: number, end: number) {
  "worklet";
  return interpolate(time, [from, to], [start, end], "clamp");
}
