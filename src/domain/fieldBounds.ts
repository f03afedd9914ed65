/** What a field takes in at all. Text within these bounds is kept, even past its own limit. */
import { TEXT_LIMITS } from "./limits";
import { MOST_UNITS_PER_CHARACTER, OVERLONG_CHARACTER, withoutExcessAccents } from "./text";

/** In code units. */
export const FIELD_ROOM = { short: 10_000, page: TEXT_LIMITS.letter * MOST_UNITS_PER_CHARACTER };

/**
 * Where the platform cuts a paste, before laying it out. That is past the room, even when iOS steps
 * back to a whole character, so a paste that was cut is refused and never kept in part.
 */
export const cutOffFor = (room: number) => room + OVERLONG_CHARACTER + 1;

export function entryProblem(text: string, room: number) {
  if (text.length > room) return "That is far too long to fit here, so it was not added.";
  return withoutExcessAccents(text) === text
    ? undefined
    : "That has too many accents on one letter, so it was not added.";
}
