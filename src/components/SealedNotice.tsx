import { useIsSealOnDisk } from "@/src/hooks/useLetters";
import { SEALED_MESSAGE } from "@/src/store/familyStore";

import { NewChristmasOffer } from "./NewChristmasOffer";
import { Notice } from "./ui/Notice";

/** Until the letter is on disk, the page says "Not saved yet" instead. */
export function SealedNotice({ postboxId }: { postboxId: string }) {
  if (!useIsSealOnDisk(postboxId)) return null;
  return (
    <>
      <NewChristmasOffer />
      <Notice tone="pine" icon="lock-outline" message={SEALED_MESSAGE} />
    </>
  );
}
