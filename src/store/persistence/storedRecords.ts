/** Reads and writes records by key, under the rules for damaged and unreadable data. */
import { create } from "zustand";

import { Refusal } from "@/src/domain/refusal";
import { newId } from "@/src/services/idService";
import { readStored } from "@/src/services/storageService";

import { showToast } from "../toastStore";
import { decodeText, type Decoder } from "./decoding";
import { setAsideKey } from "./storageKeys";
import { queueChange, queueInsteadOfWaiting, waitingWrites, type Change } from "./writeQueue";

type KeyState = "stored" | "unreadable";

/** Every key there will be once the waiting writes are done. */
export const useStoredKeys = create<Record<string, KeyState>>(() => ({}));

export const storedKeys = () => Object.keys(useStoredKeys.getState());
export const isStored = (key: string) => key in useStoredKeys.getState();
export const isUnreadable = (key: string) => useStoredKeys.getState()[key] === "unreadable";

export const useIsUnreadable = (key: string) => useStoredKeys((keys) => keys[key] === "unreadable");

export const resetStoredKeys = (keys: string[]) =>
  useStoredKeys.setState(Object.fromEntries(keys.map((key) => [key, "stored" as const])), true);

function noteKeys(writes: Change["writes"]) {
  const keys = { ...useStoredKeys.getState() };
  for (const { key, text } of writes) {
    if (text === null) delete keys[key];
    else keys[key] = "stored";
  }
  useStoredKeys.setState(keys, true);
}

export function commitChange(change: Change) {
  noteKeys(change.writes);
  return queueChange(change);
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
 * it before changing the working state. Resolves to whether the change reached the disk.
 */
export function saveRecords(records: Record<string, unknown>, deletePictures: string[] = []) {
  const writes = Object.entries(records).map(([key, record]) => ({
    key,
    text: record === null ? null : JSON.stringify(record),
  }));
  refuseIfUnreadable(...writes.filter(({ text }) => text !== null).map(({ key }) => key));
  return commitChange({ writes, deletePictures });
}

/** Removes every record, and drops the writes that were still waiting. */
export function eraseRecords(deletePictures: string[]) {
  const keys = new Set([...storedKeys(), ...waitingWrites().map(({ key }) => key)]);
  resetStoredKeys([]);
  const writes = [...keys].map((key) => ({ key, text: null }));
  return queueInsteadOfWaiting({ writes, deletePictures });
}

/** `null` if the read fails. A listed key that reads as absent has failed too, as on iOS. */
export const readFromDisk = (key: string) => readStored(key).catch(() => null);

export async function readLatest(key: string) {
  const waiting = waitingWrites().filter((write) => write.key === key);
  return waiting.at(-1)?.text ?? (await readFromDisk(key));
}

/** Keeps a copy of damaged text. While any copy exists, no picture is swept. */
export function setAside(key: string, text: string) {
  void commitChange({ writes: [{ key: setAsideKey(key, newId()), text }], deletePictures: [] });
}

/** `subject` names the record to the family, as the start of a sentence. */
export async function loadRecord<Value>(key: string, decoder: Decoder<Value>, subject: string) {
  if (!isStored(key)) return null;
  const text = await readLatest(key);
  // It may have been deleted during the read, and a repair would bring it back.
  if (!isStored(key)) return null;

  useStoredKeys.setState({ [key]: text === null ? "unreadable" : "stored" });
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
