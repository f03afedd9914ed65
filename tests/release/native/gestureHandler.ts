/** Gesture-handler's native side. It recognises nothing: a journey says which pan a finger made. */
import { ignore, ignoring } from "./boundary";

export const PAN = { undetermined: 0, cancelled: 3, began: 2, active: 4, ended: 5 };

export function gestureHandlerModule({ engine, tree }) {
  const kinds = new Map();
  // Making the module is what installs its globals.
  Object.assign(engine, { _RNGH_MODULE_ID: 0, _setGestureStateAsync: ignore });
  return {
    ...ignoring("setGestureHandlerConfig updateGestureHandlerConfig configureRelations"),
    ...ignoring("dropGestureHandler flushOperations"),
    installUIRuntimeBindings: () => true,
    createGestureHandler: (kind, handlerTag) => void kinds.set(handlerTag, kind),
    attachGestureHandler(handlerTag, viewTag) {
      if (kinds.get(handlerTag) === "PanGestureHandler") tree.viewOf(viewTag).panTag = handlerTag;
    },
  };
}

/** Gives a function that reports each step of a vertical pan to the nearest handler around `view`. */
export function panAround(tree, view) {
  if (view.panTag === undefined) return panAround(tree, view.parent);
  let oldState = PAN.undetermined;
  return (state, translationY) => {
    const event = { handlerTag: view.panTag, state, translationX: 0, translationY, velocityY: 0 };
    if (state === oldState) tree.tellWorklets(view, "onGestureHandlerEvent", event);
    else tree.tellWorklets(view, "onGestureHandlerStateChange", { ...event, oldState });
    oldState = state;
  };
}
