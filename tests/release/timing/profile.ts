/** Run by `npm run bench -- --profile STEP`. Prints where a step's time goes, by package and file. */
import "../pretendPlatform";

import { writeFileSync } from "node:fs";
import { Session } from "node:inspector/promises";
import { fileURLToPath } from "node:url";

import { bundleIn, ReleaseApp } from "../releaseApp";
import { sourcePlace } from "../sourcePlaces";
import { exitWithFailure } from "./failure";
import { FAMILIES, moveIn } from "./families";
import { VISITS } from "./visits";

const ROUNDS = 5;
const SAVED_AS = "dist/step.cpuprofile";

const packageOf = (file) => file.match(/.*node_modules\/((@[^/]+\/)?[^/]+)/)?.[1] ?? "the app";

/** Adds each node's own time to its file, and to the innermost module that is being evaluated. */
function tally({ nodes, samples, timeDeltas }, totals) {
  const ownMs = new Map();
  samples.forEach((id, at) => ownMs.set(id, (ownMs.get(id) ?? 0) + timeDeltas[at] / 1000));
  const byId = new Map(nodes.map((node) => [node.id, node]));
  const add = (table, name, ms) => (totals[table][name] = (totals[table][name] ?? 0) + ms / ROUNDS);

  function walk({ id, callFrame, children = [] }, callerFile, evaluating) {
    const { url, lineNumber, columnNumber } = callFrame;
    const place =
      url.endsWith(".js") &&
      sourcePlace(url.startsWith("file:") ? fileURLToPath(url) : url, lineNumber, columnNumber);
    // Built-ins and the stand-in count for the file that called them.
    const file = place ? place.file : callerFile;
    const isLoader = (it) => it?.endsWith("polyfills/require.js");
    const module = isLoader(callerFile) && !isLoader(file) ? file : evaluating;
    if (place) Object.assign(callFrame, { url: place.file, lineNumber: place.line - 1 });
    const ms = ownMs.get(id) ?? 0;
    if (file) add("By package", packageOf(file), ms);
    if (file) add("By file", file, ms);
    if (module) add("Evaluating modules, by package", packageOf(module), ms);
    if (module) add("Evaluating modules, by file", module, ms);
    for (const child of children) walk(byId.get(child), file, module);
  }
  walk(nodes[0]);
}

async function main() {
  const { step: wanted, folder, family } = JSON.parse(process.argv[2]);
  const totals = {
    "By package": {},
    "By file": {},
    "Evaluating modules, by package": {},
    "Evaluating modules, by file": {},
  };
  const session = new Session();
  session.connect();
  await session.post("Profiler.enable");
  await session.post("Profiler.setSamplingInterval", { interval: 200 });

  async function goThrough(visit, watch) {
    moveIn(FAMILIES[family]);
    await visit(new ReleaseApp(bundleIn(folder)), (step, run) =>
      step.startsWith(wanted) ? watch(run) : run(),
    );
  }

  // Finding the visit that has the step also parses the bundle.
  let chosen;
  for (const visit of Object.values(VISITS)) {
    if (!chosen) await goThrough(visit, (run) => (chosen = visit) && run());
  }
  if (!chosen) throw new Error(`No step starts with "${wanted}".`);

  for (let round = 0; round < ROUNDS; round += 1) {
    await goThrough(chosen, async (run) => {
      await session.post("Profiler.start");
      await run();
      const { profile } = await session.post("Profiler.stop");
      tally(profile, totals);
      writeFileSync(SAVED_AS, JSON.stringify(profile));
    });
  }

  for (const [title, table] of Object.entries(totals)) {
    const rows = Object.entries(table).sort((one, other) => other[1] - one[1]);
    console.log(`\n${title}: ${rows.reduce((sum, [, ms]) => sum + ms, 0).toFixed(1)} ms`);
    for (const [name, ms] of rows.slice(0, 25))
      console.log(`${ms.toFixed(2).padStart(8)}  ${name}`);
  }
  console.log(`\nChrome's developer tools open the last round: ${SAVED_AS}`);
}

main().catch(exitWithFailure);
