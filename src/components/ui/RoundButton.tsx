import { StyleSheet, type AccessibilityProps } from "react-native";

import { radius, size, type Palette } from "@/constants/theme";

import { Glyph, type GlyphName } from "./Glyph";
import { Tappable } from "./Tappable";
import { themed } from "./themed";

type Props = AccessibilityProps & {
  label: string;
  icon: GlyphName;
  onPress: () => void;
  ink?: keyof Palette;
  /** Without the outline, for use inside a card. */
  bare?: boolean;
  repeats?: boolean;
  disabled?: boolean;
};

export function RoundButton({ label, icon, ink, bare, ...rest }: Props) {
  const styles = useStyles();
  return (
    <Tappable {...rest} aria-label={label} style={[styles.button, !bare && styles.outline]}>
      <Glyph name={icon} ink={ink} side={bare ? 28 : 24} />
    </Tappable>
  );
}

const useStyles = themed((palette) =>
  StyleSheet.create({
    button: {
      width: size.touch,
      height: size.touch,
      alignItems: "center",
      justifyContent: "center",
      borderRadius: radius.round,
    },
    outline: { borderWidth: 1, borderColor: palette.muted },
  }),
);
