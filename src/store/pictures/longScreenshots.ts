/** Scrolling screenshots that came among several photos, and wait with their originals to be trimmed. */
import { create } from "zustand";

import { findPostbox, useFamily } from "../familyStore";
import { endJob, startJob } from "./pictureJobs";

type Screenshot = { postboxId: string; wishId: string; picturePath: string; address: string };

/** `forget` also deletes the original, unless another job has taken it over. */
type Waiting = Screenshot & { forget: () => void };

const useWaiting = create<Waiting[]>(() => []);

/** Until an editor takes it, its wish loses the picture, or its postbox is sealed or deleted. */
export function keepForTrimming(screenshot: Screenshot) {
  const { postboxId, picturePath, address } = screenshot;
  const job = startJob([address]);
  const stopWatching = useFamily.subscribe((family) => {
    const isOnList = family.contents[postboxId]?.wishes.some(
      (it) => it.picturePath === picturePath,
    );
    if (!isOnList || findPostbox(family, postboxId)?.status !== "writing") forget();
  });
  function forget() {
    stopWatching();
    useWaiting.setState((all) => all.filter((it) => it.address !== address), true);
    endJob(job);
  }
  useWaiting.setState((all) => [...all, { ...screenshot, forget }], true);
}

export const useNextWishToTrim = (postboxId: string) =>
  useWaiting((all) => all.find((it) => it.postboxId === postboxId)?.wishId);

export const waitingScreenshotOf = (wishId: string | null) =>
  useWaiting.getState().find((it) => it.wishId === wishId);
