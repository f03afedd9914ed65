import { openDeviceSettings } from "@/src/services/deviceSettingsService";
import { askForParent, isParentModeOpen } from "@/src/store/parentGate";
import { attempt } from "@/src/store/ui/toastStore";

import { ActionButton } from "./ui/ActionButton";

/** It leaves the app, which a child may not do alone. */
async function openForParent() {
  if (isParentModeOpen() || (await askForParent("Open Settings"))) await openDeviceSettings();
}

export function OpenSettingsButton() {
  return (
    <ActionButton
      label="Open Settings"
      icon="cog-outline"
      outlined
      onPress={() => attempt(openForParent)}
    />
  );
}
