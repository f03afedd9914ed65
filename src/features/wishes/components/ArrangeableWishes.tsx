import { useEffect, useRef } from "react";
import { StyleSheet } from "react-native";
import DraggableFlatList, { type RenderItemParams } from "react-native-draggable-flatlist";
import { GestureHandlerRootView, type FlatList } from "react-native-gesture-handler";

import { space } from "@/constants/theme";
import { columnStyles } from "@/src/components/ui/ScrollArea";
import { attempt } from "@/src/store/toastStore";
import { moveWish } from "@/src/store/wishActions";

import { SwipeableWish } from "./SwipeableWish";

const keyOf = (wishId: string) => wishId;

/** The only use of the drag library, so that another can take its place. */
export function ArrangeableWishes({
  postboxId,
  wishIds,
}: {
  postboxId: string;
  wishIds: string[];
}) {
  const list = useRef<FlatList<string>>(null);
  const shownCount = useRef(wishIds.length);

  // A new wish goes last, where it would otherwise be out of sight.
  useEffect(() => {
    const isLonger = wishIds.length > shownCount.current;
    shownCount.current = wishIds.length;
    if (!isLonger) return;
    const timer = setTimeout(() => list.current?.scrollToEnd(), 300);
    return () => clearTimeout(timer);
  }, [wishIds.length]);

  const renderWish = ({ item, drag }: RenderItemParams<string>) => (
    <SwipeableWish postboxId={postboxId} wishId={item} onDragStart={drag} />
  );
  const keepNewOrder = ({ from, to }: { from: number; to: number }) => {
    const wishId = wishIds[from];
    if (wishId && from !== to) void attempt(() => moveWish(postboxId, wishId, to));
  };

  return (
    <GestureHandlerRootView style={styles.fill}>
      <DraggableFlatList
        ref={list}
        data={wishIds}
        keyExtractor={keyOf}
        renderItem={renderWish}
        onDragEnd={keepNewOrder}
        // Leaves sideways moves to the swipe.
        activationDistance={10}
        initialNumToRender={6}
        maxToRenderPerBatch={3}
        windowSize={3}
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
