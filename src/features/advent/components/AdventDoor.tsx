import { StyleSheet } from "react-native";
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from "react-native-reanimated";

import { radius, space, tinted } from "@/constants/theme";
import { Artwork } from "@/src/components/ui/Artwork";
import { Glyph } from "@/src/components/ui/Glyph";
import { InkText } from "@/src/components/ui/InkText";
import { Tappable } from "@/src/components/ui/Tappable";
import { themed } from "@/src/components/ui/themed";
import type { DoorState } from "@/src/domain/doors";

type Props = {
  day: number;
  state: DoorState;
  isToday: boolean;
  /** What is behind it. */
  picture: string;
  /** Resolves to whether the door opened. */
  onKnock: () => Promise<boolean | undefined>;
};

const HINTS: Record<DoorState, string> = {
  locked: "Not yet",
  ready: "Ready to open",
  opened: "Opened",
};
const SHAKE = [-7, 7, -5, 5, 0];

export function AdventDoor({ day, state, isToday, picture, onKnock }: Props) {
  const styles = useStyles();
  const sway = useSharedValue(0);
  const shake = useAnimatedStyle(() => ({ transform: [{ translateX: sway.get() }] }));

  const knock = async () => {
    if (await onKnock()) return;
    sway.set(withSequence(...SHAKE.map((to) => withTiming(to, { duration: 70 }))));
  };

  return (
    <Animated.View style={[styles.place, shake]}>
      <Tappable
        aria-label={`Door ${day}`}
        accessibilityHint={HINTS[state]}
        onPress={knock}
        style={[styles.door, isToday && styles.today]}
      >
        <InkText look="title" ink={state === "locked" ? "muted" : "text"} maxFontSizeMultiplier={2}>
          {day}
        </InkText>
        {state === "opened" && <Artwork source={picture} width={28} />}
        {state === "ready" && <Glyph name="gift-outline" ink="berry" side={28} />}
        {state === "locked" && <Glyph name="lock-outline" ink="muted" side={20} />}
      </Tappable>
    </Animated.View>
  );
}

const useStyles = themed((palette) =>
  StyleSheet.create({
    place: { flexBasis: "21%", flexGrow: 1 },
    door: {
      minHeight: 84,
      flexGrow: 1,
      alignItems: "center",
      justifyContent: "space-evenly",
      paddingVertical: space.xs,
      borderRadius: radius.field,
      borderWidth: 1,
      borderColor: palette.line,
      backgroundColor: palette.card,
    },
    today: { borderColor: palette.berry, backgroundColor: tinted(palette.berry) },
  }),
);
