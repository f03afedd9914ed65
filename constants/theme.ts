const raw = {
  ink: "#2C3E50",
  slate: "#5D6D7E",
  frost: "#F4F6F7",
  snow: "#FFFFFF",
  mist: "#D5DBE1",
  night: "#1A202C",
  dusk: "#2D3748",
  twilight: "#4A5568",
  moon: "#ECEDEE",
  haze: "#A0AEC0",
  ice: "#80CBC4",
  berry: "#B3362F",
  peach: "#FFAB91",
  pine: "#1F6F5C",
  mint: "#8FD3B0",
  brass: "#8A6100",
  candle: "#F2C96B",
};

const light = {
  page: raw.frost,
  card: raw.snow,
  text: raw.ink,
  muted: raw.slate,
  line: raw.mist,
  primary: raw.ink,
  /** Text on a solid fill of primary, berry, pine or gold. */
  onFill: raw.snow,
  berry: raw.berry,
  pine: raw.pine,
  gold: raw.brass,
  scrim: `${raw.night}99`,
};

export type Palette = typeof light;

const dark: Palette = {
  page: raw.night,
  card: raw.dusk,
  text: raw.moon,
  muted: raw.haze,
  line: raw.twilight,
  primary: raw.ice,
  onFill: raw.night,
  berry: raw.peach,
  pine: raw.mint,
  gold: raw.candle,
  scrim: "#000000B3",
};

export const palettes = { light, dark };

export type Tone = "primary" | "berry" | "pine" | "gold";

/** Paper is paper in both themes. */
export const stationery = { sheet: "#FCF4E0", print: "#FFFDF7", edge: "#D9C39A" };

/** A role colour at 10%, for fills behind that colour's own text or icon. */
export const tinted = (colour: string) => `${colour}1A`;

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 };

export const radius = {
  paper: 6,
  field: 12,
  panel: 14,
  row: 15,
  button: 16,
  tile: 18,
  logo: 24,
  round: 999,
};

export const size = { touch: 48, field: 50, button: 54, dialog: 420, readable: 640 };

export const fontFamily = { regular: "Nunito-SemiBold", bold: "Nunito-ExtraBold", icons: "Glyphs" };

export const typeScale = {
  hero: { fontFamily: fontFamily.bold, fontSize: 30, lineHeight: 38 },
  title: { fontFamily: fontFamily.bold, fontSize: 20, lineHeight: 26 },
  strong: { fontFamily: fontFamily.bold, fontSize: 17, lineHeight: 23 },
  letter: { fontFamily: fontFamily.regular, fontSize: 18, lineHeight: 28 },
  body: { fontFamily: fontFamily.regular, fontSize: 16, lineHeight: 23 },
  caption: { fontFamily: fontFamily.regular, fontSize: 14, lineHeight: 19 },
  tag: { fontFamily: fontFamily.bold, fontSize: 14, lineHeight: 19 },
};
