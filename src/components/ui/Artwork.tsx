import { Image } from "expo-image";
import { useMemo } from "react";

type Props = { source: string; width: number; height?: number; label?: string };

/** Built-in art, from its SVG text. Without a label it is decoration, which screen readers skip. */
export function Artwork({ source, width, height = width, label = "" }: Props) {
  const address = useMemo(() => `data:image/svg+xml;base64,${btoa(source)}`, [source]);
  const box = { width, height };
  return (
    <Image
      source={address}
      style={box}
      contentFit="contain"
      cachePolicy="memory"
      draggable={false}
      accessible={label !== ""}
      accessibilityLabel={label}
    />
  );
}
