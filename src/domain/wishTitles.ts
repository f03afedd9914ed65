/** A picture brings a title, so that a whole list can be made without spelling. */
import { isPictureFile } from "./pictureNames";
import type { FrozenWish } from "./records";
import { toyOf, TOYS } from "./toys";

type Titled = Pick<FrozenWish, "title" | "picturePath">;

const NUMBERED = /^My wish \d+$/;

/** A photo wish that is still called "My wish 3", which tells a reader nothing. */
export const isUnnamedPhoto = ({ title, picturePath }: Titled) =>
  isPictureFile(picturePath) && NUMBERED.test(title);

/** Records do not say who wrote a title, so one that the app could have given counts as its own. */
export function typedTitleOf({ title, picturePath }: Titled) {
  const toy = toyOf(picturePath);
  return NUMBERED.test(title) || (toy && title === TOYS[toy]) ? "" : title;
}

/** `own` is the wish as it was saved, if it was, and is one of `wishes`. */
export function automaticTitle(picturePath: string | null, wishes: Titled[], own?: Titled) {
  const toy = toyOf(picturePath);
  if (toy) return TOYS[toy];
  const keepsItsNumber = picturePath !== null || own?.picturePath === null;
  if (own && NUMBERED.test(own.title) && keepsItsNumber) return own.title;
  if (picturePath === null) return "";

  const taken = new Set(wishes.map(({ title }) => title));
  let number = (own ? wishes.indexOf(own) : wishes.length) + 1;
  while (taken.has(`My wish ${number}`)) number += 1;
  return `My wish ${number}`;
}
