/** A child who changes their mind, and what is sealed afterwards. */
import { screen } from "@testing-library/react-native";

import { webpOfSize } from "../fakes/imageManipulator";
import { phone } from "../fakes/phone";
import { filesIn, storedRecords } from "../family";
import { addToy, button, openLetter, pressAll, returnOn } from "./familySteps";
import { press, startWith, type, wait } from "./phoneScreens";

const ROBOT = { title: "Robot", picturePath: "toy:robot", favourite: true };

const letter = () => screen.getByLabelText("Your letter").props.value;

async function composeWith(wishes) {
  await startWith([{ nickname: "Pip", wishes }]);
  await openLetter();
  await press("Write it for me");
}

async function deleteRobot() {
  await press("Wishes", "tab");
  await pressAll("Move or delete Robot", "Delete", "Delete");
  await press("Letter", "tab");
}

test("a corrected title is corrected in the letter, and another tap adds nothing", async () => {
  await composeWith([{ title: "Skooter" }]);
  const corrected = letter().replace("Skooter", "Scooter");
  await press("Wishes", "tab");
  await press("Skooter");
  type("Title", "Scooter");
  await press("Save");
  await press("Letter", "tab");
  expect(letter()).toBe(corrected);
  await press("Write it for me");
  expect(letter()).toBe(corrected);
});

test("three toys, with a tap after each, make one sentence", async () => {
  await composeWith([]);
  const surprise = letter();
  for (const toy of ["Bicycle", "Robot", "Books"]) {
    await addToy(toy);
    await press("Letter", "tab");
    await press("Write it for me");
  }
  expect(letter()).toBe(
    surprise.replace("a surprise this Christmas", "a bicycle, a robot and some books"),
  );
});

test("a photo named from Review is named in the letter that is sealed", async () => {
  await composeWith([{ title: "My wish 1", picturePath: "a.webp" }]);
  await pressAll("Review", "Name the photos");
  type("Name for My wish 1", "Sledge");
  await pressAll("Save", "Seal");
  expect(storedRecords("letter:")[0].body).toContain("I would love “Sledge”.");
});

test("Review names a wish that an edited sentence still has, and seals those words as they are", async () => {
  await composeWith([ROBOT, { title: "Kite" }]);
  type("Your letter", letter().replace("a robot", "a BIG robot"));
  const edited = letter();
  await deleteRobot();
  await press("Review");
  expect(screen.getByText(/still mentions “Robot”, which is not on your list/)).toBeOnTheScreen();
  await press("Seal");
  expect(storedRecords("letter:")[0].body).toBe(edited);
});

test("the letter follows on after Unlock List, and into a new season", async () => {
  await composeWith([ROBOT]);
  await pressAll("Review", "Seal");
  await returnOn("2028-11-18T12:00");
  await pressAll("Parent", /^Pip, /, "Unlock List", "Back", "Lock", /^Pip, /);
  await deleteRobot();
  await pressAll("Review", "Start Christmas 2028", "Start 2028", "Back");
  await addToy("Unicorn");
  await press("Letter", "tab");
  await pressAll("Review", "Seal");
  expect(storedRecords("letter:").map(({ body }) => body.match(/robot|surprise|unicorn/g))).toEqual(
    [["robot"], ["unicorn"]],
  );
});

test("the sheet is signed once, and its foot says who sealed it", async () => {
  await composeWith([]);
  await pressAll("Review", "Seal");
  await returnOn("2027-11-21T12:00");
  await openLetter();
  expect(screen.getAllByText(/ Pip$/).map(({ props }) => props.children)).toEqual([
    storedRecords("letter:")[0].body,
    "Sealed by Pip",
  ]);
});

test("a long letter is drawn in rows", async () => {
  await startWith([{ nickname: "Pip", draft: "I have been good. ".repeat(550) }]);
  await openLetter();
  await press("Review");
  const lengths = screen
    .getAllByText(/^I have been good/)
    .map(({ props }) => props.children.length);
  expect(Math.max(...lengths)).toBeLessThanOrEqual(1_000);
  expect(button("Seal")).toBeEnabled();
});

test("the email says which wishes have a picture that stays behind", async () => {
  await startWith([
    {
      nickname: "Pip",
      sealed: true,
      wishes: [{ title: "My wish 1", picturePath: "a.webp" }, ROBOT],
    },
  ]);
  await pressAll("Parent", /^Pip, /, /^Sealed letter/, "Send Copy");
  expect(phone.composed[0].body).toMatch(
    /• My wish 1\n {2}\(This wish has a picture, which stays on the device\.\)\n• Robot ★$/,
  );
});

test("a letter keeps the photo of its day, and one that no letter has is deleted", async () => {
  async function choosePhoto() {
    await returnOn("2027-11-21T12:00");
    phone.photo = webpOfSize(400, 400);
    await pressAll("Parent", /^Pip, /, "Edit", "Choose a picture", "Save");
    return storedRecords("postboxes")[0][0].photoPath;
  }
  await startWith([{ nickname: "Pip", draft: "Hello" }]);
  await choosePhoto();
  const ofItsDay = await choosePhoto();
  await pressAll("Back", "Lock", /^Pip, /);
  await press("Letter", "tab");
  await pressAll("Review", "Seal");
  await choosePhoto();
  const todays = await choosePhoto();
  await wait(5_000);
  expect(filesIn("documents/pictures").filter((name) => !name.includes("thumb"))).toEqual(
    [ofItsDay, todays].sort(),
  );

  await press(/^Sealed letter/);
  const shown = screen.UNSAFE_root.findAll(({ props }) => props.recyclingKey);
  expect(shown.at(-1).props.recyclingKey).toBe(ofItsDay.replace(".webp", ".thumb.webp"));
});

test("a damaged record of the app's sentences costs none of the words", async () => {
  const appWords = {
    sentences: [{ part: "wishes", start: 2, end: 99 }],
    takenOver: { wishIds: [], names: [] },
  };
  await startWith([{ nickname: "Pip", draft: "Hello Santa", appWords }]);
  await openLetter();
  expect(letter()).toBe("Hello Santa");
});
