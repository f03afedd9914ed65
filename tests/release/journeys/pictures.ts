import assert from "node:assert/strict";

import { webpOfSize } from "../../jest/fakes/imageManipulator";
import { isAndroid, phone } from "../../jest/fakes/phone";
import { assertNoLeftovers, stored, storedSize, storedTitles } from "../onDisk";

/** Each has a height of its own, by which it is known afterwards. */
const photos = (count) =>
  Array.from({ length: count }, (_, at) => webpOfSize(4000, 2000 + 10 * at));
const storedHeights = () => stored("wishes:").map((wish) => storedSize(wish).height);

async function startWith(app, picked) {
  app.open([{ nickname: "Pip" }]);
  await app.postbox("Pip");
  // Past the tidying that follows launch, which would hide a leftover.
  await app.settle();
  await app.pick("Start with a picture", picked);
}

async function settleWithNoLeftovers(app) {
  await app.settle();
  assertNoLeftovers();
}

export const pictureJourneys = {
  async "two toys are cut from one original"(app) {
    await startWith(app, webpOfSize(4000, 3000));
    await app.tap("Turn and trim");
    await app.tap("Square", "radio");
    await app.tap("Zoom in");
    await app.tap("Cut another");
    await app.read("1 wish made");
    await app.tap("Tall", "radio");
    await app.tap("Done");
    await app.tap("Save");
    await settleWithNoLeftovers(app);

    const [square, tall] = stored("wishes:").map(storedSize);
    // From the stored copy, 1200 px high, neither could be this large.
    assert.deepEqual([square, tall.height], [{ width: 1600, height: 1600 }, 1600]);
    assert(tall.width < tall.height);
    assert.equal(phone.pickersShown, 1);
  },

  async "ten photos become ten wishes in order, one decoded at a time"(app) {
    await startWith(app, photos(10));
    await app.read(/3 of 10/);
    await app.until(() => storedTitles().length === 10);
    await settleWithNoLeftovers(app);
    assert.deepEqual(
      storedHeights(),
      photos(10).map((_, at) => 800 + 4 * at),
    );
    assert(phone.peakPixels < 2 * 1600 * 800, `${phone.peakPixels} pixels were held at once.`);
  },

  async "a scrolling screenshot among several photos is trimmed from its original"(app) {
    await startWith(app, [webpOfSize(1170, 9000), ...photos(1)]);
    await app.tap("Done");
    await app.tap("Save");
    await settleWithNoLeftovers(app);
    assert.deepEqual(storedHeights(), [1170, 800]);
  },

  async "a blurry cut from a saved page is made from the original, and the page stays"(app) {
    await startWith(app, webpOfSize(4000, 3000));
    await app.find("Turn and trim");
    for (const control of [
      "Save",
      "My wish 1",
      "Turn and trim",
      ...Array(5).fill("Zoom in"),
      "Cut another",
    ])
      await app.tap(control, "button");
    await app.pick("Pick the original again", webpOfSize(4000, 3000));
    await app.tap("Cut another");
    await app.read("1 wish made");
    await app.tap("Done");
    await settleWithNoLeftovers(app);
    assert.deepEqual(storedHeights(), [1200, 558]);
  },

  async "a bad file costs only itself, and leaves no file"(app) {
    await startWith(app, photos(2).toSpliced(1, 0, Buffer.from("a shopping list")));
    await app.read(/^Picture 2: That file is not a picture/);
    await settleWithNoLeftovers(app);
    assert.deepEqual(storedHeights(), [800, 804]);
  },

  async "an encode that fails leaves no file"(app) {
    phone.encodesEmptyFiles = true;
    await startWith(app, photos(2));
    await app.read(/^Pictures 1 and 2: /);
    await settleWithNoLeftovers(app);
    assert.deepEqual(storedTitles(), []);
  },

  async "Stop keeps the finished wishes, and no other file"(app) {
    await startWith(app, photos(10));
    await app.read(/3 of 10/);
    await app.tap("Stop");
    await settleWithNoLeftovers(app);
    assert.deepEqual(storedHeights(), [800, 804]);
  },

  async "a kill at any write of a many-photo pick keeps what was finished, and no other file"(app) {
    let kept = 0;
    for (let writes = 1; kept < 2; writes += 1) {
      phone.files.clear();
      await startWith(app, null);
      await app.tap("Back");
      phone.photo = photos(2);
      const view = await app.reach("Start with a picture");
      const killAt = phone.operations + writes;
      await app.press(view);
      await app.until(() => phone.operations >= killAt);
      kept = storedTitles().length;

      app.launch();
      await settleWithNoLeftovers(app);
      assert.equal(storedTitles().length, kept);
    }
  },

  async "a kill in Turn and trim leaves no original"(app) {
    await startWith(app, webpOfSize(4000, 3000));
    await app.tap("Turn and trim");
    await app.find("Done");
    assert([...phone.files.keys()].some((path) => path.startsWith("cache/")));
    app.launch();
    await settleWithNoLeftovers(app);
  },

  async "the camera's first use needs a parent, and its second does not"(app) {
    await startWith(app, null);
    for (const prompts of [1, 1]) {
      await app.pick("Take a photo", webpOfSize(4000, 3000));
      await app.find("Turn and trim");
      await app.settle();
      assert.equal(phone.prompts, prompts);
    }
    assert.equal(phone.pickersShown, 3);
    await app.tap("Save");
    await settleWithNoLeftovers(app);
  },

  ...(isAndroid && {
    async "a restart behind the picker keeps the typed wish, and the next pick works"(app) {
      await startWith(app, null);
      await app.fill("Title", "Kite");
      await app.pick("Choose a picture", new Promise(() => undefined));
      await app.settle();

      app.launch();
      assert.equal((await app.find("Title", "textbox")).props.text, "Kite");
      await app.read(/lost/);
      await app.pick("Choose a picture", webpOfSize(800, 600));
      await app.find("Turn and trim");
      await app.tap("Save");
      await settleWithNoLeftovers(app);
      assert.deepEqual([storedTitles(), storedHeights()], [["Kite"], [600]]);
    },
  }),
};
