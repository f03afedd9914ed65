import type { BottomTabBarProps } from "@react-navigation/bottom-tabs";
import { StyleSheet, View } from "react-native";

import { radius, space, tinted } from "@/constants/theme";
import { Glyph, type GlyphName } from "@/src/components/ui/Glyph";
import { InkText } from "@/src/components/ui/InkText";
import { columnStyles } from "@/src/components/ui/ScrollArea";
import { Tappable } from "@/src/components/ui/Tappable";
import { themed } from "@/src/components/ui/themed";
import { SEAL_FIRST_MESSAGE } from "@/src/store/doorActions";

type TabLook = { name: string; icon: GlyphName; isLocked: boolean };

// The library's own bar has a fixed height, and labels too small for a child.
export function HubTabBar({
  state,
  navigation,
  insets,
  tabs,
}: BottomTabBarProps & { tabs: TabLook[] }) {
  const styles = useStyles();
  const safeArea = { paddingBottom: insets.bottom };
  return (
    <View style={[styles.bar, safeArea]}>
      <View role="tablist" style={[columnStyles.column, styles.row]}>
        {tabs.map(({ name, icon, isLocked }, index) => {
          const isCurrent = index === state.index;
          const ink = isCurrent ? "primary" : "muted";
          return (
            <Tappable
              key={name}
              role="tab"
              aria-label={name}
              aria-selected={isCurrent}
              accessibilityHint={isLocked ? SEAL_FIRST_MESSAGE : undefined}
              accessibilityShowsLargeContentViewer
              accessibilityLargeContentTitle={name}
              onPress={() => navigation.navigate(name)}
              style={styles.tab}
            >
              <View style={[styles.icon, isCurrent && styles.current]}>
                <Glyph name={isLocked ? "lock-outline" : icon} ink={ink} />
              </View>
              <InkText look={isCurrent ? "tag" : "caption"} ink={ink} maxFontSizeMultiplier={1}>
                {name}
              </InkText>
            </Tappable>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = themed((palette) =>
  StyleSheet.create({
    bar: { backgroundColor: palette.card },
    row: { flexDirection: "row" },
    tab: { flex: 1, alignItems: "center", paddingVertical: space.xs + 2 },
    icon: { paddingHorizontal: space.lg, paddingVertical: space.xs, borderRadius: radius.round },
    current: { backgroundColor: tinted(palette.primary) },
  }),
);
