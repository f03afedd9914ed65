import { create } from "zustand";

import { msUntilMidnight } from "@/src/domain/christmasDates";
import { now } from "@/src/services/clockService";

const useTodayStore = create(() => ({ today: now() }));

/** Calls back at midnight, and when a look at the clock finds that it has been set to another day. */
export const onNewDay = (listener: () => void) =>
  useTodayStore.subscribe(({ today }, before) => {
    if (today.toDateString() !== before.today.toDateString()) listener();
  });

export const useToday = () => useTodayStore((state) => state.today);

let midnight: ReturnType<typeof setTimeout> | undefined;

export const stopWatchingMidnight = () => clearTimeout(midnight);

/** Reads the clock now, and again at each midnight. */
export function refreshToday() {
  const today = now();
  useTodayStore.setState({ today });
  stopWatchingMidnight();
  midnight = setTimeout(refreshToday, msUntilMidnight(today));
}
