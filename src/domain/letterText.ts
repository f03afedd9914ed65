/** The start of a letter, for where it is shown small. */
import { tidyLine, tidyParagraphs } from "./text";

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
