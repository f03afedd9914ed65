import { firstWords } from "@/src/domain/letterText";

test.each([
  ["Dear Santa,\n\nI can swim.\nYes!", "I can swim. Yes!"],
  ["Dear Santa", "Dear Santa"],
  ["snow ".repeat(2_000), `${"snow ".repeat(18).trim()}…`],
])("first words %#", (body, words) => expect(firstWords(body)).toBe(words));
