/** The child's own sheet in small. It is a picture of the letter, so its text keeps one size. */
import { StyleSheet, View } from "react-native";

import { space, typeScale } from "@/constants/theme";
import { WishPicture } from "@/src/components/pictures/WishPicture";
import { InkText } from "@/src/components/ui/InkText";
import type { Sheet } from "@/src/domain/letters/sheet";
import { excerptOf } from "@/src/domain/letterText";

import { PaperTrim } from "../keepsake/PaperStrip";

type Props = { letter: Sheet; width: number; height: number };

const FIRST_WISHES = 3;

export function SheetHead({ letter, width, height }: Props) {
  const lines = Math.floor((height - 2 * space.xl) / typeScale.body.lineHeight);
  return (
    <>
      <PaperTrim width={width} />
      <View style={styles.words}>
        <InkText numberOfLines={lines} allowFontScaling={false}>
          {excerptOf(letter.body)}
        </InkText>
      </View>
    </>
  );
}

export function SheetFoot({ letter: { wishSnapshot }, width }: Props) {
  const pictured = wishSnapshot.filter(({ picturePath }) => picturePath !== null);
  const side = (width - 2 * space.lg + space.sm) / FIRST_WISHES - space.sm;
  return (
    <>
      <View style={[styles.words, styles.foot]}>
        {wishSnapshot.length > 0 && (
          <InkText look="title" ink="berry" allowFontScaling={false}>
            My wish list
          </InkText>
        )}
        <View style={pictured.length > 0 && styles.pictures}>
          {(pictured.length > 0 ? pictured : wishSnapshot)
            .slice(0, FIRST_WISHES)
            .map((wish, place) =>
              wish.picturePath === null ? (
                <InkText key={place} look="strong" numberOfLines={1} allowFontScaling={false}>
                  {wish.title}
                </InkText>
              ) : (
                <WishPicture key={place} wish={wish} height={side} />
              ),
            )}
        </View>
      </View>
      <PaperTrim width={width} />
    </>
  );
}

const styles = StyleSheet.create({
  words: { flex: 1, padding: space.lg },
  foot: { gap: space.sm, paddingTop: 0 },
  pictures: { flexDirection: "row", justifyContent: "center", gap: space.sm },
});
