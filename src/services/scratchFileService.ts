/** The copies that the picker and the manipulator leave in the cache. */
import { Directory, File, FileMode, Paths } from "expo-file-system";

import type { ByteSource } from "@/src/domain/pictureEndings";

const SCRATCH_FOLDERS = ["ImagePicker", "ImageManipulator"];
// Below this, a failure is most likely the disk's, whatever the error says.
const NEARLY_FULL_BYTES = 20 * 1024 * 1024;

export async function openScratchFile(address: string): Promise<ByteSource> {
  const file = new File(address);
  const { size } = file;
  const read = async (offset: number, length: number) => {
    // `File.slice` would load the whole file.
    const handle = file.open(FileMode.ReadOnly);
    try {
      handle.offset = offset;
      return await handle.readBytes(Math.min(length, size - offset));
    } finally {
      handle.close();
    }
  };
  return { size, read };
}

export function discardScratchFile(address: string) {
  const file = new File(address);
  if (file.exists) file.delete();
}

/** A picker's copy can hold where the photo was taken, and neither library deletes any. */
export function emptyScratchFolders() {
  for (const name of SCRATCH_FOLDERS) {
    const folder = new Directory(Paths.cache, name);
    if (folder.exists) folder.delete();
  }
}

export const isDiskFull = (error: unknown) =>
  /ENOSPC|No space left|enough space/i.test(String(error)) ||
  Paths.availableDiskSpace < NEARLY_FULL_BYTES;
