/** Android drops an app's whole cloud backup past 25 MB, so it gets only the thumbnails that fit. */
import pLimit from "p-limit";

import { picturesInFolder, thumbnailOf } from "@/src/domain/pictureNames";
import * as files from "@/src/services/pictureFileService";

import { useFamily } from "../familyStore";
import { findPictureUse, keysWithPictures } from "./picturesInUse";
import { storedKeys } from "../persistence/storedRecords";

// The rest of the 25 MB is for the database's own overhead, and what is written before next time.
const BACKUP_BYTES = 20 * 1024 * 1024;
const MOST_BYTES_PER_CODE_UNIT = 3;
const MOST_BYTES_PER_RECORD = 2 * 1024 * 1024;
// The backup is a tar archive, which gives each file a header and pads it.
const BYTES_AROUND_A_FILE = 1024;

const oneAtATime = pLimit(1);
let backedUp: unknown;

type Use = Awaited<ReturnType<typeof findPictureUse>>;

/** Each one's name and bytes. */
function thumbnailsThatFit(use: Use, inBackup: Map<string, unknown>) {
  let room = BACKUP_BYTES - use.textLength * MOST_BYTES_PER_CODE_UNIT;
  const roomForUnread = use.unreadKeys.length * MOST_BYTES_PER_RECORD;
  const fitting = new Map<string, number>();
  // A copy whose use is not known may be a sealed letter's, so it keeps its place.
  for (const thumbnail of [...use.notKnown, ...use.mentioned].map(thumbnailOf)) {
    const bytes = files.pictureBytes(thumbnail);
    if (bytes === undefined || (room < roomForUnread && !inBackup.has(thumbnail))) continue;
    room -= bytes + BYTES_AROUND_A_FILE;
    if (room < 0) break;
    fitting.set(thumbnail, bytes);
  }
  return fitting;
}

async function refresh() {
  const family = useFamily.getState();
  if (family === backedUp) return;
  const newestLettersFirst = family.letterIndex.map(({ key }) => key);
  const everyKey = new Set([...newestLettersFirst, ...keysWithPictures(), ...storedKeys()]);
  const inBackup = files.backedUpBytesByName();
  const copied = picturesInFolder([...inBackup.keys()]);
  const use = await findPictureUse(copied, [...everyKey], { readsAll: true });
  const fitting = thumbnailsThatFit(use, inBackup);
  // Room is made first, so the folder is within its bound wherever this is cut off.
  for (const name of inBackup.keys()) if (!fitting.has(name)) files.takeOutOfBackup(name);
  // A copy that was cut off is shorter.
  for (const [name, bytes] of fitting) if (inBackup.get(name) !== bytes) files.addToBackup(name);
  if (use.areAllKnown) backedUp = family;
}

/** For when the family leaves the app: nobody waits then, and Android backs up only closed apps. */
export async function backUpThumbnails() {
  // After a failure, the next time tries again.
  if (files.NEEDS_THUMBNAIL_BACKUP) await oneAtATime(refresh).catch(() => undefined);
}
