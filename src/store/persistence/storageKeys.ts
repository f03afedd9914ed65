/** The key layout of storage format 1. docs/storage-and-privacy.md describes it. */

export const VERSION_KEY = "schemaVersion";
export const SETTINGS_KEY = "settings";
export const POSTBOXES_KEY = "postboxes";
export const JOURNAL_KEY = "journal";
export const INTERRUPTED_WISH_KEY = "interruptedWish";
export const INTERRUPTED_POSTBOX_KEY = "interruptedPostbox";

export const wishesKey = (postboxId: string) => `wishes:${postboxId}`;
export const draftKey = (postboxId: string) => `draft:${postboxId}`;
export const doorsKey = (postboxId: string) => `doors:${postboxId}`;

const SET_ASIDE = "setAside:";
export const setAsideKey = (key: string, copyId: string) => `${SET_ASIDE}${key}:${copyId}`;
export const isSetAside = (key: string) => key.startsWith(SET_ASIDE);

/** The postbox that a key, or its set-aside copy, belongs to. */
export const ownerOf = (key: string) => /(?:wishes|draft|doors|letter):([\w-]+)/.exec(key)?.[1];

export type LetterEntry = { key: string; postboxId: string; season: number; sealedAt: string };

/** A letter's key says whose it is and when it was sealed, so listing letters reads none. */
export const letterKey = (letter: Omit<LetterEntry, "key"> & { id: string }) =>
  `letter:${letter.postboxId}:${letter.season}:${Date.parse(letter.sealedAt)}:${letter.id}`;

export function letterIndexOf(keys: Iterable<string>): LetterEntry[] {
  return [...keys]
    .flatMap((key) => {
      const [, postboxId, season, time] = /^letter:([\w-]+):(\d+):(\d{1,15}):/.exec(key) ?? [];
      if (!postboxId) return [];
      const sealedAt = new Date(Number(time)).toISOString();
      return [{ key, postboxId, season: Number(season), sealedAt }];
    })
    .sort((one, other) => other.season - one.season || (other.sealedAt > one.sealedAt ? 1 : -1));
}
