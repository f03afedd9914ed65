/** Every card has the same height, so the list knows where each one is without drawing it. */
import { size, space, typeScale } from "@/constants/theme";
import { THUMBNAIL_SIDE } from "@/src/components/pictures/WishThumbnail";

export const CARD_GAP = space.md;

const BORDERS = 2;
// From here on a line holds so few letters that a card has one more.
const LARGE_TEXT = 1.3;

export type CardSize = ReturnType<typeof cardSizeFor>;

export function cardSizeFor(fontScale: number) {
  const lines = fontScale < LARGE_TEXT ? 2 : 3;
  const words = space.md + lines * Math.ceil(typeScale.strong.lineHeight * fontScale);
  const picture = THUMBNAIL_SIDE + 2 * space.sm;
  return { lines, height: Math.max(picture, words + size.touch) + BORDERS };
}
