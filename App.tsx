import { hide as hideSplash } from "expo-splash-screen";
import { StatusBar } from "expo-status-bar";
import { useEffect, useState } from "react";
import { ErrorBoundary, type FallbackProps } from "react-error-boundary";
import { useColorScheme } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { SafeAreaProvider } from "react-native-safe-area-context";

import { TroubleScreen } from "@/src/components/TroubleScreen";
import { loadFonts } from "@/src/components/ui/fonts";
import { ColourScheme } from "@/src/components/ui/themed";
import { TouchWatcher } from "@/src/components/ui/touches";
import { UnsavedSpeech } from "@/src/components/UnsavedBanner";
import { FamilyRoot } from "@/src/navigation/FamilyRoot";
import { startGestures } from "@/src/services/gestureService";
import { useFamily } from "@/src/store/familyStore";
import { openFamily } from "@/src/store/lifecycle/launch";

// Started before anything is drawn, so that they load while the family is being read.
const fontsLoaded = loadFonts();
startGestures();

function Crashed({ resetErrorBoundary }: FallbackProps) {
  return (
    <TroubleScreen
      title="Something went wrong"
      hint="Everything that was saved is still here."
      onRetry={resetErrorBoundary}
    />
  );
}

export function App() {
  const phase = useFamily((family) => family.phase);
  const scheme = useColorScheme() === "dark" ? "dark" : "light";
  const [hasFonts, setHasFonts] = useState(false);
  const canShow = phase !== "opening" && hasFonts;

  useEffect(() => void fontsLoaded.then(() => setHasFonts(true)), []);

  useEffect(() => {
    if (canShow) hideSplash();
  }, [canShow]);

  return (
    <GestureHandlerRootView>
      <TouchWatcher>
        <SafeAreaProvider>
          <StatusBar style="auto" />
          <UnsavedSpeech />
          {canShow && (
            <ColourScheme value={scheme}>
              <ErrorBoundary FallbackComponent={Crashed}>
                {phase === "ready" && <FamilyRoot />}
                {phase === "madeByNewerApp" && (
                  <TroubleScreen
                    title="Please update the app"
                    hint="Your family's letters were saved by a newer version. They have been left untouched."
                  />
                )}
                {phase === "unavailable" && (
                  <TroubleScreen
                    title="The postboxes could not be opened"
                    hint="This device's storage did not answer. Nothing has been changed."
                    onRetry={openFamily}
                  />
                )}
              </ErrorBoundary>
            </ColourScheme>
          )}
        </SafeAreaProvider>
      </TouchWatcher>
    </GestureHandlerRootView>
  );
}
