import { openWishLink } from "@/src/store/actions/linkActions";
import { sendCopy } from "@/src/store/actions/sealedLetterActions";

import { isAndroid, phone } from "../fakes/phone";
import { family, settle, setUpFamily, storedRecords, toasts, writeAndSeal } from "../family";

beforeEach(async () => {
  const [pip] = await setUpFamily("Pip");
  await writeAndSeal(pip, "Dear Santa");
});

const OPENED = ["opened", "Opened in your mail app"];
const FAILED = ["failed", "The copy could not be sent. Please try again."];

test.each(
  isAndroid
    ? [
        ["sent", ...OPENED],
        ["cancelled", ...OPENED],
        ["no answer", ...OPENED],
        ["failed", ...FAILED],
      ]
    : [
        ["sent", "sent", "Copy sent"],
        ["saved", "saved", "Saved as a draft in your mail app"],
        ["cancelled", "cancelled", "Cancelled. Nothing was sent."],
        ["failed", ...FAILED],
      ],
)(
  "a composer that ends with %s is logged as %s, and nothing else changes",
  async (answer, result, toast) => {
    const [before] = storedRecords("letter:");
    phone.mailAnswer = answer;
    await sendCopy(family().letterIndex[0].key);
    await settle();
    expect(toasts).toEqual([toast]);
    expect(storedRecords("letter:")).toEqual([
      { ...before, emailLog: [{ at: new Date().toISOString(), result }] },
    ]);
    expect(phone.appStateListeners.size).toBe(0);
  },
);

test("a stored link is checked again before it opens", async () => {
  await expect(openWishLink("intent://scan#Intent;end")).rejects.toThrow("Only website links");
  void openWishLink("HTTPS://Shop.Example/Bike");
  await settle();
  expect(phone.openedPages).toEqual(["https://shop.example/Bike"]);
});

test.each([
  "https://wiki.example/Toys_Inc.",
  "https://shop.example/bike,",
  "https://shop.example/bike)",
  "https://shop.example/bike?",
  "https://shop.example/bike%E3%80%82",
  "https://shop.example/?a=1,https://other.example/",
  "https://www.example/",
])("the stored link %s opens unchanged", async (link) => {
  void openWishLink(link);
  await settle();
  expect(phone.openedPages).toEqual([link]);
});

test("iOS's browser closes when Parent Mode ends", async () => {
  const browsing = openWishLink("https://shop.example/");
  await settle();
  expect(phone.closePage !== null).toBe(!isAndroid);
  jest.advanceTimersByTime(5 * 60_000);
  await browsing;
  expect(phone.closePage).toBeNull();
});
