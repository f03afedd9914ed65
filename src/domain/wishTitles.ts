import { isPictureFile } from "./pictureNames";
import type { FrozenWish, WishFields } from "./records";
import { isBlank } from "./text";
import { toyOf, TOYS } from "./toys";

type Titled = Pick<FrozenWish, "title" | "picturePath">;

const NUMBERED = /^My wish \d+$/;

/** A photo wish that is still called "My wish 3", which tells a reader nothing. */
export const isUnnamedPhoto = ({ title, picturePath }: Titled) =>
  isPictureFile(picturePath) && NUMBERED.test(title);

function suggestedTitle(picturePath: string, position: number) {
  const toy = toyOf(picturePath);
  return toy ? TOYS[toy] : `My wish ${position}`;
}

/**
 * Sets a wish's picture. It brings a title too, unless the child has typed one, so that a whole
 * list can be made without spelling.
 */
export function withPicture(fields: WishFields, picturePath: string | null, position: number) {
  const wasSuggested =
    fields.picturePath !== null && fields.title === suggestedTitle(fields.picturePath, position);
  const needsTitle = picturePath !== null && (isBlank(fields.title) || wasSuggested);
  const title = needsTitle ? suggestedTitle(picturePath, position) : fields.title;
  return { ...fields, picturePath, title };
}
