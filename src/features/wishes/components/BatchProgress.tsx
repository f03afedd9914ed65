import { StyleSheet, View } from "react-native";

import { radius, space } from "@/constants/theme";
import { ActionButton } from "@/src/components/ui/ActionButton";
import { Glyph } from "@/src/components/ui/Glyph";
import { InkText } from "@/src/components/ui/InkText";
import { Notice } from "@/src/components/ui/Notice";
import { themed } from "@/src/components/ui/themed";
import { failureReport } from "@/src/domain/pictureProblems";
import type { PhotoBatch } from "@/src/store/photoBatchStore";

type Props = { batch: PhotoBatch; onClose: () => void };

/** How far several photos have got, and afterwards which of them failed. */
export function BatchProgress({ batch: { job, place, total, failures }, onClose }: Props) {
  const styles = useStyles();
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
        <InkText look="strong" aria-live="polite">{`${place} of ${total}`}</InkText>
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
