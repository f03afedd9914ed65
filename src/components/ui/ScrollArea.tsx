import { createContext, useContext, useRef, type ComponentRef, type ReactNode } from "react";
import { ScrollView, StyleSheet, View } from "react-native";

import { size, space } from "@/constants/theme";

export type Measurable = ComponentRef<typeof View>;

/** Scrolls to a field now, and again whenever the keyboard makes the page shorter. */
export const KeepInView = createContext<(field: Measurable | null) => void>(() => undefined);

export function ScrollArea({ children }: { children: ReactNode }) {
  const scroller = useRef<ComponentRef<typeof ScrollView>>(null);
  const content = useRef<Measurable>(null);
  const view = useRef({ top: 0, height: 0, field: null as Measurable | null });

  const reveal = () => {
    if (!content.current || view.current.height === 0) return;
    view.current.field?.measureLayout(content.current, (_x, y, _width, height) => {
      const lowestTop = y + height + space.sm - view.current.height;
      const top = Math.min(y - space.sm, Math.max(view.current.top, lowestTop));
      scroller.current?.scrollTo({ y: Math.max(top, 0), animated: false });
    });
  };
  const keepInView = (field: Measurable | null) => {
    view.current.field = field;
    reveal();
  };

  return (
    <ScrollView
      ref={scroller}
      // A page of text alone must still scroll from a keyboard.
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={columnStyles.grow}
      scrollEventThrottle={100}
      onScroll={({ nativeEvent }) => (view.current.top = nativeEvent.contentOffset.y)}
      onLayout={({ nativeEvent: { layout } }) => {
        const mayHideField = view.current.height === 0 || layout.height < view.current.height;
        view.current.height = layout.height;
        if (mayHideField) reveal();
      }}
    >
      <View ref={content} style={[columnStyles.column, columnStyles.grow, columnStyles.content]}>
        <KeepInView value={keepInView}>{children}</KeepInView>
      </View>
    </ScrollView>
  );
}

/** Scrolls into view when it appears. */
export function Revealed({ children }: { children: ReactNode }) {
  const part = useRef<Measurable>(null);
  const hasAppeared = useRef(false);
  const keepInView = useContext(KeepInView);
  const reveal = () => {
    if (!hasAppeared.current) keepInView(part.current);
    hasAppeared.current = true;
  };
  return (
    <View ref={part} onLayout={reveal}>
      {children}
    </View>
  );
}

export const columnStyles = StyleSheet.create({
  /** A readable width on a tablet. */
  column: { width: "100%", maxWidth: size.readable, alignSelf: "center" },
  grow: { flexGrow: 1 },
  content: { gap: space.md, padding: space.lg },
});
