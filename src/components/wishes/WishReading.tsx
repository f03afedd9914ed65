import { useNavigation } from "@react-navigation/native";
import type { ReactElement, ReactNode } from "react";
import { FlatList, StyleSheet, View } from "react-native";

import { radius, space } from "@/constants/theme";
import type { FrozenWish } from "@/src/domain/records";
import { countInWords } from "@/src/domain/text";

import { WishWords } from "./WishWords";
import { albumOf } from "../pictures/album";
import { WishThumbnail } from "../pictures/WishThumbnail";
import { InkText } from "../ui/InkText";
import { columnStyles } from "../ui/ScrollArea";
import { themed } from "../ui/themed";

type Props = {
  wishes: FrozenWish[];
  /** The rest of the page, in keyed parts, which scroll with the wishes. */
  above: ReactElement[];
  /** Given on a parent's page only. */
  renderLink?: (link: string) => ReactNode;
};

/** A page that ends in a read-only wish list. Only the parts near the screen are drawn. */
export function WishReading({ wishes, above, renderLink }: Props) {
  const styles = useStyles();
  const navigation = useNavigation();
  // A parent's pictures must lock along with the page they were opened from.
  const viewer = renderLink ? "ParentPictures" : "Pictures";

  const renderWish = (item: FrozenWish, index: number) => (
    <View key={`wish ${index}`} style={styles.side}>
      <View style={styles.row}>
        <WishThumbnail
          wish={item}
          onView={() => navigation.navigate(viewer, albumOf(wishes, item))}
        />
        <View style={styles.words}>
          <WishWords wish={renderLink ? { ...item, link: null } : item} />
          {item.link !== null && renderLink?.(item.link)}
        </View>
      </View>
    </View>
  );

  const rows = [
    ...above.map((part) => (
      <View key={part.key} style={styles.part}>
        {part}
      </View>
    )),
    <View key="heading" style={[styles.side, styles.top]}>
      <InkText look="strong" role="heading">
        {wishes.length === 0 ? "No wishes" : countInWords(wishes.length, "wish", "wishes")}
      </InkText>
    </View>,
    ...wishes.map(renderWish),
    <View key="end" style={[styles.side, styles.bottom]} />,
  ];

  return (
    <FlatList
      data={rows}
      renderItem={({ item }) => item}
      initialNumToRender={7}
      maxToRenderPerBatch={6}
      windowSize={5}
      tabIndex={0}
      contentContainerStyle={[columnStyles.column, styles.page]}
    />
  );
}

const useStyles = themed((palette) =>
  StyleSheet.create({
    page: { padding: space.lg },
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
