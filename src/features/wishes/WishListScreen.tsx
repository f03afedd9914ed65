import { ChildPage } from "@/src/components/ChildPage";
import { SealedNotice } from "@/src/components/SealedNotice";
import { WishReading } from "@/src/components/wishes/WishReading";
import type { Postbox } from "@/src/domain/records";
import { usePostboxPart } from "@/src/hooks/usePostbox";

import { OpenWishList } from "./components/OpenWishList";

const PAGE = { title: "My wishes", aboveTabs: true };

export function WishListScreen({ postbox }: { postbox: Postbox }) {
  return postbox.status === "sealed" ? (
    <SealedList postbox={postbox} />
  ) : (
    <OpenWishList postbox={postbox} />
  );
}

function SealedList({ postbox }: { postbox: Postbox }) {
  const wishes = usePostboxPart(postbox.id, "wishes");
  return (
    <ChildPage {...PAGE} postbox={postbox} fixed>
      {wishes && <WishReading wishes={wishes} above={[<SealedNotice key="notice" />]} />}
    </ChildPage>
  );
}
