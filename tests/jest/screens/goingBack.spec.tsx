/** On 4 December 2027 a parent starts 2028 by mistake. */
import { screen } from "@testing-library/react-native";

import { phone } from "../fakes/phone";
import { family, storedRecords, toasts } from "../family";
import { addToy, button, openCalendar, openLetter, pressAll, returnOn, write } from "./familySteps";
import { press, wait } from "./phoneScreens";

const DAY = "2027-12-04T12:00";
const BACK = "Back to Christmas 2027";
const PIP = { nickname: "Pip", draft: "First words", wishes: [{ title: "Bike" }] };
const SEALED_PIP = { ...PIP, sealed: true };

async function startEarly(choice = "Start 2028") {
  await returnOn(DAY);
  await pressAll("Parent", "Start Next Christmas", choice);
  await returnOn(DAY);
}

async function goBack() {
  await wait(2_000);
  await returnOn(DAY);
  await press(BACK);
}

const pip = () => ({
  status: storedRecords("postboxes")[0][0].status,
  words: storedRecords("draft:")[0]?.body,
  wishes: storedRecords("wishes:")[0].map(({ title }) => title),
});
const AS_SEALED = { status: "sealed", words: "First words", wishes: ["Bike"] };

test("an unsealed letter comes back", async () => {
  await returnOn(DAY, [PIP]);
  await startEarly();
  expect(pip().words).toBeUndefined();
  await goBack();
  expect([pip(), toasts]).toEqual([
    { ...AS_SEALED, status: "writing" },
    ["It is Christmas 2027 again"],
  ]);
});

test("so does one rewritten after Unlock List, still unsealed", async () => {
  await returnOn(DAY, [SEALED_PIP]);
  await pressAll("Parent", /^Pip, /, "Unlock List", "Back", "Lock");
  await write("Pip", "Better words");
  await press("Back");
  await startEarly();
  await goBack();
  expect(pip()).toMatchObject({ status: "writing", words: "Better words" });
});

test("open doors, wishes and the seal come back after fresh lists and a stray chip", async () => {
  await returnOn(DAY, [SEALED_PIP]);
  await openCalendar();
  await pressAll("Door 1", "Close", "Door 2", "Close", "Door 4", "Close");
  await startEarly("Start fresh lists");
  expect(pip().wishes).toEqual([]);
  await openLetter();
  await press("A happy memory");
  await goBack();
  expect(pip()).toEqual(AS_SEALED);
  await openCalendar();
  expect(screen.getAllByHintText("Opened")).toHaveLength(3);
});

test("what was added meanwhile stays too, and that child is named", async () => {
  await returnOn(DAY, [SEALED_PIP, { ...SEALED_PIP, nickname: "Juno" }]);
  await startEarly("Start fresh lists");
  await write("Pip", "More words");
  await addToy("Robot");
  await goBack();
  expect(pip()).toEqual({
    status: "writing",
    words: "First words\n\nMore words",
    wishes: ["Bike", "Robot"],
  });
  expect(screen.getByText(/^Pip must seal again for Christmas 2027/)).toBeOnTheScreen();
});

test("a child who composed and sealed under both years has one letter to seal again", async () => {
  await returnOn(DAY, [{ ...PIP, draft: "" }]);
  await openLetter();
  await pressAll("Write it for me", "Review", "Seal");
  await startEarly("Start fresh lists");
  await press(/^Pip, /);
  await addToy("Robot");
  await press("Letter", "tab");
  await pressAll("Write it for me", "Review", "Seal");
  await goBack();
  await press("OK");
  await openLetter();
  await pressAll("Review", "Seal");
  const [first, mistaken, last] = storedRecords("letter:");
  expect([first.season, mistaken.season, last.season]).toEqual([2027, 2028, 2027]);
  expect(last.body).toBe(first.body.replace("“Bike”", "“Bike” and a robot"));
});

test("Review offers the way back, to a parent, and plays no ceremony for the old seal", async () => {
  await returnOn(DAY, [SEALED_PIP]);
  await startEarly();
  await openLetter();
  phone.unlockAnswers = ["user_cancel"];
  await pressAll("Review", BACK);
  expect(family().settings.currentSeason).toBe(2028);
  await press(BACK);
  expect(screen.getByText("Sealed — a grown-up can unlock it")).toBeOnTheScreen();
  expect([button(BACK), screen.queryByText("In it goes…")]).toEqual([null, null]);
});

test("the dashboard has it above the postboxes", async () => {
  await returnOn(DAY, [PIP]);
  await startEarly();
  await press("Parent");
  expect(screen.getAllByRole("button", { name: /^(Back to|Pip, )/ })[0]).toHaveAccessibleName(BACK);
});

test("what was kept and cannot be read just now is not given up", async () => {
  await returnOn(DAY, [PIP]);
  await startEarly();
  phone.unreadableKeys.add(`santa:earlyStart:${family().postboxes[0].id}:2027`);
  await goBack();
  expect([family().settings.currentSeason, toasts.at(-1)]).toEqual([
    2028,
    expect.stringContaining("could not be read"),
  ]);
  phone.unreadableKeys.clear();
  await goBack();
  expect(pip().words).toBe(PIP.draft);
});

test("after a start that kept nothing, as 1.1.0's, a sealed child is Sealed again", async () => {
  await returnOn(DAY, [SEALED_PIP]);
  await startEarly();
  phone.storage.delete(`santa:earlyStart:${family().postboxes[0].id}:2027`);
  await goBack();
  expect(pip()).toEqual(AS_SEALED);
});

test("it is kept to the end of Christmas Day, and no longer", async () => {
  await returnOn(DAY, [PIP]);
  await startEarly();
  await returnOn("2027-12-25T23:58");
  await wait(60_000);
  expect(storedRecords("earlyStart:")).toHaveLength(1);
  await wait(60_000);
  expect([storedRecords("earlyStart:"), button(BACK)]).toEqual([[], null]);
});
