import type { ReactNode } from "react";
import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";

import { radius, type Tone } from "@/constants/theme";

import { themed, usePalette } from "./themed";

type Props = {
  tone: Tone;
  large?: boolean;
  /** Raised off the page, as while it is carried. */
  lifted?: boolean;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
};

/** A card with a strip of colour down its left side. */
export function StripCard({ tone, large, lifted, style, children }: Props) {
  const styles = useStyles();
  const strip = { width: large ? 8 : 6, backgroundColor: usePalette()[tone] };
  return (
    <View style={[styles.card, large && styles.large, lifted && styles.lifted, style]}>
      <View style={strip} />
      {children}
    </View>
  );
}

const useStyles = themed((palette) =>
  StyleSheet.create({
    card: {
      flexDirection: "row",
      overflow: "hidden",
      borderRadius: radius.row,
      borderWidth: 1,
      borderColor: palette.line,
      backgroundColor: palette.card,
    },
    large: { borderRadius: radius.tile },
    lifted: { borderColor: palette.primary, boxShadow: `0 8px 18px -2px ${palette.scrim}` },
  }),
);
