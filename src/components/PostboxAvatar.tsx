import { StyleSheet, View } from "react-native";

import avatars from "@/assets/art/avatars.json";
import { radius, tinted } from "@/constants/theme";
import { DEFAULT_AVATAR } from "@/src/domain/avatars";
import type { Postbox } from "@/src/domain/records";

import { StoredPicture } from "./pictures/StoredPicture";
import { Artwork } from "./ui/Artwork";
import { themed } from "./ui/themed";

type Props = { postbox: Pick<Postbox, "avatarId" | "photoPath">; side?: number };

export function PostboxAvatar({ postbox: { avatarId, photoPath }, side = 48 }: Props) {
  const styles = useStyles();
  const box = { width: side, height: side };
  return (
    <View style={[styles.avatar, box]}>
      {photoPath ? (
        <StoredPicture name={photoPath} label="" fills />
      ) : (
        <Artwork source={avatars[avatarId ?? DEFAULT_AVATAR]} width={side * 0.72} />
      )}
    </View>
  );
}

const useStyles = themed((palette) =>
  StyleSheet.create({
    avatar: {
      alignItems: "center",
      justifyContent: "center",
      overflow: "hidden",
      borderRadius: radius.round,
      backgroundColor: tinted(palette.primary),
    },
  }),
);
