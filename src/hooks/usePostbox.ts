import { useEffect } from "react";
import { useShallow } from "zustand/react/shallow";

import type { PostboxContents } from "@/src/domain/records";
import { findPostbox, useFamily } from "@/src/store/familyStore";
import { openPostbox } from "@/src/store/lifecycle/postboxContents";

/** Undefined once it has been deleted, while its screen slides away. */
export const usePostbox = (postboxId: string | undefined) =>
  useFamily((family) => findPostbox(family, postboxId));

function useOpened(postboxId: string) {
  useEffect(() => {
    void openPostbox(postboxId);
  }, [postboxId]);
}

/** One part of what a postbox holds; undefined until it has been read. */
export function usePostboxPart<Part extends keyof PostboxContents>(postboxId: string, part: Part) {
  useOpened(postboxId);
  return useFamily((family) => family.contents[postboxId]?.[part]);
}

/** Stays the same when a wish is edited, so that only that wish's card is drawn again. */
export function useWishIds(postboxId: string) {
  useOpened(postboxId);
  return useFamily(useShallow((family) => family.contents[postboxId]?.wishes.map(({ id }) => id)));
}

export const useWish = (postboxId: string, wishId: string) =>
  useFamily((family) => family.contents[postboxId]?.wishes.find(({ id }) => id === wishId));
