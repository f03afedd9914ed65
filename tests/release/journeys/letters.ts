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
