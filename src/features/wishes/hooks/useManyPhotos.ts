import { useEffect, useState } from "react";

import { requireRoomForWish, roomForWishes } from "@/src/store/actions/wishActions";
import { addPhotoWishes } from "@/src/store/pictures/photoBatchActions";
import { endJob, startJob, type PictureJob } from "@/src/store/pictures/pictureJobs";

type TooMany = { addresses: string[]; room: number; owningJob: PictureJob };

/** Hands several photos to the list and leaves the editor, asking first if they do not all fit. */
export function useManyPhotos(postboxId: string, saveAndLeave: (save: () => void) => unknown) {
  const [tooMany, setTooMany] = useState<TooMany>();
  useEffect(() => tooMany && (() => endJob(tooMany.owningJob)), [tooMany]);

  const add = (addresses: string[]) =>
    void saveAndLeave(() => void addPhotoWishes(postboxId, addresses));

  return {
    take: (addresses: string[]) => {
      requireRoomForWish(postboxId);
      const room = roomForWishes(postboxId);
      if (addresses.length <= room) add(addresses);
      else setTooMany({ addresses, room, owningJob: startJob(addresses) });
    },
    roomQuestion: tooMany && {
      chosen: tooMany.addresses.length,
      room: tooMany.room,
      onAdd: () => add(tooMany.addresses.slice(0, tooMany.room)),
    },
  };
}
