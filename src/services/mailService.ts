import { composeAsync, isAvailableAsync, MailComposerStatus } from "expo-mail-composer";
import { Platform } from "react-native";

import type { EmailCopy } from "@/src/domain/emailCopy";
import type { MailResult } from "@/src/domain/records";

import { onForeground } from "./appStateService";

const IOS_RESULTS: Record<MailComposerStatus, MailResult> = {
  [MailComposerStatus.SENT]: "sent",
  [MailComposerStatus.SAVED]: "saved",
  [MailComposerStatus.CANCELLED]: "cancelled",
  [MailComposerStatus.UNDETERMINED]: "opened",
};

export const hasMailAccount = () => isAvailableAsync();

export async function composeMail(copy: EmailCopy): Promise<MailResult> {
  const composing = composeAsync({ ...copy, recipients: [], isHtml: false });
  if (Platform.OS === "ios") return IOS_RESULTS[(await composing).status];

  // Android answers "sent" whatever the parent did, and may not answer at all.
  await new Promise<void>((resolve, reject) => {
    const stopWatching = onForeground(() => {
      stopWatching();
      resolve();
    });
    composing.then(() => resolve(), reject).finally(stopWatching);
  });
  return "opened";
}
