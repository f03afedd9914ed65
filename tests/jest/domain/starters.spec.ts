import { withStarter } from "@/src/domain/letters/composer";
import { finishedLetter } from "@/src/domain/letters/starters";

const WISH = "My Christmas wish is";
const MEMORY = "My happiest memory this year is";

/** The text after a chip, with a bar at the cursor. */
function afterChip(body, starter = "wish") {
  const { draft, cursor } = withStarter({ body }, starter, "Pip");
  return `${draft.body.slice(0, cursor)}|${draft.body.slice(cursor)}`;
}

test("the first starter brings the greeting, and the cursor follows it", () => {
  expect(afterChip(" \n")).toBe(`Dear Santa,\n\n${WISH} |`);
});

test.each([`Hi\n\n${WISH} |\n\n${MEMORY} snow`, `Hi\n\n${WISH} |\n\nLove from Pip`])(
  "a second tap goes back to the unfinished one: %j",
  (text) => expect(afterChip(text.replace("|", ""))).toBe(text),
);

test("a finished one can be used again", () => {
  expect(afterChip(`${WISH} a kite`)).toBe(`${WISH} a kite\n\n${WISH} |`);
});

test.each([
  ["I can swim.", "\n\n", "Lots of love, Pip xxx"],
  ["I can swim", "\n", "love pip"],
  ["I can swim.", " ", "Love from Pip"],
  ["I can swim", "\r\n\r\n", "FROM PIP"],
  ["I can swim", "\n\n", "Lots of love,\nPhilippa\n\nxoxo 🎄"],
  ["I can swim", "\n\n", "Pip xxx\n"],
  ["I can swim", "\n\n", "Bye bye, Pip"],
  [
    "I can swim",
    "\n\n",
    "Luv Pip\n\nP.S. We have moved house, and the new one has a very small chimney.",
  ],
])("a starter goes between %j%j and %j", (words, gap, ending) => {
  expect(afterChip(`Deer Santer,\n${words}${gap}${ending}`)).toBe(
    `Deer Santer,\n${words}\n\n${WISH} |\n\n${ending}`,
  );
});

test.each([
  "Hello, it's Pip",
  "Deer Santer,\n\nLovely weather here",
  "Deer Santer,\n\nI can play the pipes",
  "Deer Santer,\nI am Pip\nI can swim",
  "Deer Santer,\nFrom now on I will be good.\nI will tidy my room every day.",
  "Deer Santer,\n\nFrom my window I can see all the way across the town to the sea.",
])("%j has no ending", (words) => expect(afterChip(words)).toBe(`${words}\n\n${WISH} |`));

test("nothing is put between a starter and an answer that looks like an ending", () => {
  expect(afterChip(`Hi\n\n${WISH}\n\nLove for everyone`, "memory")).toBe(
    `Hi\n\n${MEMORY} |\n\n${WISH}\n\nLove for everyone`,
  );
});

test.each([
  [`Dear Santa,\n\nHello\n\n${WISH} `, "Dear Santa,\n\nHello"],
  [`Dear Santa,\n\n${MEMORY} \n\n${WISH} snow`, `Dear Santa,\n\n${WISH} snow`],
  [`Hello\r\n\r\n${WISH}\r\n\r\n`, "Hello"],
  [`Hello\n${WISH}\n${MEMORY}`, "Hello"],
  [`Hello\n\n${WISH}. `, "Hello"],
  [`I was good. ${WISH} \ufffc`, "I was good."],
])("an unfinished starter is left out: %j", (body, finished) => {
  expect(finishedLetter({ body })).toBe(finished);
});

test.each([
  `Please do not bring me:\nSocks\n\n${WISH}\n\nA puppy`,
  `${WISH} \n\n\n“Lego”`,
  `${MEMORY}.\n\nÉcosse`,
  `${WISH}\n\n🐶`,
  `${WISH}\n\nאופניים`,
  `${WISH}\n\nLove for everyone`,
  `${WISH} 🚲`,
  `${WISH}\nA bike`,
  `${WISH}\n\na bike`,
  `${WISH}:\n\n- Lego`,
  `${MEMORY}\n\n${WISH}n't big`,
  `Guess what ${WISH}`,
  "Dear Santa",
])("the child's own words all stay: %j", (body) => expect(finishedLetter({ body })).toBe(body));

test.each(["", " \u200b\n", "Dear Santa,", `Dear Santa,\n\n${MEMORY} \n\n${WISH} `])(
  "the greeting and starters alone make an empty letter: %j",
  (body) => expect(finishedLetter({ body })).toBe(""),
);
