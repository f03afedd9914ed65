import { useEffect, useRef } from "react";
import { StyleSheet } from "react-native";
import DraggableFlatList, { type RenderItemParams } from "react-native-draggable-flatlist";
import { GestureHandlerRootView, type FlatList } from "react-native-gesture-handler";

import { space } from "@/constants/theme";
import { columnStyles } from "@/src/components/ui/ScrollArea";
import type { Wish } from "@/src/domain/records";
import { attempt } from "@/src/store/toastStore";
import { moveWish } from "@/src/store/wishActions";

import { SwipeableWish } from "./SwipeableWish";

const keyOf = (wish: Wish) => wish.id;

const renderWish = ({ item, drag }: RenderItemParams<Wish>) => (
  <SwipeableWish wish={item} onDragStart={drag} />
);

function keepNewOrder({ data, to }: { data: Wish[]; to: number }) {
  const wish = data[to];
  if (wish) void attempt(() => moveWish(wish.postboxId, wish.id, to));
}

/** The only use of the drag library, so that another can take its place. */
export function ArrangeableWishes({ wishes }: { wishes: Wish[] }) {
  const list = useRef<FlatList<Wish>>(null);
  const shownCount = useRef(wishes.length);

  // A new wish goes last, where it would otherwise be out of sight.
  useEffect(() => {
    const isLonger = wishes.length > shownCount.current;
    shownCount.current = wishes.length;
    if (!isLonger) return;
    const timer = setTimeout(() => list.current?.scrollToEnd(), 300);
    return () => clearTimeout(timer);
  }, [wishes.length]);

  return (
    <GestureHandlerRootView style={styles.fill}>
      <DraggableFlatList
        ref={list}
        data={wishes}
        keyExtractor={keyOf}
        renderItem={renderWish}
        onDragEnd={keepNewOrder}
        // Leaves sideways moves to the swipe.
        activationDistance={10}
        initialNumToRender={6}
        maxToRenderPerBatch={3}
        windowSize={5}
        containerStyle={styles.fill}
        contentContainerStyle={[columnStyles.column, styles.content]}
      />
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: { paddingHorizontal: space.lg, paddingTop: space.lg },
});
