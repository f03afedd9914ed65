import type { ReactNode } from "react";
import {
  Pressable,
  StyleSheet,
  type AccessibilityProps,
  type StyleProp,
  type ViewStyle,
} from "react-native";

import { size } from "@/constants/theme";

type Props = AccessibilityProps & {
  onPress: () => void;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
};

/** A card, tile or icon that can be tapped. It fades when pressed: a ripple slows a long list. */
export function Tappable({ onPress, style, ...rest }: Props) {
  return (
    <Pressable
      role="button"
      {...rest}
      onPress={() => onPress()}
      style={({ pressed }) => [styles.target, style, (pressed || rest.disabled) && styles.faded]}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: size.touch, minWidth: size.touch },
  faded: { opacity: 0.55 },
});
