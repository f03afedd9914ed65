import { TurboModuleRegistry } from "react-native";

/**
 * Call before the gesture root is drawn. That view reads an id which only the native module's
 * creation sets, and throws on Android without it; with inlined requires nothing else asks in time.
 */
export const startGestures = () => void TurboModuleRegistry.getEnforcing("RNGestureHandlerModule");
