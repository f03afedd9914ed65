import { StyleSheet, View } from "react-native";

import seal from "@/assets/art/seal.json";
import { space } from "@/constants/theme";
import { Artwork } from "@/src/components/ui/Artwork";
import { InkText } from "@/src/components/ui/InkText";
import { dayLabel } from "@/src/domain/dateLabels";
import { inSentence } from "@/src/domain/text";

export function SealedBy({ nickname, sealedAt }: { nickname: string; sealedAt: string }) {
  return (
    <View style={styles.row}>
      <View style={styles.words}>
        <InkText look="strong">{`Sealed by ${inSentence(nickname)}`}</InkText>
        <InkText ink="muted">{`on ${dayLabel(sealedAt)}`}</InkText>
      </View>
      <Artwork source={seal.wax} width={84} label="Wax seal" />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", gap: space.md },
  words: { flexGrow: 1, flexBasis: 150 },
});
