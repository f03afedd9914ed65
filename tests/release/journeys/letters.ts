import assert from "node:assert/strict";

import { webpOfSize } from "../../jest/fakes/imageManipulator";
import { phone } from "../../jest/fakes/phone";
import { stored } from "../onDisk";

export const letterJourneys = {
  async "a letter naming a wish is sealed from an empty postbox with no key pressed"(app) {
    app.open([{ nickname: "Pip" }]);
    await app.postbox("Pip");
    await app.tap("Start with a toy");
    await app.tap("Bicycle", "radio");
    await app.tap("Save");
    await app.tab("Letter");
    await app.tap("Write it for me");
    await app.tap("Review");
    await app.tap("Seal");
    await app.find("Press the seal");
    assert.deepEqual([stored("letter:").length, phone.haptics], [1, 0]);
    await app.tap("Press the seal");
    assert.equal(phone.haptics, 1);
    await app.read("15 sleeps");

    const [{ body }] = stored("letter:");
    assert.match(body, /bicycle/i);
    await app.tab("Letter");
    await app.read(body);
  },

  async "a child composes, changes their list and seals a true letter, with no key pressed"(app) {
    const addFavourite = async (toy) => {
      await app.tap("Start with a toy");
      await app.tap(toy, "radio");
      await app.tap("Save");
      await app.tap(`Favourite: ${toy}`);
    };
    app.open([{ nickname: "Pip", wishes: [{ title: "Books", picturePath: "toy:books" }] }]);
    await app.postbox("Pip");
    await addFavourite("Robot");
    await app.tab("Letter");
    await app.tap("Write it for me");
    await app.tap("A happy memory");
    await app.settle();

    app.launch();
    await app.postbox("Pip");
    await app.tap("Move or delete Robot");
    await app.tap("Delete");
    await app.tap("Delete");
    await addFavourite("Unicorn");
    await app.tab("Letter");
    await app.tap("Review");
    await app.seal();
    const [{ body }] = stored("letter:");
    assert.match(body, /My favourite wish is a unicorn\. I would also love some books\./);
    assert.doesNotMatch(body, /robot|memory/i);
  },

  async "the wax waits 10 seconds, and Countdown comes within 15, or 3 of a press"(app) {
    for (const presses of [false, true]) {
      app.open([{ nickname: "Pip", draft: "Hello" }]);
      await app.postbox("Pip");
      await app.tab("Letter");
      await app.tap("Review");
      await app.tap("Seal");
      const unlockedAt = app.loop.uptime;
      await app.find("Press the seal");
      await app.wait(9_700);
      assert(app.has("Press the seal"));
      if (presses) await app.tap("Press the seal");
      await app.read("15 sleeps", presses ? 3_000 : unlockedAt + 15_000 - app.loop.uptime);
    }
  },

  async "photos are named from Review, and a kill in the ceremony loses nothing"(app) {
    app.open([{ nickname: "Pip", draft: "Dear Santa, please." }]);
    await app.postbox("Pip");
    await app.pick("Start with a picture", webpOfSize(800, 600));
    await app.tap("Save");
    await app.tab("Letter");
    await app.tap("Review");
    await app.tap("Name the photos");
    await app.fill("Name for My wish 1", "Sledge");
    await app.tap("Save");
    await app.tap("Seal");
    await app.read("In it goes…");

    app.launch();
    await app.tap("Pip, Sealed");
    await app.tab("Letter");
    await app.read("Dear Santa, please.");
    await app.read("Sledge");
  },
};
