import { useColorScheme } from "react-native";

import { palettes, type Palette } from "@/constants/theme";

export const useScheme = () => (useColorScheme() === "dark" ? "dark" : "light");

export const usePalette = () => palettes[useScheme()];

/** Makes a hook for a style sheet that is built once per theme. */
export function themed<Styles>(build: (palette: Palette) => Styles) {
  const sheets = { light: build(palettes.light), dark: build(palettes.dark) };
  return function useStyles() {
    return sheets[useScheme()];
  };
}
