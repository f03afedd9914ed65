import { useEffect, useState } from "react";

import { onForeground } from "@/src/services/appStateService";
import { hasPasscode } from "@/src/services/unlockService";
import { attempt } from "@/src/store/ui/toastStore";

/** Undefined until known. Checked again on each return from Settings. */
export function useHasPasscode() {
  const [isSet, setIsSet] = useState<boolean>();
  useEffect(() => {
    const check = () => void attempt(hasPasscode).then(setIsSet);
    check();
    return onForeground(check);
  }, []);
  return isSet;
}
