import { useRef, useState } from "react";
import { StyleSheet, useWindowDimensions } from "react-native";
import DraggableFlatList, { type RenderItemParams } from "react-native-draggable-flatlist";
import type { FlatList } from "react-native-gesture-handler";

import { space } from "@/constants/theme";
import { columnStyles } from "@/src/components/ui/ScrollArea";
import { moveWish } from "@/src/store/actions/wishActions";
import { attempt } from "@/src/store/ui/toastStore";

import { SwipeableWish } from "./SwipeableWish";
import { CARD_GAP, cardSizeFor } from "../cardSize";
import { useEdgeScroll } from "../hooks/useEdgeScroll";
import { useScrollToAdded } from "../hooks/useScrollToAdded";

const keyOf = (wishId: string) => wishId;

// The library's pan covers the whole list, and on a phone it ends any scroll or swipe that it
// meets. So until a card is held, it waits for a distance that no finger travels.
const PAN_AFTER = { held: 10, idle: 100_000 };
// No card can be tapped until a dropped one has settled.
const SETTLING = { duration: 120, dampingRatio: 1 };
// No card comes this near an edge, so the library leaves the scrolling to useEdgeScroll.
const NEVER_AT_EDGE = -1;
const TOP_MARGIN = space.lg;

type Props = { postboxId: string; wishIds: string[] };

/** The only use of the drag library, so that another can take its place. */
export function ArrangeableWishes({ postboxId, wishIds }: Props) {
  const [gesture, setGesture] = useState<"drag" | "swipe">();
  const isHeld = gesture === "drag";
  // New wishes wait for the finger: they would drop a held card, or scroll a swiped one away.
  const [shownIds, setShownIds] = useState(wishIds);
  if (!gesture && shownIds !== wishIds) setShownIds(wishIds);
  const list = useRef<FlatList<string>>(null);
  const scrollToAdded = useScrollToAdded(list, shownIds.length);
  const watchDrags = useEdgeScroll(list, isHeld);
  const { fontScale } = useWindowDimensions();
  const cardSize = cardSizeFor(fontScale);
  const length = cardSize.height + CARD_GAP;

  const noteSwipe = (isUnderWay: boolean) => setGesture(isUnderWay ? "swipe" : undefined);
  const renderWish = ({ item, drag, isActive }: RenderItemParams<string>) => (
    <SwipeableWish
      postboxId={postboxId}
      wishId={item}
      {...cardSize}
      isHeld={isActive}
      onDragStart={drag}
      onSwipe={noteSwipe}
    />
  );
  const keepNewOrder = ({ from, to }: { from: number; to: number }) => {
    const wishId = shownIds[from];
    if (wishId && from !== to) void attempt(() => moveWish(postboxId, wishId, to));
    setGesture(undefined);
  };

  return (
    <DraggableFlatList
      {...scrollToAdded}
      ref={list}
      data={shownIds}
      keyExtractor={keyOf}
      renderItem={renderWish}
      getItemLayout={(_ids, index) => ({ index, length, offset: TOP_MARGIN + index * length })}
      onDragBegin={() => setGesture("drag")}
      onDragEnd={keepNewOrder}
      activationDistance={isHeld ? PAN_AFTER.held : PAN_AFTER.idle}
      animationConfig={SETTLING}
      autoscrollThreshold={NEVER_AT_EDGE}
      onAnimValInit={watchDrags}
      // A phone's scroll view takes any touch that drifts up or down, a swipe included.
      scrollEnabled={!gesture}
      // One past the foot of a phone: with fewer, the list hurries to draw three more.
      initialNumToRender={6}
      maxToRenderPerBatch={3}
      windowSize={3}
      containerStyle={styles.fill}
      contentContainerStyle={[columnStyles.column, styles.content]}
    />
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: { paddingHorizontal: space.lg, paddingTop: TOP_MARGIN },
});
