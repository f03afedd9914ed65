import type { ReactNode } from "react";
import { StyleSheet, type AccessibilityProps, type StyleProp, type ViewStyle } from "react-native";
import { TouchableRipple } from "react-native-paper";

import { size, tinted } from "@/constants/theme";

import { usePalette } from "./themed";

type Props = AccessibilityProps & {
  onPress: () => void;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
};

/** The base of every control: a role, a target for a small thumb, and a sign of being pressed. */
export function Tappable({ onPress, style, children, ...rest }: Props) {
  const pressed = tinted(usePalette().text);
  return (
    <TouchableRipple
      role="button"
      {...rest}
      borderless
      rippleColor={pressed}
      underlayColor={pressed}
      onPress={() => onPress()}
      style={[styles.target, style, rest.disabled && styles.disabled]}
    >
      <>{children}</>
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: size.touch, minWidth: size.touch },
  disabled: { opacity: 0.5 },
});
