/** Fails if a browser stand-in is in an exported phone bundle, or a bundle is over its budget. */
import assert from "node:assert/strict";
import { readdirSync, readFileSync } from "node:fs";

import { PHONE_SIZE_BUDGET, phoneExports } from "./phoneExports";

// One string from each stand-in that ships text of its own.
const PREVIEW_MARKS = [
  "A phone asks for a face",
  "A phone opens its mail app",
  "A phone opens this app's page",
  "preview:reminders",
  "santa-pictures",
  "color-scheme:light dark",
];
const PHONE_MARKS = ["december-reminders", "passcode_not_set", "Sealed letter"];

const WEB_SCRIPTS = "dist/web/_expo/static/js/web";
const preview = readdirSync(WEB_SCRIPTS)
  .map((file) => readFileSync(`${WEB_SCRIPTS}/${file}`, "utf8"))
  .join();
for (const mark of PREVIEW_MARKS)
  assert(preview.includes(mark), `The preview no longer has "${mark}".`);

for (const { platform, bundle, bytes } of phoneExports()) {
  const bytecode = readFileSync(bundle);
  assert(bundle.endsWith(".hbc"), `${platform}: not Hermes bytecode.`);
  for (const mark of PHONE_MARKS) assert(bytecode.includes(mark), `${platform} lacks "${mark}".`);
  for (const mark of PREVIEW_MARKS) assert(!bytecode.includes(mark), `${platform} has "${mark}".`);
  assert(bytes <= PHONE_SIZE_BUDGET, `${platform} is ${bytes} bytes.`);
  console.log(`${platform}: ${bytes} bytes, with no preview stand-in`);
}
