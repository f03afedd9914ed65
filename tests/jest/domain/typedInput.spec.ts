import { emailCopyOf } from "@/src/domain/emailCopy";
import { cutOffFor, entryProblem, FIELD_ROOM } from "@/src/domain/fieldBounds";
import { acceptWish, letterProblem, nicknameProblem, wishProblems } from "@/src/domain/inputRules";
import { inSentence, joinNames, tidyLine, tidyParagraphs } from "@/src/domain/text";

import { wishFields } from "../family";

test.each(["👨‍👩‍👧", "🏴󠁧󠁢󠁳󠁣󠁴󠁿", "👩🏽‍❤️‍💋‍👨🏿", "e\u0301", "नि", "雪"])("%s counts as one character", (character) => {
  expect(wishProblems(wishFields(character.repeat(60)))).toEqual({});
  expect(wishProblems(wishFields(character.repeat(61)))).toEqual({
    title: expect.stringContaining("up to 60 characters"),
  });
});

test("pasted text is tidied, and is otherwise left as text", () => {
  const pasted = wishFields("\t<b>Red</b>\r\n  bike ${path} ", { note: " One\r\nTwo\u0000 " });
  expect(acceptWish(pasted)).toMatchObject({ title: "<b>Red</b> bike ${path}", note: "One\nTwo" });
});

test.each([
  ["PIP ", "Pip"],
  ["Zoe\u0308", "Zoë"],
  ["STRAUSS", "Strauß"],
  ["O’Neil", "O'Neil"],
  ["Mary  Jo\u200b", "Mary Jo"],
  ["${path}", "${path}"],
])("the nickname %j is taken by %j", (typed, taken) => {
  expect(nicknameProblem(typed, [taken])).toBe(
    `${taken} already has a postbox. Choose a different nickname.`,
  );
});

test("different nicknames are not confused", () => {
  expect(["Zoe", "🤶"].map((typed) => nicknameProblem(typed, ["Zoë", "🎅"]))).toEqual([
    undefined,
    undefined,
  ]);
});

test("a letter is 1 to 10,000 characters once trimmed", () => {
  expect(letterProblem(` ${"🎄".repeat(10_000)}\n`)).toBeUndefined();
  expect(letterProblem("🎄".repeat(10_001))).toContain("This has 1 too many");
  expect(letterProblem("\u00a0\u200b\n")).toContain("empty");
});

test.each(["\v", "\f", "\r", "\r\n", "\u001e", "\u0085", "\u2028", "\u2029"])(
  "the line break %j parts words in a title and lines in a note",
  (lineBreak) => {
    const text = `Red${lineBreak}bike`;
    expect(acceptWish(wishFields(text, { note: text }))).toMatchObject({
      title: "Red bike",
      note: "Red\nbike",
    });
    expect(nicknameProblem(text, ["Red bike"])).toContain("already has a postbox");
  },
);

test.each(["\ufffc", "\ufffc\ufffc", "\ufeff", "\ufff9\ufffb"])(
  "the placeholder %j is dropped, and alone is empty",
  (mark) => {
    const dictated = { note: `${mark}Big${mark}`, link: `${mark}shop.example/bi${mark}ke${mark}` };
    expect(acceptWish(wishFields(`Red ${mark} bi${mark}ke${mark}`, dictated))).toMatchObject({
      title: "Red bike",
      note: "Big",
      link: "https://shop.example/bike",
    });
    expect(acceptWish(wishFields("Kite", { note: mark, link: mark }))).toMatchObject({
      note: "",
      link: null,
    });
    expect(wishProblems(wishFields(` ${mark} `))).toEqual({ title: "Give your wish a title." });
    expect(nicknameProblem(mark, [])).toBe("Type a nickname.");
    expect(nicknameProblem(`Pip${mark}`, ["Pip"])).toContain("already has a postbox");
    expect(letterProblem(`${mark}\n`)).toContain("empty");
  },
);

describe("a field's bounds", () => {
  const EXCESSES = [
    ["accents", `e${"\u0301".repeat(40_000)}`],
    ["marks that normalising must sort", `e${"\u0301\u0323".repeat(20_000)}`],
    ["Thai tone marks", `ก${"\u0e49".repeat(40_000)}`],
    ["Arabic vowels", `ب${"\u064e".repeat(40_000)}`],
    ["joined emoji", `${"👩\u200d".repeat(10_000)}👩`],
    ["marks beyond U+FFFF", `e${"\u{1d167}".repeat(20_000)}`],
  ];

  test.each(EXCESSES)("an excess of %s is refused, and cut down in a stored draft", (_, excess) => {
    const draft = `Dear Santa ${excess} bye`;
    expect(entryProblem(draft, FIELD_ROOM.page)).toContain("accents on one letter");
    const tidied = tidyParagraphs(draft);
    expect(tidied).toMatch(/^Dear Santa \S{1,2} bye$/u);
    expect(entryProblem(tidied, FIELD_ROOM.page)).toBeUndefined();
    expect(letterProblem(draft)).toBeUndefined();
  });

  test.each(["a", "雪", "👩🏽‍❤️‍💋‍👨🏿", "🇬🇧", "שָּׁ", "स्त्री", "น้ำ", "e\u0323\u0302"])(
    "a full letter of %s is taken in unchanged",
    (character) => {
      const letter = character.repeat(10_000);
      expect(entryProblem(letter, FIELD_ROOM.page)).toBeUndefined();
      expect(tidyParagraphs(letter)).toBe(letter);
    },
  );

  test.each(Object.values(FIELD_ROOM))("a paste cut off for a room of %d is refused", (room) => {
    expect(entryProblem("a".repeat(room), room)).toBeUndefined();
    const steppedBack = cutOffFor(room) - "👩🏽‍❤️‍💋‍👨🏿".length;
    expect(entryProblem("a".repeat(steppedBack), room)).toContain("far too long");
  });
});

describe("a name inside a sentence", () => {
  const isolated = (name) => `\u200e\u2068${name}\u2069\u200e`;

  test.each(["נועה", "ليلى", "BMX אדום 20", "ޢަލީ", "\u{1e900}\u{1e923}"])(
    "%s is isolated once",
    (name) => {
      expect(inSentence(name)).toBe(isolated(name));
      expect(inSentence(inSentence(name))).toBe(isolated(name));
      expect(inSentence(`\u2069\u202b${name}`)).toBe(isolated(name));
    },
  );

  test("other names stay plain, and cannot turn the sentence round", () => {
    expect(["Zoë", "雪", "👨‍👩‍👧", "\u202ePip"].map(inSentence)).toEqual(["Zoë", "雪", "👨‍👩‍👧", "Pip"]);
  });

  test("tidying keeps the isolate, and limits do not count it", () => {
    const sentence = `${inSentence("נועה")} wants ${inSentence("دراجة")}`;
    expect([tidyLine(sentence), tidyParagraphs(sentence)]).toEqual([sentence, sentence]);
    expect(letterProblem(inSentence("א".repeat(10_000)))).toBeUndefined();
  });

  test("lists, messages and the email isolate each name", () => {
    expect(joinNames(["נועה", "ليلى", "Pip"])).toBe(
      `${isolated("נועה")}, ${isolated("ليلى")} and Pip`,
    );
    expect(nicknameProblem("נועה", ["נועה"])).toContain(`${isolated("נועה")} already has`);
    const wishSnapshot = [{ title: "دراجة", note: "", favourite: true, link: null }];
    const { subject, body } = emailCopyOf({
      nickname: "נועה",
      season: 2027,
      body: "Hi",
      wishSnapshot,
    });
    expect(subject).toBe(`${isolated("נועה")}'s letter to Santa, Christmas 2027`);
    expect(body).toContain(`\n• ${isolated("دراجة")} ★`);
  });
});
