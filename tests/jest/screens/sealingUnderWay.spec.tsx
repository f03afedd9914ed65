/** The letter and the seal while something else is unfinished. */
import { screen } from "@testing-library/react-native";

import { sealLetter } from "@/src/store/actions/letterActions";
import * as pictures from "@/src/store/pictures/pictureActions";

import { webpOfSize } from "../fakes/imageManipulator";
import { failAfter, phone } from "../fakes/phone";
import { family, storedRecords, toasts } from "../family";
import { press, startWith, type, wait } from "./phoneScreens";

const PIP = { nickname: "Pip", draft: "Dear Santa", wishes: [{ title: "Kite" }] };

afterEach(() => jest.restoreAllMocks());

/** Resolves to a way to let the photos through. */
async function pickThreeSlowPhotos() {
  const { keepPhoto } = pictures;
  let release;
  const slow = new Promise((resolve) => (release = resolve));
  jest
    .spyOn(pictures, "keepPhoto")
    .mockImplementation((...job) => slow.then(() => keepPhoto(...job)));
  await startWith([PIP]);
  await press(/^Pip, /);
  phone.photo = [1, 2, 3].map((side) => webpOfSize(side, side));
  await press("Start with a picture");
  await wait(1_000);
  return () => {
    release();
    return wait();
  };
}

test("Seal waits for photos that are still being added", async () => {
  const finishPhotos = await pickThreeSlowPhotos();
  await press("Letter", "tab");
  await press("Review");
  expect(screen.getByText("1 of 3")).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Seal" })).toBeDisabled();
  await expect(sealLetter(family().postboxes[0].id)).rejects.toThrow(/still being added/);
  await finishPhotos();
  await press("Seal");
  expect(storedRecords("letter:")[0].wishSnapshot).toHaveLength(4);
});

test("deleting the postbox stops them without a word", async () => {
  const finishPhotos = await pickThreeSlowPhotos();
  for (const name of ["Back", "Parent", /^Pip, /, "Delete Postbox"]) await press(name);
  type("Nickname", "Pip");
  await press("Delete Postbox");
  await finishPhotos();
  expect([toasts, phone.files.size]).toEqual([["Postbox deleted"], 0]);
});

test("a second seal that waits for the disk shows the new words and wishes, with no wax", async () => {
  await startWith([{ ...PIP, sealed: true }]);
  for (const name of ["Parent", /^Pip, /, "Unlock List", "Back", "Lock", /^Pip, /, "Add a wish"])
    await press(name);
  type("Title", "Drum");
  await press("Save");
  await press("Letter", "tab");
  type("Your letter", "New words");
  await press("Review");
  failAfter(0, "full");
  await press("Seal");
  await press("Back");
  expect(screen.getByText("New words")).toBeOnTheScreen();
  expect(screen.queryByText(/^Sealed/)).toBeNull();
  await press("Wishes", "tab");
  expect(screen.getByText("Drum")).toBeOnTheScreen();
});

test("an autosave leaves dictation's placeholder in the field, and out of the draft", async () => {
  await startWith([PIP]);
  await press(/^Pip, /);
  await press("Letter", "tab");
  type("Your letter", "Hello \ufffc");
  await wait(2_000);
  expect(storedRecords("draft:")).toMatchObject([{ body: "Hello " }]);
  expect(screen.getByLabelText("Your letter")).toHaveDisplayValue("Hello \ufffc");
});

test("a stored link that today's rules would refuse holds up no edit", async () => {
  const link = "https://shop.example/go?u=a,https://b.example/x";
  await startWith([{ ...PIP, wishes: [{ title: "Kite", link }] }]);
  await press(/^Pip, /);
  await press("Kite");
  type("Note", "Red");
  await press("Save");
  expect(storedRecords("wishes:")[0]).toMatchObject([{ note: "Red", link }]);
});
