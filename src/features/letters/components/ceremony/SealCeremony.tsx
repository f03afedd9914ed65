import { useEffect, useEffectEvent, useState } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { Easing, useReducedMotion, useSharedValue, withTiming } from "react-native-reanimated";

import { space } from "@/constants/theme";
import { InkText } from "@/src/components/ui/InkText";
import { ColourScheme } from "@/src/components/ui/themed";
import type { Postbox } from "@/src/domain/records";
import { feelStamp } from "@/src/services/hapticService";

import { FoldingEnvelope } from "./FoldingEnvelope";
import { CLOSED, FAREWELL_MS, STAMPS_ITSELF } from "./timeline";
import { Wax } from "./Wax";
import type { Sheet } from "../keepsake/Keepsake";

type Step = "folding" | "waiting" | "stamped";

const CAPTIONS: Record<Step, string> = {
  folding: "In it goes…",
  waiting: "Press the seal!",
  stamped: "Sealed!",
};

const WIDEST = 460;
const CAPTION_ROOM = 190;

type Props = { letter: Sheet; postbox: Postbox; onDone: () => void };

/** Only a show: the letter is on disk before it starts, so leaving part-way loses nothing. */
export function SealCeremony({ letter, postbox, onDone }: Props) {
  const isStill = useReducedMotion();
  const time = useSharedValue(isStill ? CLOSED : 0);
  const [step, setStep] = useState<Step>(isStill ? "waiting" : "folding");
  const finish = useEffectEvent(onDone);
  const isStamped = step === "stamped";
  const window = useWindowDimensions();
  // The open sheet and the envelope below it stand four thirds of its width tall.
  const width = Math.min(
    window.width - 2 * space.lg,
    (window.height - CAPTION_ROOM) * 0.75,
    WIDEST,
  );

  useEffect(() => {
    if (!isStill) time.set(withTiming(CLOSED, { duration: CLOSED, easing: Easing.linear }));
  }, [isStill, time]);

  useEffect(() => {
    if (isStamped) void feelStamp();
    const timers = isStamped
      ? [setTimeout(() => finish(), FAREWELL_MS)]
      : [setTimeout(setStep, CLOSED, "waiting"), setTimeout(setStep, STAMPS_ITSELF, "stamped")];
    return () => timers.forEach(clearTimeout);
  }, [isStamped]);

  return (
    <View style={styles.stage}>
      <ColourScheme value="light">
        <FoldingEnvelope letter={letter} postbox={postbox} width={width} time={time}>
          {step !== "folding" && (
            <Wax
              side={width * 0.36}
              isStamped={isStamped}
              isStill={isStill}
              onPress={() => setStep("stamped")}
            />
          )}
        </FoldingEnvelope>
      </ColourScheme>
      <InkText look="hero" centred aria-live="polite" maxFontSizeMultiplier={1.2}>
        {CAPTIONS[step]}
      </InkText>
    </View>
  );
}

const styles = StyleSheet.create({
  stage: { flex: 1, alignItems: "center", justifyContent: "center", gap: space.md },
});
