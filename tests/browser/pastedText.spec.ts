import type { Locator } from "@playwright/test";

import { emailCopyOf } from "@/src/domain/emailCopy";

import { expect, PIP, test } from "./fixtures";

test.use({ permissions: ["clipboard-read", "clipboard-write"] });

async function paste(field: Locator, text: string) {
  await field.page().evaluate((copied) => navigator.clipboard.writeText(copied), text);
  await field.press("ControlOrMeta+End");
  await field.press("ControlOrMeta+v");
}

const ACCENTS = `e${"\u0301".repeat(40_000)}`;

for (const [name, pasted, refusal] of [
  ["10 MB of lines", "Ho ho ho, a line\r\n".repeat(600_000), /far too long/],
  ["10 MB of emoji", "🎄".repeat(2_500_000), /far too long/],
  ["thousands of accents", ACCENTS, /far too long|accents on one letter/],
] as const) {
  test(`${name} is refused by every field, which keeps its text`, async ({ app }) => {
    const expectRefusal = async (label: string, earlier: string) => {
      const field = app.field(label);
      await field.fill(earlier);
      await paste(field, pasted);
      await expect(app.text(refusal)).toBeVisible();
      await expect(field).toHaveValue(earlier);
      await field.press("s");
      await expect(field).toHaveValue(`${earlier}s`);
      await expect(app.text(refusal)).toBeHidden();
    };
    await app.open([{ nickname: "Pip" }]);
    await app.postbox("Pip");
    await app.tap("Add a wish");
    await expectRefusal("Title", "Skate");
    await expectRefusal("Note", "With red wheel");
    await expectRefusal("Link", "https://shop.example/skate");
    await app.tap("Save");
    await expect
      .poll(() => app.records("wishes:"))
      .toMatchObject([
        [{ title: "Skates", note: "With red wheels", link: "https://shop.example/skates" }],
      ]);

    await app.tab("Letter");
    await expectRefusal("Your letter", "I like sledge");
    await expect.poll(() => app.records("draft:")).toMatchObject([{ body: "I like sledges" }]);
  });
}

test("a stored draft with thousands of accents can be written on and sealed", async ({ app }) => {
  await app.open([{ ...PIP, draft: `Dear Santa, caf${ACCENTS}` }]);
  await app.postbox("Pip");
  await app.tab("Letter");
  await expect(app.field("Your letter")).toHaveValue("Dear Santa, cafe\u0301");
  await paste(app.field("Your letter"), " please");
  await app.seal();
  expect(await app.records("letter:")).toMatchObject([{ body: "Dear Santa, cafe\u0301 please" }]);
});

test("dictation's placeholder is not stored in a draft", async ({ app }) => {
  await app.open([{ nickname: "Pip" }]);
  await app.postbox("Pip");
  await app.tab("Letter");
  await app.field("Your letter").fill("Dear Santa\ufffc");
  await expect.poll(() => app.records("draft:")).toMatchObject([{ body: "Dear Santa" }]);
});

test("share text pasted as the title fills in the link", async ({ app }) => {
  await app.open([{ nickname: "Pip" }]);
  await app.postbox("Pip");
  await app.tap("Add a wish");
  await paste(app.field("Title"), "Red bike\nhttps://shop.example/bike");
  await expect(app.field("Title")).toHaveValue("Red bike");
  await expect(app.field("Link")).toHaveValue("https://shop.example/bike");
});

test("a shop's long name for a product is saved as a short title and a note", async ({ app }) => {
  const title = "LEGO Harry Potter Hogwarts Castle and Grounds 76419 Building";
  const name = `${title} Set, Gift Idea for Young Fans`;
  await app.open([{ nickname: "Pip" }]);
  await app.postbox("Pip");
  await app.tap("Add a wish");
  await paste(app.field("Title"), `${name} https://shop.example/lego®-castle`);
  await expect(app.field("Note")).toHaveValue(name);
  await app.tap("Save");
  await expect
    .poll(() => app.records("wishes:"))
    .toMatchObject([[{ title, note: name, link: "https://shop.example/lego%C2%AE-castle" }]]);
});

/** `parts` of a line of text, in the order in which they are drawn from left to right. */
const leftToRight = (line: Locator, parts: string[]) =>
  line.evaluate((element, wanted) => {
    const placed = wanted.map((part) => {
      const range = document.createRange();
      const start = element.textContent.indexOf(part);
      range.setStart(element.firstChild, start);
      range.setEnd(element.firstChild, start + part.length);
      return { part, left: range.getBoundingClientRect().left };
    });
    return placed.sort((one, other) => one.left - other.left).map(({ part }) => part);
  }, parts);

for (const [nickname, drawn] of [
  ["נועה", ["נועה"]],
  ["ليلى 2", ["2", "ليلى"]],
  ["דן BMX!", ["!", "BMX", "דן"]],
] as const) {
  test(`${nickname} keeps a sentence on screen in order`, async ({ app }) => {
    await app.open([{ nickname }]);
    await app.postbox(nickname);
    const order = [...drawn, "'", "s postbox"];
    expect(await leftToRight(app.text(/'s postbox$/), order)).toEqual(order);
  });

  test(`${nickname} keeps the email's lines in order`, async ({ page }) => {
    const wishSnapshot = [{ title: nickname, note: "", favourite: true, link: null }];
    const { body } = emailCopyOf({ nickname, season: 1999, body: "Hello", wishSnapshot });
    const lines = body.split("\n");
    for (const [line, order] of [
      [lines[0], [...drawn, "'", "s letter", "1999"]],
      [lines.at(-1), ["•", ...drawn, "★"]],
    ]) {
      // A mail app takes each line's direction from its first letter, or has one of its own.
      for (const direction of ["auto", "ltr"]) {
        await page.setContent(`<p dir="${direction}">${line}</p>`);
        expect(await leftToRight(page.locator("p"), order)).toEqual(order);
      }
    }
  });
}

for (const nickname of ["Əli", "Kaʻiulani", "Oʼtkir", "Nguyễn", "Ḥasan", "Мила"]) {
  test(`${nickname} is drawn in one typeface, in both weights`, async ({ app, page }) => {
    const devTools = await page.context().newCDPSession(page);
    const typefacesOf = async (text: Locator) => {
      await text.evaluate((element) => Object.assign(window, { measured: element }));
      await devTools.send("DOM.getDocument");
      await devTools.send("CSS.enable");
      const { result } = await devTools.send("Runtime.evaluate", { expression: "measured" });
      const node = await devTools.send("DOM.requestNode", { objectId: result.objectId });
      const { fonts } = await devTools.send("CSS.getPlatformFontsForNode", node);
      return fonts.map(({ postScriptName }) => postScriptName);
    };
    await app.open([{ nickname }]);
    await expect.poll(() => typefacesOf(app.text(nickname))).toEqual(["Nunito-ExtraBold"]);
    await app.postbox(nickname);
    await expect.poll(() => typefacesOf(app.text(/'s postbox$/))).toEqual(["Nunito-SemiBold"]);
  });
}
