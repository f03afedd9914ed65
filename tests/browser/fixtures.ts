import { test as base, expect } from "@playwright/test";

import { Preview } from "../support/preview";

/** Every test also fails on an uncaught error in the page. */
export const test = base.extend<{ app: Preview }>({
  app: async ({ page }, run) => {
    const errors = [];
    page.on("pageerror", (error) => errors.push(error.message));
    await run(new Preview(page));
    expect(errors).toEqual([]);
  },
});

export { expect };

export const PIP = {
  nickname: "Pip",
  draft: "Dear Santa, I learned to swim.",
  wishes: [
    { title: "Red bike", note: "With a bell", favourite: true, link: "https://shop.example/bike" },
    { title: "Kite" },
    { title: "Drum" },
  ],
};

export const SEALED_PIP = { ...PIP, sealed: true };
