import { codedError, isAndroid, phone, systemSheet } from "./phone";

export const AndroidImportance = { DEFAULT: 5 };
export const SchedulableTriggerInputTypes = { DATE: "date", CALENDAR: "calendar" };

export async function getPermissionsAsync() {
  const state = phone.notificationPermission;
  if (state === "switched off")
    return { status: "denied", granted: isAndroid, canAskAgain: isAndroid };
  // Android 13 says "denied" before it has ever asked.
  const status = isAndroid && state === "undetermined" ? "denied" : state;
  return { status, granted: state === "granted", canAskAgain: state !== "denied" };
}

export async function requestPermissionsAsync() {
  if (phone.notificationPermission === "undetermined" && (!isAndroid || phone.channels.size > 0)) {
    phone.permissionDialogs += 1;
    await systemSheet(
      () => (phone.notificationPermission = phone.allowsNotifications ? "granted" : "denied"),
    );
  }
  return getPermissionsAsync();
}

export const setNotificationChannelAsync = async (id) => void phone.channels.add(id);

export const cancelAllScheduledNotificationsAsync = async () => phone.scheduled.clear();

export async function scheduleNotificationAsync({ identifier, content, trigger }) {
  if (isAndroid && (trigger.type !== "date" || !phone.channels.has(trigger.channelId))) {
    throw codedError("ERR_NOTIFICATIONS_FAILED_TO_SCHEDULE");
  }
  if (!isAndroid && trigger.date <= new Date())
    throw codedError("ERR_NOTIFICATIONS_FAILED_TO_SCHEDULE");
  phone.scheduled.set(identifier, { ...content, date: trigger.date });
  return identifier;
}
