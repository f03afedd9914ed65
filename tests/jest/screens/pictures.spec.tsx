/** What a phone does differently around the picker and the camera. */
import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { Linking } from "react-native";

import { App } from "@/App";

import { webpOfSize } from "../fakes/imageManipulator";
import { isAndroid, phone, setAppState } from "../fakes/phone";
import { filesIn, storedRecords } from "../family";
import { press, startApp, startWith, type, wait } from "./phoneScreens";

const PIP = { nickname: "Pip", wishes: [{ title: "Bike" }] };
const LOST = /^The app closed before your picture arrived/;

const newWish = () => storedRecords("wishes:")[0][1];
const filesOf = (picture) => [picture.replace(".webp", ".thumb.webp"), picture];

async function openList() {
  await startWith([PIP]);
  await press(/^Pip, /);
}

async function pick(button, photo) {
  phone.photo = photo;
  await press(button);
}

const NEVER = new Promise(() => undefined);

const RESTARTS = {
  process: async () => {
    screen.unmount();
    phone.isPickerOpen = false;
    await startApp();
  },
  // JavaScript and the native modules live on, and only the screens are made anew.
  activity: async () => {
    screen.unmount();
    render(<App />);
    await wait();
    await act(async () => setAppState("active"));
    await wait();
  },
};

const restarts = isAndroid ? ["process", "activity"] : ["process"];

test("a refused camera is explained and offers the toys; Settings needs a parent", async () => {
  phone.allowsCamera = false;
  await openList();
  await press("Start with the camera");
  expect(screen.getByText(/^The camera is switched off/)).toBeOnTheScreen();
  phone.unlockAnswers = ["user_cancel"];
  await press("Open Settings");
  expect(Linking.openSettings).not.toHaveBeenCalled();
  await press("Open Settings");
  expect([Linking.openSettings.mock.calls.length, phone.prompts]).toEqual([1, 3]);
  await press("Robot", "radio");
  await press("Save");
  expect(newWish()).toMatchObject({ title: "Robot", picturePath: "toy:robot" });
});

test.each(restarts)(
  "a restart of the %s behind the picker keeps the wish, says so, and the next pick works",
  async (restart) => {
    await openList();
    await press("Add a wish");
    type("Title", "Half typed");
    await pick("Choose a picture", webpOfSize(10, 10));
    const first = filesIn("documents/");
    await pick("Choose a picture", NEVER);

    await RESTARTS[restart]();
    await wait(5_000);
    expect(screen.getByText(LOST)).toBeOnTheScreen();
    expect(filesIn("")).toEqual(first);
    await pick("Choose a picture", webpOfSize(20, 20));
    await press("Save");
    expect(newWish().title).toBe("Half typed");
    expect(first).not.toContain(newWish().picturePath);
    expect(filesIn("")).toEqual(filesOf(newWish().picturePath));
    expect(storedRecords("interrupted")).toEqual([]);
  },
);

test("a wish interrupted in format 1 opens, with the photo if Android still has it", async () => {
  await startWith([PIP]);
  screen.unmount();
  const [[{ id: postboxId }]] = storedRecords("postboxes");
  const fields = {
    title: "Robot",
    note: "Red",
    favourite: true,
    link: "",
    picturePath: "toy:robot",
  };
  phone.storage.set("santa:interruptedWish", JSON.stringify({ postboxId, wishId: null, fields }));
  phone.pendingPhoto = webpOfSize(20, 20);
  await startApp();
  await press("Save");
  expect(newWish()).toMatchObject({ title: isAndroid ? "My wish 2" : "Robot", note: "Red" });
  expect(filesIn("")).toHaveLength(isAndroid ? 2 : 0);
});

async function interruptPostboxForm() {
  await startWith([PIP]);
  await press("Parent");
  await press("Create Postbox");
  type("Nickname", "Juno");
  await pick("Choose a picture", webpOfSize(10, 10));
  await pick("Choose a picture", NEVER);
  phone.unlockAnswers = ["user_cancel"];
}

test.each(restarts)(
  "a restart of the %s keeps the postbox form, behind the lock",
  async (restart) => {
    await interruptPostboxForm();
    await RESTARTS[restart]();
    await wait(5_000);
    expect(screen.queryByLabelText("Nickname", { includeHiddenElements: true })).toBeNull();
    await press("Open Parent Mode");
    expect(screen.getByText(LOST)).toBeOnTheScreen();
    await press("Save");
    const [[, { nickname, photoPath }]] = storedRecords("postboxes");
    expect([nickname, filesIn("")]).toEqual(["Juno", filesOf(photoPath)]);
    expect(storedRecords("interrupted")).toEqual([]);
  },
);

test("a postbox form that no parent unlocks is offered only once", async () => {
  await interruptPostboxForm();
  await RESTARTS.process();
  await RESTARTS.process();
  await wait(5_000);
  expect(screen.getByRole("button", { name: /^Pip, / })).toBeOnTheScreen();
  expect(filesIn("")).toEqual([]);
});

test("the original stays in the cache while the editor is open, and not after it or a kill", async () => {
  await openList();
  await pick("Start with a picture", webpOfSize(4000, 3000));
  await press("Turn and trim");
  await press("Turn");
  await press("Done");
  await wait(5_000);
  expect(filesIn("cache/")).toHaveLength(1);
  await press("Save");
  await wait(1_000);
  expect([filesIn(""), phone.liveImageRefs.size]).toEqual([filesOf(newWish().picturePath), 0]);

  await pick("Start with a picture", webpOfSize(4000, 3000));
  const killed = new Map(phone.files);
  screen.unmount();
  await wait();
  phone.files = killed;
  await startApp();
  await wait(5_000);
  expect(filesIn("")).toEqual(filesOf(newWish().picturePath));
});

test("a shop's share text pasted over an automatic title fills the title and the link", async () => {
  await openList();
  await pick("Start with a picture", webpOfSize(10, 10));
  expect(screen.getByLabelText("Title")).toHaveDisplayValue("My wish 2");
  fireEvent(screen.getByLabelText("Title"), "focus");
  expect(screen.getByLabelText("Title")).toHaveDisplayValue("");
  type("Title", "Red kite https://shop.example/kite");
  expect(screen.getByLabelText("Title")).toHaveDisplayValue("Red kite");
  expect(screen.getByLabelText("Link")).toHaveDisplayValue("https://shop.example/kite");
});

describe("words typed while several slow photos arrive", () => {
  const PHOTO = webpOfSize(40, 30);
  const BAD = Buffer.from("Dear Santa");
  const TYPED = { title: "Kite", note: "Red", isTitleTyped: true };
  const added = () => storedRecords("wishes:")[0].slice(1);

  async function typeUntilTheyArrive(photos, link = "") {
    let arrive;
    await openList();
    await pick("Start with a picture", new Promise((resolve) => (arrive = resolve)));
    for (const [field, text] of Object.entries({ Title: "Kite", Note: "Red", Link: link }))
      type(field, text);
    arrive(photos);
    await wait();
    await wait();
  }

  test("go to the first wish that is made", async () => {
    await typeUntilTheyArrive([BAD, PHOTO, PHOTO]);
    expect(added()).toMatchObject([
      { ...TYPED, picturePath: expect.any(String) },
      { title: "My wish 3", note: "", isTitleTyped: false },
    ]);
    expect(storedRecords("interrupted")).toEqual([]);
  });

  test("are kept if no photo can be read", async () => {
    await typeUntilTheyArrive([BAD, BAD]);
    expect(added()).toMatchObject([{ ...TYPED, picturePath: null }]);
  });

  test("are put right first if they must be, and the photos wait", async () => {
    await typeUntilTheyArrive([PHOTO, PHOTO], "ftp://shop.example");
    expect(screen.getByText(/^Only website links/)).toBeOnTheScreen();
    expect(added()).toEqual([]);
    type("Link", "https://shop.example/kite");
    await press("Save");
    expect(added()).toMatchObject([
      { ...TYPED, link: "https://shop.example/kite" },
      { link: null },
    ]);
    expect(filesIn("cache/")).toEqual([]);
  });
});
