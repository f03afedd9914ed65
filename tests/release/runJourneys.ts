/** Takes one platform's bundle through every journey, or those named in JOURNEY, each on a new phone. */
import "./pretendPlatform";

import assert from "node:assert/strict";

import { JourneyApp } from "./journeyApp";
import { everydayJourneys } from "./journeys/everyday";
import { formatOneJourneys } from "./journeys/formatOne";
import { letterJourneys } from "./journeys/letters";
import { listJourneys } from "./journeys/list";
import { pictureJourneys } from "./journeys/pictures";
import { seasonJourneys } from "./journeys/seasons";
import { standInJourneys } from "./journeys/standIn";
import { clock } from "./native/eventLoop";
import { bundleIn, PLATFORM } from "./releaseApp";
import { screensNeverOpened } from "./screensSeen";
import { withSourcePlaces } from "./sourcePlaces";
import { resetPhone } from "../jest/fakes/phone";

const JOURNEYS = {
  ...standInJourneys,
  ...everydayJourneys,
  ...listJourneys,
  ...pictureJourneys,
  ...letterJourneys,
  ...seasonJourneys,
  ...formatOneJourneys,
  "between them, they open every screen": () => assert.deepEqual(screensNeverOpened(), []),
};

async function main() {
  const bundle = bundleIn(process.argv[2]);
  const firstDay = clock.now;
  // A promise that is never settled would otherwise end the run quietly.
  process.exitCode = 1;
  let failures = 0;
  for (const [name, journey] of Object.entries(JOURNEYS)) {
    if (!name.includes(process.env.JOURNEY ?? "")) continue;
    resetPhone();
    clock.now = firstDay;
    try {
      await journey(new JourneyApp(bundle));
      console.log(`ok      ${PLATFORM}: ${name}`);
    } catch (error) {
      failures += 1;
      console.log(`FAILED  ${PLATFORM}: ${name}\n${withSourcePlaces(error.stack)}`);
    }
  }
  process.exitCode = failures > 0 ? 1 : 0;
}

void main();
