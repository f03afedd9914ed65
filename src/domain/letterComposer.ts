/** Write it for me: a short letter in the child's voice, made from their list. */
import { GREETING, withParagraph } from "./letterText";
import type { FrozenWish } from "./records";
import { inSentence, isBlank, joinWithAnd } from "./text";
import { isUnnamedPhoto } from "./wishTitles";

type Listed = Pick<FrozenWish, "title" | "favourite" | "picturePath">;

const OPENING = "I hope you are well!";
const THANKS = "Thank you for reading my letter.";
const FAREWELL = "Have a safe trip, and please give the reindeer a pat from me.";
const NO_WISHES = "I would love a surprise this Christmas.";
const MENTIONS_PICTURES = /things? in my (other )?picture/;
const MENTIONS_MORE = /(”|pictures?) and more/;

// For each of the favourites and the rest. The whole list is on the sheet anyway.
const MOST_NAMED = 5;

// A title is quoted as a name, so it needs no "a" or "some" to fit its sentence.
const quoted = (title: string) => `“${inSentence(title)}”`;

function groupOf(wishes: Listed[]) {
  const titles = [...new Set(wishes.flatMap((wish) => (isUnnamedPhoto(wish) ? [] : wish.title)))];
  return {
    named: titles.slice(0, MOST_NAMED),
    hasMore: titles.length > MOST_NAMED,
    photos: wishes.filter(isUnnamedPhoto).length,
  };
}

type Group = ReturnType<typeof groupOf>;

const sizeOf = ({ named, photos }: Group) => named.length + photos;

function partsOf({ named, hasMore, photos }: Group, pictures = "my") {
  const photoPart =
    photos > 1 ? `the things in ${pictures} pictures` : `the thing in ${pictures} picture`;
  return [...named.map(quoted), ...(photos > 0 ? [photoPart] : []), ...(hasMore ? ["more"] : [])];
}

function sentence(kind: string, group: Group, pictures?: string) {
  if (sizeOf(group) === 0) return [];
  return [
    `My ${kind} ${sizeOf(group) > 1 ? "wishes are" : "wish is"} ${joinWithAnd(partsOf(group, pictures))}.`,
  ];
}

function wishSentences(favourites: Group, others: Group) {
  if (sizeOf(favourites) + sizeOf(others) === 0) return [NO_WISHES];
  return [
    ...sentence("favourite", favourites),
    ...sentence(
      sizeOf(favourites) > 0 ? "other" : "special",
      others,
      favourites.photos > 0 ? "my other" : "my",
    ),
  ];
}

/** For a draft that has the letter already: only what the list has gained since. */
function withNewWishes(draft: string, favourites: Listed[], others: Listed[]) {
  const mentionsPictures = MENTIONS_PICTURES.test(draft);
  const mentionsMore = MENTIONS_MORE.test(draft);
  const isNew = (wish: Listed) =>
    isUnnamedPhoto(wish) ? !mentionsPictures : !draft.includes(quoted(wish.title));
  // "And more" covers all but the favourites that a letter would name.
  const { named } = groupOf(favourites);
  const isCovered = (wish: Listed) =>
    mentionsMore && !isUnnamedPhoto(wish) && !named.includes(wish.title);
  const parts = partsOf(
    groupOf([...favourites, ...others].filter((it) => isNew(it) && !isCovered(it))),
  );
  if (parts.length === 0) return draft;
  const news = `My list now has ${joinWithAnd(parts)} on it too.`;
  const thanksAt = draft.lastIndexOf(`\n${THANKS}`);
  if (thanksAt < 0) return withParagraph(draft, news);
  return `${draft.slice(0, thanksAt)}\n${news}\n${draft.slice(thanksAt)}`;
}

/** Adds to the draft and takes nothing from it. */
export function withComposedLetter(draft: string, wishes: Listed[]) {
  const favourites = wishes.filter(({ favourite }) => favourite);
  const others = wishes.filter(({ favourite }) => !favourite);
  if ([OPENING, THANKS, FAREWELL].some((line) => draft.includes(line))) {
    return withNewWishes(draft, favourites, others);
  }
  const greetsSanta = isBlank(draft) || /^.*(santa|father christmas)/i.test(draft.trimStart());
  const wishing = [OPENING, ...wishSentences(groupOf(favourites), groupOf(others))].join(" ");
  return withParagraph(
    greetsSanta ? draft : `${GREETING}\n\n${draft}`,
    `${wishing}\n\n${THANKS} ${FAREWELL}`,
  );
}
