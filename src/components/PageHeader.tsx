import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { space } from "@/constants/theme";

import { InkText } from "./ui/InkText";
import { RoundButton } from "./ui/RoundButton";
import { columnStyles } from "./ui/ScrollArea";
import { themed } from "./ui/themed";

export type HeaderContent = {
  title: string;
  subtitle?: string;
  /** One action, or whose postbox this is. */
  trailing?: ReactNode;
  isHome?: boolean;
};

// A header that grew with the largest text would leave no room for the page.
const MOST_TEXT_SCALE = 1.3;

export function PageHeader({ title, subtitle, trailing, isHome }: HeaderContent) {
  const styles = useStyles();
  const navigation = useNavigation();

  return (
    <View style={styles.header}>
      <View style={[columnStyles.column, styles.row]}>
        {!isHome && (
          <RoundButton label="Back" icon="arrow-left" onPress={() => navigation.goBack()} />
        )}
        <View style={styles.words}>
          <InkText look="title" role="heading" maxFontSizeMultiplier={MOST_TEXT_SCALE}>
            {title}
          </InkText>
          {subtitle !== undefined && (
            <InkText look="caption" ink="muted" maxFontSizeMultiplier={MOST_TEXT_SCALE}>
              {subtitle}
            </InkText>
          )}
        </View>
        {trailing}
      </View>
    </View>
  );
}

const useStyles = themed((palette) =>
  StyleSheet.create({
    header: { paddingVertical: space.sm, borderBottomWidth: 1, borderColor: palette.line },
    row: {
      minHeight: 52,
      flexDirection: "row",
      alignItems: "center",
      gap: space.md,
      paddingHorizontal: space.lg,
    },
    words: { flex: 1 },
  }),
);
