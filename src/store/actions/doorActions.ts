import type { DoorProgress } from "@/src/domain/records";
import { Refusal } from "@/src/domain/refusal";
import { doorState } from "@/src/domain/seasons";
import { now } from "@/src/services/clockService";

import {
  existingPostbox,
  hasSealedThisSeason,
  openedContents,
  updateContents,
  useFamily,
} from "../familyStore";
import { doorsKey } from "../persistence/storageKeys";
import { saveRecords } from "../persistence/storedRecords";

export const SEAL_FIRST_MESSAGE = "Seal your letter first";

/** False for a door whose day has not come. */
export function openDoor(postboxId: string, door: number) {
  const postbox = existingPostbox(postboxId);
  if (!hasSealedThisSeason(useFamily.getState(), postbox)) throw new Refusal(SEAL_FIRST_MESSAGE);
  const before = openedContents(postboxId).openedDoors;
  const state = doorState(door, postbox.season, before, now());
  if (state !== "ready") return state === "opened";

  const openedDoors = [...before, door];
  const progress: DoorProgress = { postboxId, season: postbox.season, openedDoors };
  void saveRecords({ [doorsKey(postboxId)]: progress });
  updateContents(postboxId, { openedDoors });
  return true;
}
