import type { ComponentProps } from "react";
import { StyleSheet, View } from "react-native";

import toys from "@/assets/art/toys.json";
import { radius, tinted } from "@/constants/theme";
import type { FrozenWish } from "@/src/domain/records";
import { toyOf } from "@/src/domain/toys";

import { StoredPicture } from "./StoredPicture";
import { Artwork } from "../ui/Artwork";
import { Glyph } from "../ui/Glyph";
import { themed } from "../ui/themed";

export type Pictured = Pick<FrozenWish, "title" | "picturePath">;

type Props = Pick<ComponentProps<typeof StoredPicture>, "whole" | "onMissing"> & {
  wish: Pictured;
  height: number;
  width?: number | "100%";
  /** Without the tile behind it. */
  bare?: boolean;
};

/** A wish's photo or built-in toy, or a present if it has neither. */
export function WishPicture({ wish, height, width = height, bare, ...stored }: Props) {
  const styles = useStyles();
  const { title, picturePath } = wish;
  const toy = toyOf(picturePath);
  const box = { width, height };
  const side = width === "100%" ? height : Math.min(width, height);
  return (
    <View style={[styles.frame, !bare && styles.tile, box]}>
      {picturePath === null && <Glyph name="gift-outline" side={side * 0.4} />}
      {toy && <Artwork source={toys[toy]} width={side * 0.78} label={title} />}
      {picturePath !== null && !toy && (
        <StoredPicture {...stored} name={picturePath} label={title} />
      )}
    </View>
  );
}

const useStyles = themed((palette) =>
  StyleSheet.create({
    frame: { alignItems: "center", justifyContent: "center", overflow: "hidden" },
    tile: { borderRadius: radius.field, backgroundColor: tinted(palette.primary) },
  }),
);
