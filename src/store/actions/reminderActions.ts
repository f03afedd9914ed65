import pLimit from "p-limit";
import { create } from "zustand";

import { reminderDates, sleepsToChristmas } from "@/src/domain/christmasDates";
import type { ReminderMode } from "@/src/domain/records";
import { countInWords } from "@/src/domain/text";
import { now } from "@/src/services/clockService";
import * as reminders from "@/src/services/reminderService";

import { useFamily } from "../familyStore";
import { requireParent } from "../parentGate";
import { SETTINGS_KEY } from "../persistence/storageKeys";
import { isUnreadable, saveRecords } from "../persistence/storedRecords";
import { refreshToday } from "../todayStore";
import { showToast } from "../ui/toastStore";

export const useReminders = create(() => ({ isDenied: false }));

// iOS rejects a date that passes while the others are being scheduled.
const LEAD_MS = 5_000;

const reminderFor = (date: Date) => ({
  date,
  title: `${countInWords(sleepsToChristmas(date), "sleep")} until Christmas`,
  body: `Door ${date.getDate()} of the Advent calendar is ready to open.`,
});

/** Resolves to whether reminders are chosen and refused. */
export async function checkReminderPermission() {
  const { reminderMode } = useFamily.getState().settings;
  const isDenied = reminderMode !== "off" && !(await reminders.remindersAllowed());
  useReminders.setState({ isDenied });
  return isDenied;
}

async function replaceReminders() {
  // The parent's choice is unknown, so whatever is scheduled stays.
  if (isUnreadable(SETTINGS_KEY)) return;
  const { reminderMode } = useFamily.getState().settings;
  await reminders.cancelReminders();
  if (await checkReminderPermission()) return;
  const dates = reminderDates(reminderMode, new Date(now().getTime() + LEAD_MS));
  if (dates.length > 0) await reminders.scheduleReminders(dates.map(reminderFor));
}

// So that a slow earlier run cannot add to a later choice.
const oneAtATime = pLimit(1);

export const rescheduleReminders = () =>
  oneAtATime(replaceReminders).catch(() =>
    showToast("Reminders could not be updated. The app will try again next time."),
  );

export async function chooseReminders(reminderMode: ReminderMode) {
  requireParent();
  refreshToday();
  const settings = { ...useFamily.getState().settings, reminderMode };
  void saveRecords({ [SETTINGS_KEY]: settings });
  useFamily.setState({ settings });
  if (reminderMode !== "off") await reminders.askToRemind();
  await rescheduleReminders();
}
