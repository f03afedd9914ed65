import { countsAsPress, noteLift, noteTouch, takeSecondTouch } from "@/src/services/touchService";

let timeStamp = 0;
beforeEach(() => void (timeStamp += 10_000));

function tap({ after = 0, pageX = 100, held = 60, repeats = false } = {}) {
  noteTouch({ pageX, pageY: 200, timeStamp: (timeStamp += after) });
  return countsAsPress({ pageX, pageY: 200, timeStamp: (timeStamp += held) }, repeats);
}

test.each([80, 250, 400])("a second touch %i ms later presses nothing", (after) => {
  expect([tap(), tap({ after, pageX: 115 })]).toEqual([true, false]);
});

test("nor does a second touch that is held, or a third", () => {
  expect([tap(), tap({ after: 200, held: 2_000 }), tap({ after: 200 })]).toEqual([
    true,
    false,
    false,
  ]);
});

test("a tap after a pause, or on the next control along, counts", () => {
  expect([tap(), tap({ after: 550 }), tap({ after: 80, pageX: 148 })]).toEqual([true, true, true]);
});

test("a control that repeats counts each tap, but not one that made it appear", () => {
  const repeats = true;
  expect([tap({ repeats }), tap({ after: 80, repeats })]).toEqual([true, true]);
  expect([tap({ after: 900 }), tap({ after: 80, repeats })]).toEqual([true, false]);
});

test("a thumb that lands during the first touch does not let the second through", () => {
  noteTouch({ pageX: 100, pageY: 200, timeStamp });
  noteTouch({ pageX: 5, pageY: 600, timeStamp });
  const first = countsAsPress({ pageX: 100, pageY: 200, timeStamp });
  expect([first, tap({ after: 150 })]).toEqual([true, false]);
});

test("a screen reader's press has no touch, and is never held back", () => {
  tap();
  noteTouch({ pageX: 100, pageY: 200, timeStamp: timeStamp + 80 });
  expect([countsAsPress({ timeStamp }), countsAsPress(undefined)]).toEqual([true, true]);
});

test("a second touch starts no drag or typing, and the focus after it is not its doing", () => {
  tap();
  noteTouch({ pageX: 100, pageY: 200, timeStamp: timeStamp + 80 });
  expect([takeSecondTouch(), takeSecondTouch()]).toEqual([true, false]);
});

test("a double tap on a field may select a word, but presses nothing that the keyboard has lifted", () => {
  noteTouch({ pageX: 100, pageY: 200, timeStamp });
  noteLift({ pageX: 100, pageY: 200, timeStamp });
  noteTouch({ pageX: 100, pageY: 200, timeStamp: timeStamp + 300 });
  expect([takeSecondTouch(), countsAsPress({ pageX: 100, pageY: 200, timeStamp })]).toEqual([
    false,
    false,
  ]);
});
