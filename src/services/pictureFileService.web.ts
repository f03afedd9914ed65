import { createStore, delMany, get, keys, set } from "idb-keyval";

import type * as Phone from "./pictureFileService";

const files = createStore("santa-pictures", "files");
const addresses = new Map<string, string>();

export const pictureAddress: typeof Phone.pictureAddress = async (name) => {
  const file = addresses.has(name) ? undefined : await get<Blob>(name, files);
  if (file && !addresses.has(name)) addresses.set(name, URL.createObjectURL(file));
  return addresses.get(name) ?? null;
};

export const listPictureFiles: typeof Phone.listPictureFiles = () => keys<string>(files);

export const keepPictureFile: typeof Phone.keepPictureFile = async (scratchAddress, name) => {
  const file = await (await fetch(scratchAddress)).blob();
  await set(name, file, files);
  // As on a phone, its address is then known at once.
  addresses.set(name, URL.createObjectURL(file));
};

export const deletePictureFiles: typeof Phone.deletePictureFiles = async (names) => {
  await delMany(names, files);
  for (const name of names) {
    URL.revokeObjectURL(addresses.get(name) ?? "");
    addresses.delete(name);
  }
};

// A browser has no backup.
export const NEEDS_THUMBNAIL_BACKUP = false;
