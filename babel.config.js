const words = (text) => text.split(/\s+/);

// What the app and its libraries use. The list is here since Metro's cache watches only this file.
const SHIPPED = {
  "react-native-reanimated": {
    indexes: ["src", "src/animation", "src/css", "src/hook", "src/platformFunctions"],
    // Gesture-handler requires all of it, and keeps it under this name.
    requiredAs: "Reanimated",
    names: words(`cancelAnimation clamp Easing Extrapolation initialUpdaterRun interpolate
      isSharedValue makeMutable NativeEventsManager runOnJS runOnUI setGestureState
      useAnimatedReaction useAnimatedRef useAnimatedScrollHandler useAnimatedStyle
      useComposedEventHandler useDerivedValue useEvent useHandler useReducedMotion useScrollOffset
      useSharedValue withDecay withDelay withRepeat withSequence withSpring withStyleAnimation
      withTiming`),
  },
  "react-native-gesture-handler": {
    indexes: ["src", "src/v3", "src/v3/detectors"],
    names: ["Gesture", "GestureDetector", "GestureHandlerRootView", "State"],
  },
  "react-native-zoom-toolkit": {
    indexes: ["lib/module"],
    names: ["CropZoom", "fitContainer", "Gallery"],
  },
  "expo-notifications": {
    indexes: ["build"],
    names: words(`AndroidImportance cancelAllScheduledNotificationsAsync getPermissionsAsync
      requestPermissionsAsync SchedulableTriggerInputTypes scheduleNotificationAsync
      setNotificationChannelAsync`),
  },
};

// Expo adds web streams to every bundle and runs them at launch, for `fetch` and streamed files.
// The app uses neither; a library that began to would throw in the release journeys.
const withoutWebStreams = {
  visitor: {
    Program({ node }, { filename }) {
      if (/expo.virtual.streams\.js$/.test(filename)) node.body = [];
    },
  },
};

const PHONE_RELEASE = [["./scripts/trimIndexFiles", { libraries: SHIPPED }], withoutWebStreams];

module.exports = (api) => {
  const isForPhone = api.caller((caller) => ["ios", "android"].includes(caller?.platform));
  return {
    presets: ["babel-preset-expo"],
    // Rewrites Paper imports to single components, so the rest of Paper is not shipped.
    plugins: ["react-native-paper/babel"],
    env: {
      production: {
        plugins: isForPhone ? PHONE_RELEASE : [],
      },
      test: { plugins: ["@babel/plugin-transform-dynamic-import"] },
    },
  };
};
