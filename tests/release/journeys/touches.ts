import assert from "node:assert/strict";

import { isAndroid } from "../../jest/fakes/phone";
import { manyWishes } from "../../support/storedFamily";
import { touchOn } from "../finger";
import { stored } from "../onDisk";

const stars = () => stored("wishes:").map(({ favourite }) => favourite);

async function openList(app) {
  app.open([{ nickname: "Pip", wishes: manyWishes(2), draft: "Dear Santa, hello." }]);
  await app.postbox("Pip");
  await app.settle();
  return app.reach("Favourite: Wish 1");
}

/** Returns the way to move or lift it. */
async function restThumbOn(app, name, role) {
  const thumb = touchOn(app.tree, (await app.find(name, role)).view);
  thumb("topTouchStart");
  await app.wait(1_000);
  return thumb;
}

/** A real finger, and a thumb beside it, are never quite still. */
async function tapUnsteadily(app, view, thumb) {
  const finger = touchOn(app.tree, view);
  finger("topTouchStart");
  await app.wait(40);
  finger("topTouchMove");
  thumb("topTouchMove");
  await app.wait(40);
  finger("topTouchEnd");
  await app.settle();
}

const twoTaps =
  ({ busyMs, apartMs }, isStarred) =>
  async (app) => {
    const star = await openList(app);
    await app.press(star);
    await app.wait(0);
    app.loop.keepBusy(busyMs);
    await app.wait(apartMs);
    await app.press(star);
    await app.settle();
    assert.deepEqual(stars(), [isStarred, false]);
  };

const tapBesideThumbOn = (name, role) => async (app) => {
  const star = await openList(app);
  const thumb = await restThumbOn(app, name, role);
  await app.press(star);
  await app.settle();
  assert.deepEqual(stars(), [true, false]);
  await tapUnsteadily(app, star, thumb);
  assert.deepEqual(stars(), [false, false]);

  thumb("topTouchEnd");
  await app.settle();
  assert.deepEqual([stars(), app.has("Add a wish")], [[false, false], true]);
};

const restingThumbOnIos = {
  "a touch counts beside a thumb on the heading": tapBesideThumbOn(/./, "heading"),
  "a touch counts beside a thumb on a card, which stays shut": tapBesideThumbOn("Wish 2"),
  "a touch counts beside a thumb on another star": tapBesideThumbOn("Favourite: Wish 2"),

  async "a touch counts beside a thumb on the letter"(app) {
    await openList(app);
    await app.tab("Letter");
    const thumb = await restThumbOn(app, "Your letter", "textbox");
    await tapUnsteadily(app, await app.reach("Review"), thumb);
    await app.find("Seal");
  },

  async "a double tap's second touch presses nothing beside a thumb"(app) {
    const star = await openList(app);
    await restThumbOn(app, /./, "heading");
    await app.press(star);
    await app.wait(150);
    await app.press(star);
    await app.settle();
    assert.deepEqual(stars(), [true, false]);
  },
};

const restingThumbOnAndroid = {
  async "a touch that Android gives to a thumb's control does not press it"(app) {
    const star = await openList(app);
    const thumb = await restThumbOn(app, "Favourite: Wish 2");
    await tapUnsteadily(app, star, thumb);
    assert.deepEqual(stars(), [false, false]);
    thumb("topTouchCancel");
    await app.press(star);
    await app.settle();
    assert.deepEqual(stars(), [true, false]);
  },
};

export const touchJourneys = {
  "a double tap's second touch presses nothing after half a second's work": twoTaps(
    { busyMs: 520, apartMs: 150 },
    true,
  ),
  "a double tap's second touch presses nothing after three seconds' work": twoTaps(
    { busyMs: 3_000, apartMs: 400 },
    true,
  ),
  "a touch after a pause counts, however late it is heard": twoTaps(
    { busyMs: 3_000, apartMs: 700 },
    false,
  ),

  async "two touches with a pause between both count when they are heard together"(app) {
    const star = await openList(app);
    app.loop.keepBusy(2_000);
    await app.press(star);
    await app.wait(700);
    await app.press(star);
    await app.settle();
    assert.deepEqual(stars(), [false, false]);
  },

  ...(isAndroid ? restingThumbOnAndroid : restingThumbOnIos),
};
