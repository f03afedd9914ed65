/** Reanimated's native side. Its worklets run and hear events; the styles they set move nothing. */
import STATIC_FLAGS from "react-native-reanimated/src/featureFlags/staticFlags.json";

import { ignoring } from "./boundary";
import { unpack } from "./serializables";

export function reanimatedModule(device) {
  const { engine, loop, tree } = device;
  const handlers = new Map();
  let lastId = 0;

  tree.tellWorklets = (view, event, payload) => {
    const eventName = event.replace(/^top/, "on");
    for (const { worklet, name, tag } of handlers.values()) {
      if (name !== eventName || tag !== view.tag) continue;
      const inside = device.uiEngine.JSON.parse(JSON.stringify({ ...payload, eventName }));
      loop.post(() => unpack(worklet, device.uiEngine)(loop.uptime, inside), 0, "ui");
    }
  };

  /** From now on, each view keeps the last styles that a worklet gave it. */
  tree.keepAnimatedStyles = () => {
    // A node cannot cross to the other engine here, so this listens where the tags are still known.
    const manager = device.uiEngine.UpdatePropsManager;
    const update = manager.update.bind(manager);
    manager.update = (targets, styles) => {
      for (const { tag } of targets.value) tree.viewOf(tag).animatedStyles = styles;
      update(targets, styles);
    };
  };

  function install() {
    Object.assign(
      device.uiEngine,
      ignoring("_updateProps _maybeFlushUIUpdatesQueue _dispatchCommand _measure"),
    );
    engine._REANIMATED_IS_REDUCED_MOTION = false;
    engine.__reanimatedModuleProxy = {
      ...ignoring("setDynamicFeatureFlag configureLayoutAnimationBatch"),
      ...ignoring("setCSSEventHandler setViewStyle markNodeAsRemovable unmarkNodeAsRemovable"),
      ...ignoring("setShouldAnimateExitingForTag unregisterCSSAnimations unregisterCSSTransition"),
      getStaticFeatureFlag: (name) => STATIC_FLAGS[name],
      getSettledUpdates: () => [],
      registerEventHandler(worklet, name, tag) {
        handlers.set((lastId += 1), { worklet, name, tag });
        return lastId;
      },
      unregisterEventHandler: (id) => handlers.delete(id),
    };
    return true;
  }

  return { installTurboModule: install };
}
