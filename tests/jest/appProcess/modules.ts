/**
 * Each launch runs the app's modules anew, and keeps the libraries and fakes. What a test imports
 * from the app forwards to the running process; the app's own imports stay within their process.
 */
let running = new Map();

/** By what Jest holds as a module's exports: how to get its real exports in a process. */
const appModules = new WeakMap();

export function forgetAppModules() {
  running = new Map();
}

/** Can be kept across launches, as in a table of operations. */
const forwardTo = (current) =>
  new Proxy(function () {}, {
    apply: (_, self, values) => Reflect.apply(current(), self, values),
    construct: (_, values) => Reflect.construct(current(), values),
    get: (_, name) => current()[name],
  });

/** Called by the code that transformer.js puts around each module. */
export function defineAppModule(module, jestRequire, run) {
  const required = new Map();
  const forwarded = new Map();
  // What `jest.spyOn` has put in an export's place, in this process and later ones.
  const spies = new Map();

  function requireIn(process, name) {
    if (!required.has(name)) required.set(name, jestRequire(name));
    return appModules.get(required.get(name))?.(process).exports ?? required.get(name);
  }

  function instanceIn(process) {
    if (!process.has(module)) {
      const instance = { exports: {}, unspied: {} };
      process.set(module, instance);
      run(instance.exports, (name) => requireIn(process, name));
      Object.assign(instance.unspied, instance.exports);
      Object.assign(instance.exports, Object.fromEntries(spies));
    }
    return process.get(module);
  }

  function read(name) {
    const value = instanceIn(running).exports[name];
    if (typeof value !== "function" || spies.has(name)) return value;
    if (!forwarded.has(name)) {
      forwarded.set(
        name,
        forwardTo(() => instanceIn(running).unspied[name]),
      );
    }
    return forwarded.get(name);
  }

  function replace(name, value) {
    spies.set(name, value);
    return Reflect.set(instanceIn(running).exports, name, value);
  }

  module.exports = new Proxy(
    {},
    {
      get: (_, name) => read(name),
      set: (_, name, value) => replace(name, value),
      ownKeys: () => Object.keys(instanceIn(running).exports),
      getOwnPropertyDescriptor: (_, name) =>
        Object.getOwnPropertyDescriptor(instanceIn(running).unspied, name),
    },
  );
  appModules.set(module.exports, instanceIn);
  // Its imports are then transformed as the spec file loads, and not within a test's time limit.
  instanceIn(running);
}
