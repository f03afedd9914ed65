import { ActionButton } from "@/src/components/ui/ActionButton";
import { Notice } from "@/src/components/ui/Notice";
import { seasonAt } from "@/src/domain/christmasDates";
import { isSeasonAhead } from "@/src/domain/seasons";
import { useSeason } from "@/src/hooks/useSeason";
import { useSingleAction } from "@/src/hooks/useSingleAction";
import { returnToComingChristmas } from "@/src/store/actions/seasonActions";
import { useToday } from "@/src/store/todayStore";
import { showToast } from "@/src/store/ui/toastStore";

/** The way back, while the season is later than the coming Christmas. */
export function EarlyStartNotice() {
  const season = useSeason();
  const today = useToday();
  const { run } = useSingleAction();
  if (!isSeasonAhead(season, today)) return null;

  const coming = seasonAt(today);
  const goBack = async () => {
    if (await returnToComingChristmas()) showToast(`It is Christmas ${coming} again`);
  };
  return (
    <Notice
      tone="gold"
      icon="pine-tree-variant-outline"
      message={`Christmas ${season} was started before Christmas ${coming} was over. Going back clears nothing.`}
    >
      <ActionButton
        label={`Back to Christmas ${coming}`}
        icon="undo"
        outlined
        onPress={() => run(goBack)}
      />
    </Notice>
  );
}
