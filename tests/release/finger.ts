/** The events that a finger causes, at the place on the screen of what it touches. */
import { FRAME_MS } from "./native/engine";
import { PAN, panAround } from "./native/gestureHandler";
import { isAndroid } from "../jest/fakes/phone";

const POINTS_A_FRAME = 12;

/** One finger. Returns the way to send each of its events. */
export function touchOn(tree, view) {
  const { x, y, width, height } = tree.frameOf(view);
  const [locationX, locationY] = [width / 2, height / 2];
  const place = { locationX, locationY, pageX: x + locationX, pageY: y + locationY };
  const { fingers } = tree;
  let identifier = 0;
  let target = view;
  return (event) => {
    if (event === "topTouchStart") {
      while (fingers.has(identifier)) identifier += 1;
      // Android sends later fingers to the first finger's view.
      if (isAndroid) target = [...fingers.values()][0]?.target ?? view;
    }
    const touch = { ...place, identifier, target: target.tag, timestamp: tree.loop.uptime };
    if (event === "topTouchEnd" || event === "topTouchCancel") fingers.delete(identifier);
    else fingers.set(identifier, { target, touch });
    const touches = [...fingers.values()].map((finger) => finger.touch);
    tree.send(target, event, { ...touch, touches, changedTouches: [touch] }, true);
  };
}

export async function press(tree, view, heldMs) {
  const send = touchOn(tree, view);
  send("topTouchStart");
  await tree.loop.wait(heldMs);
  send("topTouchEnd");
}

/** Puts a finger on a drag handle. Returns the way to go on from there. */
export async function pickUp(tree, view) {
  const [send, pan] = [touchOn(tree, view), panAround(tree, view)];
  send("topTouchStart");
  pan(PAN.began, 0);
  await tree.loop.wait(100);

  /** Moves `distance` points down, holds still, and is lifted or else taken away by a call. */
  return async function carry(distance, { heldMs = 100, ending = PAN.ended } = {}) {
    // A native gesture that starts takes the touch from React.
    send("topTouchCancel");
    pan(PAN.active, 0);
    const frames = Math.ceil(Math.abs(distance) / POINTS_A_FRAME);
    for (let frame = 1; frame <= frames; frame += 1) {
      pan(PAN.active, (distance * frame) / frames);
      await tree.loop.wait(FRAME_MS);
    }
    await tree.loop.wait(heldMs);
    pan(ending, distance);
  };
}
