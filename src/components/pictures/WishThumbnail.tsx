import { useState } from "react";
import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";

import { radius } from "@/constants/theme";
import type { Extent } from "@/src/domain/pictureTrim";

import { WishPicture, type Pictured } from "./WishPicture";
import { Tappable } from "../ui/Tappable";

export const THUMBNAIL_SIDE = 92;

type Props = {
  wish: Pictured;
  onView: () => void;
  /** Offered, while the list is open, when the wish has no picture to show. */
  onChoose?: () => void;
  /** In place of the square tile: the picture at this size, on a mount. */
  print?: Extent & { mount: StyleProp<ViewStyle> };
};

export function WishThumbnail({ wish, onView, onChoose, print }: Props) {
  const [missing, setMissing] = useState<string>();
  const canView = wish.picturePath !== null && wish.picturePath !== missing;
  const onPress = canView ? onView : onChoose;
  const { width, height = THUMBNAIL_SIDE, mount = styles.thumbnail } = print ?? {};
  const picture = (
    <WishPicture
      wish={wish}
      width={width}
      height={height}
      bare={print !== undefined}
      onMissing={setMissing}
    />
  );
  if (!onPress) return <View style={mount}>{picture}</View>;
  return (
    <Tappable
      aria-label={`${canView ? "See the picture of" : "Pick a picture for"} ${wish.title}`}
      onPress={onPress}
      style={mount}
    >
      {picture}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  thumbnail: { alignSelf: "flex-start", borderRadius: radius.field },
});
