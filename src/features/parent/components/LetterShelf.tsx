import scenes from "@/assets/art/scenes.json";
import { Artwork } from "@/src/components/ui/Artwork";
import { InkText } from "@/src/components/ui/InkText";
import { OptionCard } from "@/src/components/ui/OptionCard";
import { Panel } from "@/src/components/ui/Panel";
import { momentLabel } from "@/src/domain/dateLabels";
import type { LetterEntry } from "@/src/store/persistence/storageKeys";

/** A postbox's sealed letters, as one panel for each season. */
export function renderLetterShelf(letters: LetterEntry[], onOpen: (letterKey: string) => void) {
  if (letters.length === 0) {
    return [
      <Panel key="none" title="Sealed letters">
        <InkText ink="muted">None yet. Each one is kept here once it is sealed.</InkText>
      </Panel>,
    ];
  }
  return [...new Set(letters.map(({ season }) => season))].map((season) => (
    <Panel key={season} title={`Christmas ${season}`}>
      {letters
        .filter((letter) => letter.season === season)
        .map(({ key, sealedAt }) => (
          <OptionCard
            key={key}
            title="Sealed letter"
            detail={momentLabel(sealedAt)}
            tone="berry"
            picture={<Artwork source={scenes.wax} width={44} />}
            onPress={() => onOpen(key)}
          />
        ))}
    </Panel>
  ));
}
