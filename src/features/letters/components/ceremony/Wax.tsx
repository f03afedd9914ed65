import { useEffect } from "react";
import { StyleSheet, View } from "react-native";
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withSequence,
  withTiming,
} from "react-native-reanimated";

import seal from "@/assets/art/seal.json";
import { Artwork } from "@/src/components/ui/Artwork";
import { Tappable } from "@/src/components/ui/Tappable";

type Props = { side: number; isStamped: boolean; isStill: boolean; onPress: () => void };

const swell = (scale: number, duration: number) => withTiming(scale, { duration });

/** Soft wax that breathes under a pointing hand, until it takes the stamp. */
export function Wax({ side, isStamped, isStill, onPress }: Props) {
  const scale = useSharedValue(isStill ? 1 : 0.2);
  const breathing = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
  const hand = { left: side * 0.8, top: side * 0.2 };

  useEffect(() => {
    if (isStill) return;
    scale.set(
      isStamped
        ? withSequence(swell(0.82, 90), swell(1.18, 160), swell(1, 200))
        : withSequence(swell(1, 200), withRepeat(swell(1.1, 550), -1, true)),
    );
  }, [isStamped, isStill, scale]);

  const wax = (
    <Animated.View style={breathing}>
      <Artwork source={isStamped ? seal.wax : seal.softWax} width={side} />
    </Animated.View>
  );
  if (isStamped) return wax;
  return (
    // A child presses a seal by holding a finger on it.
    <Tappable aria-label="Press the seal" onPress={onPress} onLongPress={onPress}>
      {wax}
      <View style={[styles.hand, hand]}>
        <Artwork source={seal.hand} width={side * 0.6} />
      </View>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  hand: { position: "absolute" },
});
