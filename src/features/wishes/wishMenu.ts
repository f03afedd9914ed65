import type { Wish } from "@/src/domain/records";
import { confirmLoss, showDialog, type DialogChoice } from "@/src/store/dialogStore";
import { openedContents } from "@/src/store/familyStore";
import { attempt } from "@/src/store/toastStore";
import { deleteWish, moveWish } from "@/src/store/wishActions";

export async function confirmDeleteWish({ postboxId, id, title }: Wish) {
  const message = `“${title}” will be taken off your list.`;
  if (await confirmLoss("Delete this wish?", message, "Delete", "Keep it")) {
    await attempt(() => deleteWish(postboxId, id));
  }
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
  choices.push({ label: "Delete", icon: "trash-can-outline", isDestructive: true });

  const choice = await showDialog({ title: wish.title, choices, dismissLabel: "Close" });
  if (!choice) return;
  const { to } = choice;
  await (to === undefined
    ? confirmDeleteWish(wish)
    : attempt(() => moveWish(wish.postboxId, wish.id, to)));
}
