/**
 * Makes a double tap do what one tap does. Its second touch is known by place and time alone, so it
 * presses nothing, whatever has appeared or moved under the finger since the first.
 */
type Spot = { pageX: number; pageY: number };

/** Timed by the device, so a slow screen in between does not pass for a pause. */
export type TouchMoment = Spot & { timeStamp: number };

export const DOUBLE_TAP_MS = 500;
// Under the 48 points between the centres of two neighbouring controls.
export const SAME_SPOT = 40;

let touch: (Spot & { isSecond: boolean }) | undefined;
let lastPress: (TouchMoment & { repeats: boolean }) | undefined;

const isNear = (one: Spot, other: Spot) =>
  Math.hypot(one.pageX - other.pageX, one.pageY - other.pageY) < SAME_SPOT;

export function noteTouch({ pageX, pageY, timeStamp }: TouchMoment) {
  const spot = { pageX, pageY };
  const pause = lastPress && isNear(spot, lastPress) ? timeStamp - lastPress.timeStamp : Infinity;
  touch = { ...spot, isSecond: pause >= 0 && pause < DOUBLE_TAP_MS };
}

/** For what a touch starts without a press: a drag, or the keyboard. It answers once a touch. */
export function takeSecondTouch() {
  const isSecond = touch?.isSecond ?? false;
  if (isSecond) touch = undefined;
  return isSecond;
}

/** `repeats` is for a control that people mean to press again and again. */
export function countsAsPress(press: TouchMoment | undefined, repeats = false) {
  const behindIt = touch;
  touch = undefined;
  // A screen reader or a keyboard presses without a touch, and is never held back.
  if (!press || !behindIt || !isNear(press, behindIt)) return true;
  const counts = !behindIt.isSecond || (repeats && lastPress?.repeats === true);
  lastPress = { ...press, repeats: repeats && counts };
  return counts;
}
