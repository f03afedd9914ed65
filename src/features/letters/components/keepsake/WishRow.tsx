import { StyleSheet, View } from "react-native";

import { radius, space, stationery } from "@/constants/theme";
import { WishThumbnail } from "@/src/components/pictures/WishThumbnail";
import { Glyph } from "@/src/components/ui/Glyph";
import { WishWords } from "@/src/components/wishes/WishWords";
import type { FrozenWish } from "@/src/domain/records";

import { PAPER_MARGIN } from "./PaperStrip";

type Row = { wish: FrozenWish; place: number }[];

const isPictured = (entry: Row[number] | undefined) => Boolean(entry?.wish.picturePath);

/** Keeps the list's order. Pictures stand side by side, and a wish in words has a line to itself. */
export function wishRowsOf(wishes: FrozenWish[], columns: number) {
  const rows: Row[] = [];
  wishes.forEach((wish, place) => {
    const [entry, last = []] = [{ wish, place }, rows.at(-1)];
    if (isPictured(entry) && isPictured(last[0]) && last.length < columns) last.push(entry);
    else rows.push([entry]);
  });
  return rows;
}

const GAP = space.md;
const MOUNT = 6;

type Props = {
  row: Row;
  columns: number;
  paperWidth: number;
  isParents?: boolean;
  onView: (place: number) => void;
};

export function WishRow({ row, columns, paperWidth, isParents, onView }: Props) {
  const print = { width: Math.floor((paperWidth - 2 * PAPER_MARGIN + GAP) / columns - GAP) };
  return (
    <View style={styles.row}>
      {row.map(({ wish, place }) =>
        wish.picturePath === null ? (
          <View key={place} style={styles.line}>
            <Glyph name="gift-outline" ink="berry" />
            <View style={styles.beside}>
              <WishWords wish={wish} isParents={isParents} />
            </View>
          </View>
        ) : (
          <View key={place} style={[styles.print, print, place % 2 ? styles.right : styles.left]}>
            <WishThumbnail
              wish={wish}
              side={print.width - 2 * (MOUNT + 1)}
              onView={() => onView(place)}
            />
            <View style={styles.caption}>
              <WishWords wish={wish} isParents={isParents} />
            </View>
          </View>
        ),
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "flex-start",
    justifyContent: "center",
    gap: GAP,
    paddingTop: 2,
  },
  line: { flex: 1, flexDirection: "row", gap: space.sm },
  beside: { flex: 1 },
  print: {
    padding: MOUNT,
    borderRadius: radius.panel,
    borderWidth: 1,
    borderColor: stationery.edge,
    backgroundColor: stationery.print,
  },
  left: { transform: [{ rotate: "-1deg" }] },
  right: { transform: [{ rotate: "1deg" }] },
  caption: { padding: space.xs, paddingTop: space.sm },
});
