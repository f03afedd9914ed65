import type * as Phone from "./deviceSettingsService";
import { showPreviewSheet } from "./preview/previewSheet";

export const openDeviceSettings: typeof Phone.openDeviceSettings = () =>
  showPreviewSheet({
    title: "Settings",
    message: "A phone opens this app's page in Settings here.",
    answers: { Close: undefined },
    dismissed: undefined,
  });
