import { Image } from "expo-image";

type Props = { source: string; width: number; height?: number; label?: string };

/** Built-in vector art. Without a label it is decoration, which screen readers skip. */
export function Artwork({ source, width, height = width, label = "" }: Props) {
  const box = { width, height };
  return (
    <Image
      source={source}
      style={box}
      contentFit="contain"
      cachePolicy="memory"
      draggable={false}
      accessible={label !== ""}
      accessibilityLabel={label}
    />
  );
}
