import { codedError, isAndroid, phone, systemSheet } from "./phone";

export const MailComposerStatus = {
  UNDETERMINED: "undetermined",
  SENT: "sent",
  SAVED: "saved",
  CANCELLED: "cancelled",
};

export const isAvailableAsync = async () => phone.hasMail;

export async function composeAsync(options) {
  if (!phone.hasMail) throw codedError("ERR_CANNOT_SEND_MAIL");
  if (phone.mailAnswer === "failed") throw codedError("ERR_SENDING_FAILED");
  phone.composed.push(options);
  // Android says "sent" whatever was done, and some mail apps never answer.
  const status = await systemSheet(() => (isAndroid ? "sent" : phone.mailAnswer), null);
  return phone.mailAnswer === "no answer" ? new Promise(() => undefined) : { status };
}
