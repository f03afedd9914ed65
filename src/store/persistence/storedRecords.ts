/** Reads and writes records by key, under the rules for damaged and unreadable data. */
import { create } from "zustand";

import { Refusal } from "@/src/domain/refusal";
import { newId } from "@/src/services/idService";
import { hasLostItsValue, readStored } from "@/src/services/storageService";

import { decodeText, type Decoder } from "./decoding";
import { isLetterKey, JOURNAL_KEY, keptForKey, setAsideKey } from "./storageKeys";
import { waitingWrites, type Change } from "./waitingChanges";
import { queueChange, queueFromJournal } from "./writeQueue";
import { showToast } from "../ui/toastStore";

/** Every key there will be once the waiting writes are done. */
let stored = new Set<string>();

const useUnreadableKeys = create(() => ({ keys: [] as string[] }));

export const storedKeys = () => [...stored];
export const isStored = (key: string) => stored.has(key);
export const isUnreadable = (key: string) => useUnreadableKeys.getState().keys.includes(key);

export const useIsUnreadable = (key: string) => useUnreadableKeys(({ keys }) => keys.includes(key));

function markUnreadable(key: string, isIt: boolean) {
  if (isUnreadable(key) === isIt) return;
  useUnreadableKeys.setState(({ keys }) => ({
    keys: isIt ? [...keys, key] : keys.filter((other) => other !== key),
  }));
}

export function resetStoredKeys(keys: string[]) {
  stored = new Set(keys);
}

function noteKey(key: string, isThere: boolean) {
  if (isThere) stored.add(key);
  else stored.delete(key);
  markUnreadable(key, false);
}

function noteWrites({ writes }: Change) {
  for (const { key, text } of writes) noteKey(key, text !== null);
}

function commitChange(change: Change) {
  noteWrites(change);
  return queueChange(change);
}

/** Finishes the change that launch found in the journal. */
export function resumeChange(change: Change) {
  noteKey(JOURNAL_KEY, false);
  noteWrites(change);
  void queueFromJournal(change);
}

export function refuseIfUnreadable(...keys: string[]) {
  if (keys.some(isUnreadable)) {
    throw new Refusal(
      "Some saved things could not be read, so this can't be changed yet. Close the app and open it again.",
    );
  }
}

/**
 * Saves records as one change; `null` removes a key. It throws before anything is queued, so call
 * it before changing the working state. Resolves to whether the change reached the disk at this
 * try; `onWritten` is called when it does, however much later.
 */
export function saveRecords(records: Record<string, unknown>, onWritten?: () => void) {
  const writes = Object.entries(records).map(([key, record]) => ({
    key,
    text: record === null ? null : JSON.stringify(record),
  }));
  refuseIfUnreadable(...writes.filter(({ text }) => text !== null).map(({ key }) => key));
  return commitChange({ writes, deletePictures: [], onWritten });
}

/** For a deletion, which does not wait its turn in the queue. */
export function forgetKeys(isDeleted: (key: string) => boolean) {
  for (const key of storedKeys().filter(isDeleted)) noteKey(key, false);
}

/** `null` if the read fails. A listed key that reads as absent has failed too, as on iOS. */
export const readFromDisk = (key: string) => readStored(key).catch(() => null);

export async function readLatest(key: string) {
  const waiting = waitingWrites().filter((write) => write.key === key);
  return waiting.at(-1)?.text ?? (await readFromDisk(key));
}

/** Whether a letter that gave no text has gone for good. */
export const isLostLetter = async (key: string) =>
  isLetterKey(key) && (!isStored(key) || (await hasLostItsValue(key)));

/** What can be read of a record, with nothing repaired or announced. */
export async function peekRecord<Value>(key: string, decoder: Decoder<Value>) {
  const text = isStored(key) ? await readLatest(key) : null;
  return text === null ? null : decodeText(text, decoder).value;
}

/** Keeps a copy of damaged text. */
export function setAside(key: string, text: string) {
  void commitChange({ writes: [{ key: setAsideKey(key, newId()), text }], deletePictures: [] });
  // The copy protects its pictures from here on.
  if (isStored(keptForKey(key))) void saveRecords({ [keptForKey(key)]: null });
}

/** `subject` names the record to the family, as the start of a sentence. */
export async function loadRecord<Value>(key: string, decoder: Decoder<Value>, subject: string) {
  if (!isStored(key)) return null;
  const text = await readLatest(key);
  if (text === null && (await isLostLetter(key))) {
    markUnreadable(key, false);
    return null;
  }
  // It may have been deleted during the read, and a repair would bring it back.
  return isStored(key) ? recordFrom(key, text, decoder, subject) : null;
}

/** The second half of `loadRecord`, for text that has been read already. */
export function recordFrom<Value>(
  key: string,
  text: string | null,
  decoder: Decoder<Value>,
  subject: string,
) {
  markUnreadable(key, text === null);
  if (text === null) {
    showToast(`${subject} could not be read just now. Nothing was changed.`);
    return null;
  }
  const { value, isWhole } = decodeText(text, decoder);
  if (!isWhole) {
    setAside(key, text);
    void saveRecords({ [key]: value });
    showToast(`${subject} had been damaged. Everything that could be read is still here.`);
  }
  return value;
}
