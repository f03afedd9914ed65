/** Settings and postboxes can be worked out again from the keys that belong to them. */
import { DEFAULT_AVATAR } from "@/src/domain/avatars";
import { seasonAt } from "@/src/domain/christmasDates";
import { isSameList } from "@/src/domain/frozenWishes";
import type { Postbox, Settings } from "@/src/domain/records";
import { isChangedSinceSeal } from "@/src/domain/sinceSeal";
import { now } from "@/src/services/clockService";

import { freshSettings } from "../familyStore";
import { decodeDraft, decodeLetter, decodeWishes } from "../persistence/decoding";
import * as keys from "../persistence/storageKeys";
import * as records from "../persistence/storedRecords";
import { showToast } from "../ui/toastStore";

function saveRebuilt(key: string, record: unknown) {
  if (!records.isUnreadable(key)) void records.saveRecords({ [key]: record });
}

function rebuildSettings(postboxes: Postbox[]) {
  const newestLetter = keys.letterIndexOf(records.storedKeys())[0];
  const startedEarly = keys.earlyStartsAmong(records.storedKeys()).map(({ season }) => season + 1);
  const currentSeason =
    postboxes[0]?.season ?? Math.max(seasonAt(now()), newestLetter?.season ?? 0, ...startedEarly);
  const settings = { ...freshSettings(currentSeason), setupComplete: true };
  saveRebuilt(keys.SETTINGS_KEY, settings);
  return settings;
}

async function rebuildPostbox(id: string, season: number, others: Postbox[]): Promise<Postbox> {
  const seals = keys.letterIndexOf(records.storedKeys()).filter((entry) => entry.postboxId === id);
  const [newest] = seals;
  const [letter, draft, wishes] = await Promise.all([
    newest && records.peekRecord(newest.key, decodeLetter),
    records.peekRecord(keys.draftKey(id), decodeDraft),
    records.peekRecord(keys.wishesKey(id), decodeWishes),
  ]);
  // A list or letter that has changed since its seal had been unlocked.
  const isSealed =
    letter?.season === season &&
    draft !== null &&
    !isChangedSinceSeal(draft, seals) &&
    isSameList(letter.wishSnapshot, wishes ?? []);
  const isFree = (nickname: string) => others.every((box) => box.nickname !== nickname);
  const numbered = [...others, null].map((_, index) => `Postbox ${index + 1}`);
  return {
    id,
    nickname: [...(letter ? [letter.nickname] : []), ...numbered].find(isFree) ?? id,
    avatarKind: "builtin",
    avatarId: DEFAULT_AVATAR,
    photoPath: null,
    createdAt: now().toISOString(),
    status: isSealed ? "sealed" : "writing",
    season,
  };
}

/** `lost` are the ids of postboxes that have keys and are not listed. */
export async function rebuildLostRecords(
  found: Settings | null,
  listed: Postbox[],
  lost: string[],
) {
  const postboxes = [...listed];
  const settings = found ?? rebuildSettings(postboxes);

  // Without its postbox, a child's letters would be kept but out of reach.
  for (const id of lost)
    postboxes.push(await rebuildPostbox(id, settings.currentSeason, postboxes));

  if (lost.length > 0 && !records.isStored(keys.POSTBOXES_KEY)) {
    records.setAside(keys.POSTBOXES_KEY, "null");
    showToast("The list of postboxes had gone missing. It was rebuilt from what they hold.");
  }
  if (lost.length > 0) saveRebuilt(keys.POSTBOXES_KEY, postboxes);
  return { settings, postboxes };
}
