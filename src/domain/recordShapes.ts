/**
 * The shapes of stored records. They set no limits on text: what was stored always opens. They are
 * plain guards because they run at launch, where loading yup and running it on a list is slow.
 */
import { AVATAR_IDS } from "./avatars";
import { DOOR_COUNT } from "./limits";
import { isPictureFile } from "./pictureNames";
import {
  LETTER_PARTS,
  MAIL_RESULTS,
  REMINDER_MODES,
  type AppSentence,
  type AppWords,
  type DoorProgress,
  type FrozenWish,
  type InterruptedPostbox,
  type InterruptedWish,
  type LetterDraft,
  type MailLogEntry,
  type Mentions,
  type Portrait,
  type Postbox,
  type PostboxState,
  type SealedLetter,
  type Settings,
  type Wish,
} from "./records";
import { toyOf } from "./toys";

export type Shape<Value> = (json: unknown) => json is Value;

/** The compiler asks for a shape for each field of the record. */
function record<Value>(fields: { [Name in keyof Required<Value>]: Shape<Value[Name]> }) {
  const checks: [string, Shape<unknown>][] = Object.entries(fields);
  return (json: unknown): json is Value =>
    typeof json === "object" &&
    json !== null &&
    checks.every((check) => check[1]((json as Record<string, unknown>)[check[0]]));
}

const listOf =
  <Value>(item: Shape<Value>) =>
  (json: unknown): json is Value[] =>
    Array.isArray(json) && json.every(item);
const orNull =
  <Value>(shape: Shape<Value>) =>
  (json: unknown): json is Value | null =>
    json === null || shape(json);
const optional =
  <Value>(shape: Shape<Value>) =>
  (json: unknown): json is Value | undefined =>
    json === undefined || shape(json);
const oneOf =
  <Value>(values: readonly Value[]) =>
  (json: unknown): json is Value =>
    values.some((value) => value === json);
const textThat =
  (holds: (text: string) => boolean) =>
  (json: unknown): json is string =>
    typeof json === "string" && holds(json);

const ID = /^[\w-]+$/;

const text = (json: unknown) => typeof json === "string";
const flag = (json: unknown) => typeof json === "boolean";
const whole = (json: unknown): json is number => Number.isInteger(json);
const door = (json: unknown): json is number => whole(json) && json >= 1 && json <= DOOR_COUNT;
const id = textThat((value) => ID.test(value));
const instant = textThat((value) => !Number.isNaN(Date.parse(value)));
const picture = orNull(textThat((value) => isPictureFile(value) || toyOf(value) !== undefined));

export const isSettings = record<Settings>({
  setupComplete: flag,
  reminderMode: oneOf(REMINDER_MODES),
  currentSeason: whole,
  schemaVersion: whole,
});

const status = oneOf(["writing", "sealed"] as const);
const portrait = { avatarId: orNull(oneOf(AVATAR_IDS)), photoPath: picture };
const isPortrait = record<Portrait>(portrait);
const lastChange = { updatedAt: instant, sealsBefore: optional(whole) };

export const isPostbox = record<Postbox>({
  id,
  nickname: text,
  avatarKind: oneOf(["builtin", "photo"] as const),
  ...portrait,
  earlierStamp: optional(orNull(isPortrait)),
  createdAt: instant,
  status,
  season: whole,
});

const frozenWish = {
  title: text,
  note: text,
  favourite: flag,
  link: orNull(text),
  picturePath: picture,
};

export const isFrozenWish = record<FrozenWish>(frozenWish);

export const isWish = record<Wish>({
  ...frozenWish,
  id,
  postboxId: id,
  order: whole,
  createdAt: instant,
  ...lastChange,
  isTitleTyped: optional(flag),
});

const isMentions = record<Mentions>({ wishIds: listOf(text), names: listOf(text) });

const isAppWords = record<AppWords>({
  sentences: listOf(
    record<AppSentence>({
      part: oneOf(LETTER_PARTS),
      start: whole,
      end: whole,
      mentions: optional(isMentions),
    }),
  ),
  takenOver: isMentions,
});

const hasDraftFields = record<LetterDraft>({
  postboxId: id,
  season: whole,
  body: text,
  appWords: optional(isAppWords),
  ...lastChange,
});

export const isDraft = (json: unknown): json is LetterDraft =>
  hasDraftFields(json) &&
  (json.appWords?.sentences ?? []).every(
    ({ start, end }, place, all) =>
      start >= (all[place - 1]?.end ?? 0) && start < end && end <= json.body.length,
  );

export const isMailLogEntry = record<MailLogEntry>({ at: instant, result: oneOf(MAIL_RESULTS) });

/** A letter without its two lists, whose entries are checked one by one. */
export const isLetterHead = record<Omit<SealedLetter, "wishSnapshot" | "emailLog">>({
  id,
  postboxId: id,
  nickname: text,
  stamp: optional(isPortrait),
  season: whole,
  body: text,
  sealedAt: instant,
});

export const isDoorProgress = record<DoorProgress>({
  postboxId: id,
  season: whole,
  openedDoors: listOf(door),
  openedIn: optional(whole),
});

export const isPostboxState = record<PostboxState>({
  status,
  draft: orNull(isDraft),
  doors: orNull(isDoorProgress),
  wishes: listOf(isWish),
});

export const isInterruptedWish = record<InterruptedWish>({
  postboxId: id,
  wishId: orNull(text),
  fields: record({ ...frozenWish, link: text }),
});

export const isInterruptedPostbox = record<InterruptedPostbox>({
  postboxId: orNull(text),
  fields: record({ nickname: text, avatarId: oneOf(AVATAR_IDS), photoPath: picture }),
});

export const isJournal = record({
  writes: listOf(record({ key: text, text: orNull(text) })),
  deletePictures: listOf(textThat(isPictureFile)),
});
