/** How a call crosses from the bundle to a native module, and its answer comes back. */

/** A registry that makes each module when it is first asked for, as a phone does. */
export function madeOnDemand(makers) {
  const made = new Map();
  return new Proxy(makers, {
    get(_makers, name) {
      if (!made.has(name) && Object.hasOwn(makers, name)) made.set(name, makers[name]());
      return made.get(name);
    },
  });
}

export const ignore = () => undefined;

/** Methods that a phone acts on and that have nothing to tell JavaScript. */
export const ignoring = (names) => Object.fromEntries(names.split(" ").map((it) => [it, ignore]));

export function boundaryOf(engine, loop) {
  // The app tests errors with `instanceof`, which tells Node's classes from the engine's.
  const errorInside = (error) => Object.assign(new engine.Error(error.message), error);

  /** Answers on the calling thread. */
  const blocking =
    (work) =>
    (...parts) => {
      try {
        return work(...parts);
      } catch (error) {
        throw errorInside(error);
      }
    };

  /** Works on another thread, `takesMs` later, and answers in a task of its own. */
  const promised =
    (work, takesMs = 0) =>
    (...parts) =>
      new engine.Promise((resolve, reject) => {
        const answer = () =>
          (async () => work(...parts))().then(
            (result) => loop.post(() => resolve(result)),
            (error) => loop.post(() => reject(errorInside(error))),
          );
        loop.post(answer, takesMs, "native");
      });

  const allPromised = (fake) =>
    Object.fromEntries(
      Object.entries(fake)
        .filter(([, member]) => typeof member === "function")
        .map(([name, work]) => [name, promised(work)]),
    );

  return { blocking, promised, allPromised };
}
