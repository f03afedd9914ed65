/** Run by the benchmark, in `node --jitless`. Prints each case's samples as JSON. */
import "../pretendPlatform";

import { bundleIn, ReleaseApp } from "../releaseApp";
import { exitWithFailure } from "./failure";
import { FAMILIES, moveIn } from "./families";
import { VISITS } from "./visits";

async function main() {
  const { visit, rounds, cases } = JSON.parse(process.argv[2]);
  const samples = {};
  // Cases take turns, so that a slow spell of the machine falls on all alike.
  for (let round = 0; round <= rounds; round += 1) {
    for (const [label, { folder, family, tolerated }] of Object.entries(cases)) {
      moveIn(FAMILIES[family]);
      const app = new ReleaseApp(bundleIn(folder), tolerated);
      await VISITS[visit](app, async (step, run) => {
        globalThis.gc();
        const before = { ...app.loop.spent };
        await run();
        // The first round parses the bundle, which a phone never does.
        if (round === 0) return;
        const { js, ui } = app.loop.spent;
        ((samples[step] ??= {})[label] ??= []).push({ js: js - before.js, ui: ui - before.ui });
      });
    }
  }
  console.log(JSON.stringify(samples));
}

main().catch(exitWithFailure);
