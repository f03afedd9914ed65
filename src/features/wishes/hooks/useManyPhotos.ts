import { useEffect, useState } from "react";

import { addPhotoWishes } from "@/src/store/photoBatchActions";
import { endJob, startJob, type PictureJob } from "@/src/store/pictureJobs";
import { requireRoomForWish, roomForWishes } from "@/src/store/wishActions";

type TooMany = { addresses: string[]; room: number; keeper: PictureJob };

/** Hands several photos to the list and leaves the editor, asking first if they do not all fit. */
export function useManyPhotos(postboxId: string, saveAndLeave: (save: () => void) => unknown) {
  const [tooMany, setTooMany] = useState<TooMany>();
  useEffect(() => tooMany && (() => endJob(tooMany.keeper)), [tooMany]);

  const add = (addresses: string[]) =>
    void saveAndLeave(() => void addPhotoWishes(postboxId, addresses));

  return {
    take: (addresses: string[]) => {
      requireRoomForWish(postboxId);
      const room = roomForWishes(postboxId);
      if (addresses.length <= room) add(addresses);
      else setTooMany({ addresses, room, keeper: startJob(addresses) });
    },
    roomQuestion: tooMany && {
      chosen: tooMany.addresses.length,
      room: tooMany.room,
      onAdd: () => add(tooMany.addresses.slice(0, tooMany.room)),
    },
  };
}
