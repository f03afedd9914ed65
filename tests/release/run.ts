/** Usage: tsx tests/release/run.ts [EXPORT_FOLDER]. Takes both release bundles through every journey. */
import { spawnSync } from "node:child_process";

const folder = process.argv[2] ?? "dist/release";

for (const platform of ["ios", "android"]) {
  const { status } = spawnSync(
    process.execPath,
    ["--import", "tsx", "tests/release/runJourneys.ts", folder],
    { env: { ...process.env, PRETEND_PLATFORM: platform }, stdio: "inherit" },
  );
  if (status !== 0) process.exitCode = 1;
}
