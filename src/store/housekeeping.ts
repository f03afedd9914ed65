/** What the app does by itself once its first screen is up. */
import { onForeground } from "@/src/services/appStateService";

import { isParentModeStillOpen } from "./parentGate";
import { flushWrites, useWriteQueue } from "./persistence/writeQueue";
import { tidyScratchFiles } from "./pictureActions";
import { deleteReleasedPictures, sweepPictures } from "./pictureCleanup";
import { rescheduleReminders } from "./reminderActions";
import { refreshToday, stopWatchingMidnight } from "./todayStore";

// Long enough for a child's first taps to go ahead of it.
const TIDY_AFTER_MS = 3_000;

export async function tidyAfterLaunch() {
  tidyScratchFiles();
  await Promise.all([rescheduleReminders(), sweepPictures()]);
}

function catchUp() {
  isParentModeStillOpen();
  refreshToday();
  void flushWrites();
  void deleteReleasedPictures();
  void rescheduleReminders();
}

export function startHousekeeping() {
  refreshToday();
  const tidying = setTimeout(tidyAfterLaunch, TIDY_AFTER_MS);
  const stopCatchingUp = onForeground(catchUp);
  const stopWatchingWrites = useWriteQueue.subscribe((queue, before) => {
    if (before.isStuck && !queue.isStuck) void deleteReleasedPictures();
  });
  return () => {
    clearTimeout(tidying);
    stopWatchingMidnight();
    stopCatchingUp();
    stopWatchingWrites();
  };
}
