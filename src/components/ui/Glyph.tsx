import { StyleSheet, Text } from "react-native";

import glyphs from "@/assets/fonts/glyphs.json";
import { fontFamily, type Palette } from "@/constants/theme";

import { usePalette } from "./themed";

/** Add to the list in scripts/buildFonts.ts to use another Material Community icon. */
export type GlyphName = keyof typeof glyphs;

type Props = { name: GlyphName; ink?: keyof Palette; side?: number };

export function Glyph({ name, ink = "primary", side = 24 }: Props) {
  const look = { color: usePalette()[ink], fontSize: side, lineHeight: side, width: side };
  return (
    <Text aria-hidden allowFontScaling={false} style={[styles.glyph, look]}>
      {String.fromCodePoint(glyphs[name])}
    </Text>
  );
}

const styles = StyleSheet.create({
  glyph: { fontFamily: fontFamily.icons, userSelect: "none" },
});
