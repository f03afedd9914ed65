import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { radius, space, tinted, type Tone } from "@/constants/theme";

import { Glyph, type GlyphName } from "./Glyph";
import { InkText } from "./InkText";
import { SpokenText } from "./SpokenText";
import { usePalette } from "./themed";

type Props = {
  message: string;
  /** Berry, the default, is a problem, and is announced. */
  tone?: Tone;
  icon?: GlyphName;
  /** What to do about it. */
  children?: ReactNode;
};

export function Notice({
  message,
  tone = "berry",
  icon = "alert-circle-outline",
  children,
}: Props) {
  const fill = { backgroundColor: tinted(usePalette()[tone]) };
  const isProblem = tone === "berry";
  return (
    <View style={[styles.notice, fill]}>
      <View style={styles.row}>
        <Glyph name={icon} ink={tone} />
        {isProblem ? <SpokenText role="alert">{message}</SpokenText> : <InkText>{message}</InkText>}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { gap: space.sm, padding: space.md, borderRadius: radius.field },
  row: { flexDirection: "row", alignItems: "center", gap: space.sm },
});
