import { useEffect, useRef, useState } from "react";

import { PictureProblem } from "@/src/domain/pictureProblems";
import { abandonImport } from "@/src/store/pictureActions";
import { releasePictures } from "@/src/store/pictureCleanup";

export type PictureWork = ReturnType<typeof usePictureWork>;

/**
 * An editor's picture while it is being imported or trimmed. A picture that the editor lets go
 * of is released, and so deleted unless a saved record has it.
 */
export function usePictureWork(
  picture: string | null,
  onPicture: (picture: string | null) => void,
  postboxId: string | null,
) {
  const job = useRef<object | null>(null);
  const [isBusy, setIsBusy] = useState(false);
  const [problem, setProblem] = useState<PictureProblem>();

  useEffect(() => () => releasePictures([picture], postboxId), [picture, postboxId]);
  useEffect(() => abandonImport, []);

  const finish = (found?: PictureProblem) => {
    job.current = null;
    setIsBusy(false);
    setProblem(found);
  };
  const stop = () => {
    abandonImport();
    finish();
  };

  return {
    isBusy,
    problem,
    stop,
    replace: (next: string | null) => {
      stop();
      onPicture(next);
    },
    /** Resolves to whether the job ran to its end, without being stopped. */
    run: async (make: () => Promise<string | null>) => {
      if (job.current) return false;
      const mine = {};
      job.current = mine;
      setIsBusy(true);
      setProblem(undefined);
      const outcome = await make().catch((error: unknown) =>
        error instanceof PictureProblem ? error : new PictureProblem("notSaved"),
      );
      if (job.current !== mine) return false;
      if (typeof outcome === "string") onPicture(outcome);
      finish(outcome instanceof PictureProblem ? outcome : undefined);
      return true;
    },
  };
}
