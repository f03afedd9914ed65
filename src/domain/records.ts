import type { AvatarId } from "./avatars";

export const REMINDER_MODES = ["off", "weekly", "daily"] as const;
export type ReminderMode = (typeof REMINDER_MODES)[number];

/** `opened` is all that Android can tell: its composer never says what the parent did. */
export const MAIL_RESULTS = ["sent", "saved", "cancelled", "failed", "opened"] as const;
export type MailResult = (typeof MAIL_RESULTS)[number];

export type Settings = {
  setupComplete: boolean;
  reminderMode: ReminderMode;
  currentSeason: number;
  schemaVersion: number;
};

/** A photo, when there is one, is shown in place of the built-in avatar. */
export type Portrait = { avatarId: AvatarId | null; photoPath: string | null };

export type Postbox = Portrait & {
  id: string;
  nickname: string;
  avatarKind: "builtin" | "photo";
  createdAt: string;
  status: "writing" | "sealed";
  season: number;
  /** For its letters that hold no stamp; null if there are none. Absent, they show today's. */
  earlierStamp?: Portrait | null;
};

export type FrozenWish = {
  title: string;
  note: string;
  favourite: boolean;
  link: string | null;
  picturePath: string | null;
};

/** When a wish or a draft was made or last changed. */
export type LastChange = {
  updatedAt: string;
  /** How many letters its postbox had sealed by then. Unlike the clock, this cannot be set back. */
  sealsBefore?: number;
};

export type Wish = FrozenWish &
  LastChange & {
    id: string;
    postboxId: string;
    order: number;
    createdAt: string;
    /** False for a title that its picture brought. */
    isTitleTyped?: boolean;
  };

export const LETTER_PARTS = [
  "greeting",
  "opening",
  "favourites",
  "wishes",
  "thanks",
  "farewell",
  "signOff",
] as const;
export type LetterPart = (typeof LETTER_PARTS)[number];

/** The wishes that a sentence stands for, and what it calls those that it names. */
export type Mentions = { wishIds: string[]; names: string[] };

/** Where a sentence of the app's stands in a draft's body, in code units. */
export type AppSentence = { part: LetterPart; start: number; end: number; mentions?: Mentions };

export type AppWords = {
  /** Those that the child has not edited, in order. */
  sentences: AppSentence[];
  /** From the sentences that the child has edited or deleted. */
  takenOver: Mentions;
};

/** Without `appWords`, every word is the child's. */
export type Draft = { body: string; appWords?: AppWords };

export type LetterDraft = Draft & LastChange & { postboxId: string; season: number };

export type MailLogEntry = { at: string; result: MailResult };

export type SealedLetter = {
  id: string;
  postboxId: string;
  nickname: string;
  stamp?: Portrait;
  season: number;
  body: string;
  wishSnapshot: FrozenWish[];
  sealedAt: string;
  emailLog: MailLogEntry[];
};

export type DoorProgress = {
  postboxId: string;
  season: number;
  openedDoors: number[];
  /** The year of the December in which they were opened. */
  openedIn?: number;
};

export type PostboxContents = {
  draft: LetterDraft | null;
  doors: DoorProgress | null;
  wishes: Wish[];
};

/** A postbox as an early start found it, kept for going back. */
export type PostboxState = PostboxContents & Pick<Postbox, "status">;

export type AdventContent = { day: number; type: "activity" | "kindness" | "joke"; text: string };

/** The wish editor's fields, as typed. */
export type WishFields = Omit<FrozenWish, "link"> & { link: string };

export const BLANK_WISH: WishFields = {
  title: "",
  note: "",
  favourite: false,
  link: "",
  picturePath: null,
};

/** The wish being edited while the picker is open, in case Android restarts the app. */
export type InterruptedWish = { postboxId: string; wishId: string | null; fields: WishFields };

/** The postbox form's fields. A photo, when there is one, is used in place of the avatar. */
export type PostboxFields = { nickname: string; avatarId: AvatarId; photoPath: string | null };

/** The same for the postbox form. `postboxId` is null for one that is being created. */
export type InterruptedPostbox = { postboxId: string | null; fields: PostboxFields };
