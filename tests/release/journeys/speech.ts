import assert from "node:assert/strict";

import { webpOfSize } from "../../jest/fakes/imageManipulator";
import { failAfter, phone } from "../../jest/fakes/phone";
import { manyWishes } from "../../support/storedFamily";
import { liveRegions } from "../screenReader";

async function openPip(app) {
  app.open([{ nickname: "Pip", wishes: manyWishes(1), draft: "Dear Santa, hello." }]);
  await app.postbox("Pip");
  await app.settle();
}

/** All that was said since the last call. */
async function heard(app) {
  await app.settle();
  return app.announced.splice(0);
}

export const speechJourneys = {
  async "a form's error is spoken, and its count only when the typing pauses"(app) {
    const tooMany = (count) => `A title can have up to 60 characters. This has ${count} too many.`;
    await openPip(app);
    await app.tap("Add a wish");
    await app.fill("Title", "a".repeat(61));
    await app.tap("Save");
    for (let length = 62; length <= 66; length += 1) {
      await app.wait(1_500);
      await app.fill("Title", "a".repeat(length));
    }
    assert.deepEqual(await heard(app), [tooMany(1), tooMany(6)]);

    await app.fill("Title", "Kite");
    await app.fill("Title", "");
    assert.deepEqual(await heard(app), ["Give your wish a title."]);
  },

  async "Not saved yet is spoken once for all its banners, and a toast each time"(app) {
    await openPip(app);
    await app.tab("Letter");
    await app.tab("Wishes");
    for (let failure = 1; failure <= 2; failure += 1) {
      failAfter(0, "full");
      await app.tap("Favourite: Wish 1");
      await app.tap("Favourite: Wish 1");
      await app.tap("Add a wish");
      await app.tap("Back");
      assert.deepEqual(await heard(app), ["Not saved yet"]);

      await app.tap("Try again");
      await app.tap("Try again");
      await app.wait(500);
      await app.read(/^Still not saved/);
      assert.deepEqual(liveRegions(app.tree), []);
      assert.deepEqual(
        await heard(app),
        Array(2).fill("Still not saved. This device may be full."),
      );
      phone.fault = null;
      await app.tap("Try again");
      assert.deepEqual(await heard(app), []);
    }
  },

  async "one photo's progress and its problem are spoken"(app) {
    await openPip(app);
    await app.pick("Start with a picture", Buffer.from("a shopping list"));
    assert.match(
      (await heard(app)).join("|"),
      /^Getting your picture…\|That file is not a picture[^|]*$/,
    );
  },

  async "the progress of many photos, and a failure, are spoken by the screen in front alone"(app) {
    await openPip(app);
    const photos = Array.from({ length: 20 }, () => webpOfSize(4000, 3000));
    await app.pick("Start with a picture", [...photos, Buffer.from("a shopping list")]);
    await app.until(() => app.announced.includes("1 of 21"));
    await app.tab("Letter");
    await app.tap("Review");
    await app.read(/^Picture 21: /, 60_000);
    const words = await heard(app);
    assert.deepEqual(words, [...new Set(words)]);
    assert.match(words.at(-1), /^Picture 21: /);
  },

  async "the ceremony is spoken"(app) {
    await openPip(app);
    await app.tab("Letter");
    await app.tap("Review");
    await app.tap("Seal");
    await app.tap("Press the seal");
    assert.deepEqual(await heard(app), ["In it goes…", "Press the seal!", "Sealed!"]);
  },
};
