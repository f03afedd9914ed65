import { StyleSheet, Text, type TextProps } from "react-native";

import { typeScale, type Palette } from "@/constants/theme";

import { usePalette } from "./themed";

type Props = TextProps & { look?: keyof typeof typeScale; ink?: keyof Palette; centred?: boolean };

export function InkText({ look = "body", ink = "text", centred, style, ...rest }: Props) {
  const color = usePalette()[ink];
  return (
    <Text
      {...rest}
      style={[styles.text, looks[look], { color }, centred && styles.centred, style]}
    />
  );
}

const looks = StyleSheet.create(typeScale);

const styles = StyleSheet.create({
  text: { flexShrink: 1, minWidth: 0, maxWidth: "100%" },
  centred: { textAlign: "center" },
});
