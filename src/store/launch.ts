/** Opens the family's storage: its version, an operation that was cut off, settings, postboxes. */
import { seasonAt } from "@/src/domain/christmasDates";
import { SCHEMA_VERSION } from "@/src/domain/limits";
import type { Postbox } from "@/src/domain/records";
import { now } from "@/src/services/clockService";
import { listStoredKeys } from "@/src/services/storageService";

import { findPostbox, freshSettings, useFamily } from "./familyStore";
import * as decoding from "./persistence/decoding";
import * as keys from "./persistence/storageKeys";
import * as records from "./persistence/storedRecords";
import { holdPicture } from "./pictureCleanup";
import { rebuildLostRecords } from "./rebuildLostRecords";
import { showToast } from "./toastStore";

/** The version is in two keys, so that damage to one does not hide a newer format. */
async function storedVersion() {
  const [own, settings] = await Promise.all(
    [keys.VERSION_KEY, keys.SETTINGS_KEY].map(records.readFromDisk),
  );
  const inSettings = /"schemaVersion":\s*(\d+)/.exec(settings ?? "")?.[1];
  return Math.max(Number(own) || 0, Number(inSettings) || 0);
}

const decodeVersion = (json: unknown) => ({
  value: SCHEMA_VERSION,
  isWhole: json === SCHEMA_VERSION,
});

async function finishCutOffChange() {
  const change = await records.loadRecord(
    keys.JOURNAL_KEY,
    decoding.decodeJournal,
    "The last change",
  );
  if (change) {
    records.resetStoredKeys(records.storedKeys().filter((key) => key !== keys.JOURNAL_KEY));
    void records.commitChange({ ...change, isInJournal: true });
  } else if (records.isUnreadable(keys.JOURNAL_KEY)) {
    // It was never reported as saved, and finishing it on a later day would undo newer changes.
    void records.saveRecords({ [keys.JOURNAL_KEY]: null });
    showToast("The last change before the app closed could not be finished.");
  }
}

async function readFamily() {
  if (records.storedKeys().length === 0) {
    return { settings: freshSettings(seasonAt(now())), postboxes: [], interruptedWish: null };
  }
  const [, settings, postboxes, interruptedWish] = await Promise.all([
    records.loadRecord(keys.VERSION_KEY, decodeVersion, "The app's version note"),
    records.loadRecord(keys.SETTINGS_KEY, decoding.decodeSettings, "The app's settings"),
    records.loadRecord(keys.POSTBOXES_KEY, decoding.decodePostboxes, "The list of postboxes"),
    records.loadRecord(
      keys.INTERRUPTED_WISH_KEY,
      decoding.decodeInterruptedWish,
      "An unfinished wish",
    ),
  ]);
  return { ...(await rebuildLostRecords(settings, postboxes)), interruptedWish };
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

export async function openFamily() {
  useFamily.setState({ phase: "opening" });
  try {
    const [listed, version] = await Promise.all([listStoredKeys(), storedVersion()]);
    if (version > SCHEMA_VERSION) return useFamily.setState({ phase: "madeByNewerApp" });
    records.resetStoredKeys(listed);
  } catch {
    return useFamily.setState({ phase: "unavailable" });
  }

  await finishCutOffChange();
  const family = { ...useFamily.getState(), ...(await readFamily()) };
  const canResume = findPostbox(family, family.interruptedWish?.postboxId)?.status === "writing";
  if (!canResume && records.isStored(keys.INTERRUPTED_WISH_KEY)) {
    void records.saveRecords({ [keys.INTERRUPTED_WISH_KEY]: null });
  }
  useFamily.setState({
    ...family,
    interruptedPostbox: await takeInterruptedPostbox(family.postboxes),
    phase: "ready",
    letterIndex: keys.letterIndexOf(records.storedKeys()),
    interruptedWish: canResume ? family.interruptedWish : null,
  });
}
