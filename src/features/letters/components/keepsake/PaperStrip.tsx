import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import seal from "@/assets/art/seal.json";
import { radius, space, stationery } from "@/constants/theme";
import { Artwork } from "@/src/components/ui/Artwork";
import { ColourScheme } from "@/src/components/ui/themed";

export const PAPER_MARGIN = space.lg;

/** The striped edge at each end of the sheet. */
export function PaperTrim({ width }: { width: number }) {
  return <Artwork source={seal.trim} width={width} height={width / 36} />;
}

type Props = {
  end?: "top" | "bottom";
  /** The next slice goes on with the same text. */
  runsOn?: boolean;
  paperWidth: number;
  children: ReactNode;
};

/** A slice of the sheet, which is drawn in slices so that a long one stays quick. */
export function PaperStrip({ end, runsOn, paperWidth, children }: Props) {
  return (
    <View style={[styles.paper, end && styles[end]]}>
      {end === "top" && <PaperTrim width={paperWidth} />}
      <View style={[styles.words, end === "top" && styles.first, runsOn && styles.runsOn]}>
        <ColourScheme value="light">{children}</ColourScheme>
      </View>
      {end === "bottom" && <PaperTrim width={paperWidth} />}
    </View>
  );
}

const styles = StyleSheet.create({
  // The overlap closes the hairline that rounding leaves between two slices.
  paper: { overflow: "hidden", marginBottom: -1, backgroundColor: stationery.sheet },
  top: { borderTopLeftRadius: radius.paper, borderTopRightRadius: radius.paper },
  bottom: { borderBottomLeftRadius: radius.paper, borderBottomRightRadius: radius.paper },
  words: { gap: space.lg, paddingHorizontal: PAPER_MARGIN, paddingBottom: space.lg },
  runsOn: { paddingBottom: 1 },
  first: { paddingTop: space.lg },
});
