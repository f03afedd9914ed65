import { expect, PIP, SEALED_PIP, test } from "./fixtures";

const COVER = "This part is for grown-ups";

test("leaving the app covers a half-filled form, and keeps it", async ({ app }) => {
  await app.open([PIP]);
  await app.enterParentMode();
  await app.tap("Create Postbox");
  await app.field("Nickname").fill("Jun");
  await app.setHidden(true);
  await app.setHidden(false);
  await expect(app.field("Nickname")).toHaveCount(0);
  await app.tap("Open Parent Mode");
  await app.tap("Unlock");
  await expect(app.field("Nickname")).toHaveValue("Jun");
});

test("after 5 minutes, neither Back nor the browser's history reaches a parent screen", async ({
  app,
  page,
}) => {
  await page.clock.install();
  await app.open([SEALED_PIP]);
  await app.enterParentMode();
  await app.postbox("Pip");
  await app.tap(/^Sealed letter, /);
  await app.control("Send Copy").waitFor();
  await page.clock.fastForward("05:01");
  for (const parentControl of ["Send Copy", "Unlock List", "Delete All Data"]) {
    await expect(app.text(COVER)).toBeVisible();
    await expect(app.control(parentControl)).toHaveCount(0);
    await app.tap("Back");
  }
  await app.enterParentMode();
  await page.goBack();
  await page.goForward();
  await expect(app.control("Parent")).toBeVisible();
  await expect(app.control("Delete All Data")).toHaveCount(0);
});

test("Parent Mode ends as soon as the picker shows, after setup too", async ({ app, page }) => {
  await page.goto("/");
  await app.setUp();
  for (let visit = 0; visit < 2; visit += 1) {
    await app.tap("Parent");
    await app.control("Unlock").waitFor();
    await expect(app.control("Lock")).toHaveCount(0);
    await app.tap("Unlock");
    await app.control("Lock").waitFor();
    await app.tap("Back");
  }
});

test("a toast leaves the Lock button in sight", async ({ app }) => {
  await app.open([..."ABCDEFGH"].map((nickname) => ({ nickname })));
  await app.enterParentMode();
  await app.tap("Create Postbox");
  const toast = await app.page.getByRole("alert").boundingBox();
  expect(toast.x + toast.width).toBeLessThanOrEqual((await app.control("Lock").boundingBox()).x);
});

test("Privacy opens from Welcome and from the dashboard, which stays unlocked", async ({
  app,
  page,
}) => {
  const readPrivacy = async () => {
    await app.tap("Privacy");
    await expect(app.control("What uses the network", "heading")).toBeVisible();
    await app.tap("Back");
  };
  await page.goto("/");
  await readPrivacy();
  await app.setUp();
  await app.enterParentMode();
  await readPrivacy();
  await expect(app.control("Lock")).toBeVisible();
});

test("a lock closes a parent's open dialog", async ({ app }) => {
  await app.open([PIP]);
  await app.enterParentMode();
  await app.tap("Delete All Data");
  await app.control("Delete everything").waitFor();
  await app.setHidden(true);
  await expect(app.control("Delete everything")).toHaveCount(0);
});

test("with the passcode removed, Parent Mode says so and the child carries on", async ({ app }) => {
  await app.open([PIP], "?passcode=none");
  await app.tap("Parent");
  await expect(app.text("Set a device passcode in Settings to continue")).toBeVisible();
  await app.tap("Back");
  await app.postbox("Pip");
  await app.addWish("Ball");
  await expect(app.control("Ball")).toBeVisible();
});

test("a bad nickname is explained and kept", async ({ app }) => {
  await app.open([{ nickname: "Zoë" }]);
  await app.enterParentMode();
  await app.tap("Create Postbox");
  for (const [typed, message] of [
    ["  ", "Type a nickname."],
    [" ZOE\u0308", "Zoë already has a postbox. Choose a different nickname."],
    ["x".repeat(22), "A nickname can have up to 20 characters. This has 2 too many."],
  ]) {
    await app.field("Nickname").fill(typed);
    await app.tap("Save");
    await expect(app.text(message)).toBeVisible();
    await expect(app.field("Nickname")).toHaveValue(typed);
  }
});

test("the 9th postbox is refused", async ({ app }) => {
  await app.open([..."ABCDEFGH"].map((nickname) => ({ nickname })));
  await app.enterParentMode();
  await app.tap("Create Postbox");
  await expect(
    app.text("A family can have up to 8 postboxes. Delete one to make room."),
  ).toBeVisible();
});

test("the nickname 🎅 survives a relaunch and the email", async ({ app, page }) => {
  await page.goto("/");
  await app.setUp("🎅");
  await page.reload();
  await app.postbox("🎅");
  await app.tab("Letter");
  await app.tap("Write it for me");
  await app.seal();
  await app.tap("Back");
  await app.enterParentMode();
  await app.postbox("🎅");
  await app.tap(/^Sealed letter, /);
  await app.tap("Send Copy");
  await expect(app.field("Message")).toHaveValue(/^🎅's letter to Santa/);
});

test("Delete Postbox needs the nickname, and leaves the picker's empty state", async ({ app }) => {
  await app.open([SEALED_PIP]);
  await app.enterParentMode();
  await app.postbox("Pip");
  await app.tap("Delete Postbox");
  await app.field("Nickname").fill("Pi");
  await expect(app.control("Delete Postbox")).toBeDisabled();
  await app.field("Nickname").fill("pip ");
  await app.tap("Delete Postbox");
  await app.tap("Unlock");
  await app.tap("Lock");
  await expect(app.text("Ask a grown-up to make your postbox")).toBeVisible();
  expect(await app.records("letter:")).toEqual([]);
});

test("denied notifications show a banner that links to Settings", async ({ app }) => {
  await app.open([PIP], "?notifications=denied");
  await app.enterParentMode();
  await app.tap("Reminders");
  await app.tap("Weekly", "radio");
  await app.tap("Open Settings");
  await expect(app.control("Preview: Settings", "dialog")).toBeVisible();
});

test("the dashboard suggests the next Christmas once this one has passed", async ({ app }) => {
  await app.open([PIP], "?today=2027-12-26");
  await app.enterParentMode();
  await expect(app.text(/^Christmas 2027 is over/)).toBeVisible();
  expect(await app.records("settings")).toMatchObject([{ currentSeason: 2027 }]);
});
