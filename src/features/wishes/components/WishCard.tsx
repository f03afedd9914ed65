import { StyleSheet, View } from "react-native";

import { size, space } from "@/constants/theme";
import { WishThumbnail } from "@/src/components/pictures/WishThumbnail";
import { Glyph } from "@/src/components/ui/Glyph";
import { RoundButton } from "@/src/components/ui/RoundButton";
import { StripCard } from "@/src/components/ui/StripCard";
import { Tappable } from "@/src/components/ui/Tappable";
import { LinkMark, WishWords } from "@/src/components/wishes/WishWords";
import type { Wish } from "@/src/domain/records";
import { takeSecondTouch } from "@/src/services/touchService";

import type { CardSize } from "../cardSize";

type Props = CardSize & {
  wish: Wish;
  isHeld: boolean;
  onEdit: () => void;
  onView: () => void;
  onStar: () => void;
  onMenu: () => void;
  onDragStart: () => void;
};

export function WishCard(props: Props) {
  const { wish, height, lines, isHeld, onEdit, onView, onStar, onMenu, onDragStart } = props;
  const { title, note, favourite } = wish;
  return (
    <StripCard tone={favourite ? "gold" : "primary"} lifted={isHeld} style={{ height }}>
      <View style={styles.picture}>
        <WishThumbnail wish={wish} onView={onView} onChoose={onEdit} />
      </View>
      <View style={styles.beside}>
        <Tappable
          aria-label={note ? `${title}, ${note}` : title}
          onPress={onEdit}
          style={styles.words}
        >
          <WishWords wish={wish} previewLines={lines} />
        </Tappable>
        <View style={styles.controls}>
          <RoundButton
            label={`Favourite: ${title}`}
            role="checkbox"
            aria-checked={favourite}
            icon={favourite ? "star" : "star-outline"}
            ink={favourite ? "gold" : "muted"}
            bare
            onPress={onStar}
          />
          <View style={styles.spare}>{wish.link !== null && <LinkMark />}</View>
          <RoundButton
            label={`Move or delete ${title}`}
            icon="dots-horizontal"
            ink="muted"
            bare
            onPress={onMenu}
          />
          <View
            role="img"
            aria-label={`Drag ${title}`}
            style={[styles.handle, NO_BROWSER_SCROLL]}
            onStartShouldSetResponder={() => true}
            onResponderGrant={() => {
              if (!takeSecondTouch()) onDragStart();
            }}
            onResponderTerminationRequest={() => false}
          >
            <Glyph name="drag-horizontal-variant" ink="muted" side={28} />
          </View>
        </View>
      </View>
    </StripCard>
  );
}

// A browser would take a touch on the handle for a scroll. Phones ignore this style.
const NO_BROWSER_SCROLL: object = { touchAction: "none" };

const styles = StyleSheet.create({
  picture: { padding: space.sm, paddingRight: 0 },
  beside: { flex: 1 },
  words: { flexGrow: 1, paddingTop: space.md, paddingHorizontal: space.md },
  controls: { flexDirection: "row", alignItems: "center" },
  spare: { flex: 1 },
  handle: { width: size.touch, height: size.touch, alignItems: "center", justifyContent: "center" },
});
