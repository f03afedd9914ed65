/** Delete All Data. The version key goes last: found alone, it says that pictures may be left. */
import { seasonAt } from "@/src/domain/christmasDates";
import { now } from "@/src/services/clockService";

import { freshSettings, useFamily } from "../familyStore";
import { askParentAgain, lockParentMode } from "../parentGate";
import { rescheduleReminders } from "./reminderActions";
import { SETTINGS_KEY, VERSION_KEY } from "../persistence/storageKeys";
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
  records.resetStoredKeys(records.storedKeys());
  forgetPictures();
  useFamily.setState({
    ...useFamily.getInitialState(),
    phase: "ready",
    settings: freshSettings(seasonAt(now())),
  });
  lockParentMode();
}

async function closeErasure() {
  const isSetUpAgain = records.isStored(SETTINGS_KEY);
  if (!hasUndeletedPictures() && !isSetUpAgain) await records.saveRecords({ [VERSION_KEY]: null });
}

/** For a launch that finds the version key alone. */
export async function finishErasing() {
  await discardPictures(await storedPictures());
  await closeErasure();
}

export async function deleteAllData() {
  if (!(await askParentAgain("Delete all data"))) return false;
  abandonImport();
  const haveRecordsGone = await records.deleteRecords({
    isToDelete: (key) => key !== VERSION_KEY,
    deletePictures: await storedPictures(),
    onCertain: forgetFamily,
  });
  tidyScratchFiles();
  await Promise.all([closeErasure(), rescheduleReminders()]);
  if (!haveRecordsGone || hasUndeletedPictures()) {
    showToast("Not everything could be deleted yet. The app will try again.");
  }
  return true;
}
