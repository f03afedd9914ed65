import { createContext, use } from "react";

import { palettes, type Palette } from "@/constants/theme";

/** The theme to draw in. The root provides the device's, and paper provides the light one. */
export const ColourScheme = createContext<"light" | "dark">("light");

const useScheme = () => use(ColourScheme);

export const usePalette = () => palettes[useScheme()];

/** Makes a hook for a style sheet that is built once per theme, when that theme first needs it. */
export function themed<Styles>(build: (palette: Palette) => Styles) {
  const sheets: { light?: Styles; dark?: Styles } = {};
  const sheetFor = (scheme: keyof typeof sheets) => (sheets[scheme] ??= build(palettes[scheme]));
  return function useStyles() {
    return sheetFor(useScheme());
  };
}
