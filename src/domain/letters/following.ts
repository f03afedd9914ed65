/** Keeps the app's sentences true to the list. It is worked out on reading, so a star writes no draft. */
import { isPictureFile } from "../pictureNames";
import type { AppSentence, Draft, Postbox, Wish } from "../records";
import { isUnnamedPhoto } from "../wishTitles";
import { appWordsOf, separatedBy, withoutSentence, withPieces } from "./draftEdits";
import { childsWords } from "./starters";
import { hasName } from "./wholeWords";
import * as wording from "./wording";

export const isAboutWishes = ({ part }: AppSentence) => part === "favourites" || part === "wishes";

/** What the app has to say about the list, leaving to the child the wishes that they took over. */
export function wishSentencesFor(draft: Draft, wishes: Wish[]) {
  if (wishes.length === 0) return [wording.SURPRISE];
  const { sentences, takenOver } = appWordsOf(draft);
  const childsOwn = new Set(takenOver.wishIds);
  // The same toy twice is one wish in a letter.
  const starredTitles = new Set(wishes.flatMap((wish) => (wish.favourite ? wish.title : [])));
  const starred = wishes.filter(({ title }) => starredTitles.has(title));
  const namesFavourites =
    sentences.some(({ part }) => part === "favourites") ||
    starred.every(({ id }) => !childsOwn.has(id));
  const isAskedFor = ({ id, title }: Wish) =>
    childsOwn.has(id) || (namesFavourites && starredTitles.has(title));
  return [
    ...wording.favouritesSentence(namesFavourites ? starred : []),
    ...wording.wishesSentence(
      wishes.filter((wish) => !isAskedFor(wish)),
      {
        anything: childsOwn.size + starred.length > 0,
        aPhoto: wishes.filter(isAskedFor).some(isUnnamedPhoto),
      },
    ),
  ];
}

export function followingList(draft: Draft, postbox: Postbox, wishes: Wish[]) {
  const { sentences } = appWordsOf(draft);
  const aboutWishes = sentences.filter(isAboutWishes);
  const current = aboutWishes.length > 0 ? wishSentencesFor(draft, wishes) : [];

  return sentences.reduceRight((letter, sentence) => {
    if (sentence.part === "signOff") {
      return withPieces(letter, sentence, [wording.signOff(postbox)]);
    }
    if (!isAboutWishes(sentence)) return letter;
    // One that stands alone brings the other with it, once there is something for that to say.
    const wanted = current.filter(({ part }) => part === sentence.part || aboutWishes.length === 1);
    return wanted.length > 0
      ? withPieces(letter, sentence, separatedBy(" ", wanted))
      : withoutSentence(letter, sentence);
  }, draft);
}

/** The wishes that a sentence named before the child edited it, names still, and the list has lost. */
export function namesNoLongerListed(draft: Draft, wishes: Wish[]) {
  const { wishIds, names } = appWordsOf(draft).takenOver;
  // "Robot" still fits the same wish once it is called "Red robot".
  const answersTo = (name: string, { id, title, picturePath }: Wish) =>
    title.toLowerCase() === name.toLowerCase() ||
    (wishIds.includes(id) && hasName(title, name)) ||
    (name === wording.PHOTO_NAME && isPictureFile(picturePath));
  const gone = names.filter((name) => !wishes.some((wish) => answersTo(name, wish)));
  const words = gone.length > 0 ? childsWords(draft) : "";
  return gone.filter((name) => hasName(words, name));
}
