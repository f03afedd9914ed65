/** What Write it for me and the chips add to a draft. They take none of the child's words from it. */
import { seasonAt } from "../christmasDates";
import type { Draft, Postbox, Wish } from "../records";
import { isBlank } from "../text";
import {
  appWordsOf,
  EMPTY_DRAFT,
  separatedBy,
  withPieces,
  type Addition,
  type Piece,
} from "./draftEdits";
import { appsEndingOf, endingOf, withParagraphAt } from "./ending";
import { followingList, isAboutWishes, wishSentencesFor } from "./following";
import { childsWords, GREETING, STARTERS, unfinishedStarters, type Starter } from "./starters";
import { hasName } from "./wholeWords";
import { nameOf, signOff, stockSentence } from "./wording";

const GREETED: Piece[] = [{ part: "greeting", text: GREETING }, "\n\n"];

const startedWith = (pieces: Piece[]) => withParagraphAt(EMPTY_DRAFT, 0, [...GREETED, ...pieces]);

const startersWaitingAbove = (draft: Draft, at: number) =>
  unfinishedStarters(withPieces(draft, { start: at, end: draft.body.length }, []));

function withParagraphAboveEnding(draft: Draft, nickname: string, pieces: Piece[]) {
  const ending = endingOf(draft, nickname);
  const isChildsEnding = ending < draft.body.length && appsEndingOf(draft) === undefined;
  const starter = isChildsEnding ? startersWaitingAbove(draft, ending).at(-1) : undefined;
  // "Love for everyone" may be a starter's answer, so nothing is put between the two.
  const mayBeAnswer = starter && isBlank(draft.body.slice(starter.end, ending));
  return withParagraphAt(draft, mayBeAnswer ? starter.start : ending, pieces);
}

/** Adds a starter, or goes back to it if it is still waiting for its ending. */
export function withStarter(draft: Draft, starter: Starter, nickname: string): Addition {
  const opening = `${STARTERS[starter]} `;
  if (isBlank(draft.body)) return startedWith([opening]);
  const waiting = [
    ...startersWaitingAbove(draft, endingOf(draft, nickname)),
    ...unfinishedStarters(draft),
  ].find(({ words }) => words === STARTERS[starter]);
  return waiting
    ? { draft: withPieces(draft, waiting, [opening]), cursor: waiting.start + opening.length }
    : withParagraphAboveEnding(draft, nickname, [opening]);
}

function wholeLetter(draft: Draft, postbox: Postbox, wishes: Wish[], today: Date) {
  // Written once a season is over, it is the next one's letter.
  const writer = { id: postbox.id, season: Math.max(postbox.season, seasonAt(today)) };
  return startedWith([
    ...separatedBy(" ", [
      stockSentence("opening", writer),
      ...wishSentencesFor(EMPTY_DRAFT, wishes),
    ]),
    ...unfinishedStarters(draft).map(({ words }) => `\n\n${words} `),
    "\n\n",
    ...separatedBy(" ", [stockSentence("thanks", writer), stockSentence("farewell", writer)]),
    "\n\n",
    signOff(postbox),
  ]).draft;
}

function withWishes(draft: Draft, postbox: Postbox, wishes: Wish[], ownWords: string) {
  const { sentences, takenOver } = appWordsOf(draft);
  // A wish that the child's own words no longer name is the app's to ask for again.
  const wishIds = wishes.flatMap((wish) =>
    takenOver.wishIds.includes(wish.id) && hasName(ownWords, nameOf(wish)) ? wish.id : [],
  );
  const asked = { body: draft.body, appWords: { sentences, takenOver: { ...takenOver, wishIds } } };
  const missing = sentences.some(isAboutWishes) ? [] : wishSentencesFor(asked, wishes);
  return missing.length > 0
    ? withParagraphAboveEnding(asked, postbox.nickname, separatedBy(" ", missing)).draft
    : followingList(asked, postbox, wishes);
}

/** All of an empty letter, and only the wishes among the child's own words. */
export function withComposedLetter(
  before: Draft,
  postbox: Postbox,
  wishes: Wish[],
  today: Date,
): Addition {
  const ownWords = childsWords(before);
  const draft =
    ownWords === ""
      ? wholeLetter(before, postbox, wishes, today)
      : withWishes(before, postbox, wishes, ownWords);
  return { draft, cursor: appWordsOf(draft).sentences.filter(isAboutWishes).at(-1)?.end ?? 0 };
}
