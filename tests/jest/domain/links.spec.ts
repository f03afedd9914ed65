import * as fc from "fast-check";
import { URL as NodeURL } from "node:url";

import { acceptWish, wishProblems } from "@/src/domain/inputRules";
import { readLink } from "@/src/domain/links";
import { withTypedTitle } from "@/src/domain/sharedTitle";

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
  ...[..."。，、！？；：．…،؛؟۔।.,!?;:)]"].flatMap((mark) => [
    [`${BIKE}${mark}`, BIKE],
    [`shop.example/bike${mark}`, BIKE],
    [`انظر ${BIKE}${mark} شكرا`, BIKE],
  ]),
  ...["🚲", "❤️", "⭐", "👍🏽", "🇬🇧", "👨‍👩‍👧"].flatMap((emoji) => [
    [`Look ${BIKE}${emoji} please`, BIKE],
    [`${emoji}${BIKE}${emoji}please`, BIKE],
    [`${emoji} shop.example/bike${emoji}`, BIKE],
  ]),
  ...[
    "\u2067\u2069",
    "\u2066\u2069",
    "\u2068\u2069",
    "\u202a\u202c",
    "\u200f\u200f",
    "\u061c\u061c",
    "()",
    "（）",
    "''",
    "**",
    "«»",
  ].flatMap(([open, close]) => [
    [`${open}${BIKE}${close}`, BIKE],
    [`${open}shop.example/bike${close}`, BIKE],
    [`ראו ${open}${BIKE}${close}. תודה`, BIKE],
  ]),
  [`${BIKE}，快来看`, BIKE],
  [`شاهد ${BIKE}،شكرا`, BIKE],
  ["見てwww.shop.example/bike。", "https://www.shop.example/bike"],
  [`[${BIKE}](${BIKE})`, BIKE],
  [`${BIKE}\vSent from my phone`, BIKE],
  [`${BIKE} Red bike, rated 4.5/5`, BIKE],
  [`${BIKE} via @shop`, BIKE],
  [`${BIKE} 🚲`, BIKE],
  [`Shop.example: Red bike ${BIKE}`, BIKE],
  [`See ${BIKE}${")".repeat(25_000)}`, BIKE],
  ["shop.example/lego®\ufe0f-castle", "https://shop.example/lego%C2%AE-castle"],
  ["LEGO® castle (www.shop.example/lego®).", "https://www.shop.example/lego%C2%AE"],
  ["https://shop.example™", "https://shop.example/"],
  [`${BIKE}，Wi-Fi版`, BIKE],
  ["shop.example", "https://shop.example/"],
  [`shop.example/go?to=${BIKE}`, `https://shop.example/go?to=${BIKE}`],
  ["https://пример.рф/", "https://xn--e1afmkfd.xn--p1ai/"],
  ...[
    "Bike_(red)",
    "a)b",
    "a,b;c!d'e",
    "?q[]",
    "自転車（赤）",
    "【新品】自転車",
    "دراجة",
    "اسباب\u200cبازی",
    "𠮷",
    "lego®-castle",
    "barbie™-house",
    "disney©/elsa",
    "LEGO®Star-Wars™",
    "®",
    "?q=lego®&size=2",
    "toys#nerf™",
  ].flatMap((path) => [
    [`https://wiki.example/${path}`, new NodeURL(`https://wiki.example/${path}`).href],
    [`See https://wiki.example/${path}, please`, new NodeURL(`https://wiki.example/${path}`).href],
  ]),
  [BIKE.padEnd(2_048, "x"), BIKE.padEnd(2_048, "x")],
])("a link is read: %#", (typed, address) => {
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
  ...[
    "red bike.html",
    "red\u00a0bike.html",
    "big red bike.html",
    "red bike",
    "Red Bike",
    "big red bike",
    "red bikes/20",
    "?q=red bike",
    "?q=red bike&size=20",
    "red-\nbike.html",
    "🚲/red",
    "bike🚲-red",
    "star★wars",
    "i♥ny",
    "big→small",
    '12"-doll',
    "“frozen-2”-doll",
    "toy•box_set",
    "?q=🚲",
    "赤、青",
    "אופניים אדומים",
  ].map((path) => [`https://shop.example/${path}`, "where this address ends"]),
  ["Look at https://shop.example/red bike.html please", "where this address ends"],
  ["shop.example/red bike.html", "where this address ends"],
  ["www.shop. example", "doesn't look like"],
  ["Mr.Potato Head", "doesn't look like"],
  ["\u2067ftp://www.shop.example\u2069", "Only website links"],
  ["https://shop.example/bi\u200dke", "hidden characters"],
  [`${BIKE},https://other.example`, "more than one"],
  [`https://e${"\u0301\u0323".repeat(10_000)}.example`, "doesn't look like"],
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

describe.each([BIKE, "www.shop.example/bike"])("%s over and over", (address) => {
  test.each(["", " ", "\n", "\r\n", ",", ", ", " | "])("with %j between is one address", (gap) => {
    const link = readLink(address).address;
    for (const times of [2, 3, Math.floor(10_000 / (address + gap).length)]) {
      const pasted = (address + gap).repeat(times);
      expect(readLink(pasted)).toEqual({ address: link });
      expect(acceptWish(wishFields(pasted))).toMatchObject({ title: "shop.example", link });
    }
  });
});

test("these tests parse with the phones' URL, not Node's", () => {
  expect(URL).toBe(jest.requireActual("whatwg-url-minimum").URL);
});

test.each(["https://wiki.example/Toys_Inc.", "https://www.example/"])(
  "editing a wish keeps its stored link %s",
  (link) => {
    expect(acceptWish(wishFields("Kite", { link }), link).link).toBe(link);
  },
);

describe("share text as the title", () => {
  test.each([
    [`Red bike ${BIKE}`, "Red bike"],
    [`Red bike: ${BIKE}.`, "Red bike"],
    [`Red bike\n${BIKE}\n`, "Red bike"],
    [`${BIKE} - Red bike`, "Red bike"],
    [`"Red bike" (${BIKE}) for me!`, '"Red bike" for me!'],
    [`Red bike ${BIKE}🚲`, "Red bike 🚲"],
    [`赤い自転車${BIKE}。`, "赤い自転車"],
    [`دراجة \u2066${BIKE}\u2069،`, "دراجة"],
    [`Red bike ${BIKE}\ufffc ${BIKE}`, "Red bike"],
    [`${"a".repeat(60)} ${BIKE}`, "a".repeat(60)],
    [BIKE, "shop.example"],
    [`Red bike ${BIKE}`.repeat(3), "Red bike"],
    [`Red bike (${BIKE}).\n`.repeat(250), "Red bike"],
  ])("%j is parted when pasted, and by the store", (pasted, title) => {
    expect(withTypedTitle(wishFields(""), pasted)).toMatchObject({ title, link: BIKE });
    expect(wishProblems(wishFields(pasted))).toEqual({});
    expect(acceptWish(wishFields(pasted))).toMatchObject({ title, link: BIKE });
    expect(acceptWish(wishFields(pasted, { link: "shop.example/bike" })).title).toBe(title);
  });

  test.each([
    [`Red bike ${BIKE}`, "https://other.example/"],
    [`${BIKE} or https://other.example`, ""],
    ["Bike https://shop.example/red bike.html", ""],
    ["Lego.com", ""],
    ["Awww.so cute", ""],
  ])("%j with the link %j stays as typed", (title, link) => {
    expect(withTypedTitle(wishFields("", { link }), title)).toMatchObject({ title, link });
    expect(acceptWish(wishFields(title, { link }))).toMatchObject({ title, link: link || null });
  });

  const CASTLE = "LEGO® Harry Potter™ Hogwarts Castle and Grounds 76419";
  const LONG_NAME = `${CASTLE} Building Set, Gift Idea for All Fans`;

  test.each([
    [LONG_NAME, CASTLE],
    [`${CASTLE} Models and More`, `${CASTLE} Models`],
    ...[", ", " - ", " | ", " with ", " for a ", " (2 in "].map((joint) => [
      `${CASTLE}${joint}Collectible Display`,
      CASTLE,
    ]),
    [`${CASTLE} `.padEnd(200, "x"), CASTLE],
    [`${"赤い自転車".repeat(10)}、${"子供用".repeat(10)}`, "赤い自転車".repeat(10)],
    [`BMX ${"車".repeat(86)}`, `BMX ${"車".repeat(56)}`],
    ["👨‍👩‍👧".repeat(90), "👨‍👩‍👧".repeat(60)],
  ])("a long name is shortened, and kept whole in an empty note: %#", (note, title) => {
    for (const pasted of [`${note} ${BIKE}`, `${note}\r\n${BIKE}\n`, `${BIKE} - ${note}`]) {
      const wish = { title, note, link: BIKE };
      expect(withTypedTitle(wishFields(""), pasted)).toMatchObject(wish);
      expect(acceptWish(wishFields(pasted, { note: " " }))).toMatchObject(wish);
    }
  });

  test.each([
    [LONG_NAME, "The big one"],
    [LONG_NAME.padEnd(201, "x"), ""],
  ])("a long name that the note cannot take stays whole, with a message: %#", (title, note) => {
    const form = withTypedTitle(wishFields("", { note }), `${title} ${BIKE}`);
    expect(form).toMatchObject({ title, note, link: BIKE });
    expect(wishProblems(form)).toEqual({ title: expect.stringContaining("too many") });
  });

  test.each([BIKE, "www.shop.example/bike"])("%s typed key by key is whole on Save", (address) => {
    const title = `Red bike ${address}`;
    const typed = [...title].reduce(
      (form, key) => withTypedTitle(form, form.title + key),
      wishFields(""),
    );
    expect(typed).toMatchObject({ title, link: "" });
    expect(acceptWish(typed)).toMatchObject({ title: "Red bike", link: readLink(address).address });
  });
});
