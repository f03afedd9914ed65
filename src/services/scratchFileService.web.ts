/** A browser's scratch files are `blob:` addresses. */
import type * as Phone from "./scratchFileService";

const blobAt = async (address: string) => (await fetch(address)).blob();

export const openScratchFile: typeof Phone.openScratchFile = async (address) => {
  const blob = await blobAt(address);
  const readStart = async (length: number) =>
    new Uint8Array(await blob.slice(0, length).arrayBuffer());
  return { size: blob.size, readStart };
};

export const copyToScratch: typeof Phone.copyToScratch = async (address) =>
  URL.createObjectURL(await blobAt(address));

export const discardScratchFile: typeof Phone.discardScratchFile = (address) =>
  URL.revokeObjectURL(address);

// Each address is revoked when its job ends, and none outlives the page.
export const emptyScratchFolders: typeof Phone.emptyScratchFolders = () => undefined;

export const isDiskFull: typeof Phone.isDiskFull = (error) =>
  error instanceof DOMException && error.name === "QuotaExceededError";
