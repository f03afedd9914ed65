import { isAndroid, phone, systemSheet } from "./phone";

export const SecurityLevel = { NONE: 0, SECRET: 1 };

// A phone with a passcode but no face or finger: the case that is easiest to get wrong.
export const getEnrolledLevelAsync = async () => (phone.hasPasscode ? 1 : 0);

export async function authenticateAsync({ promptMessage, disableDeviceFallback }) {
  if (!promptMessage) throw new Error("promptMessage must be a non-empty string.");
  if (disableDeviceFallback) return { success: false, error: "not_available" };
  phone.prompts += 1;
  const answer = await systemSheet(() => phone.unlockAnswers.shift() ?? "success");
  if (answer === "no passcode")
    return { success: false, error: isAndroid ? "not_enrolled" : "passcode_not_set" };
  return answer === "success" ? { success: true } : { success: false, error: answer };
}
