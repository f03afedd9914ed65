/** A letter's postage stamp is the child's avatar or photo of the day that it was sealed. */
import type { Portrait, Postbox, SealedLetter } from "../records";

export const portraitOf = ({ avatarId, photoPath }: Portrait): Portrait => ({
  avatarId,
  photoPath,
});

export const stampOf = (letter: Pick<SealedLetter, "stamp">, postbox: Postbox): Portrait =>
  letter.stamp ?? postbox.earlierStamp ?? postbox;

/**
 * Letters from before 1.2.0 hold no stamp, and are never rewritten. Their postbox records it at its
 * first seal or edit, when every letter that it has is one of those.
 */
export function earlierStampOf(postbox: Postbox, hasLetters: boolean) {
  if (postbox.earlierStamp !== undefined) return postbox.earlierStamp;
  return hasLetters ? portraitOf(postbox) : null;
}
