import type { Wish } from "./records";

/** A wish that stays in its place keeps its identity, so its card is not drawn again. */
export const renumbered = (inOrder: Wish[]) =>
  inOrder.map((wish, order) => (wish.order === order ? wish : { ...wish, order }));
