import type * as Library from "expo-notifications";

import type { Faked } from "./faked";
import { codedError, isAndroid, phone, systemSheet } from "./phone";

type Fake = Faked<typeof Library>;

export const AndroidImportance: Fake["AndroidImportance"] = { DEFAULT: 5 };
export const SchedulableTriggerInputTypes: Fake["SchedulableTriggerInputTypes"] = {
  DATE: "date",
  CALENDAR: "calendar",
};

export const getPermissionsAsync: Fake["getPermissionsAsync"] = async () => {
  const state = phone.notificationPermission;
  if (state === "granted") return { status: "granted", granted: true, canAskAgain: true };
  if (state === "switched off")
    return { status: "denied", granted: isAndroid, canAskAgain: isAndroid };
  // Android 13 says "denied" before it has ever asked.
  const status = !isAndroid && state === "undetermined" ? "undetermined" : "denied";
  return { status, granted: false, canAskAgain: state !== "denied" };
};

export const requestPermissionsAsync: Fake["requestPermissionsAsync"] = async () => {
  if (phone.notificationPermission === "undetermined" && (!isAndroid || phone.channels.size > 0)) {
    phone.permissionDialogs += 1;
    await systemSheet(
      () => (phone.notificationPermission = phone.allowsNotifications ? "granted" : "denied"),
    );
  }
  return getPermissionsAsync();
};

export const setNotificationChannelAsync: Fake["setNotificationChannelAsync"] = async (id) =>
  void phone.channels.add(id);

export const cancelAllScheduledNotificationsAsync: Fake["cancelAllScheduledNotificationsAsync"] =
  async () => phone.scheduled.clear();

export const scheduleNotificationAsync: Fake["scheduleNotificationAsync"] = async (request) => {
  const { identifier, content, trigger } = request;
  const date = "date" in trigger ? new Date(trigger.date) : null;
  const isRefused = isAndroid
    ? !date || !phone.channels.has(trigger.channelId)
    : date && date.getTime() <= Date.now();
  if (isRefused) throw codedError("ERR_NOTIFICATIONS_FAILED_TO_SCHEDULE");
  phone.scheduled.set(identifier, { ...content, date });
  return identifier;
};
