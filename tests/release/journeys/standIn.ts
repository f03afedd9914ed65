/** The other journeys prove something only if the stand-in can fail. */
import assert from "node:assert/strict";
import vm from "node:vm";

const FAULTS = {
  "a logged error": "console.error('Planted')",
  "an exception": "setTimeout(() => { throw new Error('Planted'); })",
  "an unhandled rejection": "Promise.reject(new Error('Planted'))",
};

export const standInJourneys = Object.fromEntries(
  Object.entries(FAULTS).map(([fault, code]) => [
    `${fault} fails the run`,
    async (app) => {
      app.launch();
      await app.find("Check Parent Mode");
      app.loop.post(() => vm.runInContext(code, app.engine));
      await assert.rejects(app.settle(), /The app failed: .*Planted/s);
    },
  ]),
);
