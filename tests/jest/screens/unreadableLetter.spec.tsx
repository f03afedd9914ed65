import { screen } from "@testing-library/react-native";

import { openLetter } from "./familySteps";
import { press, startApp, wait } from "./phoneScreens";
import { storedFamily } from "../../support/storedFamily";
import { phone } from "../fakes/phone";

async function readLetter() {
  await openLetter();
  await wait(1_000);
}

async function openLetterAfter(spoil) {
  const stored = storedFamily([{ nickname: "Pip", draft: "I was good.", sealed: true }]);
  phone.storage = new Map(Object.entries(stored));
  spoil(Object.keys(stored).find((key) => key.includes("letter:")));
  await startApp();
  await readLetter();
}

test.each([
  ["cut short", (key) => phone.storage.set(key, '{"id":')],
  ["gone", (key) => phone.storage.delete(key)],
  ["listed with no value", (key) => phone.missingValueFiles.add(key)],
])(
  "a child whose sealed letter is %s is sent to a grown-up, after a relaunch too",
  async (_how, spoil) => {
    await openLetterAfter(spoil);
    expect(screen.getByText(/got damaged\. Ask a grown-up/)).toBeOnTheScreen();
    await startApp();
    await readLetter();
    expect(screen.getByText(/got damaged\. Ask a grown-up/)).toBeOnTheScreen();
  },
);

test("a child whose sealed letter fails to read is told to reopen the postbox, which helps", async () => {
  await openLetterAfter((key) => phone.unreadableKeys.add(key));
  expect(screen.getByText(/open your postbox again/)).toBeOnTheScreen();
  phone.unreadableKeys.clear();
  await press("Back");
  await readLetter();
  expect(screen.getByText("I was good.")).toBeOnTheScreen();
});
