import { mkdtempSync, readFileSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";

import withAndroidLetterStorage from "@/plugins/withAndroidLetterStorage";

import { introspectedConfig } from "./introspect";

const { config, ios, manifest, databaseCapMB } = introspectedConfig();

const permissions = (isRemoved) =>
  manifest["uses-permission"]
    .filter(({ $ }) => ($["tools:node"] === "remove") === isRemoved)
    .map(({ $ }) => $["android:name"].split(".").at(-1))
    .sort();

test("iOS explains the camera, photos and Face ID in a parent's words, and asks for nothing else", () => {
  const texts = Object.entries(ios.infoPlist).filter(([key]) => key.endsWith("UsageDescription"));
  expect(Object.fromEntries(texts)).toEqual({
    NSCameraUsageDescription: expect.stringContaining("stays on this device"),
    NSPhotoLibraryUsageDescription: expect.stringContaining("stays on this device"),
    NSFaceIDUsageDescription: expect.stringContaining("grown-up"),
  });
  expect(ios.entitlements).toEqual({});
  expect(ios.infoPlist.UIBackgroundModes).toBeUndefined();
});

test("Android asks only for permissions that have a job", () => {
  // INTERNET loads a development build; the storage one is for the camera before Android 10.
  expect(permissions(false)).toEqual([
    "INTERNET",
    "USE_BIOMETRIC",
    "USE_FINGERPRINT",
    "VIBRATE",
    "WRITE_EXTERNAL_STORAGE",
  ]);
  expect(permissions(true)).toEqual([
    "READ_EXTERNAL_STORAGE",
    "RECEIVE",
    "RECORD_AUDIO",
    "SYSTEM_ALERT_WINDOW",
  ]);
});

test("no hosted service or outside link is configured", () => {
  expect([config.scheme, config.updates, config.extra, config.android.googleServicesFile]).toEqual(
    Array(4).fill(undefined),
  );
});

test("Android's database may grow past its default of 6 MB", () => {
  expect(databaseCapMB).toBe(256);
});

test("letters are in both platforms' backups; Android's cloud takes thumbnails, and no whole picture", async () => {
  expect(ios.infoPlist.RCTAsyncStorageExcludeFromBackup).toBe(false);
  const application = manifest.application[0].$;
  expect(application["android:allowBackup"]).toBe("true");

  const platformProjectRoot = mkdtempSync(join(tmpdir(), "android-"));
  await withAndroidLetterStorage({}).mods.android.dangerous({
    modRequest: { platformProjectRoot },
  });
  const [older, newer] = ["android:fullBackupContent", "android:dataExtractionRules"].map(
    (attribute) =>
      readFileSync(
        join(platformProjectRoot, "app/src/main/res", `${application[attribute].slice(1)}.xml`),
        "utf8",
      ),
  );
  rmSync(platformProjectRoot, { recursive: true });
  expect(older).toMatch(/domain="database".*path="pictures" requireFlags="deviceToDeviceTransfer"/);
  const cloud =
    '<include domain="database" path="." /><include domain="file" path="thumbnail-backup" />';
  expect(older).toContain(cloud);
  expect(newer).toContain(`<cloud-backup>${cloud}</cloud-backup>`);
  expect(newer).toMatch(/<device-transfer>.*domain="database".*path="pictures"/);
});

test("iOS's storage is patched to keep a key whose file could not be read", () => {
  const source = readFileSync(
    "node_modules/@react-native-async-storage/async-storage/ios/RNCAsyncStorage.mm",
    "utf8",
  );
  const [readValue] = /^- \(NSString \*\)_getValueForKey:[^]*?^}/m.exec(source);
  expect(readValue).toContain("RCTReadFile");
  expect(readValue).not.toContain("removeObjectForKey");
});
