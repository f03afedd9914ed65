import { Fragment } from "react";

import { InkText } from "@/src/components/ui/InkText";
import { Panel } from "@/src/components/ui/Panel";
import { exactMomentLabel, momentLabel } from "@/src/domain/dateLabels";
import type { LetterEntry } from "@/src/store/familyStore";

import { ShelvedLetter } from "./ShelvedLetter";

/** A row for each letter, under its season's heading, so that only those in view are read. */
export function letterShelfRows(letters: LetterEntry[], onOpen: (letterKey: string) => void) {
  if (letters.length === 0) {
    return [
      <Panel key="none" title="Sealed letters">
        <InkText ink="muted">None yet. Each one is kept here once it is sealed.</InkText>
      </Panel>,
    ];
  }
  const minuteOf = (instant: string) => instant.slice(0, "2027-12-10T18:05".length);
  return letters.map(({ key, season, sealedAt }, place) => {
    const sharesMinute = [letters[place - 1], letters[place + 1]].some(
      (other) => other && minuteOf(other.sealedAt) === minuteOf(sealedAt),
    );
    return (
      <Fragment key={key}>
        {season !== letters[place - 1]?.season && (
          <InkText look="strong" role="heading">{`Christmas ${season}`}</InkText>
        )}
        <ShelvedLetter
          letterKey={key}
          moment={(sharesMinute ? exactMomentLabel : momentLabel)(sealedAt)}
          onPress={() => onOpen(key)}
        />
      </Fragment>
    );
  });
}
