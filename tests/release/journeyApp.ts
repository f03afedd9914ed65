/** The steps that several journeys share. */
import { phone } from "../jest/fakes/phone";
import { storedFamily } from "../support/storedFamily";
import { clock } from "./native/eventLoop";
import { ReleaseApp } from "./releaseApp";
import { noteScreens } from "./screensSeen";

/** Longer than the app waits before it tidies, or saves a draft. */
const SETTLED_MS = 5_000;

export class JourneyApp extends ReleaseApp {
  open(children) {
    phone.storage = new Map(Object.entries(storedFamily(children)));
    this.launch();
  }

  launchOn(year, month, day) {
    clock.now = new Date(year, month - 1, day, 12).getTime();
    this.launch();
  }

  settle() {
    return this.wait(SETTLED_MS);
  }

  press(view, heldMs) {
    noteScreens(this.tree);
    return super.press(view, heldMs);
  }

  tab(name) {
    return this.tap(name, "tab");
  }

  postbox(nickname) {
    return this.tap(new RegExp(`^${nickname}, `));
  }

  pick(control, photo) {
    phone.photo = photo;
    return this.tap(control);
  }

  async writeAndSeal(letter) {
    await this.tab("Letter");
    await this.fill("Your letter", letter);
    await this.tap("Review");
    await this.seal();
  }

  /** From Review. Untouched, the wax stamps by itself. */
  async seal() {
    await this.tap("Seal");
    await this.read(/ sleeps?$/, 15_000);
  }
}
