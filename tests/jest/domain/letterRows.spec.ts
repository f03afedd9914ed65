import * as fc from "fast-check";

import { letterRowsOf } from "@/src/domain/letters/rows";

test("a short letter is one row", () => {
  expect(letterRowsOf("Dear Santa,\n\nHello")).toEqual(["Dear Santa,\n\nHello"]);
});

test.each([
  ["lines", "I have been good.\n\n".repeat(500).trim(), "\n"],
  ["empty lines", `Hello${"\n".repeat(9_000)}Santa`, "\n"],
  ["sentences", "I have been good. ".repeat(550).trim(), " "],
  ["words", "snow ".repeat(2_000).trim(), " "],
  ["unspaced writing", "雪".repeat(10_000), ""],
  ["emoji", "👨‍👩‍👧".repeat(10_000), ""],
])("a long letter of %s is cut between them, into small rows", (_, body, cut) => {
  const rows = letterRowsOf(body);
  expect(rows.join(cut)).toBe(body);
  for (const row of rows) {
    expect([row.length <= 1_000, row.split("\n").length <= 20]).toEqual([true, true]);
    expect(row.replaceAll("👨‍👩‍👧", "")).toMatch(/^[\w\s.雪]*$/);
  }
});

test("no row is empty, and nothing but spacing is lost", () => {
  const part = fc.tuple(fc.constantFrom("\n", " ", "a", "Yes! ", "🎄", "é"), fc.nat(1_200));
  fc.assert(
    fc.property(fc.array(part), (parts) => {
      const body = parts.map(([text, times]) => text.repeat(times)).join("");
      const rows = letterRowsOf(body);
      expect(rows).not.toContain("");
      expect(rows.join("").replace(/\s/g, "")).toBe(body.replace(/\s/g, ""));
    }),
    { seed: 2027 },
  );
});
