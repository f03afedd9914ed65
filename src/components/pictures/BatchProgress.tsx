import { StyleSheet, View } from "react-native";

import { radius, space } from "@/constants/theme";
import { failureReport } from "@/src/domain/pictureProblems";
import { closeBatch, usePhotoBatches } from "@/src/store/pictures/photoBatchStore";

import { ActionButton } from "../ui/ActionButton";
import { Glyph } from "../ui/Glyph";
import { Notice } from "../ui/Notice";
import { SpokenText } from "../ui/SpokenText";
import { themed } from "../ui/themed";

// About as long as a count takes to say, so that speech never falls behind.
const COUNT_REST_MS = 1_000;

/** How far several photos have got, and afterwards which of them failed. */
export function BatchProgress({ postboxId }: { postboxId: string }) {
  const styles = useStyles();
  const batch = usePhotoBatches((batches) => batches[postboxId]);
  if (!batch) return null;

  const { job, place, total, failures } = batch;
  const onClose = () => closeBatch(postboxId);
  if (!job) {
    return (
      <Notice message={failureReport(failures)} icon="image-broken-variant">
        <ActionButton label="OK" icon="check" outlined onPress={onClose} />
      </Notice>
    );
  }
  const filled = { width: `${(100 * place) / total}%` } as const;
  return (
    <View style={styles.row}>
      <Glyph name="image-outline" ink="pine" side={32} />
      <View style={styles.progress}>
        <SpokenText look="strong" restMs={COUNT_REST_MS}>{`${place} of ${total}`}</SpokenText>
        <View style={styles.track}>
          <View style={[styles.fill, filled]} />
        </View>
      </View>
      <ActionButton label="Stop" icon="close" outlined onPress={onClose} />
    </View>
  );
}

const useStyles = themed((palette) =>
  StyleSheet.create({
    row: {
      flexDirection: "row",
      alignItems: "center",
      gap: space.md,
      padding: space.md,
      borderRadius: radius.panel,
      backgroundColor: palette.card,
    },
    progress: { flex: 1, gap: space.xs },
    track: { borderRadius: radius.round, backgroundColor: palette.line },
    fill: { height: space.sm, borderRadius: radius.round, backgroundColor: palette.pine },
  }),
);
