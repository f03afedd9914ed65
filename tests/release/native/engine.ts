/** A JavaScript engine with what Hermes and React Native's C++ give a bundle, and no more. */
import vm from "node:vm";

import { clock } from "./eventLoop";

export const FRAME_MS = 16;
const LOGGED_ERROR = 3;

export function newEngine(loop) {
  // An ordinary global object: a contextified one makes every use of a global slow.
  const engine = vm.createContext(vm.constants.DONT_CONTEXTIFY);
  const resolved = engine.Promise.resolve();
  const enqueueJob = (job) => void resolved.then(() => job());
  delete engine.Intl.Segmenter;
  delete engine.console;
  engine.Date.now = () => clock.now;
  engine.Date = new Proxy(engine.Date, {
    construct: (Real, parts, Made) =>
      Reflect.construct(Real, parts.length > 0 ? parts : [clock.now], Made),
  });
  return Object.assign(engine, {
    global: engine,
    TextDecoder,
    TextEncoder,
    atob,
    btoa,
    HermesInternal: { hasPromise: () => true, enqueueJob, getRuntimeProperties: () => ({}) },
    nativePerformanceNow: () => loop.uptime,
    nativeLoggingHook(message, level) {
      if (level >= LOGGED_ERROR) loop.faults.push(message);
    },
  });
}

export function installTimers(engine, loop) {
  const cancel = (id) => loop.cancel(id);
  function setInterval(run, delay, ...parts) {
    const tick = () => {
      loop.post(tick, delay || 1, "js", id);
      run(...parts);
    };
    const id = loop.post(tick, delay);
    return id;
  }
  function scheduleCallback(priority, callback) {
    const id = loop.post(() => {
      const rest = callback(false);
      if (typeof rest === "function") scheduleCallback(priority, rest);
    });
    return { id };
  }
  Object.assign(engine, {
    setTimeout: (run, delay, ...parts) => loop.post(() => run(...parts), delay),
    setInterval,
    requestAnimationFrame: (run) => loop.post(() => run(loop.uptime), FRAME_MS),
    clearTimeout: cancel,
    clearInterval: cancel,
    cancelAnimationFrame: cancel,
    nativeRuntimeScheduler: {
      unstable_ImmediatePriority: 1,
      unstable_UserBlockingPriority: 2,
      unstable_NormalPriority: 3,
      unstable_LowPriority: 4,
      unstable_IdlePriority: 5,
      unstable_scheduleCallback: scheduleCallback,
      unstable_cancelCallback: ({ id }) => cancel(id),
      unstable_getCurrentPriorityLevel: () => 3,
      unstable_shouldYield: () => false,
      unstable_requestPaint: () => undefined,
      unstable_now: () => loop.uptime,
    },
  });
}
