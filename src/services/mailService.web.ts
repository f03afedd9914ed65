import type { MailResult } from "@/src/domain/records";

import type * as Phone from "./mailService";
import { pretendDevice } from "./preview/pretendDevice";
import { showPreviewSheet } from "./preview/previewSheet";

export const hasMailAccount: typeof Phone.hasMailAccount = async () => pretendDevice.hasMailAccount;

export const composeMail: typeof Phone.composeMail = ({ subject, body }) =>
  showPreviewSheet<MailResult>({
    title: "New message",
    message: "A phone opens its mail app here. Nothing is sent from a browser.",
    fields: [
      { label: "To", value: "", rows: 1 },
      { label: "Subject", value: subject, rows: 2 },
      { label: "Message", value: body, rows: 8 },
    ],
    answers: { Send: "sent", "Save draft": "saved", Cancel: "cancelled" },
    dismissed: "cancelled",
  });
