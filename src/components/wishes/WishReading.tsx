import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { radius, space } from "@/constants/theme";
import type { FrozenWish } from "@/src/domain/records";

import { usePictureViewer, type Reader } from "./wishSource";
import { wishCountLabel, WishWords } from "./WishWords";
import { WishThumbnail } from "../pictures/WishThumbnail";
import { InkText } from "../ui/InkText";
import { LongPage } from "../ui/LongPage";
import { themed } from "../ui/themed";

type Props = Reader & {
  wishes: FrozenWish[];
  /** The rest of the page, in keyed parts, which scroll with the wishes. */
  above: ReactElement[];
};

/** A page that ends in a read-only wish list. */
export function WishReading({ wishes, above, ...reader }: Props) {
  const styles = useStyles();
  const viewPicture = usePictureViewer(reader);

  const rows = [
    ...above.map((part) => (
      <View key={part.key} style={styles.part}>
        {part}
      </View>
    )),
    <View key="heading" style={[styles.side, styles.top]}>
      <InkText look="strong" role="heading">
        {wishCountLabel(wishes.length)}
      </InkText>
    </View>,
    ...wishes.map((wish, place) => (
      <View key={`wish ${place}`} style={styles.side}>
        <View style={styles.row}>
          <WishThumbnail wish={wish} onView={() => viewPicture(place)} />
          <View style={styles.words}>
            <WishWords wish={wish} isParents={reader.isParents} />
          </View>
        </View>
      </View>
    )),
    <View key="end" style={[styles.side, styles.bottom]} />,
  ];
  return <LongPage rows={rows} />;
}

const useStyles = themed((palette) =>
  StyleSheet.create({
    part: { gap: space.md, paddingBottom: space.md },
    side: { paddingHorizontal: space.md, paddingBottom: space.sm, backgroundColor: palette.card },
    top: {
      paddingTop: space.md,
      borderTopLeftRadius: radius.panel,
      borderTopRightRadius: radius.panel,
    },
    bottom: { borderBottomLeftRadius: radius.panel, borderBottomRightRadius: radius.panel },
    row: {
      flexDirection: "row",
      gap: space.md,
      padding: space.sm,
      borderRadius: radius.field,
      backgroundColor: palette.page,
    },
    words: { flex: 1, justifyContent: "center", gap: space.xs },
  }),
);
