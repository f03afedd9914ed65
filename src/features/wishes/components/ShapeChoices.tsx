import { StyleSheet, View } from "react-native";

import { radius, space } from "@/constants/theme";
import { Glyph, type GlyphName } from "@/src/components/ui/Glyph";
import { InkText } from "@/src/components/ui/InkText";
import { Tappable } from "@/src/components/ui/Tappable";
import { themed } from "@/src/components/ui/themed";
import type { FrameShape } from "@/src/domain/pictureFraming";

const SHAPES: { shape: FrameShape; label: string; icon: GlyphName }[] = [
  { shape: "whole", label: "Whole", icon: "fit-to-screen-outline" },
  { shape: "square", label: "Square", icon: "crop-square" },
  { shape: "wide", label: "Wide", icon: "crop-landscape" },
  { shape: "tall", label: "Tall", icon: "crop-portrait" },
];

// Four to a row, above two more rows of controls and below a picture that needs the room.
const MOST_TEXT_SCALE = 1.3;

type Props = { chosen: FrameShape; onChoose: (shape: FrameShape) => void };

export function ShapeChoices({ chosen, onChoose }: Props) {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label="The frame's shape" style={styles.row}>
      {SHAPES.map(({ shape, label, icon }) => {
        const isChosen = shape === chosen;
        const ink = isChosen ? "onFill" : "primary";
        return (
          <Tappable
            key={shape}
            role="radio"
            aria-label={label}
            aria-checked={isChosen}
            onPress={() => onChoose(shape)}
            style={[styles.choice, isChosen && styles.chosen]}
          >
            <Glyph name={icon} ink={ink} side={28} />
            <InkText look="tag" ink={ink} maxFontSizeMultiplier={MOST_TEXT_SCALE}>
              {label}
            </InkText>
          </Tappable>
        );
      })}
    </View>
  );
}

const useStyles = themed((palette) =>
  StyleSheet.create({
    row: { flexDirection: "row", borderRadius: radius.field, backgroundColor: palette.card },
    choice: {
      flex: 1,
      alignItems: "center",
      paddingVertical: space.xs,
      borderRadius: radius.field,
    },
    chosen: { backgroundColor: palette.primary },
  }),
);
