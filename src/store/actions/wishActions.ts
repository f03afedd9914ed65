import { acceptWish, fullListProblem, refuseIf } from "@/src/domain/inputRules";
import { MAX_WISHES } from "@/src/domain/limits";
import type { Wish, WishFields } from "@/src/domain/records";
import { Refusal } from "@/src/domain/refusal";
import { isBlank } from "@/src/domain/text";
import { renumbered } from "@/src/domain/wishOrder";
import { withTitle } from "@/src/domain/wishTitles";
import { newId } from "@/src/services/idService";

import { changedNow, editableContents, updateContents } from "../familyStore";
import { wishesKey } from "../persistence/storageKeys";
import { refuseIfUnreadable, saveRecords } from "../persistence/storedRecords";
import { releasePictures } from "../pictures/pictureCleanup";

function saveWishes(postboxId: string, inOrder: Wish[]) {
  const wishes = renumbered(inOrder);
  void saveRecords({ [wishesKey(postboxId)]: wishes });
  updateContents(postboxId, { wishes });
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
  const changed = { ...wish, ...change(wish), ...changedNow(postboxId) };
  saveWishes(postboxId, insertedAt(others, at, changed));
  if (changed.picturePath !== wish.picturePath) releasePictures([wish.picturePath], postboxId);
}

export const roomForWishes = (postboxId: string) =>
  MAX_WISHES - editableContents(postboxId).wishes.length;

/** Also asked before the editor opens, so that nobody types a wish that cannot be kept. */
export function requireRoomForWish(postboxId: string) {
  refuseIf(fullListProblem(editableContents(postboxId).wishes.length));
  refuseIfUnreadable(wishesKey(postboxId));
}

/** A wish that has a picture may leave its title blank. `own` is the wish before an edit. */
function acceptFields(postboxId: string, fields: WishFields, own?: Wish) {
  const { isTitleTyped, ...titled } = withTitle(fields, editableContents(postboxId).wishes, own);
  return { ...acceptWish(titled, own?.link), isTitleTyped };
}

export function addWish(postboxId: string, fields: WishFields) {
  requireRoomForWish(postboxId);
  const { wishes } = editableContents(postboxId);
  const made = changedNow(postboxId);
  const wish = { id: newId(), postboxId, ...acceptFields(postboxId, fields), order: wishes.length };
  saveWishes(postboxId, [...wishes, { ...wish, createdAt: made.updatedAt, ...made }]);
  return wish.id;
}

export const editWish = (postboxId: string, wishId: string, fields: WishFields) =>
  changeWish(postboxId, wishId, (own) => acceptFields(postboxId, fields, own));

/** One write for all of them. A blank title keeps the old one, and a bad one changes nothing. */
export function renameWishes(postboxId: string, titlesByWishId: Record<string, string>) {
  const { wishes } = editableContents(postboxId);
  const changed = changedNow(postboxId);
  const renamed = wishes.map((wish) => {
    const typed = titlesByWishId[wish.id] ?? "";
    if (isBlank(typed)) return wish;
    const fields = { ...wish, title: typed, link: wish.link ?? "" };
    const { title, note, link } = acceptWish(fields, wish.link);
    const isSame = title === wish.title && note === wish.note && link === wish.link;
    return isSame ? wish : { ...wish, title, note, link, isTitleTyped: true, ...changed };
  });
  if (renamed.some((wish, at) => wish !== wishes[at])) saveWishes(postboxId, renamed);
}

export const toggleFavourite = (postboxId: string, wishId: string) =>
  changeWish(postboxId, wishId, ({ favourite }) => ({ favourite: !favourite }));

export function moveWish(postboxId: string, wishId: string, to: number) {
  const { wish, others } = findWish(postboxId, wishId);
  saveWishes(postboxId, insertedAt(others, Math.max(to, 0), wish));
}

export function deleteWish(postboxId: string, wishId: string) {
  const { wish, others } = findWish(postboxId, wishId);
  saveWishes(postboxId, others);
  releasePictures([wish.picturePath], postboxId);
}
