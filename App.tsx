import { useFonts } from "expo-font";
import { hide as hideSplash } from "expo-splash-screen";
import { StatusBar } from "expo-status-bar";
import { useEffect } from "react";
import { ErrorBoundary, type FallbackProps } from "react-error-boundary";
import { SafeAreaProvider } from "react-native-safe-area-context";

import { fontFamily } from "@/constants/theme";
import { TroubleScreen } from "@/src/components/TroubleScreen";
import { later, useLoadLater } from "@/src/navigation/loadLater";
import { RootStack } from "@/src/navigation/RootStack";
import { onLeavingApp } from "@/src/services/appStateService";
import { useFamily } from "@/src/store/familyStore";
import { openFamily } from "@/src/store/launch";
import { lockParentMode } from "@/src/store/parentGate";

const FONTS = {
  [fontFamily.regular]: require("@/assets/fonts/Nunito-SemiBold.ttf") as number,
  [fontFamily.bold]: require("@/assets/fonts/Nunito-ExtraBold.ttf") as number,
  [fontFamily.icons]: require("@/assets/fonts/Glyphs.ttf") as number,
};

const DialogHost = later((all) => all.DialogHost);
const ToastHost = later((all) => all.ToastHost);

function Crashed({ resetErrorBoundary }: FallbackProps) {
  return (
    <TroubleScreen
      title="Something went wrong"
      hint="Everything that was saved is still here."
      onRetry={resetErrorBoundary}
    />
  );
}

function OpenFamily() {
  useLoadLater();
  useEffect(() => {
    const stopWatching = onLeavingApp(lockParentMode);
    return () => {
      stopWatching();
      lockParentMode();
    };
  }, []);
  return (
    <>
      <RootStack />
      <DialogHost />
      <ToastHost />
    </>
  );
}

export function App() {
  const phase = useFamily((family) => family.phase);
  const [hasFonts, fontError] = useFonts(FONTS);
  const canShow = phase !== "opening" && (hasFonts || fontError !== null);

  useEffect(() => {
    if (canShow) hideSplash();
  }, [canShow]);

  return (
    <SafeAreaProvider>
      <StatusBar style="auto" />
      {canShow && (
        <ErrorBoundary FallbackComponent={Crashed}>
          {phase === "ready" && <OpenFamily />}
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
      )}
    </SafeAreaProvider>
  );
}
