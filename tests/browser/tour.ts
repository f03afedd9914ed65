import { catalogue } from "../support/drawnPictures";

const LETTER =
  "Dear Santa,\n\nMy happiest memory this year is learning to swim in the sea. I hope the reindeer are well.\n\nMy Christmas wish is for snow!";

/** Two Christmases with three children from a fresh install, stopping at every screen. */
export async function tour(app, stop) {
  const { page } = app;
  await app.control("Check Parent Mode").waitFor();
  await stop("welcome");
  await app.tap("Privacy");
  await stop("privacy");
  await app.tap("Back");
  await app.tap("Check Parent Mode");
  await app.control("Unlock").waitFor();
  await stop("unlock-stand-in");
  await app.tap("Unlock");
  await app.tap("Save");
  await stop("postbox-form");
  await app.field("Nickname").fill("Pip");
  await app.tap("Reindeer", "radio");
  await app.tap("Save");

  await app.enterParentMode();
  for (const [nickname, avatar] of [
    ["Juno", "Snowman"],
    ["Maximiliana-Rosalind", "Penguin"],
  ]) {
    await app.tap("Create Postbox");
    await app.field("Nickname").fill(nickname);
    await app.tap(avatar, "radio");
    await app.tap("Save");
  }
  await app.tap("Lock");

  await app.postbox("Pip");
  await app.text("What would you love this Christmas?").waitFor();
  await stop("wishes-empty");
  await app.tab("Countdown");
  await stop("locked-tab");
  await app.tab("Wishes");
  await app.tap("Start with a toy");
  await app.control("Bicycle", "radio").waitFor();
  await stop("wish-toys");
  await app.tap("Bicycle", "radio");
  await app.tap("Favourite", "checkbox");
  await app.field("Note").fill("A red one, with a bell and a basket");
  await app.field("Link").fill("www.shop.example/bike");
  await app.tap("Save");

  await app.pick("Start with a picture", Buffer.from("a shopping list"));
  await app.text(/not a picture/).waitFor();
  await stop("wish-picture-problem");
  await app.pick("Choose a picture", await catalogue());
  await app.control("Turn and trim").waitFor();
  await stop("wish-picture");
  await app.tap("Turn and trim");
  await app.tap("Square", "radio");
  for (let step = 0; step < 3; step += 1) await app.tap("Zoom in");
  const middle = await app.centreOf(page.locator("body"));
  await app.slide([
    { x: middle.x, y: middle.y - 90 },
    { x: middle.x, y: middle.y + 130 },
  ]);
  await stop("trim");
  await app.tap("Done");
  await app.tap("Save");
  await app.addWish("A very long book about all the dinosaurs that ever lived");
  await app.control("Add a wish").waitFor();
  await stop("wishes");
  await app.tap("Move or delete My wish 2");
  await stop("wish-menu");
  await app.tap("Delete");
  await app.control("Keep it").waitFor();
  await stop("delete-wish");
  await app.tap("Keep it");
  await app.tap("See the picture of My wish 2");
  await app.text("2 of 2").waitFor();
  await stop("viewer");
  await app.tap("Back");

  await app.tab("Letter");
  await app.tap("Review");
  await stop("review-empty");
  await app.tap("Back to my letter");
  await app.field("Your letter").fill(LETTER);
  await stop("letter");
  await app.tap("Review");
  await stop("review");
  await app.tap("Name the photos");
  await app.field("Name for My wish 2").fill("Space rocket");
  await stop("name-photos");
  await app.tap("Save");
  await app.tap("Seal");
  await app.tap("Unlock");
  await app.tap("Press the seal");
  await app.text("15 sleeps").waitFor();
  await stop("countdown");
  await app.tab("Calendar");
  for (const door of [1, 2, 3]) {
    await app.tap(`Door ${door}`);
    if (door === 3) await stop("door");
    await app.tap("Close");
  }
  await app.tap("Door 11");
  await stop("calendar");
  await app.tab("Wishes");
  await stop("wishes-sealed");
  await app.tab("Letter");
  await stop("letter-sealed");
  await app.tap("Back");
  await stop("picker");

  await app.tap("Parent");
  await app.tap("Cancel");
  await stop("parent-unlock");
  await app.tap("Open Parent Mode");
  await app.tap("Unlock");
  await app.control("Lock").waitFor();
  await stop("dashboard");
  await app.tap("Reminders");
  await app.tap("Weekly", "radio");
  await stop("reminders");
  await app.tap("Back");
  await app.tap("Start Next Christmas");
  await app.control("Start 2028").waitFor();
  await stop("next-christmas");
  await app.tap("Start 2028");
  await app.tap("Unlock");
  await app.tap("Back");
  await app.control("Back to Christmas 2027").waitFor();
  await stop("picker-early-start");

  await app.postbox("Pip");
  await app.tab("Letter");
  await app.tap("Write it for me");
  await app.seal();
  await app.tap("Back");
  await app.enterParentMode();
  await app.postbox("Pip");
  await app.control("Unlock List").waitFor();
  await stop("postbox-detail");
  await app.tapOn(app.control(/^Sealed letter, /).first());
  await app.tap("Send Copy");
  await app.control("Send").waitFor();
  await stop("mail-stand-in");
  await app.tap("Send");
  await stop("sealed-letter");
  await app.tap("Back");
  await app.tap("Delete Postbox");
  await app.field("Nickname").fill("pip");
  await stop("delete-postbox");
  await app.tap("Delete Postbox");
  await app.tap("Unlock");
  await app.text("Postbox deleted").waitFor();
}
