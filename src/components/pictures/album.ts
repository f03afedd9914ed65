import type { Pictured } from "./WishPicture";

export type Album = { wishes: Pictured[]; start: number };

/** The wishes that have a picture, opened at `shown`. */
export function albumOf(wishes: Pictured[], shown: Pictured): Album {
  const pictured = wishes.filter(({ picturePath }) => picturePath !== null);
  return { wishes: pictured, start: pictured.indexOf(shown) };
}
