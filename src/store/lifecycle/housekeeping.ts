/** What the app does by itself once its first screen is up. */
import { onForeground, onLeavingApp } from "@/src/services/appStateService";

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

export async function tidyAfterLaunch() {
  tidyScratchFiles();
  await Promise.all([rescheduleReminders(), sweepPictures()]);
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
  // Left open into 26 December, the app has next year's reminders to set.
  const stopWatchingDays = onNewDay(() => void rescheduleReminders());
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
