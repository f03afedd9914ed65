import { useNavigation } from "@react-navigation/native";
import { StyleSheet, View } from "react-native";

import art from "@/assets/art/launch.json";
import { radius, space } from "@/constants/theme";
import { PageFrame } from "@/src/components/PageFrame";
import { ActionButton } from "@/src/components/ui/ActionButton";
import { Artwork } from "@/src/components/ui/Artwork";
import { Glyph, type GlyphName } from "@/src/components/ui/Glyph";
import { InkText } from "@/src/components/ui/InkText";
import { Notice } from "@/src/components/ui/Notice";
import { Panel } from "@/src/components/ui/Panel";
import { completeSetup } from "@/src/store/actions/setupActions";
import { PASSCODE_MESSAGE } from "@/src/store/parentGate";
import { attempt } from "@/src/store/ui/toastStore";

import { useHasPasscode } from "./hooks/useHasPasscode";

const PROMISES: [GlyphName, string][] = [
  ["cellphone-lock", "Everything stays on this device. There are no accounts, ads or tracking."],
  [
    "fingerprint",
    "Anyone who knows this device's passcode, or has a face or finger enrolled on it, counts as a parent.",
  ],
  ["email-outline", "Each device keeps its own postboxes."],
];

export function WelcomeScreen() {
  const navigation = useNavigation();
  const isBlocked = useHasPasscode() === false;
  return (
    <PageFrame
      footer={
        <>
          {isBlocked && <Notice message={PASSCODE_MESSAGE} />}
          <ActionButton
            label="Check Parent Mode"
            icon="shield-account-outline"
            disabled={isBlocked}
            onPress={() => attempt(completeSetup)}
          />
        </>
      }
    >
      <View style={styles.landing}>
        <View style={styles.logo}>
          <Artwork source={art.logo} width={120} />
        </View>
        <InkText look="hero" role="heading" centred maxFontSizeMultiplier={1.5}>
          Christmas Letter Santa
        </InkText>
        <InkText ink="muted" centred>
          Make a wish list, write to Santa and seal it together.
        </InkText>
      </View>
      <Panel>
        <InkText look="tag" ink="primary">
          STEP 1 OF 2 · FOR A GROWN-UP
        </InkText>
        {PROMISES.map(([icon, promise]) => (
          <View key={icon} style={styles.promise}>
            <Glyph name={icon} ink="pine" />
            <InkText>{promise}</InkText>
          </View>
        ))}
        <ActionButton
          label="Privacy"
          icon="shield-lock-outline"
          outlined
          onPress={() => navigation.navigate("Privacy")}
        />
      </Panel>
    </PageFrame>
  );
}

const styles = StyleSheet.create({
  landing: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: space.md,
    paddingVertical: space.lg,
  },
  logo: { borderRadius: radius.logo, overflow: "hidden" },
  promise: { flexDirection: "row", gap: space.md, paddingVertical: space.xs },
});
