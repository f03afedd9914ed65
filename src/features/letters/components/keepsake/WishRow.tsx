import { StyleSheet, View } from "react-native";
import { useShallow } from "zustand/react/shallow";

import { radius, space, stationery } from "@/constants/theme";
import { usePictureShapes } from "@/src/components/pictures/pictureShapes";
import { WishThumbnail } from "@/src/components/pictures/WishThumbnail";
import { Glyph } from "@/src/components/ui/Glyph";
import { WishWords } from "@/src/components/wishes/WishWords";
import { thumbnailOf } from "@/src/domain/pictureNames";
import { fittedIn } from "@/src/domain/pictureTrim";
import type { FrozenWish } from "@/src/domain/records";

import { PAPER_MARGIN } from "./PaperStrip";

type Row = { wish: FrozenWish; place: number }[];

// About four lines under a print.
const CAPTION = { mostLetters: 64, mostNoteLines: 2 };

function canShareRow(entry: Row[number] | undefined) {
  if (!entry?.wish.picturePath) return false;
  const { title, note } = entry.wish;
  return (
    title.length + note.length <= CAPTION.mostLetters &&
    note.split("\n").length <= CAPTION.mostNoteLines
  );
}

/** Keeps the list's order. Prints stand side by side; many words, or only words, get a row. */
export function wishRowsOf(wishes: FrozenWish[], columns: number) {
  const rows: Row[] = [];
  wishes.forEach((wish, place) => {
    const [entry, last = []] = [{ wish, place }, rows.at(-1)];
    if (canShareRow(entry) && canShareRow(last[0]) && last.length < columns) last.push(entry);
    else rows.push([entry]);
  });
  return rows;
}

const GAP = space.md;
const MOUNT = 6;
// Of its column's width.
const TALLEST_PRINT = 1.4;

type Props = {
  row: Row;
  columns: number;
  paperWidth: number;
  isParents?: boolean;
  onView: (place: number) => void;
};

/** Each print has its picture's shape. They stand on one line, with their words below it. */
export function WishRow({ row, columns, paperWidth, isParents, onView }: Props) {
  const shapes = usePictureShapes(
    useShallow((known) => row.map(({ wish }) => known[thumbnailOf(wish.picturePath ?? "")])),
  );
  const rowWidth = paperWidth - 2 * PAPER_MARGIN;
  const column = { width: Math.floor((rowWidth + GAP) / columns - GAP) };
  const sizeOf = (shape = 1) =>
    fittedIn(
      {
        width: (row.length > 1 ? column.width : rowWidth) - 2 * MOUNT,
        height: column.width * (shape < 1 ? TALLEST_PRINT : 1) - 2 * MOUNT,
      },
      shape,
    );
  const tallest = Math.max(...shapes.map((shape) => sizeOf(shape).height));
  const stand = { height: Math.ceil(tallest) + 2 * MOUNT };

  return (
    <View style={styles.row}>
      {row.map(({ wish, place }, at) =>
        wish.picturePath === null ? (
          <View key={place} style={styles.line}>
            <Glyph name="gift-outline" ink="berry" />
            <View style={styles.wide}>
              <WishWords wish={wish} isParents={isParents} />
            </View>
          </View>
        ) : (
          <View key={place} style={[styles.pictured, row.length > 1 ? column : styles.wide]}>
            <View style={[styles.stand, stand]}>
              <WishThumbnail
                wish={wish}
                print={{
                  ...sizeOf(shapes[at]),
                  mount: [styles.mount, place % 2 ? styles.right : styles.left],
                }}
                onView={() => onView(place)}
              />
            </View>
            <WishWords wish={wish} isParents={isParents} centred />
          </View>
        ),
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", justifyContent: "center", gap: GAP, paddingTop: space.xs },
  line: { flex: 1, flexDirection: "row", gap: space.sm },
  wide: { flex: 1 },
  pictured: { alignItems: "center" },
  stand: { justifyContent: "flex-end", marginBottom: space.sm },
  mount: {
    padding: MOUNT - 1,
    borderRadius: radius.paper,
    borderWidth: 1,
    borderColor: stationery.edge,
    backgroundColor: stationery.print,
  },
  left: { transform: [{ rotate: "-1deg" }] },
  right: { transform: [{ rotate: "1deg" }] },
});
