import type { ReactNode } from "react";
import { KeyboardAvoidingView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { space } from "@/constants/theme";

import { PageHeader, type HeaderContent } from "./PageHeader";
import { columnStyles, ScrollArea } from "./ui/ScrollArea";
import { themed } from "./ui/themed";
import { UnsavedBanner } from "./UnsavedBanner";

type Props = {
  header?: HeaderContent;
  /** Stays in view, above the keyboard too. */
  footer?: ReactNode;
  /** For content that scrolls by itself, or not at all. */
  fixed?: boolean;
  /** The tab bar already keeps clear of the home bar. */
  aboveTabs?: boolean;
  children?: ReactNode;
};

export function PageFrame({ header, footer, fixed, aboveTabs, children }: Props) {
  const styles = useStyles();
  const { top, bottom, left, right } = useSafeAreaInsets();
  const safeArea = {
    paddingTop: top,
    paddingBottom: aboveTabs ? 0 : bottom,
    paddingLeft: left,
    paddingRight: right,
  };
  return (
    // Android draws edge to edge, so it no longer resizes the window for the keyboard either.
    <KeyboardAvoidingView behavior="padding" style={styles.page}>
      <View style={[styles.fill, safeArea]}>
        {header && <PageHeader {...header} />}
        <UnsavedBanner />
        {fixed ? <View style={styles.fill}>{children}</View> : <ScrollArea>{children}</ScrollArea>}
        {footer ? <View style={[columnStyles.column, styles.footer]}>{footer}</View> : null}
      </View>
    </KeyboardAvoidingView>
  );
}

const useStyles = themed((palette) =>
  StyleSheet.create({
    page: { flex: 1, backgroundColor: palette.page },
    fill: { flex: 1 },
    footer: { gap: space.sm, paddingHorizontal: space.lg, paddingVertical: space.md },
  }),
);
