import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Animated, { useAnimatedStyle, type SharedValue } from "react-native-reanimated";

import art from "@/assets/art/postbox.json";
import { Artwork } from "@/src/components/ui/Artwork";

import { ADMIRED, between, DROPPED, OVER_SLOT } from "./timeline";

type Props = {
  /** The envelope's. */
  width: number;
  time: SharedValue<number>;
  children: ReactNode;
};

// In envelope widths. The postbox is one of them tall, and stands on the foot of the stage.
const POSTBOX_WIDTH = 2 / 3;
const POSTED_SIZE = 0.34;
const ABOVE_SLOT = -0.31;
const INSIDE = 0.06;

/** The envelope shrinks, and drops between the postbox's slot and its front. */
export function Posting({ width, time, children }: Props) {
  const postbox = { width: width * POSTBOX_WIDTH, height: width };
  const arriving = useAnimatedStyle(() => ({
    opacity: between(time.get(), (ADMIRED + OVER_SLOT) / 2, OVER_SLOT, 0, 1),
    transform: [{ scale: between(time.get(), ADMIRED, OVER_SLOT, 0.4, 1) }],
  }));
  const travelling = useAnimatedStyle(() => {
    const lift = between(time.get(), ADMIRED, OVER_SLOT, 0, ABOVE_SLOT);
    const drop = between(time.get(), OVER_SLOT, DROPPED, 0, INSIDE - ABOVE_SLOT);
    const scale = between(time.get(), ADMIRED, OVER_SLOT, 1, POSTED_SIZE);
    return { transform: [{ translateY: (lift + drop) * width }, { scale }] };
  });

  return (
    <View>
      <Animated.View style={[styles.postbox, arriving]}>
        <Artwork source={art.top} {...postbox} />
      </Animated.View>
      <Animated.View style={travelling}>{children}</Animated.View>
      <Animated.View style={[styles.postbox, arriving]}>
        <Artwork source={art.front} {...postbox} />
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  postbox: {
    position: "absolute",
    bottom: 0,
    alignSelf: "center",
    pointerEvents: "none",
    transformOrigin: "bottom",
  },
});
