/** The second engine, in which Reanimated and the gesture libraries run their worklets. */
import vm from "node:vm";
import STATIC_FLAGS from "react-native-reanimated/src/featureFlags/staticFlags.json";

import { ignore, ignoring } from "./boundary";
import { FRAME_MS, newEngine } from "./engine";

const UNPACK = Symbol("unpack");

const scripts = new Map();
function evaluate(code, engine) {
  if (!scripts.has(code)) scripts.set(code, new vm.Script(`(${code}\n)`, { filename: "worklet" }));
  return scripts.get(code).runInContext(engine);
}

/** A value on its way between the engines. A primitive travels as itself. */
const packed = (unpackIn) => ({ __serializableRef: true, [UNPACK]: unpackIn });
const unpack = (value, engine) => (value?.[UNPACK] ? value[UNPACK](engine) : value);

/** Unpacked once for each engine, so that it keeps its identity there. */
function retained(unpackIn) {
  const values = new Map();
  return packed((engine) => {
    if (!values.has(engine)) values.set(engine, unpackIn(engine));
    return values.get(engine);
  });
}

function unpackObject(members, engine) {
  const object = new engine.Object();
  for (const name of Object.keys(members)) object[name] = unpack(members[name], engine);
  return object;
}

function serializers(main, ui) {
  const same = (value) => value;
  const keeping = (isRetained) => (isRetained ? retained : packed);
  const unpackAll = (values, engine) => engine.Array.from(values, (it) => unpack(it, engine));
  const object = (members, isRetained) =>
    keeping(isRetained)((engine) => unpackObject(members, engine));
  return {
    createSerializableString: same,
    createSerializableNumber: same,
    createSerializableBoolean: same,
    createSerializableHostObject: same,
    createSerializableUndefined: ignore,
    createSerializableNull: () => null,
    createSerializableObject: object,
    createSerializableLEGACY: (members) => object(members, false),
    createSerializableArray: (values, isRetained) =>
      keeping(isRetained)((engine) => unpackAll(values, engine)),
    createSerializableSet: (values) => packed((it) => new it.Set(unpackAll(values, it))),
    createSerializableMap: (keys, values) =>
      packed((it) => new it.Map(keys.map((key, at) => unpackAll([key, values[at]], it)))),
    createSerializableRegExp: (source, flags) => packed((it) => new it.RegExp(source, flags)),
    createSerializableError: (name, message, stack) =>
      packed((it) => Object.assign(new it.Error(message), { name, stack })),
    createSerializableWorklet: (members) =>
      retained((engine) => engine.__valueUnpacker(unpackObject(members, engine))),
    createSerializableNonWorkletFunction(run, name) {
      const remote = retained((engine) =>
        engine === main ? run : Object.assign(ui.__remoteFunctionUnpacker(name), remote),
      );
      return remote;
    },
  };
}

export function workletModules({ engine: main, loop }) {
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

  function installWorklets() {
    ui = newEngine(loop);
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

  function installReanimated() {
    Object.assign(ui, ignoring("_updateProps _maybeFlushUIUpdatesQueue _dispatchCommand _measure"));
    main._REANIMATED_IS_REDUCED_MOTION = false;
    main.__reanimatedModuleProxy = {
      ...ignoring("registerEventHandler unregisterEventHandler configureLayoutAnimationBatch"),
      ...ignoring("setCSSEventHandler setViewStyle markNodeAsRemovable unmarkNodeAsRemovable"),
      ...ignoring("setShouldAnimateExitingForTag unregisterCSSAnimations unregisterCSSTransition"),
      getStaticFeatureFlag: (name) => STATIC_FLAGS[name],
      setDynamicFeatureFlag: ignore,
      getSettledUpdates: () => [],
    };
    return true;
  }

  return {
    WorkletsModule: () => ({ installTurboModule: installWorklets, start: ignore }),
    ReanimatedModule: () => ({ installTurboModule: installReanimated }),
  };
}
