/** Drives the browser preview as a family would, and looks at what it stored. */
import type { Locator, Page } from "@playwright/test";
import { setTimeout as sleep } from "node:timers/promises";

import { DOUBLE_TAP_MS, SAME_SPOT } from "@/src/services/touchService";

import { storedFamily, type Child } from "./storedFamily";

type Role = Parameters<Page["getByRole"]>[0];
type Point = { x: number; y: number };

export class Preview {
  constructor(readonly page: Page) {}

  control = (name: string | RegExp, role: Role = "button") =>
    this.page.getByRole(role, { name, exact: true });
  field = (name: string) => this.control(name, "textbox");
  text = (text: string | RegExp) =>
    this.page.getByText(text, { exact: true }).filter({ visible: true });
  tap = (name: string | RegExp, role?: Role) => this.tapOn(this.control(name, role));
  tab = (name: string) => this.tap(name, "tab");
  postbox = (nickname: string) => this.tap(new RegExp(`^${nickname}, `));

  private lastTap = { x: 0, y: 0, at: 0 };

  /** At a person's pace: another tap on the same spot waits until it is no double tap. */
  async tapOn(target: Locator) {
    await target.tap({ trial: true });
    const spot = await this.centreOf(target);
    const { x, y, at } = this.lastTap;
    if (Math.hypot(spot.x - x, spot.y - y) < 2 * SAME_SPOT)
      await sleep(Math.max(at + DOUBLE_TAP_MS + 50 - Date.now(), 0));
    await target.tap();
    this.lastTap = { ...spot, at: Date.now() };
  }

  /** Stores a family without running the app, then opens it. */
  async open(children: Child[], query = "", files: Record<string, Buffer> = {}) {
    await this.store(storedFamily(children), files);
    await this.page.goto(`/${query}`);
  }

  async store(records: Record<string, string>, files: Record<string, Buffer> = {}) {
    await this.page.goto("/metadata.json");
    await this.page.evaluate((all) => {
      localStorage.clear();
      Object.assign(localStorage, all);
    }, records);
    const encoded = Object.entries(files).map(([name, bytes]) => [name, bytes.toString("base64")]);
    await this.withPictureFolder(
      `for (const [name, data] of ${JSON.stringify(encoded)})
        folder.put(new Blob([Uint8Array.from(atob(data), (c) => c.charCodeAt(0))], { type: "image/webp" }), name);
      await new Promise((done) => (folder.transaction.oncomplete = done));`,
    );
  }

  private withPictureFolder<Result>(body: string) {
    return this.page.evaluate<Result>(`(async () => {
      const result = (request) => new Promise((done) => (request.onsuccess = () => done(request.result)));
      const opening = indexedDB.open("santa-pictures");
      opening.onupgradeneeded = () => opening.result.createObjectStore("files");
      const folder = (await result(opening)).transaction("files", "readwrite").objectStore("files");
      ${body}
    })()`);
  }

  pictureFiles = () => this.withPictureFolder<string[]>("return result(folder.getAllKeys());");

  async pictureFile(name: string) {
    const address = await this.withPictureFolder<string>(`const reader = new FileReader();
      reader.readAsDataURL(await result(folder.get(${JSON.stringify(name)})));
      return new Promise((done) => (reader.onload = () => done(reader.result)));`);
    return Buffer.from(address.slice(address.indexOf(",") + 1), "base64");
  }

  /** Returns a way to list the picture files that the app has read from now on. */
  async watchPictureReads() {
    await this.page.evaluate(`window.filesRead = [];
      const { get } = IDBObjectStore.prototype;
      IDBObjectStore.prototype.get = function (name) { filesRead.push(name); return get.call(this, name); }; 0`);
    return () => this.page.evaluate<string[]>("filesRead");
  }

  /** The stored records whose keys start with `prefix`. */
  records = (prefix: string) =>
    this.page.evaluate(
      (start) =>
        Object.keys(localStorage)
          .sort()
          .filter((key) => key.startsWith(start))
          .map((key) => JSON.parse(localStorage[key])),
      `santa:${prefix}`,
    );

  async setUp(nickname = "Pip") {
    await this.tap("Check Parent Mode");
    await this.tap("Unlock");
    await this.field("Nickname").fill(nickname);
    await this.tap("Save");
  }

  async enterParentMode() {
    await this.tap("Parent");
    await this.tap("Unlock");
  }

  async addWish(title: string, more: Record<string, string> = {}) {
    await this.tap("Add a wish");
    for (const [name, value] of Object.entries({ Title: title, ...more }))
      await this.field(name).fill(value);
    await this.tap("Save");
  }

  async pick(button: string, file: Buffer | string, name = "photo.jpg") {
    const chooser = this.page.waitForEvent("filechooser");
    await this.tap(button);
    await (
      await chooser
    ).setFiles(typeof file === "string" ? file : { name, mimeType: "", buffer: file });
  }

  async openLetter(child: Child, files: Record<string, Buffer> = {}) {
    await this.open([child], "", files);
    await this.postbox(child.nickname);
    await this.tab("Letter");
  }

  async seal() {
    await this.tab("Letter");
    await this.tap("Review");
    await this.tap("Seal");
    await this.tap("Unlock");
    await this.tap("Press the seal");
    await this.control("Countdown", "heading").waitFor();
  }

  async centreOf(target: Locator) {
    const box = await target.boundingBox();
    if (!box) throw new Error("The target is not on screen.");
    return { x: box.x + box.width / 2, y: box.y + box.height / 2 };
  }

  /** Real touch events: one finger, or two for a pinch, each going from a point to a point. */
  async slide(...fingers: [from: Point, to: Point][]) {
    const session = await this.page.context().newCDPSession(this.page);
    const STEPS = 20;
    for (let step = 0; step <= STEPS; step += 1) {
      const touchPoints = fingers.map(([from, to], id) => ({
        id,
        x: from.x + ((to.x - from.x) * step) / STEPS,
        y: from.y + ((to.y - from.y) * step) / STEPS,
      }));
      await session.send("Input.dispatchTouchEvent", {
        type: step === 0 ? "touchStart" : "touchMove",
        touchPoints,
      });
      await this.page.waitForTimeout(step % STEPS === 0 ? 250 : 20);
    }
    await session.send("Input.dispatchTouchEvent", { type: "touchEnd", touchPoints: [] });
  }

  async setHidden(isHidden: boolean) {
    await this.page
      .evaluate(`Object.defineProperty(document, "visibilityState", { value: "${isHidden ? "hidden" : "visible"}", configurable: true });
      document.dispatchEvent(new Event("visibilitychange"));`);
  }
}
