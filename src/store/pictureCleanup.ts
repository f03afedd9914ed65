/** Deletes a picture once nothing on disk, waiting for the disk or in an editor refers to it. */
import { create } from "zustand";

import {
  isPictureFile,
  picturesInFolder,
  picturesMentionedIn,
  withThumbnails,
} from "@/src/domain/pictureNames";
import type { Postbox } from "@/src/domain/records";
import { deletePictureFiles, listPictureFiles } from "@/src/services/pictureFileService";

import { isStorageIntact } from "./persistence/intactStorage";
import { JOURNAL_KEY, ownerOf } from "./persistence/storageKeys";
import { readFromDisk, readLatest, storedKeys } from "./persistence/storedRecords";
import { flushWrites, useWriteQueue } from "./persistence/writeQueue";

type Cleanup = {
  /** Pictures that an open editor has and no record does yet. */
  held: string[];
  /** Pictures that lost a reference, each with the postbox to look for others in. */
  released: { picture: string; postboxId: string | null }[];
  working: Promise<void>;
};

export const usePictureCleanup = create<Cleanup>(() => ({
  held: [],
  released: [],
  working: Promise.resolve(),
}));

/** Of `pictures`, those that no key in scope mentions; undefined while that cannot be known. */
async function unreferenced(pictures: string[], isInScope: (key: string) => boolean) {
  for (;;) {
    if (!(await flushWrites())) return undefined;
    const { revision } = useWriteQueue.getState();
    const left = new Set(pictures);
    for (const key of storedKeys().filter((it) => it !== JOURNAL_KEY && isInScope(it))) {
      const text = left.size > 0 ? await readFromDisk(key) : "";
      if (text === null) return undefined;
      for (const picture of picturesMentionedIn(text)) left.delete(picture);
    }
    // A reference may have moved between keys during the reading.
    if (revision !== useWriteQueue.getState().revision) continue;
    return [...left].filter((picture) => !usePictureCleanup.getState().held.includes(picture));
  }
}

async function deleteReleased() {
  const { released } = usePictureCleanup.getState();
  if (released.length === 0) return;
  const owners = released.map(({ postboxId }) => postboxId);
  const unused = await unreferenced(
    released.map(({ picture }) => picture),
    (key) => ownerOf(key) === undefined || owners.includes(ownerOf(key) ?? null),
  );
  if (!unused) return;
  if (unused.length > 0) await deletePictureFiles(withThumbnails(unused));
  usePictureCleanup.setState((state) => ({
    released: state.released.filter((entry) => !released.includes(entry)),
  }));
}

async function sweep() {
  const unused = await unreferenced(picturesInFolder(await listPictureFiles()), () => true);
  // Checking every record is slow, and needed only when there is something to delete.
  if (unused?.length && (await isStorageIntact())) await deletePictureFiles(withThumbnails(unused));
}

function inBackground(work: () => Promise<void>) {
  // A file that would not go is tried again at the next release, foreground or launch.
  const working = usePictureCleanup
    .getState()
    .working.then(work)
    .catch(() => undefined);
  usePictureCleanup.setState({ working });
  return working;
}

export const deleteReleasedPictures = () => inBackground(deleteReleased);

/** After launch: removes what an import or a deletion left behind when it was cut off. */
export const sweepPictures = () => inBackground(sweep);

export const holdPicture = (picture: string) =>
  usePictureCleanup.setState(({ held }) => ({ held: [...held, picture] }));

/** `postboxId` is null for a picture that no postbox's wishes or letters can have. */
export function releasePictures(paths: (string | null)[], postboxId: string | null) {
  const pictures = paths.filter(isPictureFile);
  if (pictures.length === 0) return;
  usePictureCleanup.setState(({ held, released }) => ({
    held: held.filter((picture) => !pictures.includes(picture)),
    released: [...released, ...pictures.map((picture) => ({ picture, postboxId }))],
  }));
  void deleteReleasedPictures();
}

export async function picturesOwnedBy({ id, photoPath }: Postbox) {
  const ownKeys = storedKeys().filter((key) => ownerOf(key) === id);
  const texts = await Promise.all(ownKeys.map(readLatest));
  const mentioned = texts.flatMap((text) => picturesMentionedIn(text ?? ""));
  return [...new Set([photoPath, ...mentioned])].filter(isPictureFile);
}
