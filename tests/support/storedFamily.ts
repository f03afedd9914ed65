/** Builds the stored records of a made-up family, of any size. */
import { AVATAR_IDS } from "@/src/domain/avatars";
import type { AppWords, FrozenWish, Postbox, SealedLetter, Wish } from "@/src/domain/records";
import { draftKey, letterKey, wishesKey } from "@/src/store/persistence/storageKeys";

export type Child = {
  nickname: string;
  wishes?: Partial<FrozenWish>[];
  draft?: string;
  appWords?: AppWords;
  sealed?: boolean;
  /** Sealed letters from earlier seasons, one each. */
  pastLetters?: number;
};

export const SEASON = 2027;

const frozen = (wish: Partial<FrozenWish>, index: number): FrozenWish => ({
  title: `Wish ${index + 1}`,
  note: "",
  favourite: false,
  link: null,
  picturePath: null,
  ...wish,
});

export const manyWishes = (
  count: number,
  make: (index: number) => Partial<FrozenWish> = () => ({}),
) => Array.from({ length: count }, (_, index) => make(index));

export function storedFamily(children: Child[]) {
  const at = `${SEASON}-11-20T10:00:00.000Z`;
  const records: Record<string, unknown> = {
    schemaVersion: 1,
    settings: { setupComplete: true, reminderMode: "off", currentSeason: SEASON, schemaVersion: 1 },
  };
  records.postboxes = children.map((child, place): Postbox => {
    const { nickname, draft, appWords, sealed, pastLetters = 0 } = child;
    const postboxId = `00000000-0000-4000-8000-00000000000${place}`;
    const wishSnapshot = (child.wishes ?? []).map(frozen);
    records[wishesKey(postboxId)] = wishSnapshot.map((wish, order): Wish => ({
      ...wish,
      id: `wish${place}n${order}`,
      postboxId,
      order,
      createdAt: at,
      updatedAt: at,
    }));
    if (draft)
      records[draftKey(postboxId)] = {
        postboxId,
        season: SEASON,
        body: draft,
        appWords,
        updatedAt: at,
      };
    for (let yearsAgo = sealed ? 0 : 1; yearsAgo <= pastLetters; yearsAgo += 1) {
      const season = SEASON - yearsAgo;
      const letter: SealedLetter = {
        id: `letter${place}n${yearsAgo}`,
        postboxId,
        nickname,
        season,
        body: draft ?? "Dear Santa",
        wishSnapshot,
        sealedAt: `${season}-11-21T10:00:00.000Z`,
        emailLog: [],
      };
      records[letterKey(letter)] = letter;
    }
    return {
      id: postboxId,
      nickname,
      avatarKind: "builtin",
      avatarId: AVATAR_IDS[(place * 5 + 3) % AVATAR_IDS.length] ?? null,
      photoPath: null,
      createdAt: at,
      status: sealed ? "sealed" : "writing",
      season: SEASON,
    };
  });
  return Object.fromEntries(
    Object.entries(records).map(([key, record]) => [`santa:${key}`, JSON.stringify(record)]),
  );
}
