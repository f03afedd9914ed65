import { execFileSync } from "node:child_process";

/** The native projects' settings, as Expo's config plugins would write them. */
export function introspectedConfig() {
  const args = [require.resolve("expo/bin/cli"), "config", "--type", "introspect", "--json"];
  const env = { ...process.env, EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" };
  const config = JSON.parse(
    execFileSync(process.execPath, args, { env, stdio: ["ignore", "pipe", "ignore"] }),
  );
  const { ios, android } = config._internal.modResults;
  const databaseCap = android.gradleProperties.find(
    ({ key }) => key === "AsyncStorage_db_size_in_MB",
  );
  return {
    config,
    ios,
    databaseCapMB: Number(databaseCap?.value),
  };
}
