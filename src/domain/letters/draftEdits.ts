/** Changes a draft's text, and keeps its record of the app's sentences in step. */
import type { AppSentence, AppWords, Draft, Mentions } from "../records";
import { isInsideWord } from "./wholeWords";

export const EMPTY_DRAFT: Draft = { body: "" };

const NO_APP_WORDS: AppWords = { sentences: [], takenOver: { wishIds: [], names: [] } };

export const appWordsOf = (draft: Draft) => draft.appWords ?? NO_APP_WORDS;

export const isSameDraft = (one: Draft, other: Draft) =>
  one.body === other.body && JSON.stringify(one.appWords) === JSON.stringify(other.appWords);

/** A sentence of the app's that is not in a draft yet. */
export type NewSentence = Pick<AppSentence, "part" | "mentions"> & { text: string };

/** Plain text is not recorded: spacing, starters and the child's words. */
export type Piece = NewSentence | string;

export type Stretch = { start: number; end: number };

/** The draft after a chip or Write it for me, and the end of what was added. */
export type Addition = { draft: Draft; cursor: number };

export const textOf = (pieces: Piece[]) =>
  pieces.map((piece) => (typeof piece === "string" ? piece : piece.text)).join("");

export const separatedBy = (gap: string, pieces: Piece[]) =>
  pieces.flatMap((piece, place) => (place > 0 ? [gap, piece] : [piece]));

const movedBy = (distance: number, sentence: AppSentence) => ({
  ...sentence,
  start: sentence.start + distance,
  end: sentence.end + distance,
});

/** The stretch may hold whole sentences of the app's, but no part of one. */
export function withPieces(draft: Draft, { start, end }: Stretch, pieces: Piece[]): Draft {
  const { sentences, takenOver } = appWordsOf(draft);
  const text = textOf(pieces);
  const added = pieces.flatMap((piece, place) => {
    if (typeof piece === "string") return [];
    const { text: words, ...sentence } = piece;
    const at = start + textOf(pieces.slice(0, place)).length;
    return { ...sentence, start: at, end: at + words.length };
  });
  const later = sentences.filter((it) => it.start >= end);
  return {
    body: draft.body.slice(0, start) + text + draft.body.slice(end),
    appWords: {
      sentences: [
        ...sentences.filter((it) => it.end <= start),
        ...added,
        ...later.map((it) => movedBy(text.length - (end - start), it)),
      ],
      takenOver,
    },
  };
}

/** Takes a sentence out with the spacing that it brought, and never joins its neighbours. */
export function withoutSentence(draft: Draft, { start, end }: Stretch) {
  const [before, after] = [draft.body.slice(0, start), draft.body.slice(end)];
  if (before.endsWith(" ") && /^(?:[\r\n]|$)/.test(after)) {
    return withPieces(draft, { start: before.trimEnd().length, end }, []);
  }
  if (/\S/.test(before.slice(-1))) {
    return withPieces(draft, { start, end }, /^\S/.test(after) ? [" "] : []);
  }
  return withPieces(draft, { start, end: draft.body.length - after.trimStart().length }, []);
}

export const allMentions = (each: (Mentions | undefined)[]): Mentions => ({
  wishIds: [...new Set(each.flatMap((mentions) => mentions?.wishIds ?? []))],
  names: [...new Set(each.flatMap((mentions) => mentions?.names ?? []))],
});

/** Where a sentence has got to, at or after `from`; -1 if it did not come through whole. */
function placeAfterTyping({ start, end }: Stretch, before: string, after: string, from: number) {
  const text = before.slice(start, end);
  const beside = [start, start + after.length - before.length].find(
    (at) => at >= from && after.startsWith(text, at),
  );
  if (beside !== undefined) return beside;
  // A proofreader changes several places at once. A copy that the child made must stay theirs.
  return before.indexOf(text) === before.lastIndexOf(text) ? after.indexOf(text, from) : -1;
}

/** The field reports only its new text. A sentence that it no longer holds whole is the child's. */
export function withTyping(draft: Draft, body: string): Draft {
  if (!draft.appWords) return { body };
  const sentences: AppSentence[] = [];
  let { takenOver } = draft.appWords;
  for (const sentence of draft.appWords.sentences) {
    const at = placeAfterTyping(sentence, draft.body, body, sentences.at(-1)?.end ?? 0);
    const moved = movedBy(at - sentence.start, sentence);
    if (at >= 0 && !isInsideWord(body, moved.end)) sentences.push(moved);
    else takenOver = allMentions([takenOver, sentence.mentions]);
  }
  return { body, appWords: { sentences, takenOver } };
}

/** What lies before, between and after the app's sentences. */
export function childsStretches(draft: Draft): Stretch[] {
  const { sentences } = appWordsOf(draft);
  return [...sentences, undefined].map((next, place) => ({
    start: sentences[place - 1]?.end ?? 0,
    end: next?.start ?? draft.body.length,
  }));
}
