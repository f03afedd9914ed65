/** How values are copied between the app's engine and the worklets'. */
import { ignore } from "./boundary";

const UNPACK = Symbol("unpack");

/** A value on its way between the engines. A primitive travels as itself. */
export const packed = (unpackIn) => ({ __serializableRef: true, [UNPACK]: unpackIn });
export const unpack = (value, engine) => (value?.[UNPACK] ? value[UNPACK](engine) : value);

/** Unpacked once for each engine, so that it keeps its identity there. */
export function retained(unpackIn) {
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

export function serializers(main, ui) {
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
