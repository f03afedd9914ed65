/** A family stored by each release. These fixtures are never edited. */
import { readdirSync, readFileSync } from "node:fs";

import { phone } from "../jest/fakes/phone";

const FOLDERS = { "1.0.0": "format-1", "1.1.0": "format-1-added-keys" };

/** Puts it on the pretend phone. */
export function restoreFamilyOf(release: keyof typeof FOLDERS) {
  const folder = `tests/fixtures/${FOLDERS[release]}`;
  const records = Object.entries(JSON.parse(readFileSync(`${folder}/records.json`, "utf8")));
  const pictures = readdirSync(`${folder}/pictures`).sort();
  phone.storage = new Map(records);
  phone.folders.add("documents/pictures");
  for (const name of pictures)
    phone.files.set(`documents/pictures/${name}`, readFileSync(`${folder}/pictures/${name}`));
  return { records, pictures };
}
