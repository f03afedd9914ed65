/** Apart from its actions, so that the wish list can watch it without loading the import. */
import { create } from "zustand";

import { endJob, type PictureJob } from "./pictureJobs";

export type PhotoBatch = {
  /** Null once it has ended, and only its failures are left to show. */
  job: PictureJob | null;
  total: number;
  /** The place of the photo in hand, counted from 1 like a failure's. */
  place: number;
  failures: { place: number; message: string }[];
};

/** By postbox id. */
export const usePhotoBatches = create<Record<string, PhotoBatch | undefined>>(() => ({}));

export const isAddingPhotos = (postboxId: string, batches = usePhotoBatches.getState()) =>
  Boolean(batches[postboxId]?.job);

export const useIsAddingPhotos = (postboxId: string) =>
  usePhotoBatches((batches) => isAddingPhotos(postboxId, batches));

/** Stop, or OK on its failures. Those of a batch that is stopped are still shown. */
export function closeBatch(postboxId: string) {
  const batch = usePhotoBatches.getState()[postboxId];
  if (batch?.job) endJob(batch.job);
  const hasReport = batch?.job && batch.failures.length > 0;
  usePhotoBatches.setState({ [postboxId]: hasReport ? { ...batch, job: null } : undefined });
}
