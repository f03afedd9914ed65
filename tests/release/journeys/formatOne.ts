import assert from "node:assert/strict";

import { restoreFamilyOf } from "../../support/releasedFamilies";
import { assertNoLeftovers, stored } from "../onDisk";

const everyRecord = () => ["postboxes", "wishes:", "letter:", "draft:", "doors:"].map(stored);

export const formatOneJourneys = {
  async "a family stored by 1.0.0 opens whole"(app) {
    restoreFamilyOf("1.0.0");
    const before = everyRecord();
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
    assert.deepEqual(everyRecord(), before);
    assertNoLeftovers();
  },

  async "a family stored by 1.1.0 opens whole"(app) {
    restoreFamilyOf("1.1.0");
    const before = everyRecord();
    app.launch();

    await app.tap("Juno, Writing");
    await app.find("Drag Skooter");
    await app.tab("Letter");
    await app.tap("Review");
    await app.read(/My favourite wish is “Robot”[^]*a pat from me\.$/);
    await app.tap("Back");
    await app.tap("Back");

    await app.tap("Pip, Sealed");
    await app.tab("Letter");
    await app.read(/^Deer Santer/);
    // The stamp, and a wish.
    await app.until(() => new Set(app.pictures()).size === 2);

    await app.settle();
    assert.deepEqual(everyRecord(), before);
    assertNoLeftovers();
  },
};
