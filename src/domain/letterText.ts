/** Sentence starters, and what is left of a draft once the unfinished ones are taken out. */
import { letterProblem } from "./inputRules";
import { isBlank, tidyLine, tidyParagraphs } from "./text";

export const GREETING = "Dear Santa,";

const STARTERS = { memory: "My happiest memory this year is", wish: "My Christmas wish is" };

export type Starter = keyof typeof STARTERS;

/** The text after an edit, and where typing goes on. */
type Edit = { text: string; cursor: number };

const ANY_STARTER = Object.values(STARTERS).join("|");
// Two taps on a phone's space bar type a full stop, which finishes nothing.
const STARTER_ENDING_A_LINE = new RegExp(
  `(?<=^|[.!?,] )(${ANY_STARTER})(?:[^\\S\\n]|[.,:…\\u200b\\ufffc])*$`,
  "gm",
);
// A child may press Return first: the answer is on the next line, or plainly not a new sentence.
const ANSWER_BELOW = new RegExp(`^(?:\\n[^\\S\\n]*(?!${ANY_STARTER})\\S|\\s+[a-z\\d•*-])`);

const unfinishedStarters = (draft: string) =>
  Array.from(draft.matchAll(STARTER_ENDING_A_LINE), ({ 0: line, 1: words, index }) => ({
    words,
    start: index,
    end: index + line.length,
  })).filter(({ end }) => !ANSWER_BELOW.test(draft.slice(end)));

/** What Review shows and a seal keeps. Empty if the child has added nothing to the app's words. */
export function finishedLetter(draft: string) {
  const finished = unfinishedStarters(draft).reduceRight((text, { start, end }) => {
    const [before, after] = [text.slice(0, start), text.slice(end)];
    return before.endsWith(" ") ? before.trimEnd() + after : before + after.trimStart();
  }, draft);
  return isBlank(finished.replaceAll(GREETING, "")) ? "" : tidyParagraphs(finished);
}

export const sealProblem = (draft: string) => letterProblem(finishedLetter(draft));

export const withParagraph = (draft: string, paragraph: string) =>
  `${isBlank(draft) ? GREETING : draft.trimEnd()}\n\n${paragraph}`;

/** Adds a starter, or goes back to it if it is still waiting for its ending. */
export function withStarter(draft: string, starter: Starter): Edit {
  const opening = `${STARTERS[starter]} `;
  const waiting = unfinishedStarters(draft).find(({ words }) => words === STARTERS[starter]);
  if (waiting) {
    const upToCursor = draft.slice(0, waiting.start) + opening;
    return { text: upToCursor + draft.slice(waiting.end), cursor: upToCursor.length };
  }
  const text = withParagraph(draft, opening);
  return { text, cursor: text.length };
}

/** More than a small picture of the letter can show, without its empty lines. */
export const excerptOf = (body: string) =>
  tidyParagraphs(body.slice(0, 1_000)).replace(/\n\s*\n/g, "\n");

const FIRST_WORDS = /^.{1,90}(?= |$)|^.{1,90}/u;

/** The start of a letter on one line, past the greeting that every letter has. */
export function firstWords(body: string) {
  const whole = tidyLine(excerptOf(body));
  const line = whole.replace(/^dear santa\b[,!.]? ?/i, "") || whole;
  const start = FIRST_WORDS.exec(line)?.[0] ?? "";
  return start === line ? line : `${start}…`;
}
