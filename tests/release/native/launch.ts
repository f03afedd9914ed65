/** Starts a release bundle, as a phone does when its icon is tapped. */
import { readFileSync } from "node:fs";
import vm from "node:vm";

import { ignore, madeOnDemand } from "./boundary";
import { coreModules } from "./coreModules";
import { installTimers, newEngine } from "./engine";
import { EventLoop } from "./eventLoop";
import { expoGlobal } from "./expoModules";
import { runNativeViews } from "./nativeViews";
import { ROOT_TAG, ViewTree } from "./viewTree";
import { phone } from "../../jest/fakes/phone";

/** Parsed once: a phone is given bytecode. */
const scripts = new Map();
let running = null;

process.on("unhandledRejection", (reason) => {
  if (!running) throw reason;
  running.faults.push(`Unhandled rejection: ${reason?.stack ?? reason}`);
});

/** Whatever was running is killed without warning: its tasks are never run. */
export function launch(bundle, tolerated = []) {
  if (!scripts.has(bundle))
    scripts.set(bundle, new vm.Script(readFileSync(bundle, "utf8"), { filename: bundle }));
  phone.appStateListeners.clear();
  phone.unsavedIndex.clear();
  for (const image of phone.liveImageRefs) image.release();
  phone.openHandles = 0;

  const loop = (running = new EventLoop());
  const engine = newEngine(loop);
  const tree = new ViewTree(loop);
  const device = { engine, loop, tree, announced: [] };
  installTimers(engine, loop);
  runNativeViews(tree, tolerated);
  Object.assign(engine, {
    RN$Bridgeless: true,
    RN$registerCallableModule: ignore,
    __nativeComponentRegistry__hasComponent: () => true,
    nativeFabricUIManager: tree.manager(),
    nativeModuleProxy: madeOnDemand(coreModules(device)),
    expo: expoGlobal(device),
  });

  loop.post(() => scripts.get(bundle).runInContext(engine, { displayErrors: false }));
  loop.post(() =>
    engine.RN$AppRegistry.runApplication("main", { rootTag: ROOT_TAG, initialProps: {} }),
  );
  return device;
}
