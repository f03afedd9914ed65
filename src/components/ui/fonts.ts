import { loadAsync } from "expo-font";

import { fontFamily } from "@/constants/theme";

/** Never rejects: the device's own font is better than no app. */
export const loadFonts = () =>
  loadAsync({
    [fontFamily.regular]: require("@/assets/fonts/Nunito-SemiBold.ttf") as number,
    [fontFamily.bold]: require("@/assets/fonts/Nunito-ExtraBold.ttf") as number,
    [fontFamily.icons]: require("@/assets/fonts/Glyphs.ttf") as number,
  }).catch(() => undefined);
