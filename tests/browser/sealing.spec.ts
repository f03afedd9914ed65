import art from "@/assets/art/postbox.json";

import { expect, PIP, SEALED_PIP, test } from "./fixtures";

test("text typed just before Review is sealed, once, and Parent still prompts", async ({
  app,
  page,
}) => {
  await page.goto("/");
  await app.setUp();
  await app.postbox("Pip");
  await app.tab("Letter");
  await app.field("Your letter").pressSequentially("Hello <b>Santa</b>!");
  await app.tap("Review");
  await app.control("Seal").evaluate((seal) => [seal.click(), seal.click()]);
  await app.tap("Unlock");
  await expect(app.text("Sealed!")).toBeVisible();
  await expect(app.control("Countdown", "heading")).toBeVisible();
  expect(await app.records("letter:")).toMatchObject([
    { body: "Hello <b>Santa</b>!", wishSnapshot: [] },
  ]);
  await app.tap("Back");
  await app.tap("Parent");
  await expect(app.control("Unlock")).toBeVisible();
  await expect(app.control("Lock")).toHaveCount(0);
});

test("the draft is saved by itself, on a change of tab and on leaving the app", async ({
  app,
  page,
}) => {
  const draft = async () => (await app.records("draft:"))[0].body;
  await page.clock.install();
  await app.openLetter(PIP);
  await app.field("Your letter").fill("After two seconds");
  await expect.poll(draft).toBe("After two seconds");
  await page.clock.pauseAt(Date.now() + 60_000);
  await app.field("Your letter").fill("On leaving");
  await app.setHidden(true);
  await expect.poll(draft).toBe("On leaving");
  await app.field("Your letter").fill("On a tab");
  await app.control("Wishes", "tab").dispatchEvent("click");
  await expect.poll(draft).toBe("On a tab");
});

for (const [text, message] of [
  [" \n\u200b ", "Your letter is empty. Write something to Santa first."],
  ["a".repeat(10_003), "A letter can have up to 10,000 characters. This has 3 too many."],
]) {
  test(`Seal is disabled: ${message}`, async ({ app }) => {
    await app.openLetter(PIP);
    await app.field("Your letter").fill(text);
    await app.tap("Review");
    await expect(app.text(message)).toBeVisible();
    await expect(app.control("Seal")).toBeDisabled();
    expect(await app.records("draft:")).toMatchObject([{ body: text }]);
  });
}

test("the envelope waits until the letter is on disk", async ({ app, page }) => {
  await app.openLetter(PIP);
  await app.tap("Review");
  await page.evaluate(() => {
    const { setItem } = Storage.prototype;
    window.freeDisk = () => (Storage.prototype.setItem = setItem);
    Storage.prototype.setItem = () => {
      throw new DOMException("Full", "QuotaExceededError");
    };
  });
  await app.tap("Seal");
  await app.tap("Unlock");
  await expect(app.text("Not saved yet")).toBeVisible();
  await expect(app.text(/^(In it goes|Press the seal|Sealed)/)).toHaveCount(0);
  await page.evaluate(() => void window.freeDisk());
  await app.tap("Try again");
  await expect(app.text("Sealed!")).toBeVisible();
  expect(await app.records("letter:")).toHaveLength(1);
});

for (const [reducedMotion, moves] of [
  ["no-preference", true],
  ["reduce", false],
] as const) {
  test(`the seal ${moves ? "moves" : "is still with reduced motion"}`, async ({ app, page }) => {
    await page.emulateMedia({ reducedMotion });
    await app.openLetter(PIP);
    await app.tap("Review");
    await app.tap("Seal");
    await page.evaluate(() => {
      window.poses = new Set();
      const watch = () => {
        const pose = [...document.querySelectorAll("[style*=scale]")]
          .map((part) => part.style.transform)
          .join();
        if (pose.includes("scaleY")) window.poses.add(pose);
        requestAnimationFrame(watch);
      };
      watch();
    });
    await app.tap("Unlock");
    await app.tap("Press the seal");
    await expect(app.control("Countdown", "heading")).toBeVisible();
    // The still pictures are the closed envelope, and the envelope in the postbox.
    expect(Math.min(await page.evaluate(() => window.poses.size), 3)).toBe(moves ? 3 : 2);
  });
}

test("the envelope is addressed, and ends inside the postbox", async ({ app, page }) => {
  await page.clock.install();
  await app.openLetter(PIP);
  for (const name of ["Review", "Seal", "Unlock"]) await app.tap(name);
  await app.control("Press the seal").waitFor();
  await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 2_000);
  await expect(app.text("From Pip")).toBeVisible();
  await app.control("Press the seal").dispatchEvent("click");
  await page.clock.runFor(1_800);
  const address = await app.text("To Santa").boundingBox();
  const postbox = await page.locator(`img[src$="${btoa(art.front)}"]`).boundingBox();
  const slot = postbox.y + postbox.height / 3;
  expect([address.width < postbox.width, address.y > slot]).toEqual([true, true]);
});

test("a kill part-way through the ceremony loses nothing", async ({ app, page }) => {
  await app.openLetter(PIP);
  await app.tap("Review");
  await app.tap("Seal");
  await app.tap("Unlock");
  await app.text("In it goes…").waitFor();
  await page.reload();
  await app.tap("Pip, Sealed");
  await app.tab("Letter");
  await expect(app.text(PIP.draft)).toBeVisible();
});

test("Countdown and Calendar are locked until the seal, and stay open after Unlock List", async ({
  app,
}) => {
  await app.open([SEALED_PIP, { nickname: "Juno" }], "?today=2027-12-24");
  await app.postbox("Juno");
  for (const tab of ["Countdown", "Calendar"]) {
    await app.tab(tab);
    await expect(app.control(tab, "heading")).toBeVisible();
    await expect(app.text("Seal your letter first")).toBeVisible();
  }
  await app.tap("Back");
  await app.enterParentMode();
  await app.postbox("Pip");
  await app.tap("Unlock List");
  await app.tap("Back");
  await app.tap("Lock");
  await app.postbox("Pip");
  await app.tab("Letter");
  await expect(app.field("Your letter")).toHaveValue(PIP.draft);
  await app.tab("Countdown");
  await expect(app.text("1 sleep")).toBeVisible();
});

test("an app left open across midnight moves on", async ({ app, page }) => {
  await page.clock.install({ time: new Date(2027, 11, 24, 23, 30) });
  await app.open([SEALED_PIP]);
  await app.postbox("Pip");
  await app.tab("Countdown");
  await expect(app.text("1 sleep")).toBeVisible();
  await page.clock.fastForward("01:00:00");
  await expect(app.text("It's Christmas!")).toBeVisible();
  await page.clock.fastForward("24:00:00");
  await expect(app.text("See you next Christmas")).toBeVisible();
});
