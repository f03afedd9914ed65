import { useEffect, useRef, type RefObject } from "react";
import type { DraggableFlatListProps } from "react-native-draggable-flatlist";
import type { FlatList } from "react-native-gesture-handler";

type Drag = Parameters<NonNullable<DraggableFlatListProps<string>["onAnimValInit"]>>[0];

const EDGE = 30;
// In points a second: slow enough to stop at the next card, then quick enough for a hundred.
const SPEED = { first: 300, gainEachSecond: 500, top: 1_400 };
// A slow frame must not make the list leap.
const LONGEST_STEP_MS = 50;

/** 1 at the foot and -1 at the top, if the finger took the card there. */
function edgeUnder(drag: Drag) {
  if (!drag.isDraggingCell.value) return 0;
  const travel = drag.touchTranslate.value;
  const above = drag.hoverOffset.value - drag.scrollOffset.value;
  const below = drag.containerSize.value - above - drag.activeCellSize.value;
  return (travel < 0 ? above : below) < EDGE ? Math.sign(travel) : 0;
}

/**
 * Scrolls for as long as a card is held at an edge. The library's own scrolling waits to reach each
 * step exactly, so it stops for good when a newly drawn card changes the list's length.
 */
export function useEdgeScroll(list: RefObject<FlatList<string> | null>, isHeld: boolean) {
  const drag = useRef<Drag>(undefined);

  useEffect(() => {
    const held = drag.current;
    if (!isHeld || !held) return;
    let speed = SPEED.first;
    // Counted here while it scrolls, since the list reports its place a frame or two late.
    let offset = held.scrollOffset.value;
    let lastTime: number | undefined;
    let frame = requestAnimationFrame(function step(time) {
      const seconds = Math.min(time - (lastTime ?? time), LONGEST_STEP_MS) / 1_000;
      const edge = edgeUnder(held);
      lastTime = time;
      speed = edge ? Math.min(speed + SPEED.gainEachSecond * seconds, SPEED.top) : SPEED.first;
      if (edge) {
        const end = held.scrollViewSize.value - held.containerSize.value;
        offset = Math.max(Math.min(offset + edge * speed * seconds, end), 0);
        list.current?.scrollToOffset({ offset, animated: false });
      }
      frame = requestAnimationFrame(step);
    });
    return () => cancelAnimationFrame(frame);
  }, [isHeld, list]);

  return (values: Drag) => {
    drag.current = values;
  };
}
