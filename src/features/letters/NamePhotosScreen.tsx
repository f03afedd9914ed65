import type { StaticScreenProps } from "@react-navigation/native";
import { useState } from "react";
import { StyleSheet, View } from "react-native";

import { space } from "@/constants/theme";
import { ChildPage } from "@/src/components/ChildPage";
import { WishThumbnail } from "@/src/components/pictures/WishThumbnail";
import { ActionButton } from "@/src/components/ui/ActionButton";
import { FormField } from "@/src/components/ui/FormField";
import { InkText } from "@/src/components/ui/InkText";
import { usePictureViewer } from "@/src/components/wishes/wishSource";
import { wishProblems } from "@/src/domain/inputRules";
import type { Wish } from "@/src/domain/records";
import { isBlank } from "@/src/domain/text";
import { isUnnamedPhoto } from "@/src/domain/wishTitles";
import { useLeaveGuard } from "@/src/hooks/useLeaveGuard";
import { usePostbox } from "@/src/hooks/usePostbox";
import { renameWishes } from "@/src/store/actions/wishActions";
import { openedContents } from "@/src/store/familyStore";

const problemWith = (wish: Wish, title = "") =>
  isBlank(title) ? undefined : wishProblems({ ...wish, title, link: wish.link ?? "" }).title;

export function NamePhotosScreen({ route }: StaticScreenProps<{ postboxId: string }>) {
  const { postboxId } = route.params;
  const postbox = usePostbox(postboxId);
  // As they were on arrival, so that saving takes no row away while the page slides out.
  const [wishes] = useState(() => openedContents(postboxId).wishes);
  const [titles, setTitles] = useState<Record<string, string>>({});
  const viewPicture = usePictureViewer({ source: { postboxId } });
  const saveAndLeave = useLeaveGuard({ hasChanges: !Object.values(titles).every(isBlank) });
  if (!postbox) return null;

  return (
    <ChildPage
      postbox={postbox}
      title="Name the photos"
      footer={
        <ActionButton
          label="Save"
          icon="check"
          onPress={() => saveAndLeave(() => renameWishes(postboxId, titles))}
        />
      }
    >
      <InkText ink="muted">
        Say what each one shows. Any that you leave empty keep their name.
      </InkText>
      {wishes.map(
        (wish, place) =>
          isUnnamedPhoto(wish) && (
            <View key={wish.id} style={styles.row}>
              <WishThumbnail wish={wish} onView={() => viewPicture(place)} />
              <View style={styles.field}>
                <FormField
                  label={`Name for ${wish.title}`}
                  value={titles[wish.id] ?? ""}
                  problem={problemWith(wish, titles[wish.id])}
                  returnKeyType="done"
                  onChangeText={(title) => setTitles((typed) => ({ ...typed, [wish.id]: title }))}
                />
              </View>
            </View>
          ),
      )}
    </ChildPage>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: space.md },
  field: { flex: 1 },
});
