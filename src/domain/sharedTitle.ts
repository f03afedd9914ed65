/** A shop's share text, pasted as a wish's title. */
import { announcedAddresses, pastedOnce } from "./addressFinding";
import { TEXT_LIMITS } from "./limits";
import { readLink } from "./links";
import type { WishFields } from "./records";
import { shortTitleOf } from "./shortTitle";
import { isBlank, lengthProblem, tidyLine } from "./text";

// What only set the address apart from the words.
const LEADING_UP = /[\s:：|–—-]{0,9}[(（【「<“"«[]?[\u200e\u200f\u202a-\u202e\u2066-\u2068]{0,9}$/;
const TRAILING_OFF = /^[\u200e\u200f\u202c\u2069]*[)）】」>”"»\]]?[\s.,;。，、،|–—-]*/;

function wordsAround(address: string, title: string) {
  const parts = title.split(address).map((part, place, { length }) => {
    const rest = place > 0 ? part.replace(TRAILING_OFF, "") : part;
    return place < length - 1 ? rest.replace(LEADING_UP, "") : rest;
  });
  // Pasted twice, share text brings its words twice.
  return tidyLine([...new Set(parts)].join(" "));
}

const siteOf = (address: string) =>
  address.replace(/^(?:https?:\/\/)?(?:www\.)?([^/?#]*).*/i, "$1");

const fits = (text: string, limit: number) => lengthProblem(text, limit, "") === undefined;

/** A name is shortened only when the note can keep all of it. */
function withLongNameInNote(fields: WishFields) {
  const { title, note } = fields;
  const moves = !fits(title, TEXT_LIMITS.title) && isBlank(note) && fits(title, TEXT_LIMITS.note);
  return moves ? { ...fields, title: shortTitleOf(title), note: title } : fields;
}

/**
 * Moves the title's one address to the link. With another link there already, or an address that
 * could not be saved, everything stays as it was typed.
 */
export function withAddressInLink(fields: WishFields): WishFields {
  const { address: link } = readLink(fields.title);
  if (link === null) return fields;
  const shared = pastedOnce(tidyLine(fields.title));
  const [found] = announcedAddresses(shared);
  if (!found || readLink(found.address).address !== link) return fields;
  if (!isBlank(fields.link) && readLink(fields.link).address !== link) return fields;
  const title = wordsAround(found.address, shared) || siteOf(found.address);
  return withLongNameInNote({ ...fields, title, link: found.address });
}

/** Sets the title. A pasted address moves at once; one being typed waits for Save. */
export function withTypedTitle(fields: WishFields, title: string) {
  const [found] = announcedAddresses(title);
  const [earlier] = announcedAddresses(fields.title);
  // Keys, suggestions and corrections change an address that is already there.
  const isPasted = found !== undefined && earlier === undefined;
  return isPasted ? withAddressInLink({ ...fields, title }) : { ...fields, title };
}
