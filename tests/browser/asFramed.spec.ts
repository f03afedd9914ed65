import { expect, test } from "./fixtures";
import { openList, pickMany, titles } from "./pictureSteps";
import { EDGES, edgesIn, quarters, withMarkedEdges } from "../support/drawnPictures";

// Tall, a phone's screenshot, and the widest that must show whole.
const SIZES = [
  [900, 1500],
  [1080, 2520],
  [2400, 800],
];
const TITLES = SIZES.map((_, at) => `My wish ${at + 1}`);

async function importMarkedPictures(app) {
  await openList(app);
  await pickMany(app, await Promise.all(SIZES.map((size) => withMarkedEdges(...size))));
  await expect.poll(() => titles(app)).toEqual(TITLES);
}

const pictureOf = (within, title) => within.getByAltText(title).filter({ visible: true }).last();

async function expectAllEdges({ page }, place, wanted = TITLES, within = page) {
  for (const title of wanted) {
    const edges = async () => edgesIn(await pictureOf(within, title).screenshot());
    await expect.poll(edges, `${title} on ${place}`).toEqual(Object.keys(EDGES));
  }
}

test("all four edges of a picture show, wherever it does", async ({ app, page }) => {
  await importMarkedPictures(app);
  await expectAllEdges(app, "its card");
  for (const title of TITLES) {
    await app.tap(`Move or delete ${title}`);
    await app.tap("Delete");
    await expectAllEdges(app, "the delete question", [title], page.getByRole("dialog"));
    await app.tap("Keep it");
  }
  await app.tab("Letter");
  await app.tap("Review");
  await expectAllEdges(app, "Review");
  await app.tap("Name the photos");
  await app.field("Name for My wish 1").waitFor();
  await expectAllEdges(app, "Name the photos");
  await app.tap("Back");
  await app.tap("Back");
  await app.seal();
  await app.tab("Wishes");
  await expectAllEdges(app, "the sealed list");

  await app.tap("Back");
  await app.enterParentMode();
  await app.postbox("Pip");
  await expectAllEdges(app, "the shelf", TITLES, app.control(/^Sealed letter, /));
  await expectAllEdges(app, "the parent's list", TITLES, app.control(/^See the picture of /));
  await app.tap(/^Sealed letter, /);
  await app.control("Send Copy").waitFor();
  await expectAllEdges(app, "the keepsake");
});

test("all four edges show on the ceremony's sheet", async ({ app, page }) => {
  await page.clock.install();
  await importMarkedPictures(app);
  await app.tab("Letter");
  await app.tap("Review");
  await app.tap("Seal");
  await app.control("Unlock").waitFor();
  // With the page's clock stopped, the sheet does not fold.
  await page.clock.pauseAt(Date.now() + 10_000);
  await app.tap("Unlock");
  const onSheet = page.locator(":not([role=button] *) > img");
  await expect(async () => {
    await page.clock.runFor(50);
    expect(await onSheet.and(page.getByAltText(/^My wish/)).count()).toBe(3);
  }).toPass();
  await page.clock.runFor(300);
  await expectAllEdges(app, "the sheet", TITLES, {
    getByAltText: (title) => onSheet.and(page.getByAltText(title)),
  });
});

test("prints have their pictures' shapes and stand on one line, and a long note is as wide as the sheet", async ({
  app,
  page,
}) => {
  const note = "I would love the one with the red hat. ".repeat(5).trim();
  const wishes = [
    { title: "Doll", picturePath: "tall.webp" },
    { title: "Train", picturePath: "wide.webp" },
    { title: "Robot", picturePath: "toy:robot", note },
    { title: "Guitar", picturePath: "toy:guitar" },
  ];
  await app.openLetter(
    { nickname: "Pip", wishes, sealed: true },
    {
      "tall.thumb.webp": await quarters(360, 600).webp().toBuffer(),
      "wide.thumb.webp": await quarters(600, 360).webp().toBuffer(),
    },
  );
  const shapeOf = (title) =>
    pictureOf(page, title).evaluate((it) => it.clientWidth / it.clientHeight);
  await expect.poll(() => shapeOf("Doll")).toBeCloseTo(3 / 5, 1);
  await expect.poll(() => shapeOf("Train")).toBeCloseTo(5 / 3, 1);
  const [doll, train] = await Promise.all(
    ["Doll", "Train"].map((title) => pictureOf(page, title).boundingBox()),
  );
  expect(Math.abs(doll.y + doll.height - train.y - train.height)).toBeLessThan(2);
  expect((await app.text(note).boundingBox()).width).toBeGreaterThan(300);
});

test("a drag in the viewer stops at a zoomed photo's edge", async ({ app, page }) => {
  await importMarkedPictures(app);
  await app.tap("See the picture of My wish 3");
  await app.text("3 of 3").waitFor();
  await expectAllEdges(app, "the viewer", ["My wish 3"]);
  await page.mouse.dblclick(195, 420, { delay: 40 });
  await expect.poll(async () => edgesIn(await page.screenshot())).toEqual(["top", "bottom"]);
  for (let drag = 0; drag < 2; drag += 1)
    await app.slide([
      { x: 195, y: 120 },
      { x: 195, y: 740 },
    ]);
  await page.waitForTimeout(600);
  expect(await edgesIn(await page.screenshot())).toEqual(["top", "bottom"]);
});
