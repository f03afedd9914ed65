import { seasonAfter } from "@/src/domain/seasons";
import { useIsSeasonOver, useSeason } from "@/src/hooks/useSeason";
import { useSingleAction } from "@/src/hooks/useSingleAction";
import { askToStartChristmas } from "@/src/store/actions/seasonQuestion";
import { useToday } from "@/src/store/todayStore";

import { ActionButton } from "./ui/ActionButton";
import { Notice } from "./ui/Notice";

/** `postboxId` is that of the draft under Review, which the new season keeps. */
type Props = { postboxId?: string };

/** Shows nothing until the season is over. It raises the prompt, and opens no Parent Mode. */
export function NewChristmasOffer({ postboxId }: Props) {
  return useIsSeasonOver() ? <Offer postboxId={postboxId} /> : null;
}

function Offer({ postboxId }: Props) {
  const season = useSeason();
  const coming = seasonAfter(season, useToday());
  const { run } = useSingleAction();
  const next = postboxId ? "Then this letter can be sealed." : "Sealed letters are kept.";
  return (
    <Notice
      tone="gold"
      icon="pine-tree-variant-outline"
      message={`Christmas ${season} is over. A grown-up can start the next one. ${next}`}
    >
      <ActionButton
        label={`Start Christmas ${coming}`}
        icon="shield-account-outline"
        tone="pine"
        onPress={() => run(() => askToStartChristmas(postboxId))}
      />
    </Notice>
  );
}
