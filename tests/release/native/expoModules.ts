/** The `expo` global. Its modules pass each call on to the Jest fakes. */
import { boundaryOf, ignore, ignoring, madeOnDemand } from "./boundary";
import { fileSystem, imageManipulator } from "./expoFiles";
import * as picker from "../../jest/fakes/imagePicker";
import * as unlock from "../../jest/fakes/localAuthentication";
import * as mail from "../../jest/fakes/mailComposer";
import * as notifications from "../../jest/fakes/notifications";
import { crypto, haptics, imageCache } from "../../jest/fakes/smallModules";
import * as browser from "../../jest/fakes/webBrowser";

const IMAGE_PROPS = ["source", "accessible", "accessibilityLabel", "contentFit", "recyclingKey"];
const IMAGE_EVENTS = ["Load", "Error"];

/** No module here has anything to announce. */
class EventEmitter {
  addListener() {
    return { remove: ignore };
  }
  removeListener() {}
  removeAllListeners() {}
}

function notificationModules({ promised }) {
  const { getPermissionsAsync, requestPermissionsAsync, setNotificationChannelAsync } =
    notifications;
  const schedule = (identifier, content, { timestamp, ...trigger }) =>
    notifications.scheduleNotificationAsync({
      identifier,
      content,
      trigger: timestamp ? { ...trigger, date: timestamp } : trigger,
    });
  const unused = [
    "ExpoBadgeModule",
    "ExpoBackgroundNotificationTasksModule",
    "ExpoNotificationCategoriesModule",
    "ExpoNotificationChannelGroupManager",
    "ExpoNotificationPresenter",
    "ExpoNotificationsEmitter",
    "ExpoNotificationsHandlerModule",
    "ExpoPushTokenManager",
    "ExpoTopicSubscriptionModule",
    "ExpoApplication",
  ];
  return {
    ...Object.fromEntries(unused.map((name) => [name, () => new EventEmitter()])),
    NotificationsServerRegistrationModule: () => ({ getRegistrationInfoAsync: promised(ignore) }),
    ExpoNotificationPermissionsModule: () => ({
      getPermissionsAsync: promised(getPermissionsAsync),
      requestPermissionsAsync: promised(requestPermissionsAsync),
    }),
    ExpoNotificationChannelManager: () => ({
      setNotificationChannelAsync: promised(setNotificationChannelAsync),
    }),
    ExpoNotificationScheduler: () => ({
      scheduleNotificationAsync: promised(schedule),
      cancelAllScheduledNotificationsAsync: promised(
        notifications.cancelAllScheduledNotificationsAsync,
      ),
    }),
  };
}

export function expoGlobal(device) {
  const { engine, loop } = device;
  const boundary = boundaryOf(engine, loop);
  const { promised, allPromised } = boundary;
  class SharedObject extends EventEmitter {}

  return {
    EventEmitter,
    NativeModule: class extends EventEmitter {},
    SharedObject,
    SharedRef: class extends SharedObject {},
    uuidv4: crypto.randomUUID,
    getViewConfig: () => ({
      validAttributes: Object.fromEntries(IMAGE_PROPS.map((name) => [name, true])),
      directEventTypes: Object.fromEntries(
        IMAGE_EVENTS.map((name) => [`top${name}`, { registrationName: `on${name}` }]),
      ),
    }),
    modules: madeOnDemand({
      ExponentConstants: () => ({ executionEnvironment: "bare", manifest: {} }),
      ExpoAsset: () => ({ downloadAsync: promised((address) => address) }),
      ExpoFontLoader: () => ({ getLoadedFonts: () => [], loadAsync: promised(ignore) }),
      ExpoSplashScreen: () => ({ ...ignoring("hide"), preventAutoHideAsync: promised(ignore) }),
      ExpoCrypto: () => crypto,
      ExpoCryptoAES: () => ({ EncryptionKey: class {}, SealedData: class {} }),
      ExpoHaptics: () => allPromised(haptics),
      ExpoImage: () => ({ ...allPromised(imageCache), Image: class {} }),
      ExpoLocalAuthentication: () => allPromised(unlock),
      ExpoMailComposer: () => allPromised(mail),
      ExpoWebBrowser: () => allPromised(browser),
      ExponentImagePicker: () => allPromised(picker),
      ExpoImageManipulator: () => imageManipulator(device, boundary),
      FileSystem: () => fileSystem(engine, boundary),
      ...notificationModules(boundary),
    }),
  };
}
