/** Confirms the two actions that reach every postbox, saying what each will clear. */
import { joinNames } from "@/src/domain/text";
import { confirmLoss } from "@/src/store/dialogStore";
import {
  deleteAllData,
  nicknamesWithUnsealedLetters,
  startNextChristmas,
} from "@/src/store/familyActions";
import { showToast } from "@/src/store/toastStore";

export async function askToStartChristmas(season: number) {
  const unsealed = await nicknamesWithUnsealedLetters();
  const message = [
    "Every postbox opens for a new letter and a new Advent calendar. Wishes and sealed letters stay.",
    ...(unsealed.length > 0
      ? [`What ${joinNames(unsealed)} wrote but did not seal will be cleared.`]
      : []),
  ].join("\n\n");
  if (!(await confirmLoss(`Start Christmas ${season}?`, message, `Start ${season}`))) return;
  if (await startNextChristmas(season)) showToast(`Christmas ${season} has started`);
}

export async function askToDeleteAllData() {
  const message =
    "Every postbox, wish, sealed letter, picture and reminder will be deleted from this device. This cannot be undone.";
  if (await confirmLoss("Delete all data?", message, "Delete everything")) await deleteAllData();
}
