import { seasonAt } from "@/src/domain/christmasDates";
import { isSeasonAhead } from "@/src/domain/seasons";
import { useSeason } from "@/src/hooks/useSeason";
import { useSingleAction } from "@/src/hooks/useSingleAction";
import { goBackToComingChristmas } from "@/src/store/actions/seasonQuestion";
import { useToday } from "@/src/store/todayStore";

import { ActionButton } from "./ui/ActionButton";
import { Notice } from "./ui/Notice";

/** The way back, while the season is later than the coming Christmas. */
export function EarlyStartNotice() {
  const season = useSeason();
  const today = useToday();
  const { run } = useSingleAction();
  if (!isSeasonAhead(season, today)) return null;
  return (
    <Notice
      tone="gold"
      icon="pine-tree-variant-outline"
      message={`Christmas ${season} was started early, so new letters go under ${season}. A grown-up can go back.`}
    >
      <ActionButton
        label={`Back to Christmas ${seasonAt(today)}`}
        icon="undo"
        outlined
        onPress={() => run(goBackToComingChristmas)}
      />
    </Notice>
  );
}
