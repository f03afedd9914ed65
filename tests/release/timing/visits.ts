/**
 * What is timed. Each step is handed to `watch`, which times or profiles it, and ends on the result
 * that a person waits for, once the app has nothing more to do at that instant.
 */
import { phone, setAppState } from "../../jest/fakes/phone";
import { pickUp } from "../finger";

/** The cards that fill the first screen are drawn, each with its picture. */
const isListUsable = (app) => app.has("Drag Wish 5") && app.pictures().length >= 5;

/** No time passes before the tap, so no work can be put off until the app is idle. */
function launchToList(app, watch) {
  app.launch();
  return watch("Launch to a usable wish list", async () => {
    const postbox = await app.untilShown(() => app.all(/^Pip, /)[0], "the picker");
    await app.press(postbox.view, 0);
    await app.untilShown(() => isListUsable(app), "a usable list");
    await app.wait(0);
  });
}

const storedText = (kind) =>
  [...phone.storage].find(([key]) => key.startsWith(`santa:${kind}:`))?.[1] ?? "";

async function firstDrag(app, watch) {
  app.launch();
  await app.tap(/^Pip, /);
  await app.wait(5_000);
  const [handle, distance] = [await app.reach("Drag Wish 1", "img"), 2 * app.cardPitch()];
  const before = storedText("wishes");
  let carry;
  await watch("Pick up a card", async () => (carry = await pickUp(app.tree, handle)));
  await watch("Drag it two places and drop it", async () => {
    await carry(distance);
    await app.until(() => storedText("wishes") !== before, "the new order");
    await app.wait(0);
  });
}

function stepsFor(app, watch) {
  async function step(name, act, isDone) {
    await watch(name, async () => {
      await act();
      await app.until(isDone, name);
      await app.wait(0);
    });
    // What follows by itself belongs to no other step.
    await app.wait(1_000);
  }
  async function tapStep(name, control, isDone, role) {
    const view = await app.reach(control, role);
    await step(name, () => app.press(view, 0), isDone);
  }
  const isStarred = (star) => app.all(star)[0].props.accessibilityState.checked;
  const starStep = (name, wish, star = `Favourite: Wish ${wish}`) =>
    tapStep(name, star, () => isStarred(star));
  async function keyStep() {
    const letter = () => app.all("Your letter", "textbox")[0].props.text;
    const typed = `${letter()}x`;
    await app.wait(1_000);
    await step(
      "Type a key, until it is saved",
      () => app.fill("Your letter", typed),
      () => storedText("draft").includes('!x"') && letter() === typed,
    );
  }
  return { tapStep, starStep, keyStep };
}

async function launchAndRest(app) {
  app.launch();
  await app.find(/^Pip, /);
  // Past the tidying that follows launch.
  await app.wait(5_000);
}

/** The letter editor is opened first, so that it is there to follow the star. */
async function starAndKey(app, watch) {
  const { tapStep, starStep, keyStep } = stepsFor(app, watch);
  await launchAndRest(app);
  await app.tap(/^Pip, /);
  await app.tap("Letter", "tab");
  await app.tap("Wishes", "tab");
  await starStep("A star", 2);
  await tapStep("Back to the letter", "Letter", () => app.has("Your letter"), "tab");
  await keyStep();
}

/** The backup was brought up to date on an earlier day, and this launch knows nothing of it. */
async function leaving(app, watch) {
  const leave = async () => {
    setAppState("background");
    await app.wait(1_000);
  };
  await launchAndRest(app);
  await leave();
  await launchAndRest(app);
  await app.tap(/^Pip, /);
  await app.tap("Favourite: Wish 2");
  await app.wait(1_000);
  // With a copy missing, the step has a result to end on.
  const copy = "documents/thumbnail-backup/pip0.thumb.webp";
  phone.files.delete(copy);
  await watch("Leave the app after one star", async () => {
    await leave();
    await app.until(() => phone.files.has(copy), "the backup");
  });
}

/** Every everyday action, each the first time that it is done after launch. */
async function everyAction(app, watch) {
  const { tapStep, starStep, keyStep } = stepsFor(app, watch);
  await launchAndRest(app);
  await tapStep("Open a list", /^Pip, /, () => isListUsable(app));
  await starStep("The first star", 2);
  for (const wish of [3, 4, 1]) await starStep("A later star", wish);
  await app.tap("Move or delete Wish 3");
  await tapStep(
    "Move a wish",
    "Move up",
    () => app.all(/^Drag /)[1] === app.all("Drag Wish 3")[0] && app.has("Drag Wish 3"),
  );
  await tapStep("Open the wish editor", /^Wish 1, /, () => app.has("Title"));
  await app.fill("Title", "Kite");
  await tapStep("Save a wish", "Save", () => app.has("Drag Kite"));

  await tapStep("Open the letter editor", "Letter", () => app.has("Your letter"), "tab");
  await keyStep();
  await tapStep("Review", "Review", () => app.has("Seal"));
  await tapStep(
    "Seal, until the ceremony starts",
    "Seal",
    () =>
      phone.prompts > 0 &&
      !app.has("Seal") &&
      storedText("letter") !== "" &&
      phone.storage.get("santa:postboxes").includes('"sealed"'),
  );
  await app.read(/sleeps/, 15_000);
  await tapStep("Open the calendar", "Calendar", () => app.has(/^Door 24/), "tab");
  await tapStep("Open a door", /^Door 3\b/, () => app.has("Close"));
  await app.tap("Close");
  await tapStep("Open the child's kept letter", "Letter", () => app.says(/^Dear Santa/), "tab");
  await app.tap("Back");

  await tapStep("Open the dashboard", "Parent", () => app.has("Lock"));
  await tapStep("Open a postbox as a parent", /^Pip, /, () => app.has(/^Sealed letter/));
  await tapStep(
    "Open a sealed letter",
    /^Sealed letter/,
    () => app.says(/^Dear Santa/) && app.has("Send Copy"),
  );
  await app.tap("Back");
  await app.tap("Delete Postbox");
  await app.fill("Nickname", "Pip");
  const [{ id }] = JSON.parse(phone.storage.get("santa:postboxes"));
  const isGone = () =>
    app.says(/^Postbox deleted/) &&
    ![...phone.storage.keys(), ...phone.files.keys()].some(
      (it) => it.includes(id) || it.includes("/pip"),
    );
  await tapStep("Delete a postbox", "Delete Postbox", isGone);
}

export const VISITS = { launchToList, firstDrag, starAndKey, leaving, everyAction };
