/** Finds a letter's ending, since whatever the app adds goes above it. */
import type { Draft, LetterPart } from "../records";
import {
  appWordsOf,
  childsStretches,
  textOf,
  withPieces,
  type Addition,
  type Piece,
} from "./draftEdits";
import { STARTERS } from "./starters";
import { hasName } from "./wholeWords";

const ENDING_PARTS: LetterPart[] = ["thanks", "farewell", "signOff"];

const LONGEST_CLOSING_LINE = 50;
const MOST_CLOSING_LINES = 4;
const SIGN_OFF =
  /^(?:(?:with )?(?:(?:lots|loads) of |much |all my )?(?:love|luv|lov)|from|frum|yours|your friend|best wishes)\b/i;
const POSTSCRIPT = /^[ \t]*p\.? ?s\b/im;
// A line, or one of the sentences on it.
const SENTENCE = /[^\s](?:[^\r\n.!?]|[.!?](?! ))*[.!?]?/g;

const isKisses = (line: string) => !/[a-np-wyz\d\u00c0-\u1fff\u3040-\ud7ff]/i.test(line);
const couldBeName = (line: string) => line.split(/\s+/).length <= 3 && !/^I\b|\.$/.test(line);

/** Where in `text` the child's closing lines start, if it has any. */
function closingIn(text: string, nickname: string, startsLetter: boolean) {
  const postscript = POSTSCRIPT.exec(text)?.index || undefined;
  const lines = Array.from(text.slice(0, postscript).matchAll(SENTENCE));
  const last = lines.slice(-MOST_CLOSING_LINES);
  const closing = last.find((line, place) => {
    const [first = "", ...below] = last.slice(place).map(([words]) => words.trim());
    if ([first, ...below].some(({ length }) => length > LONGEST_CLOSING_LINE)) return false;
    if (SIGN_OFF.test(first)) {
      return below.every((it) => couldBeName(it) || isKisses(it) || hasName(it, nickname));
    }
    // "Hello, it's Pip" opens a letter.
    const isOpening = startsLetter && line === lines[0];
    const startsLine = !/\S/.test(text.slice(text.lastIndexOf("\n", line.index) + 1, line.index));
    return !isOpening && startsLine && hasName(first, nickname) && below.every(isKisses);
  });
  return closing?.index ?? postscript;
}

export function appsEndingOf(draft: Draft) {
  const { sentences } = appWordsOf(draft);
  const place = sentences.findIndex(({ part }) => ENDING_PARTS.includes(part));
  const start = sentences[place]?.start;
  if (start === undefined) return undefined;
  // The child may have put words of their own at the start of its line.
  const line = draft.body.lastIndexOf("\n", start) + 1;
  return line > (sentences[place - 1]?.end ?? 0) ? line : start;
}

/** Where the ending starts, or the end of a letter that has none. */
export function endingOf(draft: Draft, nickname: string) {
  const start = childsStretches(draft).at(-1)?.start ?? 0;
  const text = draft.body.slice(start);
  return appsEndingOf(draft) ?? start + (closingIn(text, nickname, start === 0) ?? text.length);
}

export function withParagraphAt(draft: Draft, at: number, pieces: Piece[]): Addition {
  const above = draft.body.slice(0, at);
  const { length } = above.trimEnd();
  // A starter keeps the space at which typing goes on.
  const start =
    length + Number(Object.values(STARTERS).some((it) => above.endsWith(`${it} `, length + 1)));
  const upToCursor = [start > 0 ? "\n\n" : "", ...pieces];
  return {
    draft: withPieces(draft, { start, end: at }, [
      ...upToCursor,
      at < draft.body.length ? "\n\n" : "",
    ]),
    cursor: start + textOf(upToCursor).length,
  };
}
