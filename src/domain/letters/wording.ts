/** The sentences that Write it for me uses, in a child's voice. */
import type { LetterPart, Wish } from "../records";
import { inSentence, joinWithAnd } from "../text";
import { toyOf, toyPhrase, TOYS } from "../toys";
import { isUnnamedPhoto } from "../wishTitles";
import type { NewSentence } from "./draftEdits";

// None says anything that could be untrue of a child. The counts share no factor, so there are
// 2,520 letters, and each year's differs from the last in every one of these parts.
const CHOICES = {
  opening: [
    "I hope you are well!",
    "How are you and the reindeer?",
    "I hope you are keeping warm at the North Pole!",
    "I am so excited about Christmas!",
    "I hope the elves are not too busy!",
    "Is it snowing at the North Pole?",
    "I can't wait for Christmas!",
    "I hope you and Mrs Claus have had a lovely year!",
    "Is your sleigh ready for the big night?",
  ],
  thanks: [
    "Thank you for reading my letter.",
    "Thank you very much!",
    "Thank you for being so kind.",
    "Thank you for all your hard work.",
    "A big thank you to you and the elves!",
    "Thank you for making Christmas so special.",
    "Thank you, Santa!",
  ],
  farewell: [
    "Please give the reindeer a pat from me.",
    "Have a safe trip!",
    "Please say hello to Rudolph.",
    "Don't forget your warm hat!",
    "I hope you get a present too.",
    "Have a very happy Christmas!",
    "I hope you have a good rest afterwards.",
    "Hold on tight in the sleigh!",
  ],
  signOff: [
    "Love from",
    "Lots of love from",
    "With love from",
    "Big hugs from",
    "From your friend",
  ],
};

type Writer = { id: string; season: number };

export function stockSentence(part: keyof typeof CHOICES, { id, season }: Writer): NewSentence {
  const ownNumber = [...id].reduce((sum, mark) => (sum * 31 + mark.charCodeAt(0)) % 1_000_003, 0);
  const choices = CHOICES[part];
  return { part, text: choices[(ownNumber + season) % choices.length] ?? "" };
}

export const signOff = (writer: Writer & { nickname: string }): NewSentence => ({
  part: "signOff",
  text: `${stockSentence("signOff", writer).text} ${inSentence(writer.nickname)}`,
});

// In each sentence. The whole list is on the sheet anyway.
const MOST_NAMED = 5;

/** The word by which a letter refers to a photo that has no name. */
export const PHOTO_NAME = "picture";

export const nameOf = (wish: Wish) => (isUnnamedPhoto(wish) ? PHOTO_NAME : wish.title);

/** Quoted as a name, a title needs no "a" or "some" to fit its sentence. */
export function quoted(title: string) {
  if (/^(?:["“„«][^"“”«»]+["”“»]|['‘][^'‘]+['’])$/.test(title)) return inSentence(title);
  return /["“”]/.test(title) ? `‘${inSentence(title)}’` : `“${inSentence(title)}”`;
}

function phraseFor({ title, picturePath }: Wish) {
  const toy = toyOf(picturePath);
  return toy && title.toLowerCase() === TOYS[toy].toLowerCase() ? toyPhrase(toy) : quoted(title);
}

type Voice = { lead: (count: number) => string; pictures: string; theRest: string };

function askingFor(
  part: LetterPart,
  wishes: Wish[],
  { lead, pictures, theRest }: Voice,
): NewSentence[] {
  if (wishes.length === 0) return [];
  const titled = wishes.filter((wish) => !isUnnamedPhoto(wish));
  const distinct = [...new Map(titled.map((wish) => [wish.title, wish])).values()];
  const named = distinct.slice(0, MOST_NAMED);
  const photos = wishes.length - titled.length;
  const photoPhrase =
    photos > 1 ? `the things in ${pictures} pictures` : `the thing in ${pictures} picture`;
  const list = joinWithAnd([
    ...named.map(phraseFor),
    ...(photos > 0 ? [photoPhrase] : []),
    ...(distinct.length > MOST_NAMED ? [theRest] : []),
  ]);
  const names = [...named.map(nameOf), ...(photos > 0 ? [PHOTO_NAME] : [])];
  const text = `${lead(distinct.length + photos)} ${list}${/[.!?]["”’]$/.test(list) ? "" : "."}`;
  return [{ part, text, mentions: { wishIds: wishes.map(({ id }) => id), names } }];
}

export const favouritesSentence = (favourites: Wish[]) =>
  askingFor("favourites", favourites, {
    lead: (count) => (count > 1 ? "My favourite wishes are" : "My favourite wish is"),
    pictures: "my",
    theRest: "everything else with a star",
  });

/** `earlier` says what the letter has asked for already. */
export const wishesSentence = (wishes: Wish[], earlier: { anything: boolean; aPhoto: boolean }) =>
  askingFor("wishes", wishes, {
    lead: () => (earlier.anything ? "I would also love" : "I would love"),
    pictures: earlier.aPhoto ? "my other" : "my",
    theRest: "everything else on my list",
  });

export const SURPRISE: NewSentence = {
  part: "wishes",
  text: "I would love a surprise this Christmas.",
};
