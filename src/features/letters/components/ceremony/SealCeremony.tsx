import { useEffect, useEffectEvent, useState } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { Easing, useReducedMotion, useSharedValue, withTiming } from "react-native-reanimated";

import { space } from "@/constants/theme";
import { SpokenText } from "@/src/components/ui/SpokenText";
import { ColourScheme } from "@/src/components/ui/themed";
import type { Sheet } from "@/src/domain/letters/sheet";
import type { Postbox } from "@/src/domain/records";
import { feelStamp } from "@/src/services/hapticService";

import { FoldingEnvelope } from "./FoldingEnvelope";
import { Posting } from "./Posting";
import { CLOSED, HALF_IN, OVER_SLOT, POSTED, WAX_WAITS_MS } from "./timeline";
import { Wax } from "./Wax";

type Step = "folding" | "waiting" | "stamped";

const STEPS: Record<Step, { caption: string; lasts: number; next?: Step }> = {
  folding: { caption: "In it goes…", lasts: CLOSED, next: "waiting" },
  waiting: { caption: "Press the seal!", lasts: WAX_WAITS_MS, next: "stamped" },
  stamped: { caption: "Sealed!", lasts: POSTED },
};

const runTo = (end: number) => withTiming(end, { duration: end, easing: Easing.linear });

const WIDEST = 460;
const CAPTION_ROOM = 190;

type Props = { letter: Sheet; postbox: Postbox; onDone: () => void };

/** Only a show: the letter is on disk before it starts, so leaving part-way loses nothing. */
export function SealCeremony({ letter, postbox, onDone }: Props) {
  const isStill = useReducedMotion();
  const folding = useSharedValue(isStill ? CLOSED : 0);
  const posting = useSharedValue(0);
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
    if (step === "folding") folding.set(runTo(CLOSED));
    if (step === "stamped") void feelStamp();
    const { lasts, next } = STEPS[step];
    const timer = setTimeout(() => (next ? setStep(next) : finish()), lasts);
    return () => clearTimeout(timer);
  }, [step, folding]);

  useEffect(() => {
    if (!isStamped) return;
    if (!isStill) return posting.set(runTo(POSTED));
    // With reduced motion, one still picture follows another.
    const timer = setTimeout(() => posting.set(HALF_IN), OVER_SLOT);
    return () => clearTimeout(timer);
  }, [isStamped, isStill, posting]);

  return (
    <View style={styles.stage}>
      <ColourScheme value="light">
        <Posting width={width} time={posting}>
          <FoldingEnvelope letter={letter} postbox={postbox} width={width} time={folding}>
            {step !== "folding" && (
              <Wax
                side={width * 0.36}
                isStamped={isStamped}
                isStill={isStill}
                onPress={() => setStep("stamped")}
              />
            )}
          </FoldingEnvelope>
        </Posting>
      </ColourScheme>
      <SpokenText look="hero" centred maxFontSizeMultiplier={1.2}>
        {STEPS[step].caption}
      </SpokenText>
    </View>
  );
}

const styles = StyleSheet.create({
  stage: { flex: 1, alignItems: "center", justifyContent: "center", gap: space.md },
});
