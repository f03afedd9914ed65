import { emailCopyOf } from "@/src/domain/emailCopy";
import type { MailResult, SealedLetter } from "@/src/domain/records";
import { Refusal } from "@/src/domain/refusal";
import { now } from "@/src/services/clockService";
import { composeMail, hasMailAccount } from "@/src/services/mailService";

import { useFamily } from "../familyStore";
import { requireParent } from "../parentGate";
import { decodeLetter } from "../persistence/decoding";
import { isStored, loadRecord, saveRecords } from "../persistence/storedRecords";
import { showToast } from "../ui/toastStore";

const MAIL_TOASTS: Record<MailResult, string> = {
  sent: "Copy sent",
  saved: "Saved as a draft in your mail app",
  cancelled: "Cancelled. Nothing was sent.",
  failed: "The copy could not be sent. Please try again.",
  opened: "Opened in your mail app",
};

const keepInMemory = (key: string, letter: SealedLetter | null) =>
  useFamily.setState(({ letters }) => ({ letters: { ...letters, [key]: letter } }));

/** Needs no parent: a child may read the letter that their postbox was sealed with. */
export async function openKeptLetter(key: string) {
  const letter =
    useFamily.getState().letters[key] ?? (await loadRecord(key, decodeLetter, "This letter"));
  keepInMemory(key, letter);
  if (!isStored(key)) {
    useFamily.setState(({ letterIndex }) => ({
      letterIndex: letterIndex.filter((it) => it.key !== key),
    }));
  }
  return letter;
}

export async function openSealedLetter(key: string) {
  requireParent();
  return openKeptLetter(key);
}

/** Needs no Parent Mode: on Android, the trip to the mail app has ended it. */
function logMailResult(key: string, result: MailResult) {
  const letter = useFamily.getState().letters[key];
  if (!letter) return;
  const logged = { ...letter, emailLog: [...letter.emailLog, { at: now().toISOString(), result }] };
  void saveRecords({ [key]: logged });
  keepInMemory(key, logged);
}

export async function sendCopy(key: string) {
  const letter = await openSealedLetter(key);
  if (!letter) throw new Refusal("This letter could not be read, so no copy can be sent.");
  const canSend = await hasMailAccount().catch(() => false);
  const result = canSend
    ? await composeMail(emailCopyOf(letter)).catch(() => "failed" as const)
    : "failed";
  logMailResult(key, result);
  showToast(canSend ? MAIL_TOASTS[result] : "Set up a mail account in Settings to send a copy.");
}
