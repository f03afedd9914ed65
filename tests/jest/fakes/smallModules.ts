import type * as Crypto from "expo-crypto";
import type * as Haptics from "expo-haptics";
import type * as Image from "expo-image";

import type { Faked } from "./faked";
import { phone } from "./phone";

// Seeded, so that a failing property test replays with the same ids.
let seed = 1;
const nextByte = () => (seed = (seed * 48_271) % 2_147_483_647) % 256;
const hex = (bytes) => Buffer.from(Array.from({ length: bytes }, nextByte)).toString("hex");

export const crypto: Faked<typeof Crypto> = {
  getRandomValues: (array) => {
    array.set(Array.from(array, nextByte));
    return array;
  },
  randomUUID: () => [4, 2, 2, 2, 6].map(hex).join("-"),
};

export const haptics: Faked<typeof Haptics> = {
  NotificationFeedbackType: { Success: "success" },
  notificationAsync: async () => void (phone.haptics += 1),
};

export const imageCache: Faked<Pick<typeof Image.Image, "clearMemoryCache">> = {
  clearMemoryCache: async () => (phone.imageCacheClears += 1) > 0,
};
