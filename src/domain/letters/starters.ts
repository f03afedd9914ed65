/** Sentence starters, and what is left of a draft once the unfinished ones are taken out. */
import type { Draft } from "../records";
import { isBlank, tidyParagraphs } from "../text";
import { childsStretches, withoutSentence, type Stretch } from "./draftEdits";
import { isInsideWord } from "./wholeWords";

export const GREETING = "Dear Santa,";

export const STARTERS = { memory: "My happiest memory this year is", wish: "My Christmas wish is" };

export type Starter = keyof typeof STARTERS;

// Two taps on a phone's space bar type a full stop, which finishes nothing.
const STARTER = new RegExp(
  `(${Object.values(STARTERS).join("|")})(?:[^\\S\\r\\n]|[.,:…\\u200b\\ufffc])*`,
  "g",
);

const startsSentence = (text: string, at: number) =>
  /(?:^|[\r\n.!?,]) *$/.test(text.slice(Math.max(at - 9, 0), at));

/** Those with none of the child's words between them and the next starter or the stretch's end. */
function unfinishedStartersIn(body: string, stretch: Stretch) {
  const text = body.slice(stretch.start, stretch.end);
  return Array.from(text.matchAll(STARTER), ({ 0: found, 1: words, index }) => ({
    words,
    start: index,
    end: index + found.length,
  }))
    .filter(({ start, end }) => startsSentence(text, start) && !isInsideWord(text, end))
    .filter(({ end }, place, all) => isBlank(text.slice(end, all[place + 1]?.start)))
    .map(({ words, start, end }) => ({
      words,
      start: stretch.start + start,
      end: stretch.start + end,
    }));
}

export const unfinishedStarters = (draft: Draft) =>
  childsStretches(draft).flatMap((stretch) => unfinishedStartersIn(draft.body, stretch));

const withoutUnfinishedStarters = (draft: Draft) =>
  unfinishedStarters(draft).reduceRight(withoutSentence, draft);

const saysSomething = (text: string) => !isBlank(text.replaceAll(GREETING, ""));

/** What Review shows and a seal keeps. Empty if there is only the greeting and starters. */
export function finishedLetter(draft: Draft) {
  const { body } = withoutUnfinishedStarters(draft);
  return saysSomething(body) ? tidyParagraphs(body) : "";
}

export const hasWords = (draft: Draft) => finishedLetter(draft) !== "";

/** What the child typed or edited, with an empty line wherever the app's words came between. */
export function childsWords(draft: Draft) {
  const finished = withoutUnfinishedStarters(draft);
  return childsStretches(finished)
    .map(({ start, end }) => finished.body.slice(start, end).trim())
    .filter(saysSomething)
    .join("\n\n");
}
