/** The page's clock is stopped between the two touches, so a busy machine changes no result. */
import { expect, PIP, test } from "./fixtures";
import { SCENES } from "./scenes";
import { PHONE } from "../support/chromium";

const MEANT_TO_REPEAT = ["Zoom in", "Zoom out", "Turn", "Previous wish", "Next wish"];
const PAUSES_MS = [83, 241, 397];
const SIZES = [PHONE.viewport, { width: 320, height: 568 }];

test.describe.configure({ timeout: 600_000 });

/** Runs inside the page. An open dialog hides the controls behind it. */
function reachableControls() {
  const top =
    document.querySelector("dialog[open]") ?? document.querySelector("[aria-modal]") ?? document;
  const kinds = "button, [role=button], [role=tab], [role=radio], [role=checkbox], [role=link]";
  return [...top.querySelectorAll(kinds)].filter(
    (control) =>
      control.checkVisibility() &&
      !control.closest('[aria-hidden="true"]') &&
      control.ariaDisabled !== "true",
  );
}

/** What there is to see once the app has done all that it can without time passing. */
async function look(page) {
  for (let before; ; await page.waitForTimeout(40)) {
    const everything = await page.locator("body").ariaSnapshot();
    const now = {
      // Pictures load in their own time.
      screen: everything.replace(/^ *- img.*\n?|:$/gm, ""),
      rest: await page.evaluate(
        `[{ ...localStorage }, handedOver, document.activeElement.matches("#root :is(input, textarea)")]`,
      ),
    };
    const isWorking = everything.includes("- progressbar") && !everything.includes("- dialog");
    if (!isWorking && JSON.stringify(now) === JSON.stringify(before)) return now;
    before = now;
  }
}

async function letTimePass(page, ms) {
  await look(page);
  await page.clock.runFor(ms);
  return look(page);
}

async function openScene(app, scene) {
  const { page } = app;
  const backOut = (chooser) => chooser.setFiles([]);
  page.removeAllListeners("filechooser");
  await page.clock.resume();
  await scene(app);
  page.on("filechooser", backOut);
  await page.clock.pauseAt((await page.evaluate("Date.now()")) + 1_000);
  await letTimePass(page, 100);
  return page.evaluateHandle(reachableControls);
}

/** Saves opening the scene again for the next control. */
async function getsBackTo(page, controls) {
  if (await page.locator("dialog[open], [aria-modal]").count()) await page.keyboard.press("Escape");
  await letTimePass(page, 600);
  const now = await page.evaluateHandle(reachableControls);
  return page.evaluate(
    ([one, other]) => one.length === other.length && one.every((it, at) => it === other[at]),
    [controls, now],
  );
}

/** Runs inside the page. */
function scrollTo(controls, place) {
  const control = controls[place];
  control.scrollIntoView({ block: "nearest" });
  const { left, top, width, height } = control.getBoundingClientRect();
  // The middle of a backdrop is behind its dialog.
  const down = height > innerHeight * 0.9 ? 8 : height / 2;
  return { label: control.ariaLabel ?? control.textContent, x: left + width / 2, y: top + down };
}

for (const viewport of SIZES) {
  for (const [name, scene] of Object.entries(SCENES)) {
    test(`a double tap does what one tap does: ${name}, ${viewport.width} wide`, async ({
      app,
      page,
    }) => {
      await page.setViewportSize(viewport);
      await page.addInitScript(`window.handedOver = [];
        window.open = () => void handedOver.push("browser");
        addEventListener("click", ({ target }) => target.type === "file" && handedOver.push("picker"));`);
      await page.clock.install();
      let controls = await openScene(app, scene);
      const count = await controls.evaluate((all) => all.length);
      expect(count).toBeGreaterThan(0);

      for (let place = 0; place < count; place += 1) {
        if (place > 0 && !(await getsBackTo(page, controls)))
          controls = await openScene(app, scene);
        const { label, x, y } = await controls.evaluate(scrollTo, place);
        if (MEANT_TO_REPEAT.includes(label)) continue;
        await page.touchscreen.tap(x, y);
        const afterOne = await letTimePass(page, PAUSES_MS[place % PAUSES_MS.length]);
        await page.touchscreen.tap(x + 3, y + 2);
        await page.clock.runFor(1);
        expect.soft(await look(page), label).toEqual(afterOne);
      }
    });
  }
}

test("quick taps that are meant all count", async ({ app, page }) => {
  await app.open([
    { ...PIP, wishes: ["a", "b", "c"].map((title) => ({ title, picturePath: "toy:robot" })) },
  ]);
  await app.postbox("Pip");
  const quickly = async (...targets) => {
    const spots = await Promise.all(targets.map((target) => app.centreOf(target)));
    await page.waitForTimeout(600);
    for (const { x, y } of spots) await page.touchscreen.tap(x, y);
  };
  await quickly(...["a", "b", "c"].map((title) => app.control(`Favourite: ${title}`, "checkbox")));
  await expect(page.getByRole("checkbox", { checked: true })).toHaveCount(3);
  await app.tap("See the picture of a");
  await quickly(app.control("Next wish"), app.control("Next wish"));
  await expect(app.text("3 of 3")).toBeVisible();
});

test("a double tap on the letter does not press Review once the keyboard has lifted it", async ({
  app,
  page,
}) => {
  const withKeyboard = { ...PHONE.viewport, height: 542 };
  await page.clock.install();
  await app.openLetter(PIP);
  await page.setViewportSize(withKeyboard);
  const { x, y } = await app.centreOf(app.control("Review"));
  await page.setViewportSize(PHONE.viewport);
  await page.clock.pauseAt((await page.evaluate("Date.now()")) + 1_000);
  await page.touchscreen.tap(x, y);
  await expect(app.field("Your letter")).toBeFocused();
  await page.setViewportSize(withKeyboard);
  await page.clock.runFor(300);
  await page.touchscreen.tap(x, y);
  await page.clock.runFor(600);
  await expect(app.control("Seal")).toHaveCount(0);
  await page.touchscreen.tap(x, y);
  await expect(app.control("Seal")).toBeVisible();
});
