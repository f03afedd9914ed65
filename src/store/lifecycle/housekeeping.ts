/** What the app does by itself once its first screen is up. */
import { onForeground, onLeavingApp } from "@/src/services/appStateService";

import { forgetSpentEarlyStarts } from "../actions/earlyStartActions";
import { rescheduleReminders } from "../actions/reminderActions";
import { enforceParentDeadline } from "../parentGate";
import { useWaitingChanges } from "../persistence/waitingChanges";
import { flushWrites } from "../persistence/writeQueue";
import { retryPictureCleanup, sweepPictures } from "../pictures/pictureCleanup";
import { tidyScratchFiles } from "../pictures/pictureJobs";
import { backUpThumbnails } from "../pictures/thumbnailBackup";
import { onNewDay, refreshToday, stopWatchingMidnight } from "../todayStore";

// Long enough for a child's first taps to go ahead of it.
const TIDY_AFTER_MS = 3_000;

/** From 26 December, there are next year's reminders to set and no early start to go back from. */
const followCalendar = () => Promise.all([rescheduleReminders(), forgetSpentEarlyStarts()]);

export async function tidyAfterLaunch() {
  tidyScratchFiles();
  await Promise.all([followCalendar(), sweepPictures()]);
}

function catchUp() {
  enforceParentDeadline();
  refreshToday();
  void flushWrites();
  retryPictureCleanup();
  void rescheduleReminders();
}

export function startHousekeeping() {
  refreshToday();
  const tidying = setTimeout(tidyAfterLaunch, TIDY_AFTER_MS);
  const stopCatchingUp = onForeground(catchUp);
  const stopBackingUp = onLeavingApp(() => void backUpThumbnails());
  const stopWatchingDays = onNewDay(() => void followCalendar());
  const stopWatchingWrites = useWaitingChanges.subscribe((queue, before) => {
    if (before.isStuck && !queue.isStuck) retryPictureCleanup();
  });
  return () => {
    clearTimeout(tidying);
    stopWatchingMidnight();
    stopWatchingDays();
    stopCatchingUp();
    stopBackingUp();
    stopWatchingWrites();
  };
}
