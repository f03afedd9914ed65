import { useState } from "react";
import { StyleSheet } from "react-native";

import { radius } from "@/constants/theme";

import { WishPicture, type Pictured } from "./WishPicture";
import { Tappable } from "../ui/Tappable";

export const THUMBNAIL_SIDE = 92;

type Props = {
  wish: Pictured;
  onView: () => void;
  /** Offered, while the list is open, when the wish has no picture to show. */
  onChoose?: () => void;
  side?: number;
};

export function WishThumbnail({ wish, onView, onChoose, side = THUMBNAIL_SIDE }: Props) {
  const [missing, setMissing] = useState<string>();
  const canView = wish.picturePath !== null && wish.picturePath !== missing;
  const onPress = canView ? onView : onChoose;
  const picture = <WishPicture wish={wish} height={side} onMissing={setMissing} />;
  if (!onPress) return picture;
  return (
    <Tappable
      aria-label={`${canView ? "See the picture of" : "Pick a picture for"} ${wish.title}`}
      onPress={onPress}
      style={styles.thumbnail}
    >
      {picture}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  thumbnail: { alignSelf: "flex-start", borderRadius: radius.field },
});
