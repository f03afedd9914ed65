/** Uses a release bundle as a person does. */
import { readFileSync } from "node:fs";
import { resolve } from "node:path";

import { press } from "./finger";
import { launch } from "./native/launch";
import { isScroller } from "./native/layout";
import { isPicture, scrollTo } from "./native/nativeViews";
import { matches, nameOf, reachableNodes, roleOf, shownNodes, textsIn } from "./screenReader";
import { isAndroid } from "../jest/fakes/phone";

export const PLATFORM = isAndroid ? "android" : "ios";

const PATIENCE_MS = 10_000;
const BETWEEN_TOUCHES_MS = 600;
const FINGER_DOWN_MS = 80;
const NOT_TAPPED = ["heading", "header", "img", "image", "alert", "textbox"];

export function bundleIn(folder) {
  const { fileMetadata } = JSON.parse(readFileSync(`${folder}/metadata.json`, "utf8"));
  return resolve(folder, fileMetadata[PLATFORM].bundle);
}

export class ReleaseApp {
  constructor(bundle, tolerated = []) {
    Object.assign(this, { bundle, tolerated });
  }

  /** Also kills the app, if it is running. */
  launch() {
    Object.assign(this, launch(this.bundle, this.tolerated), { lastTouchAt: -Infinity });
  }

  wait(ms) {
    return this.loop.wait(ms);
  }

  async until(find, what = String(find), withinMs = PATIENCE_MS) {
    const found = await this.loop.until(find, withinMs);
    if (!found) throw new Error(`Waited in vain for ${what}. The screen has:\n${this.describe()}`);
    return found;
  }

  /** Looks again only when the screen has changed. */
  untilShown(find, what, withinMs) {
    let seenCommits;
    const findIfChanged = () => {
      if (seenCommits === this.tree.commits) return undefined;
      seenCommits = this.tree.commits;
      return find();
    };
    return this.until(findIfChanged, what, withinMs);
  }

  describe() {
    const nodes = shownNodes(this.tree);
    const controls = nodes.filter(nameOf).map((node) => `${roleOf(node)}: ${nameOf(node)}`);
    const listed = (all) => all.map((text) => text.slice(0, 120)).join(" | ");
    return `${listed(controls)}\n${listed(textsIn(nodes))}`;
  }

  all(name, role) {
    return reachableNodes(this.tree).filter(
      (node) => matches(nameOf(node), name) && (!role || roleOf(node) === role),
    );
  }

  has(name, role) {
    return this.all(name, role).length > 0;
  }

  says(text) {
    return textsIn(shownNodes(this.tree)).some((shown) => matches(shown, text));
  }

  /** The addresses of the stored pictures that are on the screen and could be read. */
  pictures() {
    return shownNodes(this.tree)
      .filter(isPicture)
      .flatMap(({ view }) => view.loadedAddress ?? []);
  }

  /** From one card of the wish list to the next. */
  cardPitch() {
    const [first, second] = this.all(/^Drag /).map(({ view }) => this.tree.frameOf(view).y);
    return second - first;
  }

  find(name, role) {
    return this.untilShown(() => this.all(name, role)[0], `"${name}"`);
  }

  read(text, withinMs) {
    return this.untilShown(() => this.says(text), `the words "${text}"`, withinMs);
  }

  async scrollIntoView(view) {
    let scroller = view.parent;
    while (scroller && !isScroller(scroller.node)) scroller = scroller.parent;
    if (!scroller) return;
    const { y, height } = this.tree.frameOf(view, scroller);
    const middle = y + height / 2 - scroller.scrolled;
    if (middle > 0 && middle < scroller.frame.height) return;
    scrollTo(this.tree, scroller, y - scroller.frame.height / 2);
    await this.wait(BETWEEN_TOUCHES_MS);
  }

  /** Waits as a person does between touches, and until the control can be pressed. */
  async reach(name, role) {
    await this.wait(Math.max(0, this.lastTouchAt + BETWEEN_TOUCHES_MS - this.loop.uptime));
    const canBePressed = (node) =>
      !node.props.accessibilityState?.disabled && (role || !NOT_TAPPED.includes(roleOf(node)));
    const { view } = await this.untilShown(
      () => this.all(name, role).find(canBePressed),
      `"${name}" to press`,
    );
    await this.scrollIntoView(view);
    return view;
  }

  /** Returns as the finger lifts, before the app has heard of that. */
  async press(view, heldMs = FINGER_DOWN_MS) {
    await press(this.tree, view, heldMs);
    this.lastTouchAt = this.loop.uptime;
  }

  async tap(name, role) {
    await this.press(await this.reach(name, role));
    await this.wait(0);
  }

  /** Replaces what the field holds. */
  async fill(name, text) {
    const view = await this.reach(name, "textbox");
    view.edits = (view.edits ?? 0) + 1;
    this.tree.send(view, "topChange", { text, eventCount: view.edits }, true);
    await this.wait(0);
  }
}
