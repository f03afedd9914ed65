import { useEffect } from "react";

import { checkReminderPermission, useReminders } from "@/src/store/actions/reminderActions";

/** Reminders are chosen, but the device will not show them. */
export function useAreRemindersBlocked() {
  useEffect(() => void checkReminderPermission().catch(() => undefined), []);
  return useReminders((reminders) => reminders.isDenied);
}
