import { StyleSheet, View } from "react-native";

import { stationery } from "@/constants/theme";
import { themed } from "@/src/components/ui/themed";
import type { Extent } from "@/src/domain/pictureTrim";

/** Dims everything in `area` outside the frame at its centre. */
export function CropFrame({ area, frame }: { area: Extent; frame: Extent }) {
  const styles = useStyles();
  const [across, down] = [(area.width - frame.width) / 2, (area.height - frame.height) / 2];
  const shade = {
    width: area.width,
    height: area.height,
    borderLeftWidth: across,
    borderRightWidth: across,
    borderTopWidth: down,
    borderBottomWidth: down,
  };
  return (
    <View style={[styles.shade, shade]}>
      <View testID="frame" style={styles.frame} />
    </View>
  );
}

const useStyles = themed((palette) =>
  StyleSheet.create({
    shade: { borderColor: palette.scrim },
    frame: { flex: 1, borderWidth: 3, borderColor: stationery.sheet },
  }),
);
