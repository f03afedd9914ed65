/** Opens the family's storage: its version, an operation that was cut off, settings, postboxes. */
import { seasonAt } from "@/src/domain/christmasDates";
import { SCHEMA_VERSION } from "@/src/domain/limits";
import type { Postbox } from "@/src/domain/records";
import { now } from "@/src/services/clockService";
import { hasLostItsValue, listStoredKeys } from "@/src/services/storageService";

import { rebuildLostRecords } from "./rebuildLostRecords";
import { finishErasing } from "../actions/familyDeletion";
import { saveListAfterDeletion } from "../actions/postboxDeletion";
import { freshSettings, useFamily } from "../familyStore";
import * as decoding from "../persistence/decoding";
import * as keys from "../persistence/storageKeys";
import * as records from "../persistence/storedRecords";
import { holdPicture } from "../pictures/pictureCleanup";
import { showToast } from "../ui/toastStore";

/** The version is in two keys, so that damage to one does not hide a newer format. */
const VERSION_KEYS = [keys.VERSION_KEY, keys.SETTINGS_KEY];

/** Undefined if what could not be read may be from a newer version. */
function versionIn(texts: (string | null)[], listed: string[]) {
  const [own, settings] = texts;
  const inSettings = /"schemaVersion":\s*(\d+)/.exec(settings ?? "")?.[1];
  const version = Math.max(Number(own) || 0, Number(inSettings) || 0);
  const hasFailed = VERSION_KEYS.some((key, at) => texts[at] === null && listed.includes(key));
  return version === 0 && hasFailed ? undefined : version;
}

const decodeVersion = (json: unknown) => ({
  value: SCHEMA_VERSION,
  isWhole: json === SCHEMA_VERSION,
});

const postboxesWithKeys = () => new Set(records.storedKeys().map(keys.ownerOf));

/** Resolves to false while the family cannot be shown, because a change may be half made. */
async function finishCutOffChange(isSecondTry: boolean) {
  const key = keys.JOURNAL_KEY;
  const text = (await records.readFromDisk(key)) ?? (await records.readFromDisk(key));
  if (text === null && (await hasLostItsValue(key))) {
    // Its removal had begun, which is the last step of a change.
    void records.saveRecords({ [key]: null });
    return true;
  }
  if (text === null) {
    if (!isSecondTry) return false;
    // It was never reported as saved, and finishing it on a later day would undo newer changes.
    void records.saveRecords({ [key]: null });
    showToast("The last change before the app closed could not be read, so it was not finished.");
    return true;
  }
  const change = records.recordFrom(key, text, decoding.decodeJournal, "The last change");
  if (!change) return true;
  // A postbox can be deleted on a full disk, ahead of a change that would bring it back.
  const living = records.isStored(keys.VERSION_KEY)
    ? undefined
    : postboxesWithKeys().add(undefined);
  const writes = change.writes.filter((write) => living?.has(keys.ownerOf(write.key)) ?? true);
  records.resumeChange({ ...change, writes });
  return true;
}

async function takeInterruptedWish(postboxes: Postbox[]) {
  const key = keys.INTERRUPTED_WISH_KEY;
  const wish = await records.loadRecord(key, decoding.decodeInterruptedWish, "An unfinished wish");
  if (postboxes.find(({ id }) => id === wish?.postboxId)?.status === "writing") return wish;
  if (records.isStored(key)) void records.saveRecords({ [key]: null });
  return null;
}

/** Offered once: a parent who does not unlock is not asked again at every launch. */
async function takeInterruptedPostbox(postboxes: Postbox[]) {
  const key = keys.INTERRUPTED_POSTBOX_KEY;
  if (!records.isStored(key)) return null;
  const form = await records.loadRecord(
    key,
    decoding.decodeInterruptedPostbox,
    "An unfinished postbox",
  );
  void records.saveRecords({ [key]: null });
  if (!form || (form.postboxId && postboxes.every(({ id }) => id !== form.postboxId))) return null;
  if (form.fields.photoPath) holdPicture(form.fields.photoPath);
  return form;
}

async function readFamily() {
  const [first, second] = records.storedKeys();
  if (!first || (!second && keys.ERASED_LAST.includes(first))) {
    if (first) await finishErasing().catch(() => undefined);
    return { settings: freshSettings(seasonAt(now())), postboxes: [] };
  }
  const [, settings, listed] = await Promise.all([
    records.loadRecord(keys.VERSION_KEY, decodeVersion, "The app's version note"),
    records.loadRecord(keys.SETTINGS_KEY, decoding.decodeSettings, "The app's settings"),
    records.loadRecord(keys.POSTBOXES_KEY, decoding.decodePostboxes, "The list of postboxes"),
  ]);
  const owners = postboxesWithKeys();
  const isDeleting = !records.isStored(keys.VERSION_KEY);
  const living = (listed ?? []).filter(({ id }) => !isDeleting || owners.has(id));
  const lost = [...owners].flatMap((owner) =>
    !owner || living.some(({ id }) => id === owner) ? [] : owner,
  );
  const family =
    settings && lost.length === 0
      ? { settings, postboxes: living }
      : await rebuildLostRecords(settings, living, lost);
  if (isDeleting && !records.isUnreadable(keys.POSTBOXES_KEY))
    saveListAfterDeletion(family.postboxes);
  return family;
}

export async function openFamily() {
  const isSecondTry = useFamily.getState().phase === "unavailable";
  useFamily.setState({ phase: "opening" });
  const [listed, ...versionTexts] = await Promise.all([
    listStoredKeys().catch(() => null),
    ...VERSION_KEYS.map(records.readFromDisk),
  ]);
  const version = listed ? versionIn(versionTexts, listed) : undefined;
  if (!listed || version === undefined) return useFamily.setState({ phase: "unavailable" });
  if (version > SCHEMA_VERSION) return useFamily.setState({ phase: "madeByNewerApp" });

  records.resetStoredKeys(listed);
  if (records.isStored(keys.JOURNAL_KEY) && !(await finishCutOffChange(isSecondTry))) {
    return useFamily.setState({ phase: "unavailable" });
  }
  const { settings, postboxes } = await readFamily();
  useFamily.setState({
    settings,
    postboxes,
    interruptedWish: await takeInterruptedWish(postboxes),
    interruptedPostbox: await takeInterruptedPostbox(postboxes),
    letterIndex: keys.letterIndexOf(records.storedKeys()),
    phase: "ready",
  });
}
