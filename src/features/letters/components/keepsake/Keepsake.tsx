import type { ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { size, space } from "@/constants/theme";
import { InkText } from "@/src/components/ui/InkText";
import { LongPage } from "@/src/components/ui/LongPage";
import { usePictureViewer, type Reader } from "@/src/components/wishes/wishSource";
import { letterRowsOf } from "@/src/domain/letters/rows";
import type { Sheet } from "@/src/domain/letters/sheet";
import { stampOf } from "@/src/domain/letters/stamps";
import type { Postbox } from "@/src/domain/records";
import { withoutExcessAccents } from "@/src/domain/text";

import { Letterhead } from "./Letterhead";
import { PaperStrip } from "./PaperStrip";
import { SealedBy } from "./SealedBy";
import { WishRow, wishRowsOf } from "./WishRow";

type Props = Reader & {
  letter: Sheet;
  postbox: Postbox;
  /** Off the paper, and scrolling with it. */
  above?: ReactNode;
};

const NARROWEST_PRINT = 140;

// Not every platform gives an empty last line its height.
const withLastLineDrawn = (words: string) => (words.endsWith("\n") ? `${words}\u00a0` : words);

/** The one sheet that Review, the child's sealed Letter tab and the parent's view all show. */
export function Keepsake({ letter, postbox, above, ...reader }: Props) {
  const { nickname, season, body, wishSnapshot, sealedAt } = letter;
  const viewPicture = usePictureViewer(reader);
  const { width, fontScale } = useWindowDimensions();
  const paperWidth = Math.min(width, size.readable) - 2 * space.lg;
  const columns = Math.min(Math.floor(paperWidth / (NARROWEST_PRINT * fontScale)), 3) || 1;

  const rows = [
    <View key="above" style={styles.above}>
      {above}
    </View>,
    <PaperStrip key="head" end="top" paperWidth={paperWidth}>
      <Letterhead nickname={nickname} season={season} stamp={stampOf(letter, postbox)} />
    </PaperStrip>,
    ...letterRowsOf(withoutExcessAccents(body)).map((words, place, { length }) => (
      <PaperStrip key={`words ${place}`} paperWidth={paperWidth} runsOn={place < length - 1}>
        {/* The system's menu for selected text offers Share and Search. */}
        <InkText look="letter" selectable={reader.isParents}>
          {withLastLineDrawn(words)}
        </InkText>
      </PaperStrip>
    )),
    ...wishRowsOf(wishSnapshot, columns).map((row, place) => (
      <PaperStrip key={`wishes ${place}`} paperWidth={paperWidth}>
        {place === 0 && (
          <InkText look="title" ink="berry" role="heading">
            My wish list
          </InkText>
        )}
        <WishRow
          row={row}
          columns={columns}
          paperWidth={paperWidth}
          isParents={reader.isParents}
          onView={viewPicture}
        />
      </PaperStrip>
    )),
    <PaperStrip key="foot" end="bottom" paperWidth={paperWidth}>
      {sealedAt !== undefined && <SealedBy nickname={nickname} sealedAt={sealedAt} />}
    </PaperStrip>,
  ];
  return <LongPage rows={rows} />;
}

const styles = StyleSheet.create({
  above: { gap: space.md, paddingBottom: space.md },
});
