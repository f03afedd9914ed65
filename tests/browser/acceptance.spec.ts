/** The specification's 12 acceptance checks. */
import { expect, PIP, SEALED_PIP, test } from "./fixtures";

const cardTitles = (app) =>
  app
    .control(/^(Red bike|Kite|Drum)/)
    .evaluateAll((cards) => cards.map((card) => card.ariaLabel.split(",")[0]));

async function openSealedLetter(app) {
  await app.enterParentMode();
  await app.postbox("Pip");
  await app.tap(/^Sealed letter, /);
}

test("check 1: after setup the picker shows Pip, Writing", async ({ app, page }) => {
  await page.goto("/");
  await app.setUp("Pip");
  await expect(app.control("Pip, Writing")).toBeVisible();
  await page.reload();
  await expect(app.control("Pip, Writing")).toBeVisible();
});

test("check 2: without a passcode, setup is blocked", async ({ app, page }) => {
  await page.goto("/?passcode=none");
  await expect(app.text("Set a device passcode in Settings to continue")).toBeVisible();
  await expect(app.control("Check Parent Mode")).toBeDisabled();
  expect(await app.records("")).toEqual([]);
});

test("check 3: a dragged order survives a relaunch", async ({ app, page }) => {
  await app.open([PIP]);
  await app.postbox("Pip");
  const from = await app.centreOf(app.control("Drag Drum", "img"));
  await app.slide([from, { x: from.x, y: 110 }]);
  await expect.poll(() => cardTitles(app)).toEqual(["Drum", "Red bike", "Kite"]);
  await page.reload();
  await app.postbox("Pip");
  await expect.poll(() => cardTitles(app)).toEqual(["Drum", "Red bike", "Kite"]);
});

test("check 4: cancelling the prompt seals nothing", async ({ app, page }) => {
  await app.open([PIP]);
  await app.postbox("Pip");
  await app.tab("Letter");
  await app.tap("Review");
  await app.tap("Seal");
  await app.tap("Cancel");
  await expect(app.control("Seal")).toBeEnabled();
  await page.reload();
  await expect(app.control("Pip, Writing")).toBeVisible();
  expect(await app.records("letter:")).toEqual([]);
});

test("check 5: a seal makes the list read-only and shows Countdown, with no mail", async ({
  app,
  page,
}) => {
  await app.open([PIP]);
  await app.postbox("Pip");
  await app.seal();
  await expect(page.getByRole("dialog")).toHaveCount(0);
  await app.tab("Wishes");
  await expect(app.text("Sealed — a grown-up can unlock it")).toBeVisible();
  await expect(app.text("Kite")).toBeVisible();
  await expect(app.control(/Add a wish|Kite/)).toHaveCount(0);
  await page.reload();
  await expect(app.control("Pip, Sealed")).toBeVisible();
  expect(await app.records("letter:")).toMatchObject([
    { body: PIP.draft, wishSnapshot: PIP.wishes, emailLog: [] },
  ]);
});

test("check 6: on 10 December door 11 stays shut and door 10 opens", async ({ app }) => {
  await app.open([SEALED_PIP], "?today=2027-12-10");
  await app.postbox("Pip");
  await app.tab("Calendar");
  await app.tap("Door 11");
  await expect(app.text("Opens on 11 December")).toBeVisible();
  await app.tap("Door 10");
  await expect(app.text(/Roll some socks into snowballs/)).toBeVisible();
  expect(await app.records("doors:")).toMatchObject([{ season: 2027, openedDoors: [10] }]);
});

test("check 7: 20 December shows 5 sleeps", async ({ app }) => {
  await app.open([SEALED_PIP], "?today=2027-12-20");
  await app.postbox("Pip");
  await app.tab("Countdown");
  await expect(app.text("5 sleeps")).toBeVisible();
});

test("check 8: Send Copy with no mail account says so and logs failed", async ({ app }) => {
  await app.open([SEALED_PIP], "?mail=none");
  await openSealedLetter(app);
  await app.tap("Send Copy");
  await expect(app.text("Set up a mail account in Settings to send a copy.")).toBeVisible();
  await expect(app.text(/^Failed · /)).toBeVisible();
  expect(await app.records("letter:")).toMatchObject([{ emailLog: [{ result: "failed" }] }]);
});

test("check 9: the composer has no recipient, and the letter and wishes as text", async ({
  app,
}) => {
  await app.open([SEALED_PIP]);
  await openSealedLetter(app);
  await app.tap("Send Copy");
  await expect(app.field("To")).toHaveValue("");
  await expect(app.field("Message")).toHaveValue(
    `Pip's letter to Santa, Christmas 2027\n\n${PIP.draft}\n\nWish list\n• Red bike ★\n  With a bell\n  https://shop.example/bike\n• Kite\n• Drum`,
  );
  await app.tap("Send");
  await expect(app.text("Copy sent")).toBeVisible();
});

test("check 10: a link opens from Parent Mode, and never from a child's screen", async ({
  app,
  context,
}) => {
  const opened = [];
  await context.route("https://shop.example/**", (route) => {
    opened.push(route.request().url());
    return route.fulfill({ body: "A shop" });
  });
  await app.open([PIP]);
  await app.enterParentMode();
  await app.tap("Back");
  await app.postbox("Pip");
  await app.tap("Link for a grown-up", "img");
  await app.tap("Back");
  await app.enterParentMode();
  await app.postbox("Pip");
  expect(context.pages()).toHaveLength(1);
  await app.tap("Open shop.example", "link");
  await expect.poll(() => opened).toEqual(["https://shop.example/bike"]);
});

test("check 11: Start Next Christmas reopens every postbox and keeps old letters", async ({
  app,
}) => {
  await app.open([SEALED_PIP, { nickname: "Juno", draft: "Dear Santa" }]);
  await app.enterParentMode();
  await app.tap("Start Next Christmas");
  await expect(app.text(/What Juno wrote but did not seal will be cleared/)).toBeVisible();
  await app.tap("Start 2028");
  await app.tap("Unlock");
  await expect(app.control(/^(Pip|Juno), Writing/)).toHaveCount(2);
  await app.postbox("Pip");
  await expect(app.control("Christmas 2027", "heading")).toBeVisible();
  await app.tap(/^Sealed letter, /);
  await expect(app.text(PIP.draft)).toBeVisible();
  expect(await app.records("draft:")).toEqual([]);
});

test("check 12: Delete All Data returns to Welcome with nothing left", async ({ app, page }) => {
  const files = {
    "kite.webp": Buffer.from("picture"),
    "kite.thumb.webp": Buffer.from("thumbnail"),
  };
  await app.open(
    [{ ...SEALED_PIP, wishes: [{ picturePath: "kite.webp" }] }],
    "?today=2027-11-30",
    files,
  );
  await app.enterParentMode();
  await app.tap("Reminders");
  await app.tap("Daily", "radio");
  await expect
    .poll(() => page.evaluate(() => JSON.parse(localStorage["preview:reminders"] ?? "[]").length))
    .toBe(24);
  await app.tap("Back");
  await app.tap("Delete All Data");
  await app.tap("Delete everything");
  await app.tap("Unlock");
  await expect(app.control("Check Parent Mode")).toBeVisible();
  await expect.poll(() => page.evaluate(() => Object.keys(localStorage))).toEqual([]);
  expect(await app.pictureFiles()).toEqual([]);
  await app.setUp("Juno");
  await expect(app.control(/, Writing$/)).toHaveCount(1);
});
