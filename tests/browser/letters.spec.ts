import { expect, PIP, SEALED_PIP, test } from "./fixtures";
import { catalogue } from "../support/drawnPictures";
import { manyWishes, storedFamily } from "../support/storedFamily";

const STARTER = "My Christmas wish is ";

const hiddenBelow = (field) =>
  field.evaluate((it) => it.scrollHeight - it.scrollTop - it.clientHeight);

test("a child composes, changes their list and seals a true letter, with no key pressed", async ({
  app,
}) => {
  await app.open([{ nickname: "Pip" }]);
  await app.postbox("Pip");
  const addFavourite = async (toy) => {
    await app.tap("Start with a toy");
    await app.tap(toy, "radio");
    await app.tap("Save");
    await app.tap(`Favourite: ${toy}`, "checkbox");
  };
  await addFavourite("Robot");
  await app.tab("Letter");
  await app.tap("A happy memory");
  await app.tap("Write it for me");
  await app.tap("Write it for me");
  await app.tab("Wishes");
  for (const name of ["Move or delete Robot", "Delete", "Delete"]) await app.tap(name);
  await addFavourite("Unicorn");
  await app.seal();
  const [{ body }] = await app.records("letter:");
  expect(body).toMatch(/^Dear Santa,\n\n[^.\n]+ My favourite wish is a unicorn\.\n\n.*\n\n.* Pip$/);
});

test("among a child's own words, the wishes go above the sign-off and into view", async ({
  app,
}) => {
  const [words, ending] = [
    "Deer Santer,\n" + "I have been good.\n".repeat(200),
    "Lots of love, Pip xxx",
  ];
  const letter = app.field("Your letter");
  await app.openLetter({ nickname: "Pip", draft: words + ending, wishes: [{ title: "Kite" }] });
  await app.tap("Write it for me");
  await expect(letter).toHaveValue(`${words}\nI would love “Kite”.\n\n${ending}`);
  await expect.poll(() => hiddenBelow(letter)).toBeLessThan(90);
});

test("after a chip the cursor is at its starter and in view, in a long letter too", async ({
  app,
  page,
}) => {
  const long = "I have been good.\n".repeat(200).trim();
  const letter = app.field("Your letter");
  await app.openLetter({ ...PIP, draft: long });
  await app.tap("My Christmas wish");
  await expect(letter).toBeFocused();
  await expect.poll(() => hiddenBelow(letter)).toBeLessThan(30);

  await app.tap("A happy memory");
  await page.keyboard.type("swimming");
  await letter.evaluate((it) => it.scrollTo(0, 0));
  await app.tap("My Christmas wish");
  await expect.poll(() => hiddenBelow(letter)).toBeLessThan(90);
  await page.keyboard.type("a kite");
  await expect(letter).toHaveValue(
    `${long}\n\n${STARTER.trim()} a kite\n\nMy happiest memory this year is swimming`,
  );
});

test("starters alone are an empty letter, which Review offers to write", async ({ app }) => {
  await app.openLetter({ ...PIP, draft: "" });
  await app.tap("My Christmas wish");
  await app.tap("Review");
  await expect(app.control("Seal")).toBeDisabled();
  await app.tap("Back to my letter");
  await app.tap("Review");
  await app.tap("Write it for me");
  await expect(app.control("Seal")).toBeEnabled();
  await app.tap("Back");
  await expect(app.field("Your letter")).toHaveValue(/My favourite wish is “Red bike”/);
});

test("a parent names the photos on one page, and may leave some", async ({ app }) => {
  const wishes = manyWishes(3, (at) => ({ title: `My wish ${at + 1}`, picturePath: "a.webp" }));
  const picture = await catalogue();
  await app.openLetter({ ...PIP, wishes }, { "a.webp": picture, "a.thumb.webp": picture });
  await app.tap("Review");
  await expect(app.text(/^3 photos still have names like “My wish 1”/)).toBeVisible();
  await expect(app.control("Seal")).toBeEnabled();
  await app.tap("Name the photos");
  await app.field("Name for My wish 1").fill(" Rocket ");
  await app.field("Name for My wish 3").fill("x".repeat(61));
  await app.tap("Save");
  await app.field("Name for My wish 3").fill("Castle");
  await app.tap("Save");
  await expect(app.text(/^A photo is still called “My wish 2”/)).toBeVisible();
  const [saved] = await app.records("wishes:");
  expect(saved.map(({ title }) => title)).toEqual(["Rocket", "My wish 2", "Castle"]);
});

test("a sealed child's tabs show the kept letter, whatever became of the draft and list", async ({
  app,
  page,
}) => {
  const records = storedFamily([SEALED_PIP]);
  for (const key of Object.keys(records)) {
    if (key.includes("draft:")) delete records[key];
    if (key.includes("wishes:")) records[key] = "[]";
  }
  await app.store(records);
  await page.goto("/");
  await app.postbox("Pip");
  await expect(app.text("Red bike")).toBeVisible();
  await app.tab("Letter");
  for (const words of [PIP.draft, "Red bike", "Sealed by Pip", "on 21 November 2027"]) {
    await expect(app.text(words)).toBeVisible();
  }
});

test("the shelf tells two letters of one minute apart", async ({ app, page }) => {
  await page.clock.install({ time: new Date(2027, 11, 10, 18, 5) });
  await app.openLetter(PIP);
  for (const draft of ["Dear Santa, a kite!", "Dear Santa, a drum!"]) {
    await app.field("Your letter").fill(draft);
    await page.clock.setSystemTime(new Date(2027, 11, 10, 18, 5, draft.includes("kite") ? 0 : 30));
    await app.seal();
    await app.tap("Back");
    await app.enterParentMode();
    await app.postbox("Pip");
    await app.tap("Unlock List");
    if (draft.includes("drum")) break;
    await app.tap("Back");
    await app.tap("Lock");
    await app.postbox("Pip");
    await app.tab("Letter");
  }
  const shelf = app.control(/^Sealed letter, /);
  await expect(shelf.first()).toHaveAccessibleName(/18:05:\d\d, 3 wishes, a drum!$/);
  await expect(shelf.last()).toHaveAccessibleName(/18:05:\d\d, 3 wishes, a kite!$/);
});

test("the shelf reads only the letters near the screen", async ({ app, page }) => {
  await app.open([{ ...SEALED_PIP, pastLetters: 60 }]);
  await page.evaluate(`window.read = new Set();
    const { getItem } = Storage.prototype;
    Storage.prototype.getItem = function (key) { if (key.includes("letter:")) read.add(key); return getItem.call(this, key); }; 0`);
  await app.enterParentMode();
  await app.postbox("Pip");
  await app.control(/^Sealed letter, 21 November 2025.*3 wishes/).waitFor();
  await page.waitForTimeout(1_000);
  expect(await page.evaluate("read.size")).toBeLessThan(12);
});
