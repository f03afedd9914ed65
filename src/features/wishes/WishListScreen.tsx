import type { Postbox } from "@/src/domain/records";

import { OpenWishList } from "./components/OpenWishList";
import { SealedWishList } from "./components/SealedWishList";

export function WishListScreen({ postbox }: { postbox: Postbox }) {
  return postbox.status === "sealed" ? (
    <SealedWishList postbox={postbox} />
  ) : (
    <OpenWishList postbox={postbox} />
  );
}
