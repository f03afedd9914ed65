/** The families that are timed, and how one is put on the pretend phone. */
import { withComposedLetter } from "@/src/domain/letters/composer";
import { withTyping } from "@/src/domain/letters/draftEdits";
import { thumbnailOf } from "@/src/domain/pictureNames";

import { webpOfSize } from "../../jest/fakes/imageManipulator";
import { phone, resetPhone } from "../../jest/fakes/phone";
import { manyWishes, SEASON, storedFamily } from "../../support/storedFamily";

const LINE = [..."Dear Santa, this year I learned to swim 🎄 and to ride a bike.\n"];

/** Near the limit, its emoji make it longer in UTF-16 units than the limit: it must be counted. */
const letterOf = (length) =>
  Array.from({ length: length - 1 }, (_, index) => LINE[index % LINE.length]).join("") + "!";

const childWith = (nickname, wishCount, letterLength, pastLetters) => ({
  nickname,
  wishes: manyWishes(wishCount, (index) => ({
    note: "A red one with a bell",
    link: `https://shop.example/${index}`,
    picturePath: `${nickname.toLowerCase()}${index}.webp`,
  })),
  draft: letterOf(letterLength),
  pastLetters,
});

/** Write it for me, then the child's words. After the timed star, it is as long as the typed letter. */
function withComposedDraft(child) {
  const stored = Object.entries(storedFamily([child]));
  const read = (kind) => JSON.parse(stored.find(([key]) => key.startsWith(`santa:${kind}`))[1]);
  const today = new Date(SEASON, 10, 20);
  const wishes = read("wishes").map((wish) => ({ ...wish, favourite: wish.title === "Wish 2" }));
  const { draft } = withComposedLetter({ body: "" }, read("postboxes")[0], wishes, today);
  const ownWords = letterOf([...child.draft].length - draft.body.length - 1);
  const { body, appWords } = withTyping(draft, `${draft.body}\n${ownWords}`);
  return { ...child, draft: body, appWords };
}

const eightWith = (pastLetters) =>
  ["Pip", ..."BCDEFGH"].map((nickname) => childWith(nickname, 100, 9_990, pastLetters));

export const FAMILIES = {
  small: [childWith("Pip", 10, 300, 1)],
  fewWishes: [childWith("Pip", 10, 9_990, 1)],
  alone: [childWith("Pip", 100, 9_990, 10)],
  composed: [withComposedDraft(childWith("Pip", 100, 9_990, 10))],
  secondYear: eightWith(1),
  full: eightWith(10),
};

export function moveIn(family) {
  resetPhone();
  phone.databaseCapBytes = Infinity;
  phone.storage = new Map(Object.entries(storedFamily(family)));
  phone.folders.add("documents/pictures");
  for (const { picturePath } of family.flatMap(({ wishes }) => wishes)) {
    phone.files.set(`documents/pictures/${picturePath}`, webpOfSize(1600, 1200));
    phone.files.set(`documents/pictures/${thumbnailOf(picturePath)}`, webpOfSize(320, 240));
  }
}
