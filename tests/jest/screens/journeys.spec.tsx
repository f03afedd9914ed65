/** The whole app through its phone services. */
import { act, screen } from "@testing-library/react-native";
import { BackHandler } from "react-native";

import * as cards from "@/src/features/wishes/components/WishCard";

import { manyWishes } from "../../support/storedFamily";
import { webpOfSize } from "../fakes/imageManipulator";
import { isAndroid, phone, setAppState } from "../fakes/phone";
import { filesIn, storedRecords } from "../family";
import { press, startApp, startWith, type, wait } from "./phoneScreens";

const PIP = {
  nickname: "Pip",
  draft: "Dear Santa",
  wishes: [{ title: "Bike", link: "https://shop.example/bike" }],
};

async function openLetterAsParent() {
  await startWith([{ ...PIP, sealed: true }]);
  await press("Parent");
  await press(/^Pip, /);
  await press(/^Sealed letter, /);
}

test("a family sets up, adds a photo wish, writes, seals, and finds it all after a relaunch", async () => {
  await startApp();
  await press("Check Parent Mode");
  type("Nickname", "Pip");
  await press("Save");
  await press("Pip, Writing");
  await press("Add a wish");
  type("Title", "Red bike");
  phone.photo = webpOfSize(4000, 3000);
  await press("Choose a picture");
  await press("Save");
  await press("Letter", "tab");
  type("Your letter", "Dear Santa, hello");
  await press("Review");

  phone.unlockAnswers = ["user_cancel"];
  await press("Seal");
  expect(storedRecords("letter:")).toEqual([]);
  await press("Seal");
  await wait(2_500);
  expect(phone.haptics).toBe(0);
  await press("Press the seal");
  expect(screen.getByText("Sealed!")).toBeOnTheScreen();
  await wait(2_000);
  expect(screen.getByText("35 sleeps")).toBeOnTheScreen();
  expect([phone.haptics, phone.composed]).toEqual([1, []]);

  screen.unmount();
  await startApp();
  await press("Parent");
  await press(/^Pip, Sealed/);
  await press(/^Sealed letter, /);
  expect(screen.getByText("Dear Santa, hello")).toBeOnTheScreen();
  expect(screen.getByLabelText("Red bike").props).toMatchObject({
    source: `${phone.container}documents/pictures/${filesIn("documents/")[0]}`,
    cachePolicy: "memory",
  });
});

async function startSealing() {
  await startWith([PIP]);
  await press(/^Pip, /);
  await press("Letter", "tab");
  await press("Review");
  await press("Seal");
}

function watchSystemBack() {
  const handlers = [];
  jest.spyOn(BackHandler, "addEventListener").mockImplementation((_event, handler) => {
    handlers.push(handler);
    return { remove: () => handlers.splice(handlers.indexOf(handler), 1) };
  });
  return () => act(async () => handlers.at(-1)());
}

test("untouched, the wax stamps itself once, and Countdown comes within 15 seconds", async () => {
  await startSealing();
  for (let step = 0; step < 29; step += 1) await wait(500);
  expect(screen.getByText("35 sleeps")).toBeOnTheScreen();
  expect(phone.haptics).toBe(1);
});

test("going back from the ceremony shows the kept letter, with nothing to select", async () => {
  const pressBack = watchSystemBack();
  await startSealing();
  await pressBack();
  await wait(15_000);
  expect(screen.getByText("Sealed by Pip")).toBeOnTheScreen();
  expect(screen.getByText("on 20 November 2027")).toBeOnTheScreen();
  expect(screen.UNSAFE_queryAllByProps({ selectable: true })).toEqual([]);
});

test("setup is blocked until a passcode is set in Settings", async () => {
  phone.hasPasscode = false;
  await startApp();
  expect(screen.getByRole("button", { name: "Check Parent Mode" })).toBeDisabled();
  phone.hasPasscode = true;
  setAppState("background", "active");
  await wait();
  expect(screen.getByRole("button", { name: "Check Parent Mode" })).toBeEnabled();
});

test("check 8: Send Copy with no mail account says so and logs failed", async () => {
  phone.hasMail = false;
  await openLetterAsParent();
  await press("Send Copy");
  expect(screen.getByText("Set up a mail account in Settings to send a copy.")).toBeOnTheScreen();
  expect(storedRecords("letter:")).toMatchObject([{ emailLog: [{ result: "failed" }] }]);
});

test("check 9: the composer gets no recipient, plain text and no attachments", async () => {
  await openLetterAsParent();
  await press("Send Copy");
  const subject = "Pip's letter to Santa, Christmas 2027";
  const body = `${subject}\n\nDear Santa\n\nWish list\n• Bike\n  https://shop.example/bike`;
  expect(phone.composed).toEqual([{ recipients: [], subject, body, isHtml: false }]);
  expect(screen.queryByText("This part is for grown-ups") !== null).toBe(isAndroid);
});

test("check 10: a link opens from Parent Mode only", async () => {
  await startWith([PIP]);
  await press(/^Pip, /);
  await press("Link for a grown-up", "img");
  expect(phone.openedPages).toEqual([]);
  await press("Back");
  await press("Parent");
  await press(/^Pip, /);
  await press("Open shop.example", "link");
  expect(phone.openedPages).toEqual(["https://shop.example/bike"]);
});

test("check 12: Delete All Data returns to Welcome with no records or reminders", async () => {
  await startWith([{ ...PIP, sealed: true }]);
  await press("Parent");
  await press("Reminders");
  await press("Daily", "radio");
  expect(phone.scheduled.size).toBe(24);
  await press("Back");
  await press("Delete All Data");
  await press("Delete everything");
  expect(screen.getByRole("button", { name: "Check Parent Mode" })).toBeOnTheScreen();
  expect([phone.storage.size, phone.scheduled.size]).toEqual([0, 0]);
});

test("a letter whose read fails cannot be typed over, and shows once it reads again", async () => {
  await startWith([PIP]);
  phone.unreadableKeys.add([...phone.storage.keys()].find((key) => key.includes("draft:")));
  await press(/^Pip, /);
  await press("Letter", "tab");
  expect(screen.getByText(/^Your letter could not be read/)).toBeOnTheScreen();
  expect(screen.queryByLabelText("Your letter")).toBeNull();
  await press("Back");
  await press(/^Pip, /);
  phone.unreadableKeys.clear();
  await press("Letter", "tab");
  expect(screen.getByLabelText("Your letter")).toHaveDisplayValue("Dear Santa");
});

test("the system's back button asks before it drops a change", async () => {
  const pressBack = watchSystemBack();
  await startWith([PIP]);
  await press(/^Pip, /);
  await press("Bike");
  type("Note", "Red");
  await pressBack();
  await press("Keep editing");
  expect(screen.getByLabelText("Note")).toHaveDisplayValue("Red");
});

test("a star in a list of 100 draws only its own card again", async () => {
  const drawCard = jest.spyOn(cards, "WishCard");
  await startWith([{ nickname: "Pip", wishes: manyWishes(100) }]);
  await press(/^Pip, /);
  await wait(1_000);
  drawCard.mockClear();
  await press("Favourite: Wish 2", "checkbox");
  expect(drawCard.mock.calls.map(([{ wish }]) => wish.title)).toEqual(["Wish 2"]);
});

test("data from a newer version gets a message, and no way in", async () => {
  phone.storage.set("santa:schemaVersion", "2");
  await startApp();
  await wait(5_000);
  expect(screen.getByText("Please update the app")).toBeOnTheScreen();
  expect([screen.queryAllByRole("button"), phone.operations]).toEqual([[], 0]);
});
