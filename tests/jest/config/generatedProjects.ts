import { execFileSync } from "node:child_process";
import { cpSync, mkdtempSync, symlinkSync } from "node:fs";
import { tmpdir } from "node:os";
import { join, resolve } from "node:path";

/** Generates `ios/` and `android/` in a new folder, and returns it. Neither SDK is needed. */
export function generateProjects() {
  const folder = mkdtempSync(join(tmpdir(), "prebuild-"));
  for (const part of ["app.json", "package.json", "plugins", "assets/images"])
    cpSync(part, join(folder, part), { recursive: true });
  symlinkSync(resolve("node_modules"), join(folder, "node_modules"), "junction");
  execFileSync(process.execPath, [require.resolve("expo/bin/cli"), "prebuild", "--no-install"], {
    cwd: folder,
    env: { ...process.env, EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1", CI: "1" },
    stdio: "pipe",
  });
  return folder;
}
