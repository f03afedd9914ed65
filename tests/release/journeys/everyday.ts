import assert from "node:assert/strict";

import { webpOfSize } from "../../jest/fakes/imageManipulator";
import { isAndroid, phone, setAppState } from "../../jest/fakes/phone";
import { assertNoLeftovers, stored, storedSize } from "../onDisk";

const LETTER = "Dear Santa,\n\nI learned to swim.";

async function setUp(app) {
  app.launch();
  await app.tap("Privacy");
  await app.read("What uses the network");
  await app.tap("Back");
  await app.tap("Check Parent Mode");
  await app.fill("Nickname", "Pip");
  await app.tap("Reindeer", "radio");
  await app.tap("Save");
  await app.find("Pip, Writing");

  await app.tap("Parent");
  await app.tap(/^Privacy/);
  await app.read("What backups hold");
  await app.tap("Back");
  await app.tap(/^Create Postbox/);
  await app.fill("Nickname", "Juno");
  await app.tap("Save");
  await app.tap("Lock");
  await app.find("Juno, Writing");
}

async function makeWishes(app) {
  await app.postbox("Pip");
  await app.tap("Start with a toy");
  await app.tap("Bicycle", "radio");
  await app.fill("Link", "www.shop.example/bike");
  await app.tap("Save");
  await app.tap("Favourite: Bicycle");

  await app.pick("Start with a picture", webpOfSize(4000, 3000));
  await app.tap("Turn and trim");
  await app.tap("Square", "radio");
  await app.tap("Zoom in");
  await app.tap("Done");
  await app.fill("Title", "Rocket");
  await app.tap("Save");
  await app.tap("Move or delete Rocket");
  await app.tap("Move up");
  await app.tap("See the picture of Rocket");
  await app.read("1 of 2");
  await app.tap("Back");
  await app.settle();

  const [rocket, bicycle] = stored("wishes:");
  assert.deepEqual([rocket.title, bicycle.title, bicycle.favourite], ["Rocket", "Bicycle", true]);
  const { width, height } = storedSize(rocket);
  assert(Math.abs(width - height) <= 1, `The square trim is ${width} × ${height}.`);
  assertNoLeftovers();
}

async function sealAndOpenADoor(app) {
  await app.writeAndSeal(LETTER);
  await app.read("15 sleeps");
  assert.deepEqual([phone.haptics, phone.composed], [1, []]);
  await app.tab("Calendar");
  await app.tap("Door 11");
  await app.read("Opens on 11 December");
  await app.tap("Door 3");
  await app.tap("Close");

  app.launch();
  await app.tap("Pip, Sealed");
  await app.read("Sealed — a grown-up can unlock it");
  await app.until(() => app.pictures().length === 1);
  assert.deepEqual(stored("doors:")[0].openedDoors, [3]);
  await app.tap("Back");
}

/** Android's mail app and browser are other apps, so going to one locks Parent Mode. */
async function comeBack(app) {
  await app.wait(1_000);
  phone.closePage?.("cancel");
  setAppState("active");
  if (isAndroid) await app.tap("Open Parent Mode");
}

async function sendACopy(app) {
  await app.tap("Parent");
  await app.postbox("Pip");
  await app.tap(/^Sealed letter/);
  await app.tap("See the picture of Rocket");
  await app.tap("Back");
  await app.tap("Open www.shop.example");
  await comeBack(app);
  assert.deepEqual(phone.openedPages, ["https://www.shop.example/bike"]);

  await app.tap("Send Copy");
  await comeBack(app);
  const [{ body, recipients, attachments }] = phone.composed;
  assert(body.includes(LETTER) && body.includes("Rocket"), body);
  assert.deepEqual([recipients.length, attachments], [0, undefined]);
  assert.equal(stored("letter:")[0].emailLog[0].result, isAndroid ? "opened" : "sent");
  await app.tap("Back");
  await app.tap("Back");
}

async function remindAndStartNextChristmas(app) {
  await app.tap(/^Reminders/);
  await app.tap(/^Daily/, "radio");
  // From this evening to the 24th.
  await app.until(() => phone.scheduled.size === 15);
  await app.tap("Back");
  await app.tap(/^Start Next Christmas/);
  await app.tap("Start 2028");
  await app.until(() => stored("postboxes").every((it) => it.season === 2028));
  assert.deepEqual(
    stored("letter:").map(({ season, body }) => [season, body]),
    [[2027, LETTER]],
  );
}

async function deleteEverything(app) {
  await app.postbox("Pip");
  await app.tap("Delete Postbox");
  await app.fill("Nickname", "Pip");
  await app.tap("Delete Postbox");
  await app.read("Postbox deleted");
  await app.settle();
  assert.deepEqual(
    stored("postboxes").map(({ nickname }) => nickname),
    ["Juno"],
  );
  assert.deepEqual([stored("letter:"), stored("wishes:"), phone.files.size], [[], [], 0]);

  await app.tap(/^Delete All Data/);
  await app.tap("Delete everything");
  await app.find("Check Parent Mode");
  await app.settle();
  assert.deepEqual([stored("postboxes"), phone.scheduled.size], [[], 0]);
}

export const everydayJourneys = {
  async "from setup to a seal, a copy, the next Christmas and both deletions"(app) {
    await setUp(app);
    await makeWishes(app);
    await sealAndOpenADoor(app);
    await sendACopy(app);
    await remindAndStartNextChristmas(app);
    await deleteEverything(app);
  },

  async "a double tap does what one tap does"(app) {
    app.open([{ nickname: "Pip", wishes: [{ title: "Kite" }] }]);
    await app.postbox("Pip");
    const star = await app.reach("Favourite: Kite");
    await app.press(star);
    await app.wait(120);
    await app.press(star);
    await app.settle();
    assert.equal(stored("wishes:")[0].favourite, true);
    await app.tap("Favourite: Kite");
    await app.until(() => !stored("wishes:")[0].favourite);
  },
};
