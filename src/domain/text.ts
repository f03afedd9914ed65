import { countGraphemes } from "unicode-segmenter/grapheme";

// The longest emoji. Bounding code units too keeps every record under Android's 2 MB per value.
const MOST_UNITS_PER_CHARACTER = 15;

const CONTROLS = /[\u0000-\u0008\u000b\u000c\u000e-\u001f\u007f-\u009f]/g;
const INVISIBLE = /[\u00ad\u200b-\u200f\u202a-\u202e\u2060-\u2069\u2800\u3164\ufe0e\ufe0f\ufeff]/g;

const visiblePart = (text: string) => text.replace(INVISIBLE, "").replace(CONTROLS, "").trim();

export const isBlank = (text: string) => visiblePart(text) === "";

export const tidyParagraphs = (text: string) =>
  isBlank(text) ? "" : text.replace(/\r\n?/g, "\n").replace(CONTROLS, "").trim();

export const tidyLine = (text: string) => tidyParagraphs(text).replace(/\s+/g, " ");

export const isTooBigToStore = (text: string, limit: number) =>
  text.length > limit * MOST_UNITS_PER_CHARACTER;

export const countInWords = (count: number, one: string, many = `${one}s`) =>
  `${withCommas(count)} ${count === 1 ? one : many}`;

const withCommas = (count: number) => String(count).replace(/\B(?=(\d{3})+$)/g, ",");

/** Why `text` is past its limit, if it is. `subject` starts the sentence. */
export function lengthProblem(text: string, limit: number, subject: string) {
  // No character is shorter than one code unit, so most text needs no counting.
  if (text.length <= limit) return undefined;
  const rule = `${subject} can have up to ${countInWords(limit, "character")}.`;
  if (isTooBigToStore(text, limit)) return `${rule} This is far too long to keep.`;
  const extra = countGraphemes(text) - limit;
  return extra > 0 ? `${rule} This has ${withCommas(extra)} too many.` : undefined;
}

// Upper case first, so that ß matches SS and the two Greek sigmas match each other.
const comparable = (nickname: string) =>
  tidyLine(visiblePart(nickname))
    .replace(/[‘’]/g, "'")
    .toUpperCase()
    .toLowerCase()
    .normalize("NFC");

export const isSameNickname = (one: string, other: string) => comparable(one) === comparable(other);

const RIGHT_TO_LEFT = /[\u0590-\u08ff\ufb1d-\ufdff\ufe70-\ufefc]/;

/** A nickname or title for use inside a sentence, whose order Hebrew or Arabic would upset. */
export const inSentence = (name: string) =>
  RIGHT_TO_LEFT.test(name) ? `\u200e\u2068${name}\u2069` : name;

export function joinNames(names: string[]) {
  const last = names.at(-1) ?? "";
  return names.length > 1 ? `${names.slice(0, -1).join(", ")} and ${last}` : last;
}
