/** The shapes of stored records. They set no limits on text: what was stored always opens. */
import { array, boolean, number, object, string, type ObjectSchema } from "yup";

import { AVATAR_IDS } from "./avatars";
import { DOOR_COUNT } from "./limits";
import { isPictureFile } from "./pictureNames";
import {
  MAIL_RESULTS,
  REMINDER_MODES,
  type DoorProgress,
  type FrozenWish,
  type InterruptedPostbox,
  type InterruptedWish,
  type LetterDraft,
  type MailLogEntry,
  type Postbox,
  type SealedLetter,
  type Settings,
  type Wish,
} from "./records";
import { toyOf } from "./toys";

const text = string().defined();
const optionalText = text.nullable();
const id = text.test((value) => /^[\w-]+$/.test(value));
const whole = number().integer().defined();
const flag = boolean().defined();
const instant = text.test((value) => !Number.isNaN(Date.parse(value)));
const picture = optionalText.test(
  (value) => value === null || isPictureFile(value) || toyOf(value) !== undefined,
);

export const settingsSchema: ObjectSchema<Settings> = object({
  setupComplete: flag,
  reminderMode: text.oneOf(REMINDER_MODES),
  currentSeason: whole,
  schemaVersion: whole,
});

export const postboxSchema: ObjectSchema<Postbox> = object({
  id,
  nickname: text,
  avatarKind: text.oneOf(["builtin", "photo"] as const),
  avatarId: text.oneOf(AVATAR_IDS).nullable(),
  photoPath: picture,
  createdAt: instant,
  status: text.oneOf(["writing", "sealed"] as const),
  season: whole,
});

export const frozenWishSchema: ObjectSchema<FrozenWish> = object({
  title: text,
  note: text,
  favourite: flag,
  link: optionalText,
  picturePath: picture,
});

export const wishSchema: ObjectSchema<Wish> = frozenWishSchema.shape({
  id,
  postboxId: id,
  order: whole,
  createdAt: instant,
  updatedAt: instant,
});

export const draftSchema: ObjectSchema<LetterDraft> = object({
  postboxId: id,
  season: whole,
  body: text,
  updatedAt: instant,
});

export const mailLogEntrySchema: ObjectSchema<MailLogEntry> = object({
  at: instant,
  result: text.oneOf(MAIL_RESULTS),
});

/** A letter without its two lists, whose entries are checked one by one. */
export const letterHeadSchema: ObjectSchema<Omit<SealedLetter, "wishSnapshot" | "emailLog">> =
  object({ id, postboxId: id, nickname: text, season: whole, body: text, sealedAt: instant });

export const doorsSchema: ObjectSchema<DoorProgress> = object({
  postboxId: id,
  season: whole,
  openedDoors: array(whole.min(1).max(DOOR_COUNT)).defined(),
});

export const interruptedWishSchema: ObjectSchema<InterruptedWish> = object({
  postboxId: id,
  wishId: optionalText,
  fields: frozenWishSchema.shape({ link: text }).defined(),
});

export const interruptedPostboxSchema: ObjectSchema<InterruptedPostbox> = object({
  postboxId: optionalText,
  fields: object({
    nickname: text,
    avatarId: text.oneOf(AVATAR_IDS),
    photoPath: picture,
  }).defined(),
});

export const journalSchema = object({
  writes: array(object({ key: text, text: optionalText }).defined()).defined(),
  deletePictures: array(text.test(isPictureFile)).defined(),
});
