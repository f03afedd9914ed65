import { useEffect, useState } from "react";
import { shallow } from "zustand/shallow";

import type { PhotoSource } from "@/src/services/pickerService";
import { pickPhotos, resumeInterruptedPick } from "@/src/store/pictures/pictureActions";
import { holdPicture, releasePictures } from "@/src/store/pictures/pictureCleanup";
import type { PictureJob } from "@/src/store/pictures/pictureJobs";

import { useLeaveGuard } from "./useLeaveGuard";
import { usePictureWork } from "./usePictureWork";

type Options<Fields> = {
  saved: Fields;
  /** What had been typed when Android restarted the app behind the picker. */
  interrupted: Fields | undefined;
  remember: (fields: Fields) => Promise<unknown>;
  pictureIn: (fields: Fields) => string | null;
  /** Whose wishes and letters may have the picture too. */
  postboxId: string | null;
  /** Going back closes a step inside the screen while this returns a way to. */
  stepCloser?: (fields: Fields) => (() => void) | undefined;
};

export type PhotoTaker = (job: PictureJob, addresses: string[]) => Promise<unknown>;

/** What the wish and postbox forms share: typed fields that outlast the picker, and a picture. */
export function usePictureForm<Fields extends object>(options: Options<Fields>) {
  const { saved, interrupted, remember, pictureIn, postboxId, stepCloser } = options;
  const [fields, setFields] = useState(interrupted ?? saved);
  const work = usePictureWork();
  const picture = pictureIn(fields);

  // A picture that the form lets go of is deleted, unless a saved record has it.
  useEffect(() => () => releasePictures([picture], postboxId), [picture, postboxId]);

  const saveAndLeave = useLeaveGuard({
    hasChanges: work.isBusy || !shallow(fields, saved),
    onDiscard: work.stop,
    closeStep: stepCloser?.(fields),
  });

  return {
    fields,
    setFields,
    work,
    saveAndLeave: (save: () => void) =>
      saveAndLeave(() => {
        save();
        // A form that leaves in the middle of a pick must not come back at the next launch.
        work.stop();
      }),
    change: (change: Partial<Fields>) => setFields((current) => ({ ...current, ...change })),
    pick: (source: PhotoSource, take: PhotoTaker, most?: number) =>
      work.run(async (job) => {
        await remember(fields);
        await take(job, await pickPhotos(job, source, most));
      }),
    resume: (take: PhotoTaker) =>
      work.run(async (job) => {
        if (picture) holdPicture(picture);
        await take(job, await resumeInterruptedPick(job));
      }),
  };
}
