import { WishPicture } from "@/src/components/pictures/WishPicture";
import type { Wish } from "@/src/domain/records";
import { inSentence } from "@/src/domain/text";
import { deleteWish, moveWish } from "@/src/store/actions/wishActions";
import { openedContents } from "@/src/store/familyStore";
import { showDialog, type DialogChoice } from "@/src/store/ui/dialogStore";
import { attempt } from "@/src/store/ui/toastStore";

const DELETE: DialogChoice = { label: "Delete", icon: "trash-can-outline", isDestructive: true };

export async function confirmDeleteWish(wish: Wish) {
  const answer = await showDialog({
    title: "Delete this wish?",
    message: `“${inSentence(wish.title)}” will be taken off your list.`,
    illustration: <WishPicture wish={wish} height={120} />,
    choices: [DELETE],
    dismissLabel: "Keep it",
    dismissIcon: "heart-outline",
  });
  if (answer) await attempt(() => deleteWish(wish.postboxId, wish.id));
}

type MenuChoice = DialogChoice & { to?: number };

/** Moving and deleting for those who cannot drag or swipe. */
export async function showWishMenu(wish: Wish) {
  const { wishes } = openedContents(wish.postboxId);
  const at = wishes.findIndex(({ id }) => id === wish.id);
  const choices: MenuChoice[] = [];
  if (at > 1) choices.push({ label: "Move to the top", icon: "arrow-collapse-up", to: 0 });
  if (at > 0) choices.push({ label: "Move up", icon: "arrow-up", to: at - 1 });
  if (at < wishes.length - 1) choices.push({ label: "Move down", icon: "arrow-down", to: at + 1 });
  choices.push(DELETE);

  const choice = await showDialog({
    title: wish.title,
    choices,
    dismissLabel: "Close",
    dismissIcon: "close",
  });
  if (!choice) return;
  const { to } = choice;
  await (to === undefined
    ? confirmDeleteWish(wish)
    : attempt(() => moveWish(wish.postboxId, wish.id, to)));
}
