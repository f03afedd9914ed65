import { useEffect, useState } from "react";
import { useErrorBoundary } from "react-error-boundary";

import type * as restOfApp from "./restOfApp";

export type RestOfApp = typeof restOfApp;

// Not `React.lazy`, which holds a component back for 300 ms after its fallback.
const load = () => import("./restOfApp");

/** Undefined until it has loaded, which starts once the first screen is painted. */
export function useRestOfApp() {
  const { showBoundary } = useErrorBoundary();
  const [rest, setRest] = useState<RestOfApp>();

  useEffect(() => {
    const frame = requestAnimationFrame(() => setTimeout(() => load().then(setRest, showBoundary)));
    return () => cancelAnimationFrame(frame);
  }, [showBoundary]);

  useEffect(() => rest?.startHousekeeping(), [rest]);
  useEffect(() => rest?.warmUp(), [rest]);
  return rest;
}
