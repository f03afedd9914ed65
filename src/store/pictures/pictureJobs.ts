/** Who still wants picture work done, and which of the picker's copies each of them has. */
import { discardScratchFile, emptyScratchFolders } from "@/src/services/scratchFileService";

import { useFamily } from "../familyStore";

export type PictureJob = symbol;

const wanted = new Set<PictureJob>();
const ownerOfCopy = new Map<string, PictureJob>();

export const isWanted = (job: PictureJob) => wanted.has(job);

/** A copy can hold a location, so it lasts only as long as the job that has it. */
export function giveCopies(job: PictureJob, addresses: string[]) {
  for (const address of addresses) {
    if (isWanted(job)) ownerOfCopy.set(address, job);
    else discardScratchFile(address);
  }
}

/** The new job takes over `addresses` from whichever job had them. */
export function startJob(addresses: string[] = []) {
  const job: PictureJob = Symbol("picture job");
  wanted.add(job);
  giveCopies(job, addresses);
  return job;
}

export function tidyScratchFiles() {
  // A copy in use, or the photo that Android may still hand back, must stay.
  if (wanted.size === 0 && !useFamily.getState().interruptedWish) emptyScratchFolders();
}

/** Also stops it: a cloud photo may never arrive. Whatever the job still makes is deleted. */
export function endJob(job: PictureJob) {
  if (!wanted.delete(job)) return;
  for (const [address, owner] of ownerOfCopy) {
    if (owner !== job) continue;
    ownerOfCopy.delete(address);
    discardScratchFile(address);
  }
  tidyScratchFiles();
}

export function forgetJobs() {
  wanted.clear();
  ownerOfCopy.clear();
}
