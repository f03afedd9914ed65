import { isWholeEncode } from "@/src/domain/pictureInspection";

import { quarters } from "../../support/drawnPictures";

const isWhole = (file) =>
  isWholeEncode({
    size: file.length,
    readStart: async (length) => Uint8Array.from(file.subarray(0, length)),
  });

test.each([
  ["an opaque", () => quarters(60, 40).removeAlpha().webp()],
  [
    "a transparent",
    () => quarters(60, 40).ensureAlpha(0.5).extend({ top: 9, background: "#0000" }).webp(),
  ],
])("%s encode is whole, and at no shorter length", async (_kind, draw) => {
  const file = await draw().toBuffer();
  expect(await isWhole(file)).toBe(true);
  for (let length = 0; length < file.length; length += 1)
    expect(await isWhole(file.subarray(0, length))).toBe(false);
});
