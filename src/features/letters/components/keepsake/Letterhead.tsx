import { StyleSheet, View } from "react-native";

import { space, stationery } from "@/constants/theme";
import { PostboxAvatar } from "@/src/components/PostboxAvatar";
import { InkText } from "@/src/components/ui/InkText";
import type { Portrait } from "@/src/domain/records";
import { inSentence } from "@/src/domain/text";

type Props = { nickname: string; season: number; stamp: Portrait };

/** Whose letter it is and which year's, with their avatar for a postage stamp. */
export function Letterhead({ nickname, season, stamp }: Props) {
  return (
    <View style={styles.head}>
      <View style={styles.words}>
        <InkText look="tag" ink="berry" maxFontSizeMultiplier={1.5}>
          {`CHRISTMAS ${season}`}
        </InkText>
        <InkText look="title" role="heading" maxFontSizeMultiplier={1.5}>
          {`${inSentence(nickname)}'s letter to Santa`}
        </InkText>
      </View>
      <View style={styles.stamp}>
        <PostboxAvatar postbox={stamp} side={60} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  head: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.md,
    paddingBottom: space.lg,
    borderBottomWidth: 1,
    borderColor: stationery.edge,
  },
  words: { flex: 1, gap: space.xs },
  stamp: {
    paddingHorizontal: space.xs,
    paddingVertical: space.sm,
    borderWidth: 2,
    borderStyle: "dashed",
    borderColor: stationery.edge,
    backgroundColor: stationery.print,
    transform: [{ rotate: "4deg" }],
  },
});
