import { useRef, useState } from "react";

import { attempt } from "@/src/store/toastStore";

/** Runs one action at a time, so that a double tap does it once. A refusal becomes a toast. */
export function useSingleAction() {
  const isRunning = useRef(false);
  const [isBusy, setIsBusy] = useState(false);

  const run = async (action: () => unknown) => {
    if (isRunning.current) return;
    isRunning.current = true;
    setIsBusy(true);
    await attempt(action);
    isRunning.current = false;
    setIsBusy(false);
  };
  return { run, isBusy };
}
