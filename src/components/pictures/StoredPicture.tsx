import { Image } from "expo-image";
import { useEffect } from "react";
import { StyleSheet, View } from "react-native";

import { thumbnailOf } from "@/src/domain/pictureNames";
import { usePictureAddress } from "@/src/hooks/usePictureAddress";

import { noteShape } from "./pictureShapes";
import { Glyph } from "../ui/Glyph";

type Props = {
  name: string;
  label: string;
  /** The whole picture, where otherwise only its thumbnail is loaded. */
  whole?: boolean;
  /** Cropped to fill its parent, as an avatar fills its circle. */
  fills?: boolean;
  onMissing?: (name: string) => void;
};

/** A picture from the app's folder, as large as fits its parent, or the placeholder. */
export function StoredPicture({ name, label, whole, fills, onMissing }: Props) {
  const file = whole ? name : thumbnailOf(name);
  // An Android cloud restore brings back thumbnails only.
  const { address, onUnreadable } = usePictureAddress(file, whole ? thumbnailOf(name) : undefined);
  const isMissing = address === null;

  useEffect(() => {
    if (isMissing) onMissing?.(name);
  }, [isMissing, name, onMissing]);

  if (isMissing) {
    return (
      <View accessible role="img" aria-label={`${label} (picture missing)`} style={styles.missing}>
        <Glyph name="image-broken-variant" ink="muted" side={whole ? 72 : 32} />
      </View>
    );
  }
  if (address === undefined) return null;
  return (
    <Image
      source={address}
      recyclingKey={file}
      // The default would keep a copy on disk after the picture is deleted.
      cachePolicy="memory"
      contentFit={fills ? "cover" : "contain"}
      // It may be zoomed into, so it must not be shrunk to the view's size.
      allowDownscaling={!whole}
      loading="eager"
      draggable={false}
      accessible={label !== ""}
      accessibilityLabel={label}
      onLoad={({ source }) => noteShape(file, source)}
      onError={onUnreadable}
      style={styles.picture}
    />
  );
}

const styles = StyleSheet.create({
  picture: { width: "100%", height: "100%" },
  missing: { flex: 1, alignSelf: "stretch", alignItems: "center", justifyContent: "center" },
});
