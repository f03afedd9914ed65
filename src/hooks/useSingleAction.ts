import { useState } from "react";

import { attempt } from "@/src/store/ui/toastStore";

/** For an action that takes a while: it cannot be started again meanwhile. A refusal is a toast. */
export function useSingleAction() {
  const [isBusy, setIsBusy] = useState(false);

  const run = async (action: () => unknown) => {
    if (isBusy) return;
    setIsBusy(true);
    await attempt(action);
    setIsBusy(false);
  };
  return { run, isBusy };
}
