import { seasonAt } from "@/src/domain/christmasDates";
import { SCHEMA_VERSION } from "@/src/domain/limits";
import { now } from "@/src/services/clockService";

import { freshSettings, useFamily } from "../familyStore";
import { unlockParentMode } from "../parentGate";
import { POSTBOXES_KEY, SETTINGS_KEY, VERSION_KEY } from "../persistence/storageKeys";
import { saveRecords } from "../persistence/storedRecords";

/** The test unlock. Passing it is all that setup needs. */
export async function completeSetup() {
  if (!(await unlockParentMode())) return false;
  const { settings: before, postboxes } = useFamily.getState();
  if (before.setupComplete) return true;
  const settings = { ...freshSettings(seasonAt(now())), setupComplete: true };
  void saveRecords({
    [VERSION_KEY]: SCHEMA_VERSION,
    [SETTINGS_KEY]: settings,
    [POSTBOXES_KEY]: postboxes,
  });
  useFamily.setState({ settings });
  return true;
}
