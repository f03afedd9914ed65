/** The navigator's own tab bar, at a size for children. */
import type { BottomTabNavigationOptions } from "@react-navigation/bottom-tabs";
import { StyleSheet, useWindowDimensions } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { radius, size, space, tinted, typeScale } from "@/constants/theme";
import { Glyph, type GlyphName } from "@/src/components/ui/Glyph";
import { Tappable } from "@/src/components/ui/Tappable";
import { usePalette } from "@/src/components/ui/themed";
import { SEAL_FIRST_MESSAGE } from "@/src/store/actions/doorActions";

const BAR_HEIGHT = 68;

export function useTabBarOptions(): BottomTabNavigationOptions {
  const palette = usePalette();
  const { bottom } = useSafeAreaInsets();
  const margin = Math.max((useWindowDimensions().width - size.readable) / 2, space.xs);
  return {
    headerShown: false,
    tabBarActiveTintColor: palette.primary,
    tabBarInactiveTintColor: palette.muted,
    tabBarActiveBackgroundColor: tinted(palette.primary),
    tabBarLabelPosition: "below-icon",
    tabBarLabelStyle: styles.label,
    // Four labels fill a small phone. A long press shows one enlarged on iOS.
    tabBarAllowFontScaling: false,
    tabBarStyle: {
      height: BAR_HEIGHT + bottom,
      paddingHorizontal: margin,
      borderTopWidth: 0,
      backgroundColor: palette.card,
    },
  };
}

export const tabOptions = (
  name: string,
  icon: GlyphName,
  isLocked: boolean,
  open: () => void,
): BottomTabNavigationOptions => ({
  tabBarAccessibilityLabel: name,
  tabBarIcon: ({ focused }) => (
    <Glyph name={isLocked ? "lock-outline" : icon} ink={focused ? "primary" : "muted"} />
  ),
  tabBarButton: ({ style, children, ...tab }) => (
    <Tappable
      role="tab"
      aria-label={tab["aria-label"]}
      aria-selected={tab["aria-selected"]}
      accessibilityHint={isLocked ? SEAL_FIRST_MESSAGE : undefined}
      accessibilityShowsLargeContentViewer
      accessibilityLargeContentTitle={name}
      onPress={open}
      style={[style, styles.tab]}
    >
      {children}
    </Tappable>
  ),
});

const styles = StyleSheet.create({
  label: { ...typeScale.tag, fontWeight: "normal" },
  tab: {
    justifyContent: "center",
    marginVertical: space.xs,
    paddingHorizontal: 0,
    borderRadius: radius.button,
  },
});
