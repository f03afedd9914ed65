import { useEffect, useEffectEvent } from "react";
import { StyleSheet, View } from "react-native";
import Animated, {
  Easing,
  interpolate,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";

import scenes from "@/assets/art/scenes.json";
import { radius, space, stationery } from "@/constants/theme";
import { Artwork } from "@/src/components/ui/Artwork";
import { Spotlight } from "@/src/components/ui/Spotlight";
import { feelStamp } from "@/src/services/hapticService";

const ENVELOPE = { width: 240, height: 160 };
const WAX = 90;

/** When each step ends, in milliseconds. */
const FOLDED = 500;
const TUCKED_IN = 1_000;
const CLOSED = 1_400;
const STAMPED = 1_700;
const PAUSE = 900;

function between(time: number, from: number, to: number, start: number, end: number) {
  "worklet";
  return interpolate(time, [from, to], [start, end], "clamp");
}

/** The letter folds into its envelope and takes a wax stamp. */
export function SealCeremony({ onDone }: { onDone: () => void }) {
  const isStill = useReducedMotion();
  const time = useSharedValue(isStill ? STAMPED : 0);
  const finish = useEffectEvent(onDone);

  useEffect(() => {
    const untilStamp = isStill ? 0 : STAMPED;
    if (!isStill) time.set(withTiming(STAMPED, { duration: STAMPED, easing: Easing.linear }));
    const timers = [
      setTimeout(feelStamp, untilStamp),
      setTimeout(() => finish(), untilStamp + PAUSE),
    ];
    return () => timers.forEach(clearTimeout);
  }, [isStill, time]);

  const sheet = useAnimatedStyle(() => ({
    transform: [
      { translateY: between(time.get(), FOLDED, TUCKED_IN, -130, 0) },
      { scaleY: between(time.get(), 0, FOLDED, 1.7, 1) },
    ],
  }));
  // The flap is behind the letter while open, and in front of it once it swings down.
  const flap = useAnimatedStyle(() => ({
    zIndex: time.get() < TUCKED_IN ? 0 : 1,
    transform: [{ scaleY: between(time.get(), TUCKED_IN, CLOSED, -1, 1) }],
  }));
  const wax = useAnimatedStyle(() => ({
    opacity: between(time.get(), CLOSED, CLOSED + 100, 0, 1),
    transform: [{ scale: between(time.get(), CLOSED, STAMPED, 2.6, 1) }],
  }));

  const picture = (
    <View style={styles.envelope}>
      <Artwork source={scenes.envelopeBack} {...ENVELOPE} />
      <Animated.View style={[styles.flap, flap]}>
        <Artwork source={scenes.envelopeFlap} {...ENVELOPE} />
      </Animated.View>
      <Animated.View style={[styles.sheet, sheet]}>
        {[1, 2, 3, 4, 5].map((line) => (
          <View key={line} style={styles.handwriting} />
        ))}
      </Animated.View>
      <View style={StyleSheet.absoluteFill}>
        <Artwork source={scenes.envelopePocket} {...ENVELOPE} />
      </View>
      <Animated.View style={[styles.wax, wax]}>
        <Artwork source={scenes.wax} width={WAX} />
      </Animated.View>
    </View>
  );
  return (
    <Spotlight
      picture={picture}
      title="Sealed!"
      hint="Your letter is safe in the family postbox."
    />
  );
}

const styles = StyleSheet.create({
  envelope: { ...ENVELOPE, marginTop: 120, marginBottom: space.lg },
  // Twice as tall, so that its centre, about which it flips, is the envelope's top edge.
  flap: {
    position: "absolute",
    top: -ENVELOPE.height,
    height: 2 * ENVELOPE.height,
    justifyContent: "flex-end",
  },
  sheet: {
    position: "absolute",
    inset: space.md,
    justifyContent: "space-evenly",
    paddingHorizontal: space.xl,
    borderRadius: radius.field / 2,
    borderWidth: 1,
    borderColor: stationery.edge,
    backgroundColor: stationery.sheet,
  },
  handwriting: { height: 4, borderRadius: 2, backgroundColor: stationery.rule },
  wax: { position: "absolute", zIndex: 2, top: 48, left: (ENVELOPE.width - WAX) / 2 },
});
