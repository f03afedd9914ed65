import type { ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { size, space } from "@/constants/theme";
import { InkText } from "@/src/components/ui/InkText";
import { LongPage } from "@/src/components/ui/LongPage";
import { usePictureViewer, type Reader } from "@/src/components/wishes/wishSource";
import { finishedLetter } from "@/src/domain/letterText";
import type { Postbox, SealedLetter, Wish } from "@/src/domain/records";
import { withoutExcessAccents } from "@/src/domain/text";

import { Letterhead } from "./Letterhead";
import { PaperStrip } from "./PaperStrip";
import { Signature } from "./Signature";
import { WishRow, wishRowsOf } from "./WishRow";

/** A sealed letter, or one that is ready to be: only a sealed one has its date. */
export type Sheet = Pick<SealedLetter, "nickname" | "season" | "body" | "wishSnapshot"> &
  Partial<Pick<SealedLetter, "sealedAt">>;

export const sheetOfDraft = (
  { nickname, season }: Postbox,
  draft: string,
  wishes: Wish[],
): Sheet => ({
  nickname,
  season,
  body: finishedLetter(draft),
  wishSnapshot: wishes,
});

type Props = Reader & {
  letter: Sheet;
  postbox: Postbox;
  /** Off the paper, and scrolling with it. */
  above?: ReactNode;
};

const NARROWEST_PRINT = 140;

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
    <PaperStrip key="letter" end="top" paperWidth={paperWidth}>
      <Letterhead nickname={nickname} season={season} postbox={postbox} />
      {/* The system's menu for selected text offers Share and Search. */}
      <InkText look="letter" selectable={reader.isParents}>
        {withoutExcessAccents(body)}
      </InkText>
      {wishSnapshot.length > 0 && (
        <InkText look="title" ink="berry" role="heading">
          My wish list
        </InkText>
      )}
    </PaperStrip>,
    ...wishRowsOf(wishSnapshot, columns).map((row) => (
      <PaperStrip key={row[0]?.place} paperWidth={paperWidth}>
        <WishRow
          row={row}
          columns={columns}
          paperWidth={paperWidth}
          isParents={reader.isParents}
          onView={viewPicture}
        />
      </PaperStrip>
    )),
    <PaperStrip key="signature" end="bottom" paperWidth={paperWidth}>
      <Signature nickname={nickname} sealedAt={sealedAt} />
    </PaperStrip>,
  ];
  return <LongPage rows={rows} />;
}

const styles = StyleSheet.create({
  above: { gap: space.md, paddingBottom: space.md },
});
