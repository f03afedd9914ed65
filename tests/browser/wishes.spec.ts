import { expect, PIP, test } from "./fixtures";
import { manyWishes } from "../support/storedFamily";

const storedWishes = async (app) => (await app.records("wishes:"))[0];
const storedTitles = async (app) => (await storedWishes(app)).map(({ title }) => title);

test.describe("on Pip's list", () => {
  test.beforeEach(async ({ app }) => {
    await app.open([PIP]);
    await app.postbox("Pip");
  });

  test("a swipe asks before it deletes", async ({ app }) => {
    const swipe = async () => {
      const from = await app.centreOf(app.control("Kite"));
      await app.slide([from, { x: from.x - 170, y: from.y }]);
    };
    await swipe();
    await app.tap("Keep it");
    expect(await storedTitles(app)).toEqual(["Red bike", "Kite", "Drum"]);
    await swipe();
    await app.tap("Delete");
    await expect.poll(() => storedTitles(app)).toEqual(["Red bike", "Drum"]);
  });

  test("a swipe with a mouse does not open the editor", async ({ app, page }) => {
    const { x, y } = await app.centreOf(app.control("Kite"));
    await page.mouse.move(x + 60, y);
    await page.mouse.down();
    await page.mouse.move(x - 50, y, { steps: 12 });
    await page.mouse.up();
    await app.tap("Keep it");
    await app.tap("Kite");
    await app.tap("Back");
    await expect(app.control("Add a wish")).toBeVisible();
  });

  test("the menu moves and deletes without a gesture", async ({ app }) => {
    for (const [title, choice] of [
      ["Drum", "Move to the top"],
      ["Red bike", "Move down"],
      ["Kite", "Move up"],
      ["Drum", "Delete"],
    ]) {
      await app.tap(`Move or delete ${title}`);
      await app.tap(choice);
    }
    await app.tap("Delete");
    await expect.poll(() => storedTitles(app)).toEqual(["Kite", "Red bike"]);
  });

  test("starring a wish does not move it", async ({ app }) => {
    await app.tap("Favourite: Drum", "checkbox");
    await expect(app.control("Favourite: Drum", "checkbox")).toBeChecked();
    expect((await storedWishes(app))[2]).toMatchObject({ title: "Drum", favourite: true });
  });

  test("bad input is explained beside its field, and kept", async ({ app }) => {
    await app.addWish(" ", { Note: "n".repeat(201), Link: "ftp://shop.example" });
    await expect(app.text("Give your wish a title.")).toBeVisible();
    await expect(
      app.text("A note can have up to 200 characters. This has 1 too many."),
    ).toBeVisible();
    await expect(app.text(/^Only website links can be saved/)).toBeVisible();
    await expect(app.field("Note")).toHaveValue("n".repeat(201));
    await app.field("Title").fill("t".repeat(61));
    await expect(
      app.text("A title can have up to 60 characters. This has 1 too many."),
    ).toBeVisible();
    expect(await storedWishes(app)).toHaveLength(3);
  });

  test("pasted links and emoji are kept as people mean them", async ({ app }) => {
    const title = `${"a".repeat(59)}👨‍👩‍👧`;
    const longLink = "https://example.com/?q=".padEnd(1_500, "x");
    await app.addWish(title, { Link: "Deal: Red bike https://example.com/d/2Io" });
    await app.addWish("Long", { Link: longLink });
    await expect(app.control("Long")).toBeInViewport();
    expect((await storedWishes(app)).slice(3)).toMatchObject([
      { title, link: "https://example.com/d/2Io" },
      { link: longLink },
    ]);
  });

  test("leaving the editor with changes asks first", async ({ app }) => {
    await app.tap("Kite");
    await app.field("Title").fill("Big kite");
    await app.tap("Back");
    await app.tap("Keep editing");
    await expect(app.field("Title")).toHaveValue("Big kite");
    await app.tap("Back");
    await app.tap("Leave");
    await expect(app.control("Kite")).toBeVisible();
  });

  test("a double tap on Save adds one wish", async ({ app }) => {
    await app.tap("Add a wish");
    await app.field("Title").fill("Ball");
    // Without touches, as a screen reader presses.
    await app.control("Save").evaluate((save) => [save.click(), setTimeout(() => save.click())]);
    await expect(app.control("Ball")).toBeVisible();
    expect(await storedTitles(app)).toEqual(["Red bike", "Kite", "Drum", "Ball"]);
  });

  test("when a keyboard takes half the page, the field and Save stay in view", async ({
    app,
    page,
  }) => {
    await app.tap("Add a wish");
    await app.field("Link").tap();
    await page.setViewportSize({ width: 320, height: 310 });
    await expect(app.field("Link")).toBeInViewport({ ratio: 1 });
    await expect(app.control("Save")).toBeInViewport({ ratio: 1 });
  });
});

test("the 101st wish is refused before anything is typed", async ({ app }) => {
  await app.open([{ nickname: "Pip", wishes: manyWishes(100) }]);
  await app.postbox("Pip");
  await app.tap("Add a wish");
  await expect(
    app.text("This list is full: it holds 100 wishes. Delete one to make room."),
  ).toBeVisible();
  await expect(app.field("Title")).toHaveCount(0);
});

test("a long list scrolls by touch, drags once scrolled, and scrolls under a drag", async ({
  app,
  page,
}) => {
  const handle = (wish) => app.centreOf(app.control(`Drag Wish ${wish}`, "img"));
  await app.open([{ nickname: "Pip", wishes: manyWishes(30) }]);
  await app.postbox("Pip");
  await app.control("Wish 1").waitFor();
  for (let swipe = 0; swipe < 4; swipe += 1)
    await app.slide([
      { x: 200, y: 680 },
      { x: 200, y: 120 },
    ]);
  await expect(app.control("Drag Wish 21", "img")).toBeInViewport();
  await app.slide([await handle(21), await handle(20)]);
  await expect
    .poll(async () => (await storedTitles(app)).slice(18, 22))
    .toEqual(["Wish 19", "Wish 21", "Wish 20", "Wish 22"]);

  await page.waitForTimeout(500);
  const from = await handle(20);
  await app.slide([from, { x: from.x, y: -400 }]);
  await expect.poll(async () => (await storedTitles(app)).indexOf("Wish 20")).toBeLessThan(18);
});
