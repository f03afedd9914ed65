import assert from "node:assert/strict";

import { manyWishes } from "../../support/storedFamily";
import { pickUp } from "../finger";
import { PAN } from "../native/gestureHandler";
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
