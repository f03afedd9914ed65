/** A browser's scratch files are `blob:` addresses. */
import type * as Phone from "./scratchFileService";

export const openScratchFile: typeof Phone.openScratchFile = async (address) => {
  const blob = await (await fetch(address)).blob();
  const read = async (offset: number, length: number) =>
    new Uint8Array(await blob.slice(offset, offset + length).arrayBuffer());
  return { size: blob.size, read };
};

export const discardScratchFile: typeof Phone.discardScratchFile = (address) =>
  URL.revokeObjectURL(address);

// Each address is revoked after its import, and none outlives the page.
export const emptyScratchFolders: typeof Phone.emptyScratchFolders = () => undefined;

export const isDiskFull: typeof Phone.isDiskFull = (error) =>
  error instanceof DOMException && error.name === "QuotaExceededError";
