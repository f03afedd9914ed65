/** What the app has left on the pretend phone. */
import { imageSize } from "image-size";
import assert from "node:assert/strict";

import { phone } from "../jest/fakes/phone";

const PICTURES = "documents/pictures/";

export const stored = (kind) =>
  [...phone.storage]
    .filter(([key]) => key.startsWith(`santa:${kind}`))
    .flatMap(([, text]) => JSON.parse(text));

export const storedTitles = () => stored("wishes:").map(({ title }) => title);

export function storedSize({ picturePath }) {
  const { width, height } = imageSize(phone.files.get(PICTURES + picturePath));
  return { width, height };
}

/** The phone holds each picture that a record names, and no other file or open image. */
export function assertNoLeftovers() {
  const wishes = [...stored("wishes:"), ...stored("letter:").flatMap((it) => it.wishSnapshot)];
  const names = [
    ...wishes.map(({ picturePath }) => picturePath),
    ...stored("postboxes").map(({ photoPath }) => photoPath),
  ].filter((name) => name?.endsWith(".webp"));
  const wanted = names.flatMap((name) => [name, name.replace(".webp", ".thumb.webp")]);
  const isBackupOfWanted = (path) =>
    wanted.some((name) => path === `documents/thumbnail-backup/${name}`);
  assert.deepEqual(
    [...phone.files.keys()].filter((path) => !isBackupOfWanted(path)).sort(),
    [...new Set(wanted)].map((name) => PICTURES + name).sort(),
  );
  assert.deepEqual([phone.liveImageRefs.size, phone.openHandles], [0, 0]);
}
