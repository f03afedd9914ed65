import { StyleSheet, View } from "react-native";

import { radius, space } from "@/constants/theme";
import { InkText } from "@/src/components/ui/InkText";
import { themed } from "@/src/components/ui/themed";

type Props = { body: string; nickname: string; season: number };

/** A letter as it is kept. Review shows this same sheet. */
export function LetterSheet({ body, nickname, season }: Props) {
  const styles = useStyles();
  return (
    <View style={styles.sheet}>
      <InkText look="tag" ink="berry">
        {`TO SANTA · CHRISTMAS ${season}`}
      </InkText>
      <InkText look="letter" selectable>
        {body}
      </InkText>
      <InkText look="strong" style={styles.signature}>
        {`From ${nickname}`}
      </InkText>
    </View>
  );
}

const useStyles = themed((palette) =>
  StyleSheet.create({
    sheet: {
      gap: space.md,
      padding: space.lg,
      borderRadius: radius.panel,
      borderWidth: 2,
      borderStyle: "dashed",
      borderColor: palette.berry,
      backgroundColor: palette.card,
    },
    signature: { alignSelf: "flex-end" },
  }),
);
