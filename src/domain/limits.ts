export const SCHEMA_VERSION = 1;

export const MAX_POSTBOXES = 8;
export const MAX_WISHES = 100;

/** In characters as a person sees them. */
export const TEXT_LIMITS = { nickname: 20, title: 60, note: 200, letter: 10_000, link: 2_048 };

export const PARENT_MODE_MS = 5 * 60_000;

export const DOOR_COUNT = 24;
