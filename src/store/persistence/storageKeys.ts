/** The key layout of storage format 1. docs/storage-and-privacy.md describes it. */

export const VERSION_KEY = "schemaVersion";
export const SETTINGS_KEY = "settings";
export const POSTBOXES_KEY = "postboxes";
export const JOURNAL_KEY = "journal";
export const INTERRUPTED_WISH_KEY = "interruptedWish";
export const INTERRUPTED_POSTBOX_KEY = "interruptedPostbox";

/** Delete All Data removes one of these last. Delete Postbox may have taken the first already. */
export const ERASED_LAST = [VERSION_KEY, SETTINGS_KEY];

export const wishesKey = (postboxId: string) => `wishes:${postboxId}`;
export const draftKey = (postboxId: string) => `draft:${postboxId}`;
export const doorsKey = (postboxId: string) => `doors:${postboxId}`;

export const earlyStartKey = (postboxId: string, seasonLeft: number) =>
  `earlyStart:${postboxId}:${seasonLeft}`;

const EARLY_START = /^earlyStart:([\w-]+):(\d+)$/;

/** Oldest first. */
export const earlyStartsAmong = (keys: string[]) =>
  keys
    .flatMap((key) => {
      const [, postboxId, season] = EARLY_START.exec(key) ?? [];
      return postboxId ? { key, postboxId, season: Number(season) } : [];
    })
    .sort((one, other) => one.season - other.season);

const SET_ASIDE = "setAside:";
export const setAsideKey = (key: string, copyId: string) => `${SET_ASIDE}${key}:${copyId}`;
export const isSetAside = (key: string) => key.startsWith(SET_ASIDE);

const KEPT_FOR = "keptFor:";
/** Lists the pictures that a damaged record, or its set-aside copy, could have mentioned. */
export const keptForKey = (key: string) => KEPT_FOR + key.replace(SET_ASIDE, "");
export const isKeptFor = (key: string) => key.startsWith(KEPT_FOR);

const OWNED = /(?:wishes|draft|doors|letter|earlyStart):([\w-]+)/;
/** The postbox that a key, or its set-aside copy, belongs to. */
export const ownerOf = (key: string) => OWNED.exec(key)?.[1];

const WITH_PICTURES = /^(?:\w+:)?(?:wishes:|letter:|earlyStart:|postboxes|interrupted|journal:)/;
/** True of such a key's set-aside copies too. */
export const canMentionPictures = (key: string) => WITH_PICTURES.test(key);

export type LetterEntry = {
  key: string;
  postboxId: string;
  season: number;
  sealedAt: string;
  /** How often the clock had been set back between this season's seals, up to this one. */
  clockTurns: number;
};

export const isLetterKey = (key: string) => key.startsWith("letter:");

export const seasonLettersPrefix = (postboxId: string, season: number) =>
  `letter:${postboxId}:${season}:`;

type LetterName = Pick<LetterEntry, "postboxId" | "season" | "sealedAt"> & { id: string };

/**
 * A letter's key says whose it is and when it was sealed, so listing letters reads none. It sorts
 * after `previous`, the postbox's last letter of that season, whatever the clock says.
 */
export function letterKey({ postboxId, season, sealedAt, id }: LetterName, previous?: LetterEntry) {
  const key = `${seasonLettersPrefix(postboxId, season)}${Date.parse(sealedAt)}:${id}`;
  const clockTurns = previous ? previous.clockTurns + Number(sealedAt <= previous.sealedAt) : 0;
  return clockTurns > 0 ? `${key}:${clockTurns}` : key;
}

const LETTER = /^letter:([\w-]+):(\d+):(\d{1,15}):[^:]*(?::(\d+))?/;

export const newestFirst = (one: LetterEntry, other: LetterEntry) =>
  other.season - one.season ||
  other.clockTurns - one.clockTurns ||
  (other.sealedAt > one.sealedAt ? 1 : -1);

export const letterIndexOf = (keys: string[]) =>
  keys
    .flatMap((key): LetterEntry | [] => {
      const parts = LETTER.exec(key);
      if (!parts?.[1]) return [];
      const sealedAt = new Date(Number(parts[3])).toISOString();
      const clockTurns = Number(parts[4] ?? 0);
      return { key, postboxId: parts[1], season: Number(parts[2]), sealedAt, clockTurns };
    })
    .sort(newestFirst);
