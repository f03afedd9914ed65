/** The app's vector art as SVG text: Fluent Emoji pieces, and scenes drawn here. */
import { icons } from "@iconify-json/fluent-emoji-flat";

export const svg = (width: number, height: number, body: string) =>
  `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}" viewBox="0 0 ${width} ${height}">${body}</svg>`;

function emojiShapes(name: string) {
  const shapes = icons.icons[name]?.body;
  if (!shapes) throw new Error(`No Fluent Emoji is called ${name}`);
  return shapes;
}

export const placed = (body: string, x: number, y: number, scale: number) =>
  `<g transform="translate(${x} ${y}) scale(${scale})">${body}</g>`;

const emojiAt = (name: string, x: number, y: number, side: number) =>
  placed(emojiShapes(name), x, y, side / 32);

export const emoji = (name: string) => svg(32, 32, emojiShapes(name));

const WAX_LOBES = Array.from({ length: 11 }, (_, lobe) => {
  const angle = (lobe / 11) * 2 * Math.PI;
  const [x, y] = [Math.cos(angle), Math.sin(angle)].map((part) => (50 + 35 * part).toFixed(1));
  return `<circle cx="${x}" cy="${y}" r="${12 + (lobe % 3)}"/>`;
}).join("");

/** 100 × 100: a fresh drop, before the stamp spreads it. */
export const softWax = `<circle cx="50" cy="50" r="48" fill="#F2C96B" opacity=".6"/>
<circle cx="50" cy="52" r="39" fill="#962A24"/><circle cx="50" cy="49" r="38" fill="#C43D34"/>
<path d="M25 42Q29 24 47 21" fill="none" stroke="#EE8C82" stroke-width="6" stroke-linecap="round"/>`;

/** 360 × 10: the striped edge of an airmail letter. */
export const paperTrim = Array.from({ length: 13 }, (_, stripe) => {
  const colour = stripe % 2 ? "#1F6F5C" : "#B3362F";
  return `<path d="M${stripe * 30} 0h18l-10 10h-18z" fill="${colour}"/>`;
}).join("");

/** 100 × 100. */
export const waxStamp = `<g fill="#B3362F">${WAX_LOBES}<circle cx="50" cy="50" r="40"/></g>
<circle cx="50" cy="50" r="31" fill="#962A24" stroke="#CF574D" stroke-width="3"/>
<path d="M50 27L61 43H56L66 56H59L69 67H53V73H47V67H31L41 56H34L44 43H39Z" fill="#F2C96B"/>`;

/** Each envelope part is 240 × 160, so that they stack. */
export const envelope = {
  back: `<rect width="240" height="160" rx="10" fill="#D9C39A"/>`,
  pocket: `<path d="M0 6L120 90L240 6V150Q240 160 230 160H10Q0 160 0 150Z" fill="#F6E7C8"/>
<path d="M3 157L98 75M237 157L142 75" stroke="#D9C39A" stroke-width="2"/>`,
  flap: `<path d="M8 1H232Q242 2 236 9L127 98Q120 103 113 98L4 9Q-2 2 8 1Z" fill="#FFF4DC" stroke="#D9C39A" stroke-width="2"/>`,
};

/** 240 × 160. */
export const sealedEnvelope =
  envelope.back + envelope.pocket + envelope.flap + placed(waxStamp, 75, 48, 0.9);

/** 100 × 100. */
export const appIcon = `<rect width="100" height="100" fill="#1F6F5C"/>${placed(sealedEnvelope, 14, 26, 0.3)}`;

const SNOWFALL = Array.from({ length: 44 }, (_, flake) => {
  const [x, y] = [(flake * 83) % 360, (flake * flake * 29 + 9) % 170];
  return `<circle cx="${x}" cy="${y}" r="${1 + (flake % 3) * 0.6}"/>`;
}).join("");

/** 360 × 260, with room for a visitor to the left of the tree. */
export const snowyNight = `<rect width="360" height="260" fill="#24385B"/>
<g fill="#FFFFFF" opacity=".8">${SNOWFALL}</g>${emojiAt("crescent-moon", 282, 18, 52)}
<path d="M0 186Q80 146 180 180T360 166V260H0Z" fill="#C5D6EA"/>
${emojiAt("evergreen-tree", 8, 118, 60)}${emojiAt("evergreen-tree", 300, 124, 56)}
<path d="M0 216Q110 186 210 208T360 202V260H0Z" fill="#EEF4FB"/>
${emojiAt("christmas-tree", 104, 76, 152)}
${emojiAt("wrapped-gift", 204, 196, 42)}${emojiAt("postbox", 252, 168, 70)}`;
