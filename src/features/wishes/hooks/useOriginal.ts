import { useEffect, useState } from "react";

import { startingFraming, type Framing } from "@/src/domain/pictureFraming";
import type { Extent } from "@/src/domain/pictureTrim";
import type { Bitmap } from "@/src/services/pictureCodecService";
import { closeOriginal, openOriginal } from "@/src/store/pictures/pictureActions";
import { endJob, startJob, type PictureJob } from "@/src/store/pictures/pictureJobs";

/** `isStoredCopy` is for a saved picture, which has fewer pixels than the photo that it came from. */
type Source = { address: string; isStoredCopy?: boolean };

/** `framing` is that of the last cut made from it. */
type Original = Source & { owningJob: PictureJob; framing?: Framing };

/** The original in memory, for as long as the trim screen shows it. */
export type Page = Source & { bitmap: Bitmap; size: Extent; start: Framing };

const isSameShape = (one: Extent, other: Extent) =>
  Math.abs((one.width * other.height) / (one.height * other.width) - 1) < 0.01;

/** The file that the editor's picture came from. Every cut is made from it, and it goes last. */
export function useOriginal() {
  const [original, setOriginal] = useState<Original>();
  const [page, setPage] = useState<Page>();
  const owningJob = original?.owningJob;

  useEffect(() => owningJob && (() => endJob(owningJob)), [owningJob]);
  useEffect(() => page && (() => closeOriginal(page.bitmap)), [page]);

  const keep = (source: Source) =>
    setOriginal({ ...source, owningJob: startJob([source.address]) });
  const open = async (
    job: PictureJob,
    { address, isStoredCopy }: Source,
    startFor = startingFraming,
  ) => {
    const bitmap = await openOriginal(job, address);
    if (!bitmap) return false;
    const size = { width: bitmap.width, height: bitmap.height };
    setPage({ address, isStoredCopy, bitmap, size, start: startFor(size) });
    return true;
  };

  return {
    framing: original?.framing,
    page,
    keep,
    open,
    /** Where its last cut was made. Undefined while there is no original. */
    reopen:
      original &&
      ((job: PictureJob) =>
        open(job, original, (size) => original.framing ?? startingFraming(size))),
    /** Another file takes the open one's place, and its frame too if it has the same shape. */
    swap: async (job: PictureJob, address: string, framing: Framing) => {
      const startFor = (size: Extent) =>
        page && isSameShape(size, page.size) ? framing : startingFraming(size);
      if (await open(job, { address }, startFor)) keep({ address });
    },
    drop: () => setOriginal(undefined),
    noteCut: (framing: Framing) => setOriginal((current) => current && { ...current, framing }),
    close: () => setPage(undefined),
  };
}
