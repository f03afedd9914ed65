import { OnceSeen } from "@/src/components/OnceSeen";
import type { Postbox } from "@/src/domain/records";

import { OpenWishList } from "./components/OpenWishList";
import { SealedWishList } from "./components/SealedWishList";

export function WishListScreen({ postbox }: { postbox: Postbox }) {
  return postbox.status === "sealed" ? (
    <OnceSeen>
      <SealedWishList postbox={postbox} />
    </OnceSeen>
  ) : (
    <OpenWishList postbox={postbox} />
  );
}
