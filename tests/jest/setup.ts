/** Only the native modules are faked. Each fake follows its library's Swift and Kotlin. */
import { AppState, TextInput } from "react-native";

import { forgetAppModules } from "./appProcess/modules";
import { phone, resetPhone } from "./fakes/phone";

jest.mock("@react-native-async-storage/async-storage", () =>
  jest.requireActual("./fakes/asyncStorage"),
);
jest.mock("expo-file-system", () => jest.requireActual("./fakes/fileSystem"));
jest.mock("expo-image-manipulator", () => jest.requireActual("./fakes/imageManipulator"));
jest.mock("expo-image-picker", () => jest.requireActual("./fakes/imagePicker"));
jest.mock("expo-local-authentication", () => jest.requireActual("./fakes/localAuthentication"));
jest.mock("expo-mail-composer", () => jest.requireActual("./fakes/mailComposer"));
jest.mock("expo-notifications", () => jest.requireActual("./fakes/notifications"));
jest.mock("expo-web-browser", () => jest.requireActual("./fakes/webBrowser"));
jest.mock("expo-crypto", () => jest.requireActual("./fakes/smallModules").crypto);
jest.mock("expo-haptics", () => jest.requireActual("./fakes/smallModules").haptics);
jest.mock("expo-image", () => {
  const { createElement } = jest.requireActual("react");
  const { View } = jest.requireActual("react-native");
  const { imageCache } = jest.requireActual("./fakes/smallModules");
  return { Image: Object.assign((props) => createElement(View, props), imageCache) };
});
jest.mock("expo-font", () => ({ loadAsync: async () => undefined }));
jest.mock(
  "react-native-safe-area-context",
  () => jest.requireActual("react-native-safe-area-context/jest/mock").default,
);
jest.mock("react-native-worklets", () => jest.requireActual("react-native-worklets/src/mock"));

// Node has these and a phone's engine does not, so any use of one must fail here too.
delete globalThis.crypto;
delete Intl.Segmenter;

// The drag and zoom libraries pass Reanimated dependency lists, which it warns about and ignores.
const { warn } = console;
console.warn = (...parts) =>
  String(parts[0]).includes("Dependencies should only") || warn(...parts);

// React Native's own mock leaves this method out.
TextInput.prototype.setSelection = jest.fn();

AppState.addEventListener = (_event, listener) => {
  phone.appStateListeners.add(listener);
  return { remove: () => phone.appStateListeners.delete(listener) };
};

beforeEach(() => {
  jest.useFakeTimers({
    now: new Date(2027, 10, 20, 12),
    doNotFake: ["setImmediate", "nextTick", "queueMicrotask"],
  });
  resetPhone();
  forgetAppModules();
});
