import * as fc from "fast-check";

import { acceptWish, letterProblem, nicknameProblem, wishProblems } from "@/src/domain/inputRules";
import { readLink } from "@/src/domain/links";

import { wishFields } from "../family";

const BIKE = "https://shop.example/bike";

test.each([
  ["", null],
  [` ${BIKE}\n`, BIKE],
  [`\u200e${BIKE}\u200e`, BIKE],
  [`\ufeff\u00a0${BIKE}`, BIKE],
  ["Https://Shop.Example/bike", BIKE],
  ["shop.example/bike", BIKE],
  ["www.shop.example/bike", "https://www.shop.example/bike"],
  ["http://shop.example:8080/?a[]=1&b=(2)", "http://shop.example:8080/?a[]=1&b=(2)"],
  ["Deal: Red bike https://example.com/d/2Io", "https://example.com/d/2Io"],
  [`Look!\r\nRed bike (${BIKE}).\nSent from my phone`, BIKE],
  [`“${BIKE}”`, BIKE],
  [`<${BIKE}>`, BIKE],
  [`${BIKE} ${BIKE}`, BIKE],
  ["https://shop.example/https://shop.example/", "https://shop.example/"],
  [`[Red bike](${BIKE})`, BIKE],
  [`自転車${BIKE}「赤」`, BIKE],
  ["See https://wiki.example/Bike_(red).", "https://wiki.example/Bike_(red)"],
  ["https://bücher.example/größe", "https://xn--bcher-kva.example/gr%C3%B6%C3%9Fe"],
  [`${BIKE}?next=https://other.example/`, `${BIKE}?next=https://other.example/`],
  [BIKE.padEnd(2_048, "x"), BIKE.padEnd(2_048, "x")],
])("the link %j is read", (typed, address) => {
  expect(readLink(typed)).toEqual({ address });
});

test.each([
  ["a red bike", "doesn't look like"],
  ["http://bike", "doesn't look like"],
  ["https://", "doesn't look like"],
  ["mum@home.example", "doesn't look like"],
  ["ftp://www.shop.example", "Only website links"],
  [`javascript:open("${BIKE}")`, "Only website links"],
  ["https://shop.example@evil.example/", "user name"],
  ["https://shop.example/\u0007", "hidden characters"],
  ["https://shop.example/\u202egpj.exe", "hidden characters"],
  [`${BIKE} or https://other.example`, "more than one"],
  [`${BIKE}https://other.example`, "more than one"],
  [BIKE.padEnd(2_049, "x"), "up to 2,048 characters. This has 1 too many"],
  [`See ${BIKE}${")".repeat(25_000)}`, "up to 2,048 characters"],
  ["x".repeat(1_000_000), "far too long"],
])("a bad link is explained: %#", (typed, cause) => {
  expect(readLink(typed)).toEqual({ address: null, problem: expect.stringContaining(cause) });
});

test("whatever is pasted gives a problem or an http(s) address that reads back the same", () => {
  const piece = fc.oneof(
    fc.webUrl({ withQueryParameters: true }),
    fc.string({ unit: "binary" }),
    fc.constantFrom(" ", "www.", ")", "."),
  );
  const property = fc.property(fc.array(piece, { maxLength: 4 }), (pieces) => {
    const { address } = readLink(pieces.join(""));
    if (address === null) return;
    expect(address).toMatch(/^https?:\/\/[!-~]+$/);
    expect(readLink(address)).toEqual({ address });
  });
  fc.assert(property, { seed: 2512, numRuns: 2_000 });
});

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
