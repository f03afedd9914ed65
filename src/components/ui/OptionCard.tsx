import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { radius, space, tinted, type Tone } from "@/constants/theme";

import { Glyph, type GlyphName } from "./Glyph";
import { InkText } from "./InkText";
import { StripCard } from "./StripCard";
import { Tappable } from "./Tappable";
import { usePalette } from "./themed";

type Props = {
  title: string;
  detail: string;
  onPress: () => void;
  tone?: Tone;
  /** Makes the card one of a set of choices, instead of a way to somewhere. */
  isChosen?: boolean;
} & ({ icon: GlyphName } | { picture: ReactNode });

export function OptionCard({ title, detail, onPress, tone = "primary", isChosen, ...lead }: Props) {
  const fill = { backgroundColor: tinted(usePalette()[tone]) };
  const isChoice = isChosen !== undefined;
  return (
    <StripCard tone={tone}>
      <Tappable
        role={isChoice ? "radio" : "button"}
        aria-checked={isChosen}
        aria-label={"icon" in lead ? title : `${title}, ${detail}`}
        accessibilityHint={"icon" in lead ? detail : undefined}
        onPress={onPress}
        style={styles.row}
      >
        {"icon" in lead ? (
          <View style={[styles.tile, fill]}>
            <Glyph name={lead.icon} ink={tone} />
          </View>
        ) : (
          lead.picture
        )}
        <View style={styles.words}>
          <InkText look="strong">{title}</InkText>
          <InkText look="caption" ink="muted">
            {detail}
          </InkText>
        </View>
        {isChosen && <Glyph name="check" ink={tone} />}
        {!isChoice && <Glyph name="chevron-right" ink="muted" />}
      </Tappable>
    </StripCard>
  );
}

const styles = StyleSheet.create({
  row: { flex: 1, flexDirection: "row", alignItems: "center", gap: space.md, padding: 14 },
  tile: {
    width: 44,
    height: 44,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.field,
  },
  words: { flex: 1 },
});
