import { expect, PIP, test } from "./fixtures";
import { cameraPhoto } from "../support/drawnPictures";
import { manyWishes } from "../support/storedFamily";

const storedWishes = async (app) => (await app.records("wishes:")).at(-1);
const storedTitles = async (app) => (await storedWishes(app)).map(({ title }) => title);
const placeOf = async (app, title) => (await storedTitles(app)).indexOf(title) + 1;
const handle = (app, title) => app.control(`Drag ${title}`, "img");
const topOf = async (app, title) => (await handle(app, title).boundingBox()).y;

// Every third card is taller, as in a real list.
const unevenWishes = (count) =>
  manyWishes(count, (index) => (index % 3 ? {} : { note: "A long note. ".repeat(8) }));

async function openList(app, wishes) {
  await app.open([{ nickname: "Pip", wishes }]);
  await app.postbox("Pip");
  await app.control("Add a wish").waitFor();
  await app.page.waitForTimeout(600);
}

/** A finger that stays down until it is lifted, or until the system takes the touch away. */
async function press({ page }, start, timestamp) {
  const session = await page.context().newCDPSession(page);
  const send = (type, ...touchPoints) =>
    session.send("Input.dispatchTouchEvent", { type, touchPoints, timestamp });
  let at = start;
  await send("touchStart", at);
  await page.waitForTimeout(150);
  return {
    async move({ x = at.x, y = at.y }, steps = 15) {
      for (let left = steps; left > 0; left -= 1) {
        at = { x: at.x + (x - at.x) / left, y: at.y + (y - at.y) / left };
        await send("touchMove", at);
        await page.waitForTimeout(20);
      }
    },
    lift: () => send("touchEnd"),
    cancel: () => send("touchCancel"),
  };
}

const pickUp = async (app, title) => press(app, await app.centreOf(handle(app, title)));

const untilScrolledTo = (app, end) =>
  app.page.waitForFunction(
    (end) => {
      let list = document.querySelector('[aria-label^="Drag "]');
      while (list.scrollHeight - list.clientHeight < 1_000) list = list.parentElement;
      const { scrollTop, scrollHeight, clientHeight } = list;
      return (end === "top" ? scrollTop : scrollHeight - clientHeight - scrollTop) < 3;
    },
    end,
    { timeout: 50_000 },
  );

for (const count of [35, 100])
  test(`a card held still at an edge travels the whole of ${count} wishes`, async ({ app }) => {
    await openList(app, unevenWishes(count));
    for (const [y, end, place] of [
      [830, "foot", count],
      [10, "top", 1],
    ]) {
      const finger = await pickUp(app, "Wish 1");
      await finger.move({ y });
      await untilScrolledTo(app, end);
      await app.page.waitForTimeout(500);
      await finger.lift();
      await expect.poll(() => placeOf(app, "Wish 1")).toBe(place);
      await expect(handle(app, "Wish 1")).toBeInViewport();
      await app.page.waitForTimeout(500);
    }
  });

test("a card from the middle of a long list stays under the finger", async ({ app }) => {
  await openList(app, unevenWishes(50));
  for (let swipe = 0; swipe < 3; swipe += 1)
    await app.slide([
      { x: 200, y: 680 },
      { x: 200, y: 120 },
    ]);
  const finger = await pickUp(app, "Wish 15");
  await finger.move({ y: 830 });
  await untilScrolledTo(app, "foot");
  await expect(handle(app, "Wish 15")).toBeInViewport();
  await app.page.waitForTimeout(500);
  await finger.lift();
  await expect.poll(() => placeOf(app, "Wish 15")).toBe(50);
});

test("a tap on the handle of a half-hidden card moves nothing", async ({ app }) => {
  await openList(app, manyWishes(10));
  await app.slide([
    { x: 200, y: 500 },
    { x: 200, y: 400 },
  ]);
  const top = await topOf(app, "Wish 1");
  const finger = await press(app, { ...(await app.centreOf(handle(app, "Wish 1"))), y: top + 44 });
  await finger.move({ y: top + 47 }, 3);
  expect(await topOf(app, "Wish 1")).toBe(top);
  await finger.lift();
  await app.page.waitForTimeout(500);
  expect(await placeOf(app, "Wish 1")).toBe(1);
});

test.describe("in a short list", () => {
  const TITLES = ["Red bike", "Kite", "Drum"];
  test.beforeEach(({ app }) => openList(app, PIP.wishes));

  async function expectStarToWork(app, title) {
    const { x, y } = await app.centreOf(app.control(`Favourite: ${title}`, "checkbox"));
    await app.page.touchscreen.tap(x, y);
    await expect(app.control(`Favourite: ${title}`, "checkbox")).toBeChecked();
  }

  test("a drag on empty space leaves nothing for the next tap on a handle", async ({ app }) => {
    const top = await topOf(app, "Drum");
    await app.slide([
      { x: 200, y: 660 },
      { x: 200, y: 400 },
    ]);
    const finger = await pickUp(app, "Drum");
    expect(await topOf(app, "Drum")).toBe(top);
    await finger.lift();
    await app.page.waitForTimeout(500);
    await expectStarToWork(app, "Kite");
    expect(await storedTitles(app)).toEqual(TITLES);
  });

  test("a swipe that drifts up or down still asks to delete", async ({ app }) => {
    for (const drift of [25, -25]) {
      const { x, y } = await app.centreOf(app.control("Kite"));
      await app.slide([
        { x, y },
        { x: x - 170, y: y + drift },
      ]);
      await app.tap("Keep it");
      await app.page.waitForTimeout(800);
    }
  });

  for (const [moment, distance] of [
    ["before it has moved", 0],
    ["on its way", 40],
  ])
    test(`a card is put down when the system takes the touch ${moment}`, async ({ app }) => {
      const top = await topOf(app, "Kite");
      const finger = await pickUp(app, "Kite");
      await finger.move({ y: top + 24 + distance });
      await finger.cancel();
      await app.page.waitForTimeout(500);
      await expectStarToWork(app, "Drum");
      expect(await topOf(app, "Kite")).toBe(top);
      expect(await storedTitles(app)).toEqual(TITLES);
    });

  test("a star half a second after a drop is kept, and so is the drop", async ({ app, page }) => {
    const { x, y } = await app.centreOf(app.control("Favourite: Kite", "checkbox"));
    const to = (await topOf(app, "Red bike")) + 30;
    const finger = await pickUp(app, "Kite");
    await finger.move({ y: to + 20 });
    await finger.lift();
    await page.waitForTimeout(500);
    await page.touchscreen.tap(x, y + 122);
    await expect
      .poll(() => storedWishes(app))
      .toMatchObject([{ title: "Kite" }, { title: "Red bike" }, { favourite: true }]);
  });

  test("a flick past the top lands first", async ({ app }) => {
    const finger = await pickUp(app, "Drum");
    await finger.move({ y: (await topOf(app, "Drum")) - 20 });
    await finger.move({ y: 10 }, 1);
    await finger.move({ y: 5 }, 1);
    await app.page.waitForTimeout(100);
    await finger.lift();
    await expect.poll(() => placeOf(app, "Drum")).toBe(1);
  });

  test("a flick past the foot lands last", async ({ app }) => {
    const finger = await pickUp(app, "Red bike");
    await finger.move({ y: (await topOf(app, "Red bike")) + 60 });
    for (const y of [690, 695]) await finger.move({ y }, 1);
    await app.page.waitForTimeout(100);
    await finger.lift();
    await expect.poll(() => placeOf(app, "Red bike")).toBe(3);
  });

  test("stars on different cards work in quick succession", async ({ app, page }) => {
    const stars = TITLES.map((title) => app.control(`Favourite: ${title}`, "checkbox"));
    for (const { x, y } of await Promise.all(stars.map((star) => app.centreOf(star))))
      await page.touchscreen.tap(x, y);
    await expect
      .poll(async () => (await storedWishes(app)).map(({ favourite }) => favourite))
      .toEqual([false, true, true]);
  });
});

for (const [what, pause, place] of [
  ["a double tap's second touch moves no card", 0.2, 1],
  ["the same touch after a pause drags it", 0.9, 2],
])
  test(what, async ({ app, page }) => {
    await app.open([{ nickname: "Ada" }, PIP]);
    await app.postbox("Pip");
    await page.waitForTimeout(600);
    const spot = await app.centreOf(handle(app, "Red bike"));
    await page.reload();
    await app.control(/^Pip, /).waitFor();

    // The touches carry their own times, so that a slow machine does not stretch the pause.
    const start = Date.now() / 1_000;
    await (await press(app, spot, start)).lift();
    await handle(app, "Red bike").waitFor();
    await page.waitForTimeout(600);
    const finger = await press(app, spot, start + pause);
    await finger.move({ y: spot.y + 130 });
    await finger.lift();
    await page.waitForTimeout(600);
    await expect.poll(() => placeOf(app, "Red bike")).toBe(place);
  });

for (const count of [30, 99])
  test(`a wish added to ${count} just after launch comes into view, and can be dragged to the top`, async ({
    app,
  }) => {
    await openList(app, unevenWishes(count));
    await app.addWish("Ball");
    await expect(handle(app, "Ball")).toBeInViewport({ ratio: 1 });
    await app.page.waitForTimeout(600);
    await expect(handle(app, "Ball")).toBeInViewport({ ratio: 1 });

    // None of the cards on the way up has been drawn yet.
    const finger = await pickUp(app, "Ball");
    await finger.move({ y: 10 });
    await untilScrolledTo(app, "top");
    await expect(handle(app, "Ball")).toBeInViewport();
    await app.page.waitForTimeout(500);
    await finger.lift();
    await expect.poll(() => placeOf(app, "Ball")).toBe(1);
  });

test("each wish from a many-photo pick comes into view as it arrives", async ({ app, page }) => {
  await openList(app, unevenWishes(30));
  await page.evaluate(() => {
    window.seen = new Set();
    const watcher = new IntersectionObserver((changes) => {
      for (const { isIntersecting, target } of changes)
        if (isIntersecting) window.seen.add(target.ariaLabel);
    });
    new MutationObserver(() => {
      for (const it of document.querySelectorAll('[aria-label^="Drag "]')) watcher.observe(it);
    }).observe(document.body, { childList: true, subtree: true });
  });
  const photo = { name: "a.jpg", mimeType: "", buffer: await cameraPhoto(3000, 2000) };
  const chooser = page.waitForEvent("filechooser");
  await app.tap("Start with a picture");
  await (await chooser).setFiles(Array(8).fill(photo));

  await expect.poll(() => storedTitles(app), { timeout: 60_000 }).toHaveLength(38);
  const added = (await storedTitles(app)).slice(30);
  await expect(handle(app, added.at(-1))).toBeInViewport({ ratio: 1 });
  expect(await page.evaluate(() => [...window.seen])).toEqual(
    expect.arrayContaining(added.map((title) => `Drag ${title}`)),
  );
});
