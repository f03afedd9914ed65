import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from "expo-local-authentication";

import { behindOwnSheet } from "./appStateService";

export type UnlockOutcome = "unlocked" | "cancelled" | "noPasscode" | "failed";

const CANCELLED = ["user_cancel", "system_cancel", "app_cancel", "user_fallback", "timeout"];
// iOS's word for it, then Android's.
const NO_PASSCODE = ["passcode_not_set", "not_enrolled"];

// `isEnrolledAsync` would be false on a device with a passcode but no face or finger.
export const hasPasscode = async () => (await getEnrolledLevelAsync()) !== SecurityLevel.NONE;

export async function authenticate(reason: string): Promise<UnlockOutcome> {
  const result = await behindOwnSheet(() =>
    authenticateAsync({ promptMessage: reason, disableDeviceFallback: false }),
  );
  if (result.success) return "unlocked";
  if (NO_PASSCODE.includes(result.error)) return "noPasscode";
  return CANCELLED.includes(result.error) ? "cancelled" : "failed";
}
