import toys from "@/assets/art/toys.json";
import { TOY_IDS, toyPhrase } from "@/src/domain/toys";
import { automaticTitle, isUnnamedPhoto, typedTitleOf } from "@/src/domain/wishTitles";

const wish = (title, picturePath = "a.webp") => ({ title, picturePath });

test.each([
  [wish("My wish 3"), true, ""],
  [wish("My wish 3", null), false, ""],
  [wish("My wish list"), false, "My wish list"],
  [wish("Robot", "toy:robot"), false, ""],
  [wish("Robot", "toy:unicorn"), false, "Robot"],
  [wish("Robot"), false, "Robot"],
  [{ ...wish("Robot", "toy:robot"), isTitleTyped: true }, false, "Robot"],
  [{ ...wish("My wish 3"), isTitleTyped: true }, false, "My wish 3"],
  [{ ...wish("My wish 3"), isTitleTyped: false }, true, ""],
])("%j: unnamed photo %s, typed %j", (saved, isUnnamed, typed) => {
  expect([isUnnamedPhoto(saved), typedTitleOf(saved)]).toEqual([isUnnamed, typed]);
});

test("a new number is one that no wish has", () => {
  const wishes = [wish("My wish 4"), wish("My wish 5"), wish("Kite")];
  expect(automaticTitle("b.webp", wishes)).toBe("My wish 6");
  expect(automaticTitle("b.webp", wishes, wishes[2])).toBe("My wish 3");
});

test("a wish keeps its number through another photo, and loses it with its picture", () => {
  const own = wish("My wish 7");
  const titles = ["b.webp", "toy:robot", null].map((path) => automaticTitle(path, [own], own));
  expect(titles).toEqual(["My wish 7", "Robot", ""]);
});

test("each of the 20 toys has a drawing, and the article that its name takes", () => {
  expect([TOY_IDS.length, Object.keys(toys)]).toEqual([20, TOY_IDS]);
  for (const phrase of TOY_IDS.map(toyPhrase))
    expect(phrase).toMatch(/^(a [^aeio][a-z' ]*[^s]|some [a-z ]*s)$/);
});
