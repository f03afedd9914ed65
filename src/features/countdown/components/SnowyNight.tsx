import { StyleSheet, View } from "react-native";

import scenes from "@/assets/art/scenes.json";
import { Artwork } from "@/src/components/ui/Artwork";

/** `visitor` is the drawing that stands beside the tree. */
export function SnowyNight({ visitor, width }: { visitor: string; width: number }) {
  const scale = width / 360;
  return (
    <View>
      <Artwork source={scenes.snowyNight} width={width} height={260 * scale} />
      <View style={[styles.visitor, { left: 36 * scale, top: 158 * scale }]}>
        <Artwork source={visitor} width={84 * scale} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({ visitor: { position: "absolute" } });
