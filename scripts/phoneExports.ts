import { readFileSync, statSync } from "node:fs";

const FOLDER = "dist/phones";

/** Bytecode plus assets, for each platform. */
export const PHONE_SIZE_BUDGET = 5_200_000;

type Metadata = { fileMetadata: Record<string, { bundle: string; assets: { path: string }[] }> };

/** Each platform's bundle, and its size with all its assets. */
export function phoneExports() {
  const { fileMetadata } = JSON.parse(readFileSync(`${FOLDER}/metadata.json`, "utf8")) as Metadata;
  return ["ios", "android"].map((platform) => {
    const exported = fileMetadata[platform];
    if (!exported) throw new Error(`${FOLDER} has no ${platform} export.`);
    const files = new Set([exported.bundle, ...exported.assets.map(({ path }) => path)]);
    const bytes = [...files].reduce((sum, file) => sum + statSync(`${FOLDER}/${file}`).size, 0);
    return { platform, bundle: `${FOLDER}/${exported.bundle}`, bytes };
  });
}
