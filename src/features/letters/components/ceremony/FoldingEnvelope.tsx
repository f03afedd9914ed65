import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Animated, { useAnimatedStyle, type SharedValue } from "react-native-reanimated";

import seal from "@/assets/art/seal.json";
import { space, stationery } from "@/constants/theme";
import { PostboxAvatar } from "@/src/components/PostboxAvatar";
import { Artwork } from "@/src/components/ui/Artwork";
import { InkText } from "@/src/components/ui/InkText";
import type { Sheet } from "@/src/domain/letters/sheet";
import type { Postbox } from "@/src/domain/records";
import { inSentence } from "@/src/domain/text";

import { SheetFoot, SheetHead } from "./SheetHalves";
import { between, CLOSED, EDGE_ON, FOLDED, SHOWN, TUCKED_IN } from "./timeline";

type Props = {
  letter: Sheet;
  postbox: Postbox;
  width: number;
  time: SharedValue<number>;
  /** Sits on the tip of the closed flap. */
  children: ReactNode;
};

const SLACK = 10;

/** The sheet's foot folds up over its head, which drops into the envelope, whose flap closes. */
export function FoldingEnvelope({ letter, postbox, width, time, children }: Props) {
  const height = (width * 2) / 3;
  const envelope = { width, height };
  const half = { width: width - 2 * SLACK, height: height - 2 * SLACK };
  const [head, foot] = [
    { ...half, top: -half.height },
    { ...half, top: 0 },
  ];
  const stage = { ...envelope, marginTop: half.height };
  const hinged = { top: -height, height: 2 * height };

  const rising = useAnimatedStyle(() => ({
    transform: [{ translateY: between(time.get(), FOLDED, CLOSED, 0, -height / 4) }],
  }));
  const appearing = useAnimatedStyle(() => ({
    opacity: between(time.get(), SHOWN, EDGE_ON, 0, 1),
  }));
  const dropping = useAnimatedStyle(() => ({
    transform: [{ translateY: between(time.get(), FOLDED, TUCKED_IN, 0, height - SLACK) }],
  }));
  const lifting = useAnimatedStyle(() => ({
    opacity: time.get() < EDGE_ON ? 1 : 0,
    transform: [{ scaleY: between(time.get(), SHOWN, EDGE_ON, 1, 0.01) }],
  }));
  const covering = useAnimatedStyle(() => ({
    opacity: time.get() < EDGE_ON ? 0 : 1,
    transform: [{ scaleY: between(time.get(), EDGE_ON, FOLDED, 0.01, 1) }],
  }));
  // The flap is behind the letter while open, and in front of it once it swings down.
  const closing = useAnimatedStyle(() => ({
    zIndex: time.get() < TUCKED_IN ? 0 : 1,
    transform: [{ scaleY: between(time.get(), TUCKED_IN, CLOSED, -1, 1) }],
  }));
  // The address is on the flap's outside.
  const addressed = useAnimatedStyle(() => ({
    opacity: time.get() < (TUCKED_IN + CLOSED) / 2 ? 0 : 1,
  }));

  return (
    <Animated.View style={[stage, rising]}>
      <View aria-hidden style={styles.picture}>
        <Animated.View style={appearing}>
          <Artwork source={seal.envelopeBack} {...envelope} />
        </Animated.View>
        <Animated.View style={[styles.flap, hinged, appearing, closing]}>
          <Artwork source={seal.envelopeFlap} {...envelope} />
          <Animated.View style={[styles.address, addressed]}>
            <InkText look="title" ink="berry" centred allowFontScaling={false}>
              To Santa
            </InkText>
          </Animated.View>
        </Animated.View>
        <Animated.View style={[styles.half, head, dropping]}>
          <SheetHead letter={letter} {...half} />
          <Animated.View style={[styles.back, covering]} />
        </Animated.View>
        <Animated.View style={[StyleSheet.absoluteFill, appearing]}>
          <Artwork source={seal.envelopePocket} {...envelope} />
          <View style={styles.sender}>
            <PostboxAvatar postbox={postbox} side={height * 0.19} />
            <InkText look="title" numberOfLines={1} adjustsFontSizeToFit allowFontScaling={false}>
              {`From ${inSentence(letter.nickname)}`}
            </InkText>
          </View>
        </Animated.View>
        <Animated.View style={[styles.half, styles.foot, foot, lifting]}>
          <SheetFoot letter={letter} {...half} />
        </Animated.View>
      </View>
      <View style={styles.tip}>{children}</View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  picture: { flex: 1, pointerEvents: "none" },
  // Twice as tall, so that its centre, about which it flips, is the envelope's top edge.
  flap: { position: "absolute", justifyContent: "flex-end" },
  half: {
    position: "absolute",
    left: SLACK,
    overflow: "hidden",
    backgroundColor: stationery.sheet,
  },
  foot: { transformOrigin: "top" },
  back: {
    ...StyleSheet.absoluteFill,
    borderWidth: 1,
    borderColor: stationery.edge,
    backgroundColor: stationery.sheet,
    transformOrigin: "bottom",
  },
  address: { position: "absolute", top: "52%", left: 0, right: 0 },
  sender: {
    position: "absolute",
    left: space.xl,
    right: space.xl,
    bottom: space.xs,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: space.sm,
  },
  tip: { ...StyleSheet.absoluteFill, bottom: "4%", alignItems: "center", justifyContent: "center" },
});
