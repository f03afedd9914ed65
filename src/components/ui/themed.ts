import { createContext, use } from "react";

import { palettes, type Palette } from "@/constants/theme";

/** The root gives the device's theme, so that only it listens to the device. A part may fix its own. */
export const FixedScheme = createContext<"light" | "dark">("light");

const useScheme = () => use(FixedScheme);

export const usePalette = () => palettes[useScheme()];

/** Makes a hook for a style sheet that is built once per theme, when that theme first needs it. */
export function themed<Styles>(build: (palette: Palette) => Styles) {
  const sheets: { light?: Styles; dark?: Styles } = {};
  const sheetFor = (scheme: keyof typeof sheets) => (sheets[scheme] ??= build(palettes[scheme]));
  return function useStyles() {
    return sheetFor(useScheme());
  };
}
