import { StyleSheet, View } from "react-native";

import art from "@/assets/art/launch.json";
import { space } from "@/constants/theme";
import { EarlyStartNotice } from "@/src/components/EarlyStartNotice";
import { NewChristmasOffer } from "@/src/components/NewChristmasOffer";
import { PageFrame } from "@/src/components/PageFrame";
import { ActionButton } from "@/src/components/ui/ActionButton";
import { Artwork } from "@/src/components/ui/Artwork";
import { Spotlight } from "@/src/components/ui/Spotlight";
import { useSeason } from "@/src/hooks/useSeason";
import { useFamily } from "@/src/store/familyStore";

import { PostboxTile } from "./components/PostboxTile";

type Props = { onPostbox: (postboxId: string) => void; onParent: () => void };

export function PostboxPickerScreen({ onPostbox, onParent }: Props) {
  const postboxes = useFamily((family) => family.postboxes);
  const season = useSeason();
  return (
    <PageFrame
      header={{ title: "Whose postbox?", subtitle: `Christmas ${season}`, isHome: true }}
      footer={
        <ActionButton label="Parent" icon="shield-account-outline" outlined onPress={onParent} />
      }
    >
      <NewChristmasOffer />
      <EarlyStartNotice />
      {postboxes.length === 0 ? (
        <Spotlight
          picture={<Artwork source={art.postbox} width={120} />}
          title="Ask a grown-up to make your postbox"
        />
      ) : (
        <View style={styles.grid}>
          {postboxes.map((postbox) => (
            <PostboxTile key={postbox.id} postbox={postbox} onPress={() => onPostbox(postbox.id)} />
          ))}
        </View>
      )}
    </PageFrame>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: "row", flexWrap: "wrap", gap: space.md },
});
