import { StyleSheet, View } from "react-native";

import { space } from "@/constants/theme";
import type { FrozenWish } from "@/src/domain/records";

import { Glyph, type GlyphName } from "../ui/Glyph";
import { InkText } from "../ui/InkText";

type Props = {
  wish: FrozenWish;
  /** On a card that opens the editor: the note is cut short, and the marks are in its own row. */
  isPreview?: boolean;
};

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

export function WishWords({ wish: { title, note, favourite, link }, isPreview }: Props) {
  return (
    <>
      <View style={styles.heading}>
        <InkText look="strong">{title}</InkText>
        {favourite && !isPreview && <Mark icon="star" label="Favourite" />}
        {link !== null && !isPreview && <LinkMark />}
      </View>
      {note !== "" && (
        <InkText ink="muted" numberOfLines={isPreview ? 2 : undefined}>
          {note}
        </InkText>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: "row", alignItems: "center", gap: space.xs },
});
