import { useEffect, useState } from "react";

import { PostboxPickerScreen } from "@/src/features/postboxes/PostboxPickerScreen";
import { WelcomeScreen } from "@/src/features/setup/WelcomeScreen";
import { onLeavingApp } from "@/src/services/appStateService";
import { useFamily } from "@/src/store/familyStore";
import { lockParentMode, useParentGate } from "@/src/store/parentGate";

import type { Route } from "./routes";
import { useRestOfApp, type RestOfApp } from "./useRestOfApp";

/** Setup's second step, or a wish that Android cut off. */
function unfinishedRoutes(): Route[] | undefined {
  const { interruptedWish, postboxes } = useFamily.getState();
  if (interruptedWish) {
    const { postboxId, wishId } = interruptedWish;
    return [
      { name: "ChildHub", params: { postboxId } },
      { name: "WishEditor", params: { postboxId, wishId, startWith: "interruptedPick" } },
    ];
  }
  const hasJustSetUp = postboxes.length === 0 && useParentGate.getState().session !== null;
  return hasJustSetUp ? [{ name: "PostboxForm", params: { isSetupStep: true } }] : undefined;
}

/** The picker works without a navigator, so launch does not wait for one: the first tap mounts it. */
function Home({ rest }: { rest: RestOfApp | undefined }) {
  const [overPicker, setOverPicker] = useState(unfinishedRoutes);
  if (rest && overPicker) return <rest.FamilyStack overPicker={overPicker} />;
  const open = (route: Route) => setOverPicker(overPicker ?? [route]);
  return (
    <PostboxPickerScreen
      onPostbox={(postboxId) => open({ name: "ChildHub", params: { postboxId } })}
      onParent={() => open({ name: "ParentDashboard" })}
    />
  );
}

export function FamilyRoot() {
  const isSetUp = useFamily((family) => family.settings.setupComplete);
  const rest = useRestOfApp();

  useEffect(() => {
    const stopWatching = onLeavingApp(lockParentMode);
    return () => {
      stopWatching();
      lockParentMode();
    };
  }, []);

  return (
    <>
      {isSetUp ? <Home rest={rest} /> : <WelcomeScreen />}
      {rest && <rest.DialogHost />}
      {rest && <rest.ToastHost />}
    </>
  );
}
