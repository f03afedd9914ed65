/** The native modules of React Native itself, and of the libraries that are not Expo's. */
import { boundaryOf, ignore, ignoring } from "./boundary";
import { FRAME_MS } from "./engine";
import { gestureHandlerModule } from "./gestureHandler";
import { SCREEN } from "./layout";
import { INSETS } from "./nativeViews";
import { reanimatedModule } from "./reanimated";
import { workletsModule } from "./worklets";
import storage from "../../jest/fakes/asyncStorage";
import { isAndroid, phone } from "../../jest/fakes/phone";

const LISTENING = ignoring("addListener removeListeners");
const withConstants = (constants, methods = {}) => ({ getConstants: () => constants, ...methods });

function asyncStorage({ promised }) {
  const withCallback =
    (work) =>
    (...parts) => {
      const answer = parts.pop();
      promised(work)(...parts).then(
        (result) => answer(null, result),
        ({ message }) => answer(isAndroid ? { message } : [{ message }]),
      );
    };
  const forEach = (work) => withCallback((all) => Promise.all(all.map(work)));
  return {
    getAllKeys: withCallback(() => storage.getAllKeys()),
    multiGet: forEach(async (key) => [key, await storage.getItem(key)]),
    multiSet: forEach(([key, text]) => storage.setItem(key, text)),
    multiRemove: withCallback((keys) => storage.multiRemove(keys)),
  };
}

function animated(loop) {
  const running = new Map();
  const end = (id, result) => {
    running.get(id)?.(result);
    running.delete(id);
  };
  const methods = {
    startAnimatingNode(id, _tag, { frames, toValue }, onEnd) {
      running.set(id, onEnd);
      const takesMs = (frames?.length ?? 20) * FRAME_MS;
      loop.post(() => end(id, { finished: true, value: toValue }), takesMs);
    },
    stopAnimation: (id) => loop.post(() => end(id, { finished: false })),
  };
  // The rest of its many methods only build the graph of animated values.
  return new Proxy(methods, { get: (_methods, name) => methods[name] ?? ignore });
}

export function coreModules(device) {
  const { engine, loop, tree, announced } = device;
  const boundary = boundaryOf(engine, loop);
  const emit = (event, payload) =>
    loop.post(() => engine.__rctDeviceEventEmitter.emit(event, payload));
  const answersNo = (answer) => loop.post(() => answer(false));
  const announce = (words) => void announced.push(words);
  const display = { ...SCREEN, scale: 3, fontScale: 1 };
  const reactNativeVersion = { major: 0, minor: 88, patch: 2, prerelease: null };

  return {
    NativeDOMCxx: () => tree.dom(),
    NativeMicrotasksCxx: () => ({ queueMicrotask: engine.HermesInternal.enqueueJob }),
    NativePerformanceCxx: () => ({ now: () => loop.uptime, timeOrigin: () => 0 }),
    // With no answer, each flag has its default.
    NativeReactNativeFeatureFlagsCxx: () => new Proxy({}, { get: () => ignore }),
    NativeIdleCallbacksCxx: () => ({
      requestIdleCallback: (run) =>
        loop.post(() => run({ didTimeout: false, timeRemaining: () => 50 }), 1),
      cancelIdleCallback: (id) => loop.cancel(id),
    }),
    ExceptionsManager: () => ({
      reportException: ({ message, stack }) =>
        loop.faults.push(
          [message, ...stack.map((it) => `${it.file}:${it.lineNumber}:${it.column}`)].join("\n"),
        ),
    }),
    PlatformConstants: () =>
      withConstants(
        isAndroid
          ? { reactNativeVersion, Version: 35, Release: "15", uiMode: "normal" }
          : { reactNativeVersion, osVersion: "26.0", systemName: "iOS", interfaceIdiom: "phone" },
      ),
    SourceCode: () => withConstants({ scriptURL: isAndroid ? "" : "file:///app/main.jsbundle" }),
    DeviceInfo: () => withConstants({ Dimensions: { window: display, screen: display } }),
    I18nManager: () => withConstants({ isRTL: false, doLeftAndRightSwapInRTL: true }),
    Appearance: () => ({ ...LISTENING, getColorScheme: () => "light" }),
    AppState: () => {
      phone.appStateListeners.add((state) => emit("appStateDidChange", { app_state: state }));
      return withConstants(
        { initialAppState: "active" },
        { ...LISTENING, getCurrentAppState: ignore },
      );
    },
    StatusBarManager: () =>
      withConstants(
        { HEIGHT: INSETS.top, DEFAULT_BACKGROUND_COLOR: 0 },
        {
          ...LISTENING,
          ...ignoring("getHeight setStyle setHidden setColor setTranslucent"),
          setNetworkActivityIndicatorVisible: ignore,
        },
      ),
    KeyboardObserver: () => LISTENING,
    SoundManager: () => ignoring("playTouchSound"),
    DeviceEventManager: () => ignoring("invokeDefaultBackPressHandler"),
    [isAndroid ? "IntentAndroid" : "LinkingManager"]: () => ({
      ...LISTENING,
      getInitialURL: boundary.promised(() => null),
      openSettings: boundary.promised(ignore),
    }),
    [isAndroid ? "AccessibilityInfo" : "AccessibilityManager"]: () => ({
      isReduceMotionEnabled: answersNo,
      isTouchExplorationEnabled: answersNo,
      getCurrentReduceMotionState: answersNo,
      getCurrentVoiceOverState: answersNo,
      announceForAccessibility: announce,
      ...(!isAndroid && { announceForAccessibilityWithOptions: announce }),
    }),
    ImageLoader: () => ({}),
    [isAndroid ? "NativeAnimatedModule" : "NativeAnimatedTurboModule"]: () => animated(loop),

    RNCAsyncStorage: () => asyncStorage(boundary),
    RNSModule: () => ({}),
    RNCSafeAreaContext: () =>
      withConstants({ initialWindowMetrics: { insets: INSETS, frame: { x: 0, y: 0, ...SCREEN } } }),
    RNGestureHandlerModule: () => gestureHandlerModule(device),
    WorkletsModule: () => workletsModule(device),
    ReanimatedModule: () => reanimatedModule(device),
  };
}
