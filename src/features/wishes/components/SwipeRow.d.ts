// The row alone, without the library's own list. Its types leave out `children`.
declare module "react-native-swipe-list-view/components/SwipeRow" {
  import type { ComponentType, PropsWithChildren } from "react";
  import type { IPropsSwipeRow } from "react-native-swipe-list-view";

  const SwipeRow: ComponentType<PropsWithChildren<Partial<IPropsSwipeRow<unknown>>>>;
  export default SwipeRow;
}
