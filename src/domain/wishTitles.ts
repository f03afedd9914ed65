/** A picture brings a title, so that a whole list can be made without spelling. */
import { isPictureFile } from "./pictureNames";
import type { Wish, WishFields } from "./records";
import { isBlank } from "./text";
import { toyOf, TOYS } from "./toys";

type Titled = Pick<Wish, "title" | "picturePath" | "isTitleTyped">;

const NUMBERED = /^My wish \d+$/;

/** Up to 1.1.0 this was not recorded, so there a title that the app could have given is its own. */
function hasTypedTitle({ title, picturePath, isTitleTyped }: Titled) {
  if (isTitleTyped !== undefined) return isTitleTyped;
  const toy = toyOf(picturePath);
  return !NUMBERED.test(title) && !(toy && title === TOYS[toy]);
}

/** A photo wish that is still called "My wish 3", which tells a reader nothing. */
export const isUnnamedPhoto = (wish: Titled) =>
  isPictureFile(wish.picturePath) && !hasTypedTitle(wish);

export const typedTitleOf = (wish: Titled) => (hasTypedTitle(wish) ? wish.title : "");

/** For the wish at `place`, with a number that no wish has. */
export function numberedTitle(wishes: Titled[], place = wishes.length) {
  const taken = new Set(wishes.map(({ title }) => title));
  let number = place + 1;
  while (taken.has(`My wish ${number}`)) number += 1;
  return `My wish ${number}`;
}

/** `own` is the wish as it was saved, if it was, and is one of `wishes`. */
export function automaticTitle(picturePath: string | null, wishes: Titled[], own?: Titled) {
  const toy = toyOf(picturePath);
  if (toy) return TOYS[toy];
  const keepsItsNumber = picturePath !== null || own?.picturePath === null;
  if (own && NUMBERED.test(own.title) && keepsItsNumber) return own.title;
  return picturePath === null ? "" : numberedTitle(wishes, own && wishes.indexOf(own));
}

/** The fields with their typed title, or else the one that their picture brings. */
export function withTitle(fields: WishFields, wishes: Titled[], own?: Titled) {
  const isTitleTyped = !isBlank(fields.title);
  const title = isTitleTyped ? fields.title : automaticTitle(fields.picturePath, wishes, own);
  return { ...fields, title, isTitleTyped };
}
