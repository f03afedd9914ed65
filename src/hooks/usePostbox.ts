import { useEffect } from "react";

import { findPostbox, useFamily, type PostboxContents } from "@/src/store/familyStore";
import { openPostbox } from "@/src/store/postboxContents";

/** Undefined once it has been deleted, while its screen slides away. */
export const usePostbox = (postboxId: string | undefined) =>
  useFamily((family) => findPostbox(family, postboxId));

/** One part of what a postbox holds; undefined until it has been read. */
export function usePostboxPart<Part extends keyof PostboxContents>(postboxId: string, part: Part) {
  useEffect(() => {
    void openPostbox(postboxId);
  }, [postboxId]);
  return useFamily((family) => family.contents[postboxId]?.[part]);
}
