import { createContext, use } from "react";
import { useColorScheme } from "react-native";

import { palettes, type Palette } from "@/constants/theme";

/** Overrides the device's theme for what is below it. */
export const FixedScheme = createContext<"light" | "dark" | null>(null);

function useScheme() {
  const device = useColorScheme();
  return use(FixedScheme) ?? (device === "dark" ? "dark" : "light");
}

export const usePalette = () => palettes[useScheme()];

/** Makes a hook for a style sheet that is built once per theme, when that theme first needs it. */
export function themed<Styles>(build: (palette: Palette) => Styles) {
  const sheets: { light?: Styles; dark?: Styles } = {};
  const sheetFor = (scheme: keyof typeof sheets) => (sheets[scheme] ??= build(palettes[scheme]));
  return function useStyles() {
    return sheetFor(useScheme());
  };
}
