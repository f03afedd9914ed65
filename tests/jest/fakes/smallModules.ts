import { createElement } from "react";
import { View } from "react-native";

import { phone } from "./phone";

// Seeded, so that a failing property test replays with the same ids.
let seed = 1;
const nextByte = () => (seed = (seed * 48_271) % 2_147_483_647) % 256;
const hex = (bytes) => Buffer.from(Array.from({ length: bytes }, nextByte)).toString("hex");

export const crypto = {
  getRandomValues: (array) => array.map(nextByte),
  randomUUID: () => [4, 2, 2, 2, 6].map(hex).join("-"),
};

export const haptics = {
  NotificationFeedbackType: { Success: "success" },
  notificationAsync: async () => void (phone.haptics += 1),
};

export const image = {
  Image: Object.assign((props) => createElement(View, props), {
    clearMemoryCache: async () => (phone.imageCacheClears += 1) > 0,
  }),
};
