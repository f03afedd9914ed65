import { StyleSheet, View } from "react-native";

import { radius, space, tinted } from "@/constants/theme";
import { PostboxAvatar } from "@/src/components/PostboxAvatar";
import { useStatusLook } from "@/src/components/postboxStatus";
import { InkText } from "@/src/components/ui/InkText";
import { StripCard } from "@/src/components/ui/StripCard";
import { Tappable } from "@/src/components/ui/Tappable";
import { usePalette } from "@/src/components/ui/themed";
import type { Postbox } from "@/src/domain/records";

export function PostboxTile({ postbox, onPress }: { postbox: Postbox; onPress: () => void }) {
  const { label, tone } = useStatusLook(postbox.id);
  const fill = { backgroundColor: tinted(usePalette()[tone]) };
  return (
    <StripCard tone={tone} large style={styles.tile}>
      <Tappable aria-label={`${postbox.nickname}, ${label}`} onPress={onPress} style={styles.face}>
        <PostboxAvatar postbox={postbox} side={96} />
        <InkText look="title" centred>
          {postbox.nickname}
        </InkText>
        <View style={[styles.pill, fill]}>
          <InkText look="tag" ink={tone} style={styles.capitals}>
            {label}
          </InkText>
        </View>
      </Tappable>
    </StripCard>
  );
}

const styles = StyleSheet.create({
  // Two to a row, until a long nickname or large text needs the whole of it.
  tile: { flexGrow: 1, minWidth: "45%", maxWidth: "100%" },
  face: { flexGrow: 1, flexShrink: 1, alignItems: "center", gap: space.sm, padding: space.lg },
  pill: { paddingHorizontal: space.md, paddingVertical: space.xs, borderRadius: radius.round },
  capitals: { textTransform: "uppercase" },
});
