import { pretendDevice } from "./preview/pretendDevice";
import { showPreviewSheet } from "./preview/previewSheet";
import type * as Phone from "./unlockService";

export const hasPasscode: typeof Phone.hasPasscode = async () => pretendDevice.hasPasscode;

export const authenticate: typeof Phone.authenticate = (reason) =>
  showPreviewSheet<Phone.UnlockOutcome>({
    title: reason,
    message: "A phone asks for a face, a fingerprint or its passcode here.",
    answers: { Unlock: "unlocked", Cancel: "cancelled" },
    dismissed: "cancelled",
  });
