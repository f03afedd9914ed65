/**
 * Makes a double tap do what one tap does. Its second touch is known by place and time alone, so it
 * presses nothing, whatever has appeared or moved under the finger since the first.
 */
type Spot = { pageX: number; pageY: number };

/** Timed by the device, so a slow screen in between does not pass for a pause. */
type TouchMoment = Spot & { timeStamp: number };

export const DOUBLE_TAP_MS = 500;
// Under the 48 points between the centres of two neighbouring controls.
export const SAME_SPOT = 40;

type Tap = TouchMoment & { pressed?: "once" | "repeatable" };

/** `follows` is the first tap, if this touch is a second. */
let touch: (Spot & { follows?: Tap }) | undefined;
/** Still down, if a thumb has landed in the middle of a tap. */
let touchBefore: typeof touch;
let lastTap: Tap | undefined;

const isNear = (one: Spot, other: Spot) =>
  Math.hypot(one.pageX - other.pageX, one.pageY - other.pageY) < SAME_SPOT;

export function noteTouch({ pageX, pageY, timeStamp }: TouchMoment) {
  const spot = { pageX, pageY };
  const pause = lastTap && isNear(spot, lastTap) ? timeStamp - lastTap.timeStamp : Infinity;
  touchBefore = touch;
  touch = { ...spot, follows: pause >= 0 && pause < DOUBLE_TAP_MS ? lastTap : undefined };
}

/** A tap that presses nothing can move controls too: one on a field lifts Save above the keyboard. */
export function noteLift(lift: TouchMoment) {
  if (touch && isNear(lift, touch)) lastTap = lift;
}

/** Whether a drag or the keyboard is being started by the touch after a press. It answers once. */
export function takeSecondTouch() {
  const isSecond = touch?.follows?.pressed !== undefined;
  if (isSecond) touch = touchBefore = undefined;
  return isSecond;
}

/** `repeats` is for a control that people mean to press again and again. */
export function countsAsPress(press: TouchMoment | undefined, repeats = false) {
  const behindIt = [touch, touchBefore].find((down) => down && press && isNear(press, down));
  touch = touchBefore = undefined;
  // A screen reader or a keyboard presses without a touch, and is never held back.
  if (!press || !behindIt) return true;
  const counts = !behindIt.follows || (repeats && behindIt.follows.pressed === "repeatable");
  lastTap = { ...press, pressed: repeats && counts ? "repeatable" : "once" };
  return counts;
}
