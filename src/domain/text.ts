import { collectGraphemes, countGraphemes } from "unicode-segmenter/grapheme";

// The longest emoji. Bounding code units too keeps every record under Android's 2 MB per value.
export const MOST_UNITS_PER_CHARACTER = 15;

/** In code units. No writing puts this much on one letter, and laying out more can take seconds. */
export const OVERLONG_CHARACTER = 64;
// Nothing below U+0300 joins the letter before it, so most text is never split into characters.
const POSSIBLE_EXCESS = new RegExp(`[\\u0300-\\uffff]{${OVERLONG_CHARACTER},}`, "g");

const LINE_BREAKS = /\r\n?|[\v\f\u001c-\u001e\u0085\u2028\u2029]/g;
const CONTROLS = /[\u0000-\u0008\u000e-\u001f\u007f-\u009f]/g;
const PLACEHOLDERS = /[\ufeff\ufff9-\ufffc]/g;
const DIRECTION_MARKS = /[\u061c\u200e\u200f\u202a-\u202e\u2066-\u2069]/g;
const INVISIBLE = /[\u00ad\u200b-\u200d\u2060-\u2064\u2800\u3164\ufe0e\ufe0f]/g;

/** Cuts any character with more accents than that down to its start. */
export const withoutExcessAccents = (text: string) =>
  text.replace(POSSIBLE_EXCESS, (run) =>
    collectGraphemes(run)
      .map((character) => (character.length < OVERLONG_CHARACTER ? character : [...character][0]))
      .join(""),
  );

/** Drops what dictation, or a picture in copied text, leaves behind. */
export const withoutPlaceholders = (text: string) => text.replace(PLACEHOLDERS, "");

export const withPlainLineBreaks = (text: string) => text.replace(LINE_BREAKS, "\n");

const withoutDirectionMarks = (text: string) => text.replace(DIRECTION_MARKS, "");

const plain = (text: string) =>
  withoutPlaceholders(withPlainLineBreaks(text)).replace(CONTROLS, "").trim();

const visiblePart = (text: string) => plain(withoutDirectionMarks(text).replace(INVISIBLE, ""));

export const isBlank = (text: string) => visiblePart(text) === "";

export const tidyParagraphs = (text: string) =>
  isBlank(text) ? "" : withoutExcessAccents(plain(text));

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
  const extra = countGraphemes(withoutDirectionMarks(text)) - limit;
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

const RIGHT_TO_LEFT = /[\u0590-\u08ff\ufb1d-\ufdff\ufe70-\ufefc\ud802\ud803\ud83a\ud83b]/;

/**
 * A nickname or title for use inside an English sentence, whose order Hebrew or Arabic would upset.
 * The isolate keeps the name's own order. The left-to-right marks around it are for whatever looks
 * inside an isolate for a paragraph's direction, as browsers do, or knows no isolates at all.
 */
export function inSentence(name: string) {
  // A pasted name can bring marks of its own, which would close the isolate or outlast it.
  const bare = withoutDirectionMarks(name);
  return RIGHT_TO_LEFT.test(bare) ? `\u200e\u2068${bare}\u2069\u200e` : bare;
}

export const joinWithAnd = (parts: string[]) =>
  parts.length > 1 ? `${parts.slice(0, -1).join(", ")} and ${parts.at(-1)}` : parts.join("");

export const joinNames = (names: string[]) => joinWithAnd(names.map(inSentence));
