import { isSeasonOver } from "@/src/domain/seasons";
import { useFamily } from "@/src/store/familyStore";
import { useToday } from "@/src/store/todayStore";

export const useSeason = () => useFamily((family) => family.settings.currentSeason);

/** No letter can be sealed until a parent starts the coming Christmas. */
export const useIsSeasonOver = () => isSeasonOver(useSeason(), useToday());
