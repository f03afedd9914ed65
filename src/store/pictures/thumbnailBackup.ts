/** Android drops an app's whole cloud backup past 25 MB, so it gets only the thumbnails that fit. */
import pLimit from "p-limit";

import { picturesMentionedIn, thumbnailOf } from "@/src/domain/pictureNames";
import * as files from "@/src/services/pictureFileService";

import { useFamily } from "../familyStore";
import { POSTBOXES_KEY } from "../persistence/storageKeys";
import { readLatest, storedKeys } from "../persistence/storedRecords";

// The rest of the 25 MB is for the database's own overhead, and what is written before next time.
const BACKUP_BYTES = 20 * 1024 * 1024;
const MOST_BYTES_PER_CODE_UNIT = 3;
// The backup is a tar archive, which gives each file a header and pads it.
const BYTES_AROUND_A_FILE = 1024;

const oneAtATime = pLimit(1);
let backedUp: unknown;

async function thumbnailsThatFit() {
  const newestLettersFirst = useFamily.getState().letterIndex.map(({ key }) => key);
  const stored = new Set(storedKeys());
  const wanted = new Set<string>();
  let room = BACKUP_BYTES;
  for (const key of new Set([...newestLettersFirst, POSTBOXES_KEY, ...stored])) {
    const text = (stored.has(key) && (await readLatest(key))) || "";
    room -= text.length * MOST_BYTES_PER_CODE_UNIT;
    for (const picture of picturesMentionedIn(text)) wanted.add(picture);
  }

  const fitting = new Set<string>();
  for (const thumbnail of Array.from(wanted, thumbnailOf)) {
    const bytes = files.pictureBytes(thumbnail);
    if (bytes === undefined) continue;
    room -= bytes + BYTES_AROUND_A_FILE;
    if (room < 0) break;
    fitting.add(thumbnail);
  }
  return fitting;
}

async function refresh() {
  const family = useFamily.getState();
  if (family === backedUp) return;
  const fitting = await thumbnailsThatFit();
  // Room is made first, so the folder is within its bound wherever this is cut off.
  for (const name of files.listBackedUpFiles()) if (!fitting.has(name)) files.takeOutOfBackup(name);
  for (const name of fitting) files.addToBackup(name);
  backedUp = family;
}

/** For when the family leaves the app: nobody waits then, and Android backs up only closed apps. */
export async function backUpThumbnails() {
  // After a failure, the next time tries again.
  if (files.NEEDS_THUMBNAIL_BACKUP) await oneAtATime(refresh).catch(() => undefined);
}
