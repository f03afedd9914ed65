import { create } from "zustand";

import { msUntilMidnight } from "@/src/domain/christmasDates";
import { now } from "@/src/services/clockService";

const useTodayStore = create(() => ({ today: now() }));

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
