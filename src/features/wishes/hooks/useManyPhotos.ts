import { useEffect, useEffectEvent, useState } from "react";

import { requireRoomForWish, roomForWishes } from "@/src/store/actions/wishActions";
import { endJob, startJob, type PictureJob } from "@/src/store/pictures/pictureJobs";

type Picked = { addresses: string[]; room: number; owningJob: PictureJob };

/**
 * Holds several photos for the editor, and asks first if they do not all fit. `onReady` sees the
 * form as it is by then, with whatever was typed while they were on their way.
 */
export function useManyPhotos(postboxId: string, onReady: (addresses: string[]) => void) {
  const [picked, setPicked] = useState<Picked>();
  const owningJob = picked?.owningJob;
  useEffect(() => owningJob && (() => endJob(owningJob)), [owningJob]);

  const ready = picked && picked.addresses.length <= picked.room ? picked.addresses : undefined;
  const handOver = useEffectEvent(onReady);
  useEffect(() => {
    if (ready) handOver(ready);
  }, [ready]);

  return {
    ready,
    take: (addresses: string[]) => {
      requireRoomForWish(postboxId);
      setPicked({ addresses, room: roomForWishes(postboxId), owningJob: startJob(addresses) });
    },
    roomQuestion: picked &&
      !ready && {
        chosen: picked.addresses.length,
        room: picked.room,
        onAdd: () => setPicked({ ...picked, addresses: picked.addresses.slice(0, picked.room) }),
      },
  };
}
