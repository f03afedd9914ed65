import type * as Phone from "./gestureService";

// A browser's gestures have no native module.
export const startGestures: typeof Phone.startGestures = () => undefined;
