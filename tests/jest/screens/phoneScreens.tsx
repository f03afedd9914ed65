import { act, cleanup, fireEvent, render, screen } from "@testing-library/react-native";

import { App } from "@/App";

import { storedFamily } from "../../support/storedFamily";
import { failAfter, phone } from "../fakes/phone";
import { launch, settle } from "../family";

export const wait = (ms = 50) =>
  act(async () => {
    await settle();
    jest.advanceTimersByTime(ms);
    await settle();
  });

export async function startApp() {
  await settle();
  // Screens that are still up go with their process, and can save nothing on the way.
  failAfter(0, "cut off");
  cleanup();
  await launch();
  render(<App />);
  await wait();
  await wait();
}

export function startWith(children) {
  phone.storage = new Map(Object.entries(storedFamily(children)));
  return startApp();
}

export async function press(name, role = "button") {
  fireEvent.press(screen.getByRole(role, { name }));
  await wait();
}

export const type = (label, text) => fireEvent.changeText(screen.getByLabelText(label), text);
