/** Reads a postbox's wishes, draft and doors when it is first opened. */
import type { PostboxContents } from "@/src/domain/records";
import { isChangedSinceSeal } from "@/src/domain/sinceSeal";

import { everySealOf, findPostbox, useFamily } from "../familyStore";
import { decodeDoors, decodeDraft, decodeWishes } from "../persistence/decoding";
import { doorsKey, draftKey, wishesKey } from "../persistence/storageKeys";
import * as records from "../persistence/storedRecords";
import { showToast } from "../ui/toastStore";

/** The reads in progress, by postbox. */
const reads = new Map<string, Promise<void>>();

async function readWishes(postboxId: string) {
  const key = wishesKey(postboxId);
  // A postbox is always saved with this key, so its absence is a loss and not an empty list.
  if (!records.isStored(key)) {
    records.setAside(key, "null");
    void records.saveRecords({ [key]: [] });
    showToast("This wish list had gone missing, so it starts empty.");
  }
  const wishes = (await records.loadRecord(key, decodeWishes, "This wish list")) ?? [];
  return { wishes: wishes.sort((one, other) => one.order - other.order) };
}

async function readDraft(postboxId: string) {
  const draft = await records.loadRecord(draftKey(postboxId), decodeDraft, "This letter");
  // A new season leaves a draft that it cannot read. Only words that were never sealed carry over.
  const season = findPostbox(useFamily.getState(), postboxId)?.season ?? 0;
  const isSpent =
    draft && draft.season < season && !isChangedSinceSeal(draft, everySealOf(postboxId));
  return { draft: isSpent ? null : draft };
}

async function readDoors(postboxId: string) {
  return { doors: await records.loadRecord(doorsKey(postboxId), decodeDoors, "This calendar") };
}

async function readContents(postboxId: string) {
  const known = () => useFamily.getState().contents[postboxId];
  // Opening it again tries only the parts that could not be read before.
  const needs = (key: string) => !known() || records.isUnreadable(key);
  const parts = await Promise.all([
    needs(wishesKey(postboxId)) && readWishes(postboxId),
    needs(draftKey(postboxId)) && readDraft(postboxId),
    needs(doorsKey(postboxId)) && readDoors(postboxId),
  ]);
  if (!parts.some(Boolean) || !findPostbox(useFamily.getState(), postboxId)) return;
  const contents: PostboxContents = Object.assign({}, known(), ...parts);
  useFamily.setState((family) => ({ contents: { ...family.contents, [postboxId]: contents } }));
}

export function openPostbox(postboxId: string) {
  if (!findPostbox(useFamily.getState(), postboxId)) return Promise.resolve();
  const reading =
    reads.get(postboxId) ?? readContents(postboxId).finally(() => reads.delete(postboxId));
  reads.set(postboxId, reading);
  return reading;
}
