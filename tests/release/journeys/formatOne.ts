import assert from "node:assert/strict";
import { readdirSync, readFileSync } from "node:fs";

import { phone } from "../../jest/fakes/phone";
import { assertNoLeftovers, stored } from "../onDisk";

const FOLDER = "tests/fixtures/format-1";

function restoreFixture() {
  const records = JSON.parse(readFileSync(`${FOLDER}/records.json`, "utf8"));
  phone.storage = new Map(Object.entries(records));
  phone.folders.add("documents/pictures");
  for (const name of readdirSync(`${FOLDER}/pictures`))
    phone.files.set(`documents/pictures/${name}`, readFileSync(`${FOLDER}/pictures/${name}`));
}

export const formatOneJourneys = {
  async "a family stored in format 1 opens whole"(app) {
    restoreFixture();
    const before = ["postboxes", "wishes:", "letter:", "draft:", "doors:"].map(stored);
    app.launchOn(2028, 12, 2);

    await app.tap("Juno, Writing");
    await app.find("Drag Drum");
    // Her own photo, and the drum.
    await app.until(() => new Set(app.pictures()).size === 2);
    await app.tab("Letter");
    assert.equal((await app.find("Your letter", "textbox")).props.text, "Not sealed yet ");
    await app.tap("Back");

    await app.tap("Pip 🎅, Sealed");
    await app.read("雪だるま 👨‍👩‍👧");
    await app.tab("Letter");
    await app.read(/Third letter\.$/);
    await app.tap("Back");

    await app.tap("Parent");
    await app.tap(/^Pip 🎅, /);
    for (const [place, words] of [/Third letter\.$/, "Second letter", "First letter"].entries()) {
      await app.wait(1_000);
      await app.press(app.all(/^Sealed letter/)[place].view);
      await app.find("Send Copy");
      await app.read(words);
      await app.until(() => new Set(app.pictures()).size === 2);
      await app.tap("Back");
    }

    await app.settle();
    assert.deepEqual(["postboxes", "wishes:", "letter:", "draft:", "doors:"].map(stored), before);
    assertNoLeftovers();
  },
};
