import { pretendDevice } from "./preview/pretendDevice";
import type * as Phone from "./reminderService";

const PENDING = "preview:reminders";

export const deliveryCaveat: typeof Phone.deliveryCaveat =
  "Preview: a phone schedules these reminders. A browser shows none.";

export const remindersAllowed: typeof Phone.remindersAllowed = async () =>
  pretendDevice.allowsNotifications;

// The page's address has already answered.
export const askToRemind: typeof Phone.askToRemind = async () => undefined;

export const cancelReminders: typeof Phone.cancelReminders = async () =>
  localStorage.removeItem(PENDING);

export const scheduleReminders: typeof Phone.scheduleReminders = async (reminders) =>
  localStorage.setItem(PENDING, JSON.stringify(reminders));
