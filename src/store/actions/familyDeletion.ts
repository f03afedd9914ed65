/** Delete All Data. One key goes last: found alone, it says that pictures may be left. */
import { seasonAt } from "@/src/domain/christmasDates";
import { now } from "@/src/services/clockService";

import { freshSettings, useFamily } from "../familyStore";
import { askParentAgain, lockParentMode } from "../parentGate";
import { rescheduleReminders } from "./reminderActions";
import { deleteRecords } from "../persistence/recordDeletion";
import { ERASED_LAST, SETTINGS_KEY } from "../persistence/storageKeys";
import * as records from "../persistence/storedRecords";
import {
  discardPictures,
  hasUndeletedPictures,
  storedPictures,
} from "../persistence/unwantedPictures";
import { abandonImport } from "../pictures/pictureActions";
import { forgetPictures } from "../pictures/pictureCleanup";
import { tidyScratchFiles } from "../pictures/pictureJobs";
import { showToast } from "../ui/toastStore";

function forgetFamily() {
  forgetPictures();
  useFamily.setState({
    ...useFamily.getInitialState(),
    phase: "ready",
    settings: freshSettings(seasonAt(now())),
  });
  lockParentMode();
}

async function removeLastKey() {
  const isSetUpAgain = records.isStored(SETTINGS_KEY);
  if (hasUndeletedPictures() || isSetUpAgain) return;
  // As one change, they would need room for a journal.
  await Promise.all([...ERASED_LAST].reverse().map((key) => records.saveRecords({ [key]: null })));
}

/** For a launch that finds that key alone. */
export async function finishErasing() {
  records.resetStoredKeys([]);
  await discardPictures(await storedPictures());
  await removeLastKey();
}

export async function deleteAllData() {
  if (!(await askParentAgain("Delete all data"))) return false;
  abandonImport();
  const haveRecordsGone = await deleteRecords({
    isToDelete: () => true,
    leavesOneOf: ERASED_LAST,
    deletePictures: await storedPictures(),
    onCertain: forgetFamily,
  });
  tidyScratchFiles();
  await Promise.all([removeLastKey(), rescheduleReminders()]);
  if (!haveRecordsGone || hasUndeletedPictures()) {
    showToast("Not everything could be deleted yet. The app will try again.");
  }
  return true;
}
