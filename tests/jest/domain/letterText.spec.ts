import * as fc from "fast-check";

import { withComposedLetter } from "@/src/domain/letterComposer";
import { finishedLetter, firstWords, sealProblem, withStarter } from "@/src/domain/letterText";

const WISH = "My Christmas wish is";
const MEMORY = "My happiest memory this year is";
const THANKS =
  "Thank you for reading my letter. Have a safe trip, and please give the reindeer a pat from me.";

const wish = (title, favourite = false) => ({ title, favourite, picturePath: null });
const photo = (number, favourite = false) => ({
  title: `My wish ${number}`,
  favourite,
  picturePath: `p${number}.webp`,
});

describe("starters", () => {
  test("the first brings the greeting, and the cursor follows it", () => {
    const text = `Dear Santa,\n\n${WISH} `;
    expect(withStarter(" \n", "wish")).toEqual({ text, cursor: text.length });
  });

  test("a second tap goes back to the unfinished one, wherever it is", () => {
    const text = `Hi\n\n${WISH} \n\n${MEMORY} snow`;
    expect(withStarter(text, "wish")).toEqual({ text, cursor: `Hi\n\n${WISH} `.length });
  });

  test("a finished one can be used again", () => {
    expect(withStarter(`${WISH} a kite`, "wish").text).toBe(`${WISH} a kite\n\n${WISH} `);
  });

  test.each([
    [`Dear Santa,\n\nHello\n\n${WISH} `, "Dear Santa,\n\nHello"],
    [`Dear Santa,\n\n${MEMORY} \n\n${WISH} snow`, `Dear Santa,\n\n${WISH} snow`],
    [`Hello\r\n\r\n${WISH}\r\n\r\nLove from Pip`, "Hello\n\nLove from Pip"],
    [`Hello\n${WISH}\n${MEMORY}`, "Hello"],
    [`Hello\n\n${WISH}. `, "Hello"],
    [`I was good. ${WISH} \ufffc`, "I was good."],
  ])("an unfinished one is left out: %j", (draft, finished) => {
    expect(finishedLetter(draft)).toBe(finished);
  });

  test.each([
    `${WISH} 🚲`,
    `${WISH}\nA bike`,
    `${WISH}\n\na bike`,
    `${WISH}:\n\n- Lego`,
    `Guess what ${WISH}`,
    "Dear Santa",
  ])("the child's own words all stay: %j", (draft) => {
    expect(finishedLetter(draft)).toBe(draft);
  });

  test.each(["", " \u200b\n", "Dear Santa,", `Dear Santa,\n\n${MEMORY} \n\n${WISH} `])(
    "only the app's words make an empty letter: %j",
    (draft) => expect(sealProblem(draft)).toMatch(/^Your letter is empty/),
  );
});

describe("Write it for me", () => {
  const hundred = Array.from({ length: 100 }, (_, at) => wish(`Toy ${at + 1}`, at === 99));

  test.each([
    [[], "I would love a surprise this Christmas."],
    [[wish("Books")], "My special wish is “Books”."],
    [
      [wish("Books"), wish("LEGO set 42", true), wish("Kite")],
      "My favourite wish is “LEGO set 42”. My other wishes are “Books” and “Kite”.",
    ],
    [
      hundred,
      "My favourite wish is “Toy 100”. My other wishes are “Toy 1”, “Toy 2”, “Toy 3”, “Toy 4”, “Toy 5” and more.",
    ],
    [[photo(1), photo(3)], "My special wishes are the things in my pictures."],
    [
      [photo(1), wish("Kite"), photo(2, true), photo(3)],
      "My favourite wish is the thing in my picture. My other wishes are “Kite” and the things in my other pictures.",
    ],
    [[wish("Robot"), wish("Robot")], "My special wish is “Robot”."],
    [[wish("$& ${x}")], "My special wish is “$& ${x}”."],
  ])("case %#", (wishes, wishing) => {
    expect(withComposedLetter("", wishes)).toBe(
      `Dear Santa,\n\nI hope you are well! ${wishing}\n\n${THANKS}`,
    );
  });

  test("Santa is greeted once", () => {
    expect(withComposedLetter("hi santa", [])).toMatch(/^hi santa\n\nI hope/);
    expect(withComposedLetter("I can swim", [])).toMatch(/^Dear Santa,\n\nI can swim\n\nI hope/);
  });

  test("a later tap adds only what the list has gained, before the thank-you", () => {
    const first = withComposedLetter("", [wish("Kite")]);
    expect(withComposedLetter(first, [wish("Kite"), wish("Drum"), photo(3)])).toBe(
      first.replace(
        THANKS,
        `My list now has “Drum” and the thing in my picture on it too.\n\n${THANKS}`,
      ),
    );
  });

  test.each([
    [5, wish("Unicorn"), "“Unicorn”"],
    [1, wish("reindeer"), "“reindeer”"],
    [9, wish("Unicorn", true), "“Unicorn”"],
    [9, wish("Unicorn"), undefined],
  ])("after a letter of %i wishes, a later tap with %j adds %s", (count, added, news) => {
    const wishes = hundred.slice(0, count);
    const later = withComposedLetter(withComposedLetter("", wishes), [...wishes, added]);
    expect(/now has (.*) on it/.exec(later)?.[1]).toBe(news);
  });

  test("it keeps every word, can be sealed, names no numbered photo and adds no second copy", () => {
    const title = fc.oneof(fc.string({ minLength: 1, unit: "grapheme" }), fc.constant("אופניים"));
    const listed = fc.oneof(
      fc.tuple(title, fc.boolean()).map((parts) => wish(...parts)),
      fc.tuple(fc.nat(100), fc.boolean()).map((parts) => photo(...parts)),
    );
    const draft = fc.oneof(fc.lorem(), fc.constantFrom("", `Dear Santa,\n\n${WISH} `));
    fc.assert(
      fc.property(draft, fc.array(listed, { maxLength: 100, size: "max" }), (before, wishes) => {
        const letter = withComposedLetter(before, wishes);
        expect(letter).toContain(before.trim());
        expect(finishedLetter(letter)).not.toMatch(/My wish \d|Christmas wish is/);
        expect(sealProblem(letter)).toBeUndefined();
        expect(withComposedLetter(letter, wishes)).toBe(letter);
      }),
      { seed: 2027 },
    );
  });
});

test.each([
  ["Dear Santa,\n\nI can swim.\nYes!", "I can swim. Yes!"],
  ["Dear Santa", "Dear Santa"],
  ["snow ".repeat(2_000), `${"snow ".repeat(18).trim()}…`],
])("first words %#", (body, words) => expect(firstWords(body)).toBe(words));
