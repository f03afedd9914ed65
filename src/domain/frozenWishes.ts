import type { FrozenWish } from "./records";

/** A wish as a sealed letter keeps it. */
export const frozen = ({ title, note, favourite, link, picturePath }: FrozenWish): FrozenWish => ({
  title,
  note,
  favourite,
  link,
  picturePath,
});

/** The same for two wishes that a letter would keep alike. */
export const frozenText = (wish: FrozenWish) => JSON.stringify(frozen(wish));

export const isSameList = (one: FrozenWish[], other: FrozenWish[]) =>
  one.map(frozenText).join() === other.map(frozenText).join();
