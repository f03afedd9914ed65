/** The two actions that reach every postbox. */
import { seasonAt } from "@/src/domain/christmasDates";
import { picturesInFolder } from "@/src/domain/pictureNames";
import { isBlank } from "@/src/domain/text";
import { now } from "@/src/services/clockService";
import { listPictureFiles } from "@/src/services/pictureFileService";

import { EMPTY_CONTENTS, freshSettings, useFamily } from "./familyStore";
import { askParentAgain, lockParentMode } from "./parentGate";
import { doorsKey, draftKey, POSTBOXES_KEY, SETTINGS_KEY } from "./persistence/storageKeys";
import { eraseRecords, isUnreadable, saveRecords } from "./persistence/storedRecords";
import { abandonImport, tidyScratchFiles } from "./pictureActions";
import { openPostbox } from "./postboxContents";
import { rescheduleReminders } from "./reminderActions";

const openEveryPostbox = () =>
  Promise.all(useFamily.getState().postboxes.map(({ id }) => openPostbox(id)));

export async function nicknamesWithUnsealedLetters() {
  await openEveryPostbox();
  const { postboxes, contents } = useFamily.getState();
  const hasDraft = (id: string) =>
    isUnreadable(draftKey(id)) || !isBlank(contents[id]?.draft ?? "");
  return postboxes
    .filter(({ id, status }) => status === "writing" && hasDraft(id))
    .map(({ nickname }) => nickname);
}

/** Takes the year that the parent was shown, so that asking twice moves one year. */
export async function startNextChristmas(season: number) {
  if (!(await askParentAgain(`Start Christmas ${season}`))) return false;
  // No read may be left running that would bring a cleared draft back.
  await openEveryPostbox();
  const family = useFamily.getState();
  if (season !== family.settings.currentSeason + 1) return false;

  const settings = { ...family.settings, currentSeason: season };
  const postboxes = family.postboxes.map((box) => ({ ...box, status: "writing" as const, season }));
  const cleared = postboxes.flatMap(({ id }) => [draftKey(id), doorsKey(id)]);
  void saveRecords({
    [SETTINGS_KEY]: settings,
    [POSTBOXES_KEY]: postboxes,
    ...Object.fromEntries(cleared.map((key) => [key, null])),
  });
  const contents = Object.entries(family.contents).map(
    ([id, { wishes }]) => [id, { ...EMPTY_CONTENTS, wishes }] as const,
  );
  useFamily.setState({ settings, postboxes, contents: Object.fromEntries(contents) });
  await rescheduleReminders();
  return true;
}

export async function deleteAllData() {
  if (!(await askParentAgain("Delete all data"))) return false;
  abandonImport();
  void eraseRecords(picturesInFolder(await listPictureFiles()));
  useFamily.setState({
    ...useFamily.getInitialState(),
    phase: "ready",
    settings: freshSettings(seasonAt(now())),
  });
  lockParentMode();
  tidyScratchFiles();
  await rescheduleReminders();
  return true;
}
