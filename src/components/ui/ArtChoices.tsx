import { StyleSheet, View } from "react-native";

import { radius, space, tinted } from "@/constants/theme";

import { Artwork } from "./Artwork";
import { Tappable } from "./Tappable";
import { themed } from "./themed";

type Props<Id extends string> = {
  label: string;
  ids: Id[];
  names: Record<Id, string>;
  art: Record<Id, string>;
  chosen: Id | undefined;
  onChoose: (id: Id) => void;
};

/** Built-in pictures to choose one from, four to a row. */
export function ArtChoices<Id extends string>(props: Props<Id>) {
  const { label, ids, names, art, chosen, onChoose } = props;
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.grid}>
      {ids.map((id) => (
        <Tappable
          key={id}
          role="radio"
          aria-label={names[id]}
          aria-checked={id === chosen}
          onPress={() => onChoose(id)}
          style={[styles.tile, id === chosen && styles.chosen]}
        >
          <Artwork source={art[id]} width={50} />
        </Tappable>
      ))}
    </View>
  );
}

const useStyles = themed((palette) =>
  StyleSheet.create({
    grid: { flexDirection: "row", flexWrap: "wrap", gap: space.sm },
    tile: {
      flexBasis: "21%",
      flexGrow: 1,
      height: 72,
      alignItems: "center",
      justifyContent: "center",
      borderRadius: radius.field,
      borderWidth: 3,
      borderColor: "transparent",
      backgroundColor: tinted(palette.primary),
    },
    chosen: { borderColor: palette.pine },
  }),
);
