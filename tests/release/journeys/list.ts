import assert from "node:assert/strict";

import { manyWishes } from "../../support/storedFamily";
import { pickUp } from "../finger";
import { FRAME_MS } from "../native/engine";
import { PAN, panAround } from "../native/gestureHandler";
import { storedTitles } from "../onDisk";

async function openList(app, count) {
  app.open([{ nickname: "Pip", wishes: manyWishes(count) }]);
  await app.postbox("Pip");
  await app.settle();
}

async function dragByCards(app, title, cards, options) {
  const carry = await pickUp(app.tree, await app.reach(`Drag ${title}`, "img"));
  await carry(cards * app.cardPitch(), options);
  await app.settle();
}

/** How far a card is drawn from the place that the list gave it. */
function shiftOf({ view }) {
  while (view && !view.animatedStyles) view = view.parent;
  return Math.abs(view?.animatedStyles.transform[0].translateY ?? 0);
}

export const listJourneys = {
  async "a card dragged to the top stays there"(app) {
    await openList(app, 3);
    await dragByCards(app, "Wish 3", -2);
    assert.deepEqual(storedTitles(), ["Wish 3", "Wish 1", "Wish 2"]);
  },

  async "a drag that a call cancels leaves the list usable"(app) {
    await openList(app, 3);
    await dragByCards(app, "Wish 1", 0.2, { ending: PAN.cancelled });
    await dragByCards(app, "Wish 2", 1);
    assert.deepEqual(storedTitles(), ["Wish 1", "Wish 3", "Wish 2"]);
  },

  async "after a drop, or a change of mind, every card is in its place"(app) {
    await openList(app, 3);
    app.tree.keepAnimatedStyles();
    await dragByCards(app, "Wish 1", 1);
    assert.deepEqual(app.all(/^Drag /).map(shiftOf), [0, 0, 0]);

    const handle = await app.reach("Drag Wish 3", "img");
    await pickUp(app.tree, handle);
    assert.deepEqual(app.all(/^Drag /).map(shiftOf), [0, 0, 0], "The last drag moved this one.");
    const pan = panAround(app.tree, handle);
    const moveThrough = async (...distances) => {
      for (const distance of distances) {
        pan(PAN.active, distance);
        await app.wait(2 * FRAME_MS);
      }
    };
    await moveThrough(0, -40, -80, -80);
    assert.equal(app.all(/^Drag /).map(shiftOf)[2], 80);
    await moveThrough(-40, 20);
    pan(PAN.ended, 20);
    await app.settle();
    assert.deepEqual(storedTitles(), ["Wish 2", "Wish 1", "Wish 3"]);
    assert.deepEqual(app.all(/^Drag /).map(shiftOf), [0, 0, 0]);
  },

  async "a card held at the foot of 35 wishes goes to the end"(app) {
    await openList(app, 35);
    await dragByCards(app, "Wish 1", 4.5, { heldMs: 30_000 });
    assert.equal(storedTitles().indexOf("Wish 1"), 34);
  },

  async "a wish added to 30 comes into view"(app) {
    await openList(app, 30);
    await app.tap("Add a wish");
    await app.fill("Title", "Kite");
    await app.tap("Save");
    await app.settle();
    const { y } = app.tree.frameOf((await app.find("Drag Kite")).view);
    const { y: footer } = app.tree.frameOf((await app.find("Add a wish")).view);
    assert(y > 0 && y < footer, `The new wish is at ${y}.`);
  },
};
