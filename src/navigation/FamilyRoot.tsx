import {
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from "@react-navigation/native";
import { useEffect, useState } from "react";

import { DialogHost } from "@/src/components/DialogHost";
import { ToastHost } from "@/src/components/ToastHost";
import { usePalette } from "@/src/components/ui/themed";
import { forgetOwnSheet, onLeavingApp } from "@/src/services/appStateService";
import { useFamily } from "@/src/store/familyStore";
import { startHousekeeping } from "@/src/store/lifecycle/housekeeping";
import { lockParentMode } from "@/src/store/parentGate";

import { FamilyStack } from "./FamilyStack";
import { startingState } from "./startingState";

/** There is no linking, so no address, history entry or notification leads to any screen. */
export function FamilyRoot() {
  const palette = usePalette();
  const container = useNavigationContainerRef();
  const [initialState] = useState(startingState);
  const theme = { ...DefaultTheme, colors: { ...DefaultTheme.colors, background: palette.page } };

  useEffect(() => startHousekeeping(), []);

  useEffect(() => {
    forgetOwnSheet();
    const stopWatching = onLeavingApp(lockParentMode);
    return () => {
      stopWatching();
      lockParentMode();
    };
  }, []);

  // Setup and Delete All Data each leave no way back.
  useEffect(
    () =>
      useFamily.subscribe(({ settings }, before) => {
        if (settings.setupComplete !== before.settings.setupComplete) {
          container.resetRoot(startingState());
        }
      }),
    [container],
  );

  return (
    <>
      <NavigationContainer
        ref={container}
        theme={theme}
        initialState={initialState}
        documentTitle={{ enabled: false }}
      >
        <FamilyStack />
      </NavigationContainer>
      <DialogHost />
      <ToastHost />
    </>
  );
}
