import { openDeviceSettings } from "@/src/services/deviceSettingsService";
import { attempt } from "@/src/store/toastStore";

import { ActionButton } from "./ui/ActionButton";

export function OpenSettingsButton() {
  return (
    <ActionButton
      label="Open Settings"
      icon="cog-outline"
      outlined
      onPress={() => attempt(openDeviceSettings)}
    />
  );
}
