import { useEffect, useRef, useState } from "react";

import type { Refusal } from "@/src/domain/refusal";
import { forgetForms } from "@/src/store/pictures/interruptedForms";
import { explainFailure } from "@/src/store/pictures/pictureActions";
import { endJob, isWanted, startJob, type PictureJob } from "@/src/store/pictures/pictureJobs";

export type PictureWork = ReturnType<typeof usePictureWork>;

/** An editor's one picture job, and what went wrong with the last. */
export function usePictureWork() {
  const current = useRef<PictureJob>(null);
  const [status, setStatus] = useState<{ isBusy: boolean; problem?: Refusal }>({ isBusy: false });

  // The stored form stays: this also runs when Android destroys the screen behind the picker.
  useEffect(() => () => void (current.current && endJob(current.current)), []);

  const finish = (problem?: Refusal) => {
    if (current.current) {
      endJob(current.current);
      forgetForms();
    }
    current.current = null;
    setStatus({ isBusy: false, problem });
  };

  return {
    ...status,
    stop: () => finish(),
    run: async (work: (job: PictureJob) => Promise<unknown>) => {
      finish();
      const job = startJob();
      current.current = job;
      setStatus({ isBusy: true });
      const problem = await work(job).then(() => undefined, explainFailure);
      if (isWanted(job)) finish(problem);
    },
  };
}
