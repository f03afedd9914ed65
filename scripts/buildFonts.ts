/** Writes the text fonts, and cuts the icon font down to what the app shows. */
import { readFileSync, writeFileSync } from "node:fs";
import subsetFont from "subset-font";

const ICONS = `
  alert-circle-outline arrow-collapse-up arrow-down arrow-left arrow-right arrow-up auto-fix
  bell-off-outline bell-outline bell-ring-outline calendar-star camera-outline cellphone-lock check
  chevron-right close cog-outline content-cut crop-landscape crop-portrait crop-rotate crop-square
  dots-horizontal drag-horizontal-variant email-outline email-seal-outline emoticon-happy-outline
  fingerprint fit-to-screen-outline gift-outline heart-outline image-broken-variant image-outline
  information-outline link-variant lock-open-variant-outline lock-outline magnify-minus-outline
  magnify-plus-outline pencil-outline pine-tree-variant-outline plus refresh rotate-right
  send-outline shield-account-outline shield-lock-outline star star-outline teddy-bear
  trash-can-outline undo weather-night`
  .trim()
  .split(/\s+/);

// A name with one letter from the device's own font looks patched, so all of Nunito's are kept.
const EVERY_CHARACTER = Array.from({ length: 0xffff }, (_, codePoint) => codePoint);

// Those that text gets by default. The rest, such as fractions and stylistic sets, must be asked for.
const FEATURES = ["ccmp", "locl", "liga", "calt", "kern", "mark", "mkmk"];

const fromPackage = (file: string) => readFileSync(require.resolve(file));

async function writeSubset(source: string, name: string, codePoints: number[]) {
  const font = await subsetFont(fromPackage(source), String.fromCodePoint(...codePoints), {
    targetFormat: "sfnt",
    keepFeatures: FEATURES,
  });
  writeFileSync(`assets/fonts/${name}.ttf`, font);
}

async function main() {
  for (const weight of ["600SemiBold", "800ExtraBold"]) {
    const source = `@expo-google-fonts/nunito/${weight}/Nunito_${weight}.ttf`;
    await writeSubset(source, `Nunito-${weight.slice(3)}`, EVERY_CHARACTER);
  }

  const table = fromPackage("@mdi/font/scss/_variables.scss").toString();
  const glyphs = ICONS.map((name) => {
    const hex = new RegExp(`"${name}": (\\w+)`).exec(table)?.[1];
    if (!hex) throw new Error(`No Material Community icon is called ${name}`);
    return [name, parseInt(hex, 16)] as const;
  });
  const codePoints = glyphs.map(([, codePoint]) => codePoint);
  await writeSubset("@mdi/font/fonts/materialdesignicons-webfont.ttf", "Glyphs", codePoints);
  writeFileSync("assets/fonts/glyphs.json", JSON.stringify(Object.fromEntries(glyphs), null, 2));
}

void main();
