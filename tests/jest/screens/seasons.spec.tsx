/** A family that was set up in 2027, as it comes back in later years. */
import { act, screen } from "@testing-library/react-native";

import { isParentModeOpen } from "@/src/store/parentGate";

import { failAfter, phone, setAppState } from "../fakes/phone";
import { family, storedRecords, toasts } from "../family";
import { addToy, button, openCalendar, pressAll, returnOn, write } from "./familySteps";
import { press, startApp, type, wait } from "./phoneScreens";

const PIP = { nickname: "Pip", draft: "Last year's words", wishes: [{ title: "Bike" }] };
const SEALED_PIP = { ...PIP, sealed: true };

test("a child who was still Writing seals under this year's Christmas, from Review", async () => {
  await returnOn("2028-11-18T12:00", [PIP]);
  await write("Pip", "This year's words");
  await press("Review");
  expect(button("Seal")).toBeDisabled();
  await pressAll("Start Christmas 2028", "Start 2028", "Seal");
  expect(storedRecords("letter:")).toMatchObject([{ season: 2028, body: "This year's words" }]);
});

test("the draft under Review is kept whenever it was written, and a sibling's loss is named", async () => {
  await returnOn("2028-11-18T12:00", [PIP, { ...PIP, nickname: "Juno" }]);
  await press("Pip, Writing");
  await press("Letter", "tab");
  phone.unlockAnswers = ["user_cancel"];
  await pressAll("Review", "Start Christmas 2028");
  // A child alone cannot answer that question.
  expect(button("Start 2028")).toBeNull();
  await press("Start Christmas 2028");
  expect(screen.getByText(/What Juno wrote but did not seal/)).toBeOnTheScreen();
  await press("Start 2028");
  expect(storedRecords("draft:")).toMatchObject([{ season: 2028, body: PIP.draft }]);
});

test("the picker offers the coming Christmas, through the prompt, and opens no Parent Mode", async () => {
  await returnOn("2028-11-18T12:00", [SEALED_PIP]);
  phone.unlockAnswers = ["user_cancel"];
  await press("Start Christmas 2028");
  expect(button("Start fresh lists")).toBeNull();
  expect(button("Pip, Sealed")).toBeOnTheScreen();
  await pressAll("Start Christmas 2028", "Start 2028");
  expect(button("Pip, Writing")).toBeOnTheScreen();
  expect([button(/^Start Christmas/), phone.prompts, isParentModeOpen()]).toEqual([null, 2, false]);
  expect(toasts).toEqual(["Christmas 2028 has started"]);
});

test("the offer appears at the midnight that ends Christmas Day", async () => {
  await returnOn("2027-12-25T23:58", [SEALED_PIP]);
  expect(button(/^Start Christmas/)).toBeNull();
  await wait(2 * 60_000);
  expect(button("Start Christmas 2028")).toBeOnTheScreen();
  expect(family().settings.currentSeason).toBe(2027);
});

test("this year's words are kept when the parent starts the season afterwards", async () => {
  await returnOn("2028-11-18T12:00", [PIP]);
  await write("Pip", "This year's words");
  await pressAll("Back", "Parent", "Start Next Christmas");
  expect(screen.queryByText(/did not seal/)).toBeNull();
  await press("Start 2028");
  expect(storedRecords("draft:")).toMatchObject([{ season: 2028, body: "This year's words" }]);
});

test("years in which the app was not opened are skipped", async () => {
  await returnOn("2030-11-18T12:00", [SEALED_PIP]);
  await pressAll("Parent", "Start Next Christmas", "Start 2030");
  expect(storedRecords("settings")).toMatchObject([{ currentSeason: 2030 }]);
});

test("an early start is warned of, keeps this December's reminders, and has a way back", async () => {
  await returnOn("2027-12-05T12:00", [SEALED_PIP, { nickname: "Juno" }]);
  await pressAll("Parent", "Reminders");
  await press("Daily", "radio");
  await pressAll("Back", "Start Next Christmas");
  expect(screen.getByText(/^Christmas 2027 is not over yet/)).toBeOnTheScreen();
  await press("Start 2028");
  expect([...phone.scheduled.values()].map(({ date }) => date.getFullYear())).toEqual(
    Array(20).fill(2027),
  );

  await press("Back to Christmas 2027");
  expect(button(/^Back to Christmas/)).toBeNull();
  expect(storedRecords("postboxes")[0]).toMatchObject([
    { season: 2027, status: "sealed" },
    { season: 2027, status: "writing" },
  ]);
  expect(storedRecords("draft:")).toMatchObject([{ season: 2027, body: PIP.draft }]);
});

test("a door opened last year is readable until December, and then waits for its day", async () => {
  await returnOn("2027-12-05T12:00", [SEALED_PIP]);
  await openCalendar();
  await pressAll("Door 5", "Close");

  await returnOn("2028-11-30T23:58");
  await openCalendar();
  await pressAll("Door 5", "Close");
  await wait(2 * 60_000);
  await press("Door 5");
  expect([toasts, button("Close")]).toEqual([["Opens on 5 December"], null]);
});

test("a family that sets up on 28 December finds the doors shut until the next one", async () => {
  jest.setSystemTime(new Date("2027-12-28T12:00"));
  await startApp();
  await press("Check Parent Mode");
  type("Nickname", "Pip");
  await press("Save");
  await write("Pip", "An early letter");
  await pressAll("Review", "Seal");

  await returnOn("2027-12-28T13:00");
  await openCalendar();
  await press("Door 12");
  expect([toasts, storedRecords("doors:")]).toEqual([["Opens on 12 December"], []]);

  await returnOn("2028-12-12T12:00");
  await openCalendar();
  await press("Door 12");
  expect(storedRecords("doors:")).toMatchObject([{ season: 2028, openedDoors: [12] }]);
});

test.each([
  ["Start 2028", ["Bike", "Kite", "Drum"]],
  ["Start fresh lists", ["Kite"]],
])("%s leaves %j", async (choice, titles) => {
  const wishes = [{ title: "Bike" }, { title: "Kite" }, { title: "Drum" }];
  await returnOn("2028-11-18T12:00", [{ ...SEALED_PIP, wishes }]);
  // The kite has changed since the seal, so no letter holds it as it is.
  const key = [...phone.storage.keys()].find((it) => it.includes("wishes:"));
  phone.storage.set(key, phone.storage.get(key).replace('"Kite","note":""', '"Kite","note":"Red"'));
  await pressAll("Start Christmas 2028", choice);
  expect(storedRecords("wishes:")[0]).toMatchObject(
    titles.map((title, order) => ({ title, order })),
  );
  expect(storedRecords("letter:")[0].wishSnapshot).toMatchObject(wishes);
});

test("words that a sealed letter holds are no loss, after Unlock List too", async () => {
  await returnOn("2027-12-05T12:00", [
    SEALED_PIP,
    { nickname: "Juno", draft: "Dear Santa,\n\nMy Christmas wish is " },
  ]);
  await pressAll("Parent", /^Pip, /, "Unlock List", "Back", "Start Next Christmas");
  expect(button("Start 2028")).toBeOnTheScreen();
  expect(screen.queryByText(/did not seal/)).toBeNull();
});

test("the dashboard says that refused reminders are off, straight after a launch too", async () => {
  await returnOn("2027-12-05T12:00", [PIP]);
  phone.allowsNotifications = false;
  await pressAll("Parent", "Reminders");
  await press("Daily", "radio");
  await returnOn("2027-12-05T13:00");
  await press("Parent");
  expect(screen.getByText(/^Off: notifications are switched off/)).toBeOnTheScreen();
  expect(screen.queryByText("Every day at 18:00")).toBeNull();
});

test("on a full disk, no screen says Sealed and no season is announced", async () => {
  await returnOn("2028-11-18T12:00", [PIP]);
  await write("Pip", "This year's words");
  await press("Review");
  await act(async () => failAfter(0, "full"));
  await pressAll("Start Christmas 2028", "Start 2028", "Seal");
  expect(screen.queryByText(/^Sealed/)).toBeNull();
  await press("Back");
  expect(screen.queryByText(/^Sealed/)).toBeNull();
  await press("Back");
  expect(button("Pip, Not saved yet")).toBeOnTheScreen();
  expect(toasts).toEqual([]);

  phone.fault = null;
  await press("Try again");
  expect(button("Pip, Sealed")).toBeOnTheScreen();
  expect(storedRecords("letter:")).toMatchObject([{ season: 2028 }]);
});

test("the question leads with fresh lists, and says where last year's wishes stay", async () => {
  await returnOn("2028-11-18T12:00", [SEALED_PIP]);
  await press("Start Christmas 2028");
  expect(screen.getByText(/last year's wishes stay in their letters/)).toBeOnTheScreen();
  const [fresh, ...others] = screen.getAllByRole("button", {
    name: /^(Start (fresh lists|2028)|Cancel)$/,
  });
  expect(fresh).toHaveAccessibleName("Start fresh lists");
  expect(fresh).toHaveStyle({ backgroundColor: "#2C3E50" });
  expect(others).toHaveLength(2);
  for (const other of others) expect(other).toHaveStyle({ backgroundColor: "#FFFFFF" });
});

test("a question that a parent left open is not a child's to answer", async () => {
  await returnOn("2028-11-18T12:00", [SEALED_PIP]);
  await press("Start Christmas 2028");
  await act(async () => setAppState("background", "active"));
  await wait();
  expect(button("Start fresh lists")).toBeNull();

  await press("Start Christmas 2028");
  await wait(5 * 60_000);
  phone.unlockAnswers = ["user_cancel"];
  await press("Start fresh lists");
  expect(family().settings.currentSeason).toBe(2027);
});

test.each(["2028-11-18T12:00", "2027-11-01T12:00"])(
  "a toy picked again since the seal, on %s, stays on a fresh list",
  async (date) => {
    const wishes = [{ title: "Books", picturePath: "toy:books" }];
    await returnOn(date, [{ ...SEALED_PIP, wishes }]);
    const [sealed] = storedRecords("wishes:")[0];
    await pressAll("Parent", /^Pip, /, "Unlock List", "Back", "Lock", /^Pip, /);
    await addToy("Books");
    await returnOn("2028-11-19T12:00");
    await pressAll("Start Christmas 2028", "Start fresh lists");
    expect(storedRecords("wishes:")[0]).toMatchObject([
      { title: "Books", id: expect.not.stringContaining(sealed.id) },
    ]);
  },
);

test.each(["Wishes", "Letter", "Countdown", "Calendar"])(
  "a sealed child's %s tab offers the next Christmas",
  async (tab) => {
    await returnOn("2028-11-18T12:00", [SEALED_PIP]);
    await press("Pip, Sealed");
    await press(tab, "tab");
    await pressAll("Start Christmas 2028", "Start fresh lists");
    await press("Letter", "tab");
    expect(screen.getByLabelText("Your letter")).toHaveDisplayValue("");
    expect(phone.prompts).toBe(1);
  },
);

test("last year's doors are shut in the next December, before its season is started", async () => {
  const openDoors = () => screen.queryAllByHintText("Opened").length;
  await returnOn("2027-12-24T12:00", [SEALED_PIP]);
  await openCalendar();
  await pressAll("Door 3", "Close", "Door 10", "Close");
  expect(openDoors()).toBe(2);
  await returnOn("2028-12-10T12:00");
  await openCalendar();
  expect(openDoors()).toBe(0);
  await pressAll("Door 10", "Close");
  await returnOn("2028-12-11T12:00");
  await openCalendar();
  expect(openDoors()).toBe(1);
});

test.each([
  [SEALED_PIP, ""],
  [PIP, PIP.draft],
])(
  "of a draft that a new season could not read, only unsealed words are kept (%#)",
  async (child, kept) => {
    await returnOn("2028-11-18T12:00", [child]);
    phone.unreadableKeys.add(`santa:draft:${family().postboxes[0].id}`);
    await pressAll("Start Christmas 2028", "Start 2028");
    phone.unreadableKeys.clear();
    await returnOn("2028-11-19T12:00");
    await press("Pip, Writing");
    await press("Letter", "tab");
    expect(screen.getByLabelText("Your letter")).toHaveDisplayValue(kept);
  },
);

test.each([
  ["2027-12-19T17:00", "Weekly", undefined],
  ["2027-12-19T18:30", "Weekly", "Sunday"],
  ["2027-12-20T12:00", "Weekly", "Sunday"],
  ["2027-12-20T12:00", "Daily", undefined],
  ["2027-12-25T12:00", "Daily", "evening"],
  ["2027-12-26T12:00", "Weekly", undefined],
])("on %s, %s says that no %s is left", async (date, mode, what) => {
  await returnOn(date, [PIP]);
  await pressAll("Parent", "Reminders");
  await press(mode, "radio");
  expect(screen.queryByText(/^No \w+ is left .*this year/)?.props.children.split(" ")[1]).toBe(
    what,
  );
});
