import { StyleSheet, type StyleProp, type ViewStyle } from "react-native";
import { TouchableRipple } from "react-native-paper";

import { radius, size, space, type Tone } from "@/constants/theme";

import { Glyph, type GlyphName } from "./Glyph";
import { InkText } from "./InkText";
import { usePalette } from "./themed";
import { oncePerTap } from "./touches";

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

// Built on the base of Paper's Button, which itself cuts a label to one line at large text sizes.
export function ActionButton(props: Props) {
  const { label, onPress, icon, tone = "primary", outlined, disabled, style } = props;
  const palette = usePalette();
  const ink = outlined ? tone : "onFill";
  const pressed = `${palette[ink]}33`;
  const colours = {
    borderColor: palette[tone],
    backgroundColor: outlined ? palette.card : palette[tone],
  };
  return (
    <TouchableRipple
      role="button"
      aria-label={label}
      borderless
      disabled={disabled}
      rippleColor={pressed}
      underlayColor={pressed}
      onPress={oncePerTap(onPress)}
      style={[
        styles.button,
        outlined && styles.outlined,
        colours,
        disabled && styles.disabled,
        style,
      ]}
    >
      <>
        {icon && <Glyph name={icon} ink={ink} />}
        <InkText look="strong" ink={ink} centred>
          {label}
        </InkText>
      </>
    </TouchableRipple>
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
  disabled: { opacity: 0.5 },
});
