import { useEffect, useState } from "react";

import { pictureAddress } from "@/src/services/pictureFileService";

type Found = { wanted: string; address: string | null; isFallback: boolean };

async function find(wanted: string, fallback: string | undefined, skipsWanted: boolean) {
  const lookFor = (file: string) => pictureAddress(file).catch(() => null);
  const address = skipsWanted ? null : await lookFor(wanted);
  if (address !== null || fallback === undefined) return { wanted, address, isFallback: false };
  return { wanted, address: await lookFor(fallback), isFallback: true };
}

/**
 * Where to load a stored file from, or `fallback` if it is missing or unreadable. The address is
 * undefined while looking, and null once neither is left to try.
 */
export function usePictureAddress(wanted: string, fallback?: string) {
  const [found, setFound] = useState<Found>();
  const [unreadable, setUnreadable] = useState<string>();
  const isUnreadable = unreadable === wanted;

  useEffect(() => {
    let isCurrent = true;
    void find(wanted, fallback, isUnreadable).then((next) => isCurrent && setFound(next));
    return () => {
      isCurrent = false;
    };
  }, [wanted, fallback, isUnreadable]);

  return {
    address: found?.wanted === wanted ? found.address : undefined,
    onUnreadable: () =>
      found?.isFallback ? setFound({ ...found, address: null }) : setUnreadable(wanted),
  };
}
