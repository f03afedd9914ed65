import { useCallback, useLayoutEffect, useRef, type RefObject } from "react";
import type { FlatList } from "react-native-gesture-handler";

/**
 * Props that bring a new wish, which goes last, into view. A list learns its length only as it
 * draws, so this goes to the end each time the end moves, until the wish has been seen.
 */
export function useNewWishInView(list: RefObject<FlatList<string> | null>, wishIds: string[]) {
  const known = useRef({ count: wishIds.length, height: 0 });
  const awaited = useRef<string>(undefined);

  const follow = useCallback(() => {
    if (awaited.current === undefined) return;
    list.current?.scrollToOffset({ offset: known.current.height, animated: false });
  }, [list]);

  useLayoutEffect(() => {
    if (wishIds.length > known.current.count) awaited.current = wishIds.at(-1);
    known.current.count = wishIds.length;
    follow();
  }, [wishIds, follow]);

  return {
    onContainerLayout: follow,
    onContentSizeChange: (_width: number, height: number) => {
      known.current.height = height;
      follow();
    },
    onViewableItemsChanged: ({ viewableItems }: { viewableItems: { key: string }[] }) => {
      if (!viewableItems.some(({ key }) => key === awaited.current)) return;
      follow();
      awaited.current = undefined;
    },
    onTouchStart: () => (awaited.current = undefined),
  };
}
