import assert from "node:assert/strict";

import { phone } from "../../jest/fakes/phone";
import { stored } from "../onDisk";

const lettersKept = () =>
  stored("letter:").map(({ season, nickname, body }) => [season, nickname, body]);

async function sealIn2027(app) {
  app.open([{ nickname: "Pip" }, { nickname: "Juno" }]);
  await app.postbox("Pip");
  await app.writeAndSeal("First letter");
  await app.tab("Calendar");
  await app.tap("Door 5");
  await app.tap("Close");
}

export const seasonJourneys = {
  async "a family returns a year later, and starts Christmas from the picker"(app) {
    await sealIn2027(app);
    app.launchOn(2028, 12, 1);
    const { prompts } = phone;
    await app.tap("Start Christmas 2028");
    await app.tap("Start 2028");
    await app.tap("Pip, Writing");
    assert.equal(phone.prompts, prompts + 1);

    await app.writeAndSeal("Second letter");
    await app.tab("Calendar");
    await app.tap("Door 5");
    await app.read("Opens on 5 December");
    assert.deepEqual(lettersKept(), [
      [2027, "Pip", "First letter"],
      [2028, "Pip", "Second letter"],
    ]);
  },

  async "an early start with fresh lists is undone from the picker, after a relaunch"(app) {
    const wishes = [{ title: "Kite" }];
    app.open([
      { nickname: "Pip", draft: "Sealed words", wishes, sealed: true },
      { nickname: "Juno", draft: "Unsealed words", wishes },
    ]);
    await app.postbox("Pip");
    await app.tab("Calendar");
    await app.tap("Door 5");
    await app.tap("Close");
    const everything = () =>
      Object.fromEntries([...phone.storage].map(([key, text]) => [key, JSON.parse(text)]));
    const before = everything();
    for (const name of ["Back", "Parent", "Start Next Christmas", "Start fresh lists"])
      await app.tap(name);
    await app.read("Christmas 2028 has started");
    assert.deepEqual(
      ["draft:", "doors:", "wishes:"].map((kind) => stored(kind).length),
      [0, 0, 1],
    );

    app.launch();
    await app.tap("Back to Christmas 2027");
    await app.find("Pip, Sealed");
    await app.settle();
    assert.deepEqual(everything(), before);
  },

  async "a child writes before the new Christmas is started, and loses no word"(app) {
    await sealIn2027(app);
    app.launchOn(2028, 11, 20);
    await app.postbox("Juno");
    await app.tab("Letter");
    await app.fill("Your letter", "This year's letter");
    await app.tap("Review");
    await app.tap("Start Christmas 2028");
    await app.tap("Start 2028");
    await app.seal();
    assert.deepEqual(lettersKept(), [
      [2027, "Pip", "First letter"],
      [2028, "Juno", "This year's letter"],
    ]);
  },
};
