import type * as Library from "expo-local-authentication";

import type { Faked } from "./faked";
import { isAndroid, phone, systemSheet } from "./phone";

type Fake = Faked<typeof Library>;

export const SecurityLevel: Fake["SecurityLevel"] = { NONE: 0, SECRET: 1 };

// A phone with a passcode but no face or finger: the case that is easiest to get wrong.
export const getEnrolledLevelAsync: Fake["getEnrolledLevelAsync"] = async () =>
  phone.hasPasscode ? SecurityLevel.SECRET : SecurityLevel.NONE;

export const authenticateAsync: Fake["authenticateAsync"] = async (options) => {
  if (!options.promptMessage) throw new Error("promptMessage must be a non-empty string.");
  if (options.disableDeviceFallback) return { success: false, error: "not_available" };
  phone.prompts += 1;
  const answer = await systemSheet(() => phone.unlockAnswers.shift() ?? "success");
  if (answer === "no passcode")
    return { success: false, error: isAndroid ? "not_enrolled" : "passcode_not_set" };
  return answer === "success" ? { success: true } : { success: false, error: answer };
};
