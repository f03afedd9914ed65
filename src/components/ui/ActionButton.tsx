import { StyleSheet, type StyleProp, type ViewStyle } from "react-native";

import { radius, size, space, type Tone } from "@/constants/theme";

import { Glyph, type GlyphName } from "./Glyph";
import { InkText } from "./InkText";
import { Tappable } from "./Tappable";
import { usePalette } from "./themed";

type Props = {
  label: string;
  onPress: () => void;
  icon?: GlyphName;
  tone?: Tone;
  /** For everything but the screen's main action. */
  outlined?: boolean;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
};

// Paper's Button cuts its label to one line, which large text does not fit.
export function ActionButton({ label, icon, tone = "primary", outlined, style, ...rest }: Props) {
  const palette = usePalette();
  const ink = outlined ? tone : "onFill";
  const colours = {
    borderColor: palette[tone],
    backgroundColor: outlined ? palette.card : palette[tone],
  };
  return (
    <Tappable
      {...rest}
      aria-label={label}
      style={[styles.button, outlined && styles.outlined, colours, style]}
    >
      {icon && <Glyph name={icon} ink={ink} />}
      <InkText look="strong" ink={ink} centred>
        {label}
      </InkText>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: size.button,
    maxWidth: "100%",
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.button,
    borderWidth: 1,
  },
  outlined: { minHeight: size.touch, borderRadius: radius.field },
});
