/** What an editor does with a photo, without the editor. */
import * as steps from "@/src/store/pictures/pictureActions";
import { endJob, isWanted, startJob } from "@/src/store/pictures/pictureJobs";

async function inJob(work) {
  const job = startJob();
  try {
    return (await work(job))?.name ?? null;
  } catch (error) {
    if (isWanted(job)) throw steps.explainFailure(error);
    return null;
  } finally {
    endJob(job);
  }
}

/** Resolves to the new picture's name, which is held until it is released. */
export const choosePhoto = (source) =>
  inJob(async (job) => {
    const [address] = await steps.pickPhotos(job, source);
    return address && steps.keepPhoto(job, address);
  });

async function cutFrom(job, address, trim) {
  const original = await steps.openOriginal(job, address);
  return steps.keepCut(job, original, trim).finally(() => steps.closeOriginal(original));
}

export const trimPicture = (name, trim) =>
  inJob(async (job) => cutFrom(job, await steps.copyStoredPicture(job, name), trim));

export const cutPickedPhoto = (trim) =>
  inJob(async (job) => cutFrom(job, (await steps.pickPhotos(job, "library"))[0], trim));
