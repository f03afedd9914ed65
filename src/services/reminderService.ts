import {
  AndroidImportance,
  cancelAllScheduledNotificationsAsync,
  getPermissionsAsync,
  requestPermissionsAsync,
  SchedulableTriggerInputTypes,
  scheduleNotificationAsync,
  setNotificationChannelAsync,
} from "expo-notifications";
import { Platform } from "react-native";

import { behindOwnSheet } from "./appStateService";

type Reminder = { date: Date; title: string; body: string };

const CHANNEL = "december-reminders";

/** Shown on the Reminders screen where reminders are not really delivered. */
export const deliveryCaveat: string | null = null;

// Android 13 shows its permission dialog only once a channel exists.
async function createChannel() {
  if (Platform.OS !== "android") return;
  await setNotificationChannelAsync(CHANNEL, {
    name: "December reminders",
    importance: AndroidImportance.DEFAULT,
  });
}

export async function remindersAllowed() {
  // On Android, only the status says that a permitted app's notifications are switched off.
  const { granted, status } = await getPermissionsAsync();
  return granted && status !== "denied";
}

export async function askToRemind() {
  await createChannel();
  // Android can say "denied" before it has ever asked, so the status is no guide.
  const { granted, canAskAgain } = await getPermissionsAsync();
  if (!granted && canAskAgain) await behindOwnSheet(() => requestPermissionsAsync());
}

export const cancelReminders = () => cancelAllScheduledNotificationsAsync();

export async function scheduleReminders(reminders: Reminder[]) {
  await createChannel();
  for (const { date, title, body } of reminders) {
    await scheduleNotificationAsync({
      identifier: `december-${date.getDate()}`,
      content: { title, body },
      // Calendar triggers throw on Android.
      trigger: { type: SchedulableTriggerInputTypes.DATE, date, channelId: CHANNEL },
    });
  }
}
