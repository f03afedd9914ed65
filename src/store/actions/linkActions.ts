import { acceptStoredLink } from "@/src/domain/links";
import { Refusal } from "@/src/domain/refusal";
import { closeInAppBrowser, openInAppBrowser } from "@/src/services/linkService";

import { requireParent, useParentGate } from "../parentGate";

export async function openWishLink(link: string) {
  requireParent();
  // Android would open any scheme, so what comes from storage is checked again.
  const address = acceptStoredLink(link);

  // iOS's browser would otherwise stay on top of the locked app.
  const stopWatching = useParentGate.subscribe(({ session }) => session ?? closeInAppBrowser());
  try {
    await openInAppBrowser(address);
  } catch {
    throw new Refusal("No browser on this device could open that link.");
  } finally {
    stopWatching();
  }
}
