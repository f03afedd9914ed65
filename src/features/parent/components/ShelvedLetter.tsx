import { StyleSheet, View } from "react-native";

import seal from "@/assets/art/seal.json";
import { radius, space, stationery } from "@/constants/theme";
import { WishPicture } from "@/src/components/pictures/WishPicture";
import { Artwork } from "@/src/components/ui/Artwork";
import { InkText } from "@/src/components/ui/InkText";
import { Tappable } from "@/src/components/ui/Tappable";
import { ColourScheme } from "@/src/components/ui/themed";
import { wishCountLabel } from "@/src/components/wishes/WishWords";
import { firstWords } from "@/src/domain/letterText";
import { useSealedLetter } from "@/src/hooks/useSealedLetter";

type Props = { letterKey: string; moment: string; onPress: () => void };

const THUMBNAILS = { count: 3, side: 48 };

export function ShelvedLetter({ letterKey, moment, onPress }: Props) {
  const letter = useSealedLetter(letterKey);
  const words = letter ? firstWords(letter.body) : "";
  const count = letter ? wishCountLabel(letter.wishSnapshot.length) : "";
  const pictured = letter?.wishSnapshot.filter(({ picturePath }) => picturePath !== null) ?? [];
  return (
    <ColourScheme value="light">
      <Tappable
        aria-label={["Sealed letter", moment, count, words].filter(Boolean).join(", ")}
        onPress={onPress}
        style={styles.card}
      >
        <View style={styles.row}>
          <InkText look="tag" ink="berry" style={styles.grow}>
            {moment}
          </InkText>
          <Artwork source={seal.wax} width={36} />
        </View>
        <InkText numberOfLines={2}>
          {letter === null ? "This letter could not be read." : words}
        </InkText>
        <View style={[styles.row, styles.wishes]}>
          {pictured.slice(0, THUMBNAILS.count).map((wish, place) => (
            <WishPicture key={place} wish={wish} height={THUMBNAILS.side} />
          ))}
          <InkText ink="muted">{count}</InkText>
        </View>
      </Tappable>
    </ColourScheme>
  );
}

const styles = StyleSheet.create({
  card: {
    // Near its size once read, so that the list does not draw and read the whole shelf meanwhile.
    minHeight: 132,
    justifyContent: "space-between",
    gap: space.xs,
    padding: space.md,
    borderRadius: radius.panel,
    borderWidth: 1,
    borderColor: stationery.edge,
    backgroundColor: stationery.sheet,
  },
  row: { flexDirection: "row", alignItems: "center", gap: space.sm },
  grow: { flex: 1 },
  wishes: { flexWrap: "wrap" },
});
