import { useFamily } from "@/src/store/familyStore";
import { isParentModeOpen } from "@/src/store/parentGate";

import type { Route } from "./routes";

/** Setup's second step, or a form that Android cut off. */
function unfinishedRoutes(): Route[] {
  const { interruptedWish, interruptedPostbox, postboxes } = useFamily.getState();
  if (interruptedWish) {
    const { postboxId, wishId } = interruptedWish;
    return [
      { name: "ChildHub", params: { postboxId } },
      { name: "WishEditor", params: { postboxId, wishId, startWith: "interruptedPick" } },
    ];
  }
  if (interruptedPostbox) {
    const postboxId = interruptedPostbox.postboxId ?? undefined;
    return [{ name: "PostboxForm", params: { postboxId, startWith: "interruptedPick" } }];
  }
  const hasJustSetUp = postboxes.length === 0 && isParentModeOpen();
  return hasJustSetUp ? [{ name: "PostboxForm", params: { isSetupStep: true } }] : [];
}

export function startingState(): { routes: Route[] } {
  const { setupComplete } = useFamily.getState().settings;
  return {
    routes: setupComplete ? [{ name: "Picker" }, ...unfinishedRoutes()] : [{ name: "Welcome" }],
  };
}
