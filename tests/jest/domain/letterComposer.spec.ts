import { withComposedLetter, withStarter } from "@/src/domain/letters/composer";
import { withTyping } from "@/src/domain/letters/draftEdits";
import { followingList, namesNoLongerListed } from "@/src/domain/letters/following";
import { finishedLetter } from "@/src/domain/letters/starters";
import { TOYS } from "@/src/domain/toys";

const PIP = { id: "pip", nickname: "Pip", season: 2027 };
const NOVEMBER = new Date(2027, 10, 20);

const wish = (title, id = title) => ({ id, title, favourite: false, picturePath: null });
const toy = (id) => ({ ...wish(TOYS[id]), picturePath: `toy:${id}` });
const photo = (number) => ({ ...wish(`My wish ${number}`), picturePath: `p${number}.webp` });
const starred = (it) => ({ ...it, favourite: true });
const [ROBOT, UNICORN, BOOKS] = ["robot", "unicorn", "books"].map(toy);

const compose = (wishes, draft = { body: "" }, postbox = PIP, today = NOVEMBER) =>
  withComposedLetter(followingList(draft, postbox, wishes), postbox, wishes, today).draft;
const reads = (draft, wishes, postbox = PIP) =>
  finishedLetter(followingList(draft, postbox, wishes));
const edit = (draft, from, to) => withTyping(draft, draft.body.replace(from, to));

describe("the wording", () => {
  const hundred = Array.from({ length: 100 }, (_, at) => wish(`Toy ${at + 1}`));

  test.each([
    [[], "I would love a surprise this Christmas."],
    [[toy("bicycle"), BOOKS], "I would love a bicycle and some books."],
    [[{ ...ROBOT, title: "Big robot" }], "I would love “Big robot”."],
    [
      [BOOKS, starred(wish("LEGO set 42")), wish("Kite")],
      "My favourite wish is “LEGO set 42”. I would also love some books and “Kite”.",
    ],
    [[starred(ROBOT), starred(UNICORN)], "My favourite wishes are a robot and a unicorn."],
    [
      hundred,
      "I would love “Toy 1”, “Toy 2”, “Toy 3”, “Toy 4”, “Toy 5” and everything else on my list.",
    ],
    [
      hundred.map(starred),
      "My favourite wishes are “Toy 1”, “Toy 2”, “Toy 3”, “Toy 4”, “Toy 5” and everything else with a star.",
    ],
    [[photo(1), photo(3)], "I would love the things in my pictures."],
    [
      [photo(1), wish("Kite"), starred(photo(2)), photo(3)],
      "My favourite wish is the thing in my picture. I would also love “Kite” and the things in my other pictures.",
    ],
    [[ROBOT, { ...ROBOT, id: "another" }], "I would love a robot."],
    [[starred(ROBOT), { ...ROBOT, id: "another" }], "My favourite wish is a robot."],
    [[wish("$& ${x}")], "I would love “$& ${x}”."],
    [[wish("“Frozen” doll")], "I would love ‘“Frozen” doll’."],
    [[wish('A 20" bike')], 'I would love ‘A 20" bike’.'],
    [[wish('"Matilda"'), wish("‘Heidi’")], 'I would love "Matilda" and ‘Heidi’.'],
    [[wish("Rubik’s cube"), wish("Guess Who?")], "I would love “Rubik’s cube” and “Guess Who?”"],
    [[wish("אופניים")], "I would love “\u200e\u2068אופניים\u2069\u200e”."],
    [[wish("Yes. My Christmas wish is")], "I would love “Yes. My Christmas wish is”."],
  ])("list %#", (wishes, asking) => {
    expect(reads(compose(wishes, { body: "Hi" }), wishes)).toBe(`Hi\n\n${asking}`);
  });

  test.each(["", " \n", "Dear Santa,"])(
    "an empty letter, %j, is written whole and signed",
    (body) => {
      expect(compose([ROBOT], { body }).body).toMatch(
        /^Dear Santa,\n\n[^\n]+ I would love a robot\.\n\n[^\n]*hank you[^\n]+\n\n[A-Z][a-z ]+ Pip$/,
      );
    },
  );

  test("siblings and years differ, and one child's letter of one year does not", () => {
    const letters = [..."abcdefgh"].map((id) => compose([], undefined, { ...PIP, id }).body);
    const years = letters.map(
      (_, on) => compose([], undefined, { ...PIP, season: 2027 + on }).body,
    );
    expect([new Set(letters).size, new Set(years).size]).toEqual([8, 8]);
    expect(compose([], undefined, PIP, new Date(2027, 11, 24)).body).toBe(years[0]);
  });

  test("a letter written before the new season is started is that season's", () => {
    const next = { ...PIP, season: 2028 };
    const early = compose([], undefined, PIP, new Date(2028, 10, 20));
    expect(reads(early, [], next)).toBe(compose([], undefined, next).body);
  });
});

describe("among the child's own words", () => {
  test("only the wishes are added, above the sign-off, and the cursor is there", () => {
    const body = "Deer Santer,\n\nI can swim.\n\nLots of love, Pip xxx";
    const { draft, cursor } = withComposedLetter({ body }, PIP, [ROBOT], NOVEMBER);
    expect([draft.body.slice(0, cursor), draft.body.slice(cursor)]).toEqual([
      "Deer Santer,\n\nI can swim.\n\nI would love a robot.",
      "\n\nLots of love, Pip xxx",
    ]);
    expect(compose([ROBOT], draft)).toEqual(draft);
  });

  test("a starter goes above the app's ending, and is left out while it is unfinished", () => {
    const letter = compose([ROBOT]);
    const { draft } = withStarter(letter, "wish", "Pip");
    expect(draft.body).toBe(letter.body.replace("robot.", "robot.\n\nMy Christmas wish is "));
    expect(reads(draft, [ROBOT])).toBe(letter.body);
    expect(reads(edit(draft, "wish is ", "wish is \n\nSnow"), [ROBOT])).toContain(
      "wish is \n\nSnow",
    );
  });

  test("words that only look like the app's are never rewritten", () => {
    const { body } = compose([starred(ROBOT)]);
    expect(reads({ body }, [UNICORN])).toBe(body);
  });
});

describe("unedited sentences follow the list", () => {
  test.each([
    ["a new favourite", [starred(ROBOT), BOOKS], [BOOKS, starred(UNICORN)]],
    ["a first star", [ROBOT, BOOKS], [starred(ROBOT), BOOKS]],
    ["no star left", [starred(ROBOT), BOOKS], [ROBOT, BOOKS]],
    ["every wish starred", [starred(ROBOT), BOOKS], [starred(ROBOT), starred(BOOKS)]],
    ["a corrected title", [wish("Skooter", "one")], [wish("Scooter", "one")]],
    ["a named photo", [photo(1)], [{ ...photo(1), title: "Sledge" }]],
    ["a first wish", [], [ROBOT, UNICORN, BOOKS]],
    ["an emptied list", [starred(ROBOT)], []],
  ])("%s", (_, before, after) => {
    const { body } = compose(after);
    expect(reads(compose(before), after)).toBe(body);
    expect(compose(after, compose(before)).body).toBe(body);
  });

  test("and the nickname, unless the child has typed on into it", () => {
    const renamed = { ...PIP, nickname: "Pippa" };
    expect(reads(edit(compose([]), /$/, " xxx"), [], renamed)).toMatch(/ Pippa xxx$/);
    expect(reads(edit(compose([]), /$/, "kin"), [], renamed)).toMatch(/ Pipkin$/);
  });

  test("while the child types straight before one, key by key", () => {
    let draft = compose([ROBOT], { body: "Hi" });
    for (const key of "I would hug you. ") draft = edit(draft, /(?=I would love)/, key);
    expect(reads(draft, [BOOKS])).toBe("Hi\n\nI would hug you. I would love some books.");
  });

  test("when the words on both sides change at once", () => {
    const draft = edit(compose([ROBOT], { body: "Hi" }), /Hi([^]*)/, "Hello$1 Please!");
    expect(reads(draft, [BOOKS])).toBe("Hello\n\nI would love some books. Please!");
  });

  test("but a copy that the child made of one does not", () => {
    const copied = edit(compose([ROBOT], { body: "Hi" }), /$/, " Yes. I would love a robot. Bye");
    expect(reads(copied, [BOOKS])).toBe(
      "Hi\n\nI would love some books. Yes. I would love a robot. Bye",
    );
    const edited = edit(copied, "love", "like");
    expect(reads(edited, [BOOKS])).toBe(edited.body);
  });
});

describe("an edited sentence", () => {
  const list = [starred(ROBOT), BOOKS];
  const letter = compose(list, { body: "Hi" });
  const edited = edit(letter, "a robot", "a BIG robot");

  test("stays as it is, while its neighbour follows", () => {
    expect(reads(edited, list)).toBe(edited.body);
    expect(compose(list, edited).body).toBe(edited.body);
    expect(reads(edited, [starred(ROBOT), UNICORN])).toBe(
      "Hi\n\nMy favourite wish is a BIG robot. I would also love a unicorn.",
    );
  });

  test("stays deleted until the next tap", () => {
    const deleted = edit(letter, " I would also love some books.", "");
    expect(reads(deleted, list)).toBe(deleted.body);
    expect(compose(list, deleted).body).toBe(letter.body);
  });

  test.each([
    ["a BIG robot", list, []],
    ["a BIG robot", [BOOKS], ["Robot"]],
    ["two ROBOTS", [], ["Robot"]],
    ["a BIG robot", [{ ...UNICORN, id: ROBOT.id }], ["Robot"]],
    ["a BIG robot", [{ ...ROBOT, title: "Red robot" }], []],
    ["a BIG robot", [{ ...ROBOT, id: "picked again" }], []],
    ["a robotic cat", [BOOKS], []],
    ["snow", [BOOKS], []],
  ])("that says %j is checked against list %#", (words, wishes, gone) => {
    expect(namesNoLongerListed(edit(letter, "a robot", words), wishes)).toEqual(gone);
  });

  test("about a photo is untrue only when no photo is left", () => {
    const draft = edit(compose([photo(1)]), "the thing", "the red thing");
    expect(namesNoLongerListed(draft, [{ ...photo(1), title: "Sledge" }])).toEqual([]);
    expect(namesNoLongerListed(draft, [ROBOT])).toEqual(["picture"]);
  });
});
