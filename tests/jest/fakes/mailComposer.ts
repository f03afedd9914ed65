import type * as Library from "expo-mail-composer";

import type { Faked } from "./faked";
import { codedError, isAndroid, phone, systemSheet } from "./phone";

type Fake = Faked<typeof Library>;

export const MailComposerStatus: Fake["MailComposerStatus"] = {
  UNDETERMINED: "undetermined",
  SENT: "sent",
  SAVED: "saved",
  CANCELLED: "cancelled",
};

export const isAvailableAsync: Fake["isAvailableAsync"] = async () => phone.hasMail;

export const composeAsync: Fake["composeAsync"] = async (options) => {
  if (!phone.hasMail) throw codedError("ERR_CANNOT_SEND_MAIL");
  if (phone.mailAnswer === "failed") throw codedError("ERR_SENDING_FAILED");
  phone.composed.push(options);
  // Android says "sent" whatever was done, and some mail apps never answer.
  const status = await systemSheet(() => (isAndroid ? "sent" : phone.mailAnswer), null);
  return phone.mailAnswer === "no answer" ? new Promise(() => undefined) : { status };
};
