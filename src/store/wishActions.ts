import { acceptWish, fullListProblem, refuseIf } from "@/src/domain/inputRules";
import type { InterruptedWish, Wish, WishFields } from "@/src/domain/records";
import { Refusal } from "@/src/domain/refusal";
import { isBlank } from "@/src/domain/text";
import { now } from "@/src/services/clockService";
import { newId } from "@/src/services/idService";

import { editableContents, updateContents, useFamily } from "./familyStore";
import { INTERRUPTED_WISH_KEY, wishesKey } from "./persistence/storageKeys";
import { refuseIfUnreadable, saveRecords } from "./persistence/storedRecords";
import { releasePictures } from "./pictureCleanup";

function saveWishes(postboxId: string, inOrder: Wish[]) {
  const before = editableContents(postboxId).wishes;
  // A wish that stays as it was keeps its identity, so its card is not drawn again.
  const wishes = inOrder.map((wish, order) => (wish.order === order ? wish : { ...wish, order }));
  void saveRecords({ [wishesKey(postboxId)]: wishes });
  updateContents(postboxId, { wishes });

  const kept = new Set(wishes.map((wish) => wish.picturePath));
  const dropped = before.map((wish) => wish.picturePath).filter((path) => !kept.has(path));
  releasePictures(dropped, postboxId);
}

function findWish(postboxId: string, wishId: string) {
  const { wishes } = editableContents(postboxId);
  const wish = wishes.find(({ id }) => id === wishId);
  if (!wish) throw new Refusal("That wish has been deleted.");
  return { wish, others: wishes.filter((other) => other !== wish), at: wishes.indexOf(wish) };
}

const insertedAt = (others: Wish[], at: number, wish: Wish) => [
  ...others.slice(0, at),
  wish,
  ...others.slice(at),
];

function changeWish(postboxId: string, wishId: string, change: (wish: Wish) => Partial<Wish>) {
  const { wish, others, at } = findWish(postboxId, wishId);
  const changed = { ...wish, ...change(wish), updatedAt: now().toISOString() };
  saveWishes(postboxId, insertedAt(others, at, changed));
}

/** Also asked before the editor opens, so that nobody types a wish that cannot be kept. */
export function requireRoomForWish(postboxId: string) {
  refuseIf(fullListProblem(editableContents(postboxId).wishes.length));
  refuseIfUnreadable(wishesKey(postboxId));
}

export function addWish(postboxId: string, fields: WishFields) {
  requireRoomForWish(postboxId);
  const { wishes } = editableContents(postboxId);
  const createdAt = now().toISOString();
  const wish = { id: newId(), postboxId, ...acceptWish(fields), order: wishes.length };
  saveWishes(postboxId, [...wishes, { ...wish, createdAt, updatedAt: createdAt }]);
  return wish.id;
}

export const editWish = (postboxId: string, wishId: string, fields: WishFields) =>
  changeWish(postboxId, wishId, () => acceptWish(fields));

/** One write for all of them. A blank title keeps the old one, and a bad one changes nothing. */
export function renameWishes(postboxId: string, titlesByWishId: Record<string, string>) {
  const { wishes } = editableContents(postboxId);
  const updatedAt = now().toISOString();
  const renamed = wishes.map((wish) => {
    const typed = titlesByWishId[wish.id] ?? "";
    if (isBlank(typed)) return wish;
    const { title } = acceptWish({ ...wish, title: typed, note: "", link: "" });
    return title === wish.title ? wish : { ...wish, title, updatedAt };
  });
  if (renamed.some((wish, at) => wish !== wishes[at])) saveWishes(postboxId, renamed);
}

export const toggleFavourite = (postboxId: string, wishId: string) =>
  changeWish(postboxId, wishId, ({ favourite }) => ({ favourite: !favourite }));

export function moveWish(postboxId: string, wishId: string, to: number) {
  const { wish, others } = findWish(postboxId, wishId);
  saveWishes(postboxId, insertedAt(others, Math.max(to, 0), wish));
}

export const deleteWish = (postboxId: string, wishId: string) =>
  saveWishes(postboxId, findWish(postboxId, wishId).others);

/** Kept only while the picker or camera is open; `null` forgets it. */
export function rememberInterruptedWish(interruptedWish: InterruptedWish | null) {
  useFamily.setState({ interruptedWish });

  return saveRecords({ [INTERRUPTED_WISH_KEY]: interruptedWish });
}
