import * as fc from "fast-check";

import { expect, test } from "./fixtures";
import { openWithTextScale } from "./layoutFaults";
import { pickMany, titles } from "./pictureSteps";
import { cameraPhoto } from "../support/drawnPictures";
import { manyWishes, storedFamily } from "../support/storedFamily";

const SCREENS = [
  { width: 390, height: 844, textScale: 1, always: [20, 28, 40, 55] },
  { width: 390, height: 844, textScale: 2, always: [97] },
  { width: 320, height: 568, textScale: 1, always: [97] },
  { width: 320, height: 568, textScale: 2, always: [0] },
];

const LONG = { title: "A castle with towers, a drawbridge and a dragon", note: "Red. ".repeat(30) };

async function openList(app, count, textScale, hasLongWords = false) {
  const wishes = manyWishes(count, (index) => (hasLongWords && index % 3 === 0 ? LONG : {}));
  await app.store(storedFamily([{ nickname: "Pip", wishes }]));
  await openWithTextScale(app.page, "/", textScale);
  await app.postbox("Pip");
}

/** Its words are at the top of a card, and its handle at the foot. */
async function expectCardToStayInView(app, title) {
  for (const pause of [0, 400]) {
    await app.page.waitForTimeout(pause);
    await expect(app.control(title)).toBeInViewport({ ratio: 1 });
    await expect(app.control(`Drag ${title}`, "img")).toBeInViewport({ ratio: 1 });
  }
}

for (const [seed, { textScale, always, ...viewport }] of SCREENS.entries()) {
  const spread = fc.sample(fc.noBias(fc.integer({ min: 1, max: 96 })), { seed, numRuns: 2 });
  for (const count of new Set([...always, ...spread]))
    test(`wishes added to ${count} are wholly in view, ${viewport.width} wide with text at ${textScale}×`, async ({
      app,
    }) => {
      await app.page.setViewportSize(viewport);
      await openList(app, count, textScale, spread.includes(count));
      await app.addWish("Ball");
      await expectCardToStayInView(app, "Ball");

      await openWithTextScale(app.page, "/", textScale);
      await app.postbox("Pip");
      await pickMany(app, Array(2).fill(await cameraPhoto(400, 300)));
      await expect.poll(() => titles(app)).toHaveLength(count + 3);
      await expectCardToStayInView(app, `My wish ${count + 3}`);
    });
}

test("the report of a bad file does not cover the last new wish", async ({ app }) => {
  await openList(app, 30, 1);
  await pickMany(app, [await cameraPhoto(400, 300), ...Array(5).fill(Buffer.from("Dear Santa"))]);
  await app.control("OK").waitFor();
  await expectCardToStayInView(app, "My wish 31");
});
