/** Takes one platform's bundle through every journey, or those named in JOURNEY, each on a new phone. */
import "./pretendPlatform";

import assert from "node:assert/strict";
import { readdirSync } from "node:fs";

import { assertCleanRelaunch } from "./cleanRelaunch";
import { JourneyApp } from "./journeyApp";
import { clock } from "./native/eventLoop";
import { bundleIn, PLATFORM } from "./releaseApp";
import { screensNeverOpened } from "./screensSeen";
import { withSourcePlaces } from "./sourcePlaces";
import { resetPhone } from "../jest/fakes/phone";

/** Each file in `journeys` exports one object of them, by name. */
async function allJourneys() {
  const files = readdirSync("tests/release/journeys");
  const modules = await Promise.all(files.map((file) => import(`./journeys/${file}`)));
  return Object.assign({}, ...modules.flatMap(Object.values), {
    "between them, they open every screen": () => assert.deepEqual(screensNeverOpened(), []),
  });
}

async function main() {
  const bundle = bundleIn(process.argv[2]);
  const firstDay = clock.now;
  // A promise that is never settled would otherwise end the run quietly.
  process.exitCode = 1;
  let failures = 0;
  for (const [name, journey] of Object.entries(await allJourneys())) {
    if (!name.includes(process.env.JOURNEY ?? "")) continue;
    resetPhone();
    clock.now = firstDay;
    try {
      const app = new JourneyApp(bundle);
      await journey(app);
      await assertCleanRelaunch(app);
      console.log(`ok      ${PLATFORM}: ${name}`);
    } catch (error) {
      failures += 1;
      console.log(`FAILED  ${PLATFORM}: ${name}\n${withSourcePlaces(error.stack)}`);
    }
  }
  process.exitCode = failures > 0 ? 1 : 0;
}

void main();
