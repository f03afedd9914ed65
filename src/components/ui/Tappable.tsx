import type { ReactNode } from "react";
import {
  Pressable,
  StyleSheet,
  type AccessibilityProps,
  type StyleProp,
  type ViewStyle,
} from "react-native";

import { size } from "@/constants/theme";

import { oncePerTap } from "./touches";

type Props = AccessibilityProps & {
  onPress: () => void;
  onLongPress?: () => void;
  /** Quick taps on it are meant, as on Zoom in. */
  repeats?: boolean;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
};

/** A card, tile or icon that can be tapped. It fades when pressed: a ripple slows a long list. */
export function Tappable({ onPress, repeats, style, ...rest }: Props) {
  return (
    <Pressable
      role="button"
      {...rest}
      onPress={oncePerTap(onPress, repeats)}
      style={({ pressed }) => [styles.target, style, (pressed || rest.disabled) && styles.faded]}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: size.touch, minWidth: size.touch },
  faded: { opacity: 0.55 },
});
