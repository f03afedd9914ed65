/** Built-in avatars: stored id, then the name a screen reader says. Ids must never change. */
export const AVATARS = {
  "santa-claus": "Santa",
  "mrs-claus": "Mrs Claus",
  "person-elf": "Elf",
  snowman: "Snowman",
  deer: "Reindeer",
  penguin: "Penguin",
  "polar-bear": "Polar bear",
  "christmas-tree": "Christmas tree",
  "glowing-star": "Star",
  bell: "Bell",
  cookie: "Cookie",
  "wrapped-gift": "Present",
} as const;

export type AvatarId = keyof typeof AVATARS;

export const AVATAR_IDS = Object.keys(AVATARS) as AvatarId[];

export const DEFAULT_AVATAR: AvatarId = "santa-claus";
