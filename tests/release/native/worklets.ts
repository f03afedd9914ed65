/** The second engine, in which Reanimated and the gesture libraries run their worklets. */
import vm from "node:vm";

import { ignore, ignoring } from "./boundary";
import { FRAME_MS, newEngine } from "./engine";
import { packed, retained, serializers, unpack } from "./serializables";

const scripts = new Map();
function evaluate(code, engine) {
  if (!scripts.has(code)) scripts.set(code, new vm.Script(`(${code}\n)`, { filename: "worklet" }));
  return scripts.get(code).runInContext(engine);
}

export function workletsModule(device) {
  const { engine: main, loop } = device;
  let ui;
  const runNow = (worklet) => unpack(unpack(worklet, ui)(), main);
  const runSoon = (worklet, parts) =>
    loop.post(() => unpack(worklet, ui)(...(unpack(parts, ui) ?? [])), 0, "ui");
  const callBack = (run, parts) =>
    loop.post(() => unpack(run, main)(...(unpack(parts, main) ?? [])));

  function synchronizable(cell, engine, isFixed) {
    const reference = packed((it) =>
      it.__synchronizableUnpacker(synchronizable(cell, it, isFixed), isFixed),
    );
    return Object.assign(new engine.Object(), reference, {
      cell,
      read: () => unpack(cell.value, engine),
    });
  }

  const proxy = () => ({
    ...serializers(main, ui),
    ...ignoring("getUIRuntimeHolder getUISchedulerHolder synchronizableLock synchronizableUnlock"),
    getStaticFeatureFlag: () => false,
    setDynamicFeatureFlag: ignore,
    loadUnpackersWithCode(...parts) {
      const codes = parts.filter((_part, index) => index % 3 === 0);
      for (const code of codes) evaluate(code, ui)();
    },
    createShareable(_hostId, initial, _isEager, decorate) {
      const shareable = retained((engine) =>
        engine === main
          ? shareable
          : ui.__shareableHostUnpacker(unpack(initial, ui), unpack(decorate, ui)),
      );
      return shareable;
    },
    createSynchronizable: (value, isFixed) => synchronizable({ value }, main, isFixed),
    synchronizableGetDirty: ({ read }) => read(),
    synchronizableGetBlocking: ({ read }) => read(),
    synchronizableSetDirty: ({ cell }, value) => (cell.value = value),
    synchronizableSetBlocking: ({ cell }, value) => (cell.value = value),
    runOnUISync: runNow,
    runOnRuntimeSyncWithId: (_id, worklet) => runNow(worklet),
    scheduleOnRuntimeWithId: (_id, worklet) => runSoon(worklet),
    scheduleOnUI(worklets, partsOfEach) {
      const runAll = () => {
        const parts = unpack(partsOfEach, ui);
        unpack(worklets, ui).forEach((worklet, index) => worklet(...parts[index]));
      };
      loop.post(runAll, 0, "ui");
    },
    scheduleOnRN: callBack,
    handlePromise: (settle, value) => loop.post(() => unpack(settle, main)(unpack(value, main))),
    reportFatalErrorOnJS: (message, stack) => loop.faults.push(`${message}\n${stack}`),
  });

  function install() {
    ui = device.uiEngine = newEngine(loop);
    main.__workletsModuleProxy = proxy();
    for (const [name, make] of Object.entries(serializers(main, ui))) ui[`_${name}`] = make;
    Object.assign(ui, {
      _WORKLET: true,
      __DEV__: false,
      __RUNTIME_KIND: 2,
      __workletsModuleProxy: main.__workletsModuleProxy,
      _createSerializableSynchronizable: (value) => value,
      __drainMicrotasks: ignore,
      __nativeRequestAnimationFrame: (run) => loop.post(() => run(loop.uptime), FRAME_MS, "ui"),
      _getAnimationTimestamp: () => loop.uptime,
      performance: { now: () => loop.uptime },
      evalWithSourceUrl: (code) => evaluate(code, ui),
    });
  }

  return { installTurboModule: install, start: ignore };
}
