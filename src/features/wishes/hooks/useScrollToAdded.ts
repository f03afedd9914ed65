import { useRef, type RefObject } from "react";
import type { FlatList } from "react-native-gesture-handler";

/** Props that take a list to its end when it gains a row. */
export function useScrollToAdded(list: RefObject<FlatList<string> | null>, count: number) {
  const last = useRef({ count, height: 0, hasGained: false });
  const showEnd = () => list.current?.scrollToEnd({ animated: false });

  return {
    onContentSizeChange: () => {
      last.current = { ...last.current, count, hasGained: count > last.current.count };
      if (last.current.hasGained) showEnd();
    },
    // The report that ends a many-photo pick would cover the last of them.
    onContainerLayout: ({ layout: { height } }: { layout: { height: number } }) => {
      if (last.current.hasGained && height < last.current.height) requestAnimationFrame(showEnd);
      last.current.height = height;
    },
    onTouchStart: () => (last.current.hasGained = false),
  };
}
