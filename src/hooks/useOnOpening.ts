import { useEffect, useEffectEvent } from "react";

export function useOnOpening(start: () => void) {
  const startOnce = useEffectEvent(start);
  useEffect(() => void startOnce(), []);
}
