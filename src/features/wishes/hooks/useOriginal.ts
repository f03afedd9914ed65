import { useEffect, useState } from "react";

import { startingFraming, type Framing } from "@/src/domain/pictureFraming";
import type { Extent } from "@/src/domain/pictureTrim";
import type { Bitmap } from "@/src/services/pictureCodecService";
import { closeOriginal, openOriginal } from "@/src/store/pictures/pictureActions";
import { endJob, startJob, type PictureJob } from "@/src/store/pictures/pictureJobs";

/** `framing` is that of the last cut made from it. */
type Original = { address: string; owningJob: PictureJob; framing?: Framing };

/** The original in memory, for as long as the trim screen shows it. */
export type Page = { bitmap: Bitmap; size: Extent; start: Framing };

/** The file that the editor's picture came from. Every cut is made from it, and it goes last. */
export function useOriginal() {
  const [original, setOriginal] = useState<Original>();
  const [page, setPage] = useState<Page>();
  const owningJob = original?.owningJob;

  useEffect(() => owningJob && (() => endJob(owningJob)), [owningJob]);
  useEffect(() => page && (() => closeOriginal(page.bitmap)), [page]);

  return {
    address: original?.address,
    framing: original?.framing,
    page,
    keep: (address: string) => setOriginal({ address, owningJob: startJob([address]) }),
    drop: () => setOriginal(undefined),
    noteCut: (framing: Framing) => setOriginal((current) => current && { ...current, framing }),
    open: async (job: PictureJob, address: string, framing?: Framing) => {
      const bitmap = await openOriginal(job, address);
      if (!bitmap) return;
      const size = { width: bitmap.width, height: bitmap.height };
      setPage({ bitmap, size, start: framing ?? startingFraming(size) });
    },
    close: () => setPage(undefined),
  };
}
