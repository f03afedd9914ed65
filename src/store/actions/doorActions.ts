import { doorsOpenAt, doorState } from "@/src/domain/doors";
import type { DoorProgress } from "@/src/domain/records";
import { Refusal } from "@/src/domain/refusal";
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
  const today = now();
  const before = doorsOpenAt(today, openedContents(postboxId).doors);
  const state = doorState(door, postbox.season, before, today);
  if (state !== "ready") return state === "opened";

  const doors: DoorProgress = {
    postboxId,
    season: postbox.season,
    openedDoors: [...before, door],
    openedIn: today.getFullYear(),
  };
  void saveRecords({ [doorsKey(postboxId)]: doors });
  updateContents(postboxId, { doors });
  return true;
}
