/** The copies that the picker and the manipulator leave in the cache. */
import { Directory, File, FileMode, Paths } from "expo-file-system";

import type { ByteSource } from "@/src/domain/pictureInspection";

const PICKER_FOLDER = "ImagePicker";
const SCRATCH_FOLDERS = [PICKER_FOLDER, "ImageManipulator"];
// Below this, a failure is most likely the disk's, whatever the error says.
const NEARLY_FULL_BYTES = 20 * 1024 * 1024;

export async function openScratchFile(address: string): Promise<ByteSource> {
  const file = new File(address);
  const { size } = file;
  const readStart = async (length: number) => {
    // `File.slice` would load the whole file.
    const handle = file.open(FileMode.ReadOnly);
    try {
      return await handle.readBytes(Math.min(length, size));
    } finally {
      handle.close();
    }
  };
  return { size, readStart };
}

/** Resolves to the copy's address. */
export async function copyToScratch(address: string, name: string) {
  const folder = new Directory(Paths.cache, PICKER_FOLDER);
  folder.create({ idempotent: true });
  const copy = new File(folder, name);
  await new File(address).copy(copy);
  return copy.uri;
}

function ifItWillGo(remove: () => void) {
  try {
    remove();
  } catch {
    // It holds nothing up, and the next import or launch tries again.
  }
}

export const discardScratchFile = (address: string) =>
  ifItWillGo(() => {
    // Android hands over a file of unknown type uncopied, as a content address. That is not ours.
    const file = address.startsWith("file:") ? new File(address) : undefined;
    if (file?.exists) file.delete();
  });

/** A picker's copy can hold where the photo was taken, and neither library deletes any. */
export function emptyScratchFolders() {
  for (const name of SCRATCH_FOLDERS) {
    ifItWillGo(() => {
      const folder = new Directory(Paths.cache, name);
      for (const entry of folder.exists ? folder.list() : []) ifItWillGo(() => entry.delete());
    });
  }
}

export const isDiskFull = (error: unknown) =>
  /ENOSPC|No space left|enough space/i.test(String(error)) ||
  Paths.availableDiskSpace < NEARLY_FULL_BYTES;
