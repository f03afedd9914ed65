import { isPictureFile } from "./pictureNames";
import type { FrozenWish, SealedLetter } from "./records";
import { inSentence } from "./text";

export type EmailCopy = { subject: string; body: string };

function bullet({ title, note, favourite, link, picturePath }: FrozenWish) {
  const photo =
    isPictureFile(picturePath) && "(This wish has a picture, which stays on the device.)";
  const details = [...note.split("\n"), photo, link].filter(Boolean);
  return [`• ${inSentence(title)}${favourite ? " ★" : ""}`, ...details].join("\n  ");
}

export function emailCopyOf({ nickname, season, body, wishSnapshot }: SealedLetter): EmailCopy {
  const subject = `${inSentence(nickname)}'s letter to Santa, Christmas ${season}`;
  const wishes =
    wishSnapshot.length > 0 ? [`Wish list\n${wishSnapshot.map(bullet).join("\n")}`] : [];
  return { subject, body: [subject, body, ...wishes].join("\n\n") };
}
