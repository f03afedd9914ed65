import { StyleSheet } from "react-native";

import { radius, space, tinted, type Tone } from "@/constants/theme";

import { Glyph, type GlyphName } from "./Glyph";
import { InkText } from "./InkText";
import { Tappable } from "./Tappable";
import { usePalette } from "./themed";

type Props = {
  /** A line break keeps a long one narrow. */
  label: string;
  icon: GlyphName;
  onPress: () => void;
  tone?: Tone;
  repeats?: boolean;
  disabled?: boolean;
};

/** One of a row of actions, led by its icon for a child who cannot read yet. */
export function TileButton({ label, icon, tone = "primary", ...rest }: Props) {
  const fill = { backgroundColor: tinted(usePalette()[tone]) };
  return (
    <Tappable {...rest} aria-label={label.replace("\n", " ")} style={[styles.tile, fill]}>
      <Glyph name={icon} ink={tone} side={28} />
      <InkText look="tag" centred>
        {label}
      </InkText>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    maxWidth: "100%",
    alignItems: "center",
    gap: space.xs,
    padding: space.sm,
    borderRadius: radius.field,
  },
});
