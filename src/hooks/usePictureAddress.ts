import { useEffect, useState } from "react";

import { pictureAddress } from "@/src/services/pictureFileService";

/** Where to load a stored file from: undefined while looking, null if it is missing. */
export function usePictureAddress(file: string) {
  const [found, setFound] = useState<{ file: string; address: string | null }>();
  useEffect(() => {
    let isCurrent = true;
    void pictureAddress(file)
      .catch(() => null)
      .then((address) => isCurrent && setFound({ file, address }));
    return () => {
      isCurrent = false;
    };
  }, [file]);
  return found?.file === file ? found.address : undefined;
}
