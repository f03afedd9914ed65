import { useColorScheme } from "react-native";

import { palettes, type Palette } from "@/constants/theme";

const useScheme = () => (useColorScheme() === "dark" ? "dark" : "light");

export const usePalette = () => palettes[useScheme()];

/** Makes a hook for a style sheet that is built once per theme, when that theme first needs it. */
export function themed<Styles>(build: (palette: Palette) => Styles) {
  const sheets: { light?: Styles; dark?: Styles } = {};
  const sheetFor = (scheme: keyof typeof sheets) => (sheets[scheme] ??= build(palettes[scheme]));
  return function useStyles() {
    return sheetFor(useScheme());
  };
}
