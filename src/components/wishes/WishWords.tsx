import { StyleSheet, View } from "react-native";

import { space } from "@/constants/theme";
import type { FrozenWish } from "@/src/domain/records";
import { countInWords } from "@/src/domain/text";

import { WishLink } from "./WishLink";
import { Glyph, type GlyphName } from "../ui/Glyph";
import { InkText } from "../ui/InkText";

type Props = {
  wish: FrozenWish;
  /** On a card that opens the editor: the lines that title and note share. It has its own marks. */
  previewLines?: number;
  /** The link opens, in place of its sign. */
  isParents?: boolean;
  centred?: boolean;
};

export const wishCountLabel = (count: number) =>
  count === 0 ? "No wishes" : countInWords(count, "wish", "wishes");

function Mark({ icon, label }: { icon: GlyphName; label: string }) {
  return (
    <View accessible role="img" aria-label={label}>
      <Glyph name={icon} ink={icon === "star" ? "gold" : "muted"} side={22} />
    </View>
  );
}

/** Only ever a sign: a link opens from Parent Mode alone. */
export function LinkMark() {
  return <Mark icon="link-variant" label="Link for a grown-up" />;
}

export function WishWords({ wish, previewLines, isParents, centred }: Props) {
  const { title, note, favourite, link } = wish;
  const isPreview = previewLines !== undefined;
  const titleLines = isPreview && note !== "" ? previewLines - 1 : previewLines;
  return (
    <>
      <View style={[styles.heading, centred && styles.centred]}>
        <InkText look="strong" centred={centred} numberOfLines={titleLines}>
          {title}
        </InkText>
        {favourite && !isPreview && <Mark icon="star" label="Favourite" />}
        {link !== null && !isPreview && !isParents && <LinkMark />}
      </View>
      {note !== "" && (
        <InkText ink="muted" centred={centred} numberOfLines={isPreview ? 1 : undefined}>
          {note}
        </InkText>
      )}
      {link !== null && isParents && <WishLink link={link} />}
    </>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", gap: space.xs },
  centred: { alignSelf: "stretch", justifyContent: "center" },
});
