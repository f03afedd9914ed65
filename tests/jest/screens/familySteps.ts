/** Steps that the specs of letters and seasons share. */
import { screen } from "@testing-library/react-native";

import { press, startApp, type } from "./phoneScreens";
import { storedFamily } from "../../support/storedFamily";
import { phone } from "../fakes/phone";

export function returnOn(date, children) {
  if (children) phone.storage = new Map(Object.entries(storedFamily(children)));
  else screen.unmount();
  jest.setSystemTime(new Date(date));
  return startApp();
}

export const button = (name) => screen.queryByRole("button", { name });
export const pressAll = async (...names) => {
  for (const name of names) await press(name);
};

export async function write(nickname, words) {
  await press(`${nickname}, Writing`);
  await press("Letter", "tab");
  type("Your letter", words);
}

export async function openLetter() {
  await press(/^Pip, /);
  await press("Letter", "tab");
}

export async function openCalendar() {
  await press(/^Pip, /);
  await press("Calendar", "tab");
}

export async function addToy(toy) {
  await press("Wishes", "tab");
  await press("Start with a toy");
  await press(toy, "radio");
  await press("Save");
}
