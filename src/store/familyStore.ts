import { create } from "zustand";

import { SCHEMA_VERSION } from "@/src/domain/limits";
import type {
  InterruptedPostbox,
  InterruptedWish,
  LastChange,
  Postbox,
  PostboxContents,
  SealedLetter,
  Settings,
} from "@/src/domain/records";
import { Refusal } from "@/src/domain/refusal";
import { now } from "@/src/services/clockService";

import type { LetterEntry } from "./persistence/storageKeys";

export type { LetterEntry };

type Family = {
  phase: "opening" | "ready" | "madeByNewerApp" | "unavailable";
  settings: Settings;
  postboxes: Postbox[];
  /** Read when a postbox is first opened, so that launch does not grow with the family. */
  contents: Record<string, PostboxContents>;
  /** Every sealed letter on disk, newest first, known from its key alone. */
  letterIndex: LetterEntry[];
  /** Sealed letters that are still waiting for the disk, newest first. */
  unsavedLetters: LetterEntry[];
  /** Read when one comes into view. `null` is a letter that could not be read. */
  letters: Record<string, SealedLetter | null>;
  interruptedWish: InterruptedWish | null;
  interruptedPostbox: InterruptedPostbox | null;
};

export const freshSettings = (currentSeason: number): Settings => ({
  setupComplete: false,
  reminderMode: "off",
  currentSeason,
  schemaVersion: SCHEMA_VERSION,
});

export const EMPTY_CONTENTS: PostboxContents = { wishes: [], draft: null, doors: null };

export const useFamily = create<Family>(() => ({
  phase: "opening",
  settings: freshSettings(0),
  postboxes: [],
  contents: {},
  letterIndex: [],
  unsavedLetters: [],
  letters: {},
  interruptedWish: null,
  interruptedPostbox: null,
}));

export const findPostbox = (family: Family, postboxId: string | undefined) =>
  family.postboxes.find(({ id }) => id === postboxId);

export const lettersOf = (family: Family, postboxId: string) =>
  family.letterIndex.filter((entry) => entry.postboxId === postboxId);

export const isSeasonsLetter = (
  entry: LetterEntry,
  { id, season }: Pick<Postbox, "id" | "season">,
) => entry.postboxId === id && entry.season === season;

/** The letter that a postbox sealed most recently in its season. */
export const keptLetterOf = (family: Family, postbox: Pick<Postbox, "id" | "season">) =>
  family.letterIndex.find((entry) => isSeasonsLetter(entry, postbox));

export const isSealOnDisk = (family: Family, postbox: Postbox) =>
  postbox.status === "sealed" &&
  !family.unsavedLetters.some((entry) => isSeasonsLetter(entry, postbox));

/** Countdown and Calendar stay open after Unlock List. */
export const hasSealedThisSeason = (family: Family, postbox: Postbox) =>
  isSealOnDisk(family, postbox) || keptLetterOf(family, postbox) !== undefined;

export function existingPostbox(postboxId: string) {
  const postbox = findPostbox(useFamily.getState(), postboxId);
  if (!postbox) throw new Refusal("That postbox has been deleted.");
  return postbox;
}

export function openedContents(postboxId: string) {
  const contents = useFamily.getState().contents[postboxId];
  if (!contents) throw new Refusal("That postbox is still opening. Please try again.");
  return contents;
}

/** The letters that are still waiting for the disk too. */
export function everySealOf(postboxId: string) {
  const { unsavedLetters, letterIndex } = useFamily.getState();
  return [...unsavedLetters, ...letterIndex].filter((entry) => entry.postboxId === postboxId);
}

export const changedNow = (postboxId: string): LastChange => ({
  updatedAt: now().toISOString(),
  sealsBefore: everySealOf(postboxId).length,
});

export const SEALED_MESSAGE = "Sealed — a grown-up can unlock it";

/** The one place that keeps a sealed list and letter from changing. */
export function editableContents(postboxId: string) {
  if (existingPostbox(postboxId).status === "sealed") throw new Refusal(SEALED_MESSAGE);
  return openedContents(postboxId);
}

export const updateContents = (postboxId: string, change: Partial<PostboxContents>) =>
  useFamily.setState(({ contents }) => ({
    contents: { ...contents, [postboxId]: { ...openedContents(postboxId), ...change } },
  }));

export const postboxesWith = (postboxId: string, change: Partial<Postbox>) =>
  useFamily.getState().postboxes.map((box) => (box.id === postboxId ? { ...box, ...change } : box));
