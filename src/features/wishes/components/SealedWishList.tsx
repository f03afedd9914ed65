import { ChildPage } from "@/src/components/ChildPage";
import { SealedNotice } from "@/src/components/SealedNotice";
import { WishReading } from "@/src/components/wishes/WishReading";
import type { Postbox } from "@/src/domain/records";
import { usePostboxPart } from "@/src/hooks/usePostbox";
import { useKeptLetter } from "@/src/hooks/useSealedLetter";

/** The kept letter's wishes, or the postbox's own while that letter is unsaved or unreadable. */
export function SealedWishList({ postbox }: { postbox: Postbox }) {
  const kept = useKeptLetter(postbox.id);
  const own = usePostboxPart(postbox.id, "wishes");
  const wishes = kept === null ? own : kept?.letter.wishSnapshot;
  return (
    <ChildPage postbox={postbox} title="My wishes" aboveTabs fixed>
      {wishes && (
        <WishReading
          wishes={wishes}
          source={kept ? { letterKey: kept.letterKey } : { postboxId: postbox.id }}
          above={[<SealedNotice key="notice" postboxId={postbox.id} />]}
        />
      )}
    </ChildPage>
  );
}
