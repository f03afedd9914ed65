import { AndroidConfig } from "expo/config-plugins";
import { readFileSync, rmSync } from "node:fs";
import { join } from "node:path";

import { generateProjects } from "./generatedProjects";
import { introspectedConfig } from "./introspect";

const { config, ios } = introspectedConfig();
const ANDROID = "android/app/src/main";

let projects, manifest;
const generated = (file) => readFileSync(join(projects, file), "utf8");

beforeAll(async () => {
  projects = generateProjects();
  ({ manifest } = await AndroidConfig.Manifest.readAndroidManifestAsync(
    join(projects, ANDROID, "AndroidManifest.xml"),
  ));
}, 120_000);
afterAll(() => rmSync(projects, { recursive: true }));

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
    "BIND_GET_INSTALL_REFERRER_SERVICE",
    "READ_EXTERNAL_STORAGE",
    "RECEIVE",
    "RECORD_AUDIO",
    "SYSTEM_ALERT_WINDOW",
  ]);
});

test("iOS asks about no other app", () => {
  const settings = generated("ios/ChristmasLetterSanta/Info.plist");
  expect(settings).toContain("NSFaceIDUsageDescription");
  expect(settings).not.toContain("LSApplicationQueriesSchemes");
});

test("Android does not mirror the English app for a right-to-left language", () => {
  expect(manifest.application[0].$["android:supportsRtl"]).toBe("false");
});

test("an Android tablet needs no rear camera, and no autofocus", () => {
  expect(manifest["uses-feature"].map(({ $ }) => $)).toEqual([
    { "android:name": "android.hardware.camera", "android:required": "false" },
    { "android:name": "android.hardware.camera.autofocus", "android:required": "false" },
  ]);
});

test("no hosted service or outside link is configured", () => {
  expect([config.scheme, config.updates, config.extra, config.android.googleServicesFile]).toEqual(
    Array(4).fill(undefined),
  );
});

test("Android's database may grow past its default of 6 MB", () => {
  expect(generated("android/gradle.properties")).toMatch(/^AsyncStorage_db_size_in_MB=256$/m);
});

test("letters are in both platforms' backups; Android's cloud takes thumbnails, and no whole picture", () => {
  expect(ios.infoPlist.RCTAsyncStorageExcludeFromBackup).toBe(false);
  const application = manifest.application[0].$;
  expect(application["android:allowBackup"]).toBe("true");

  const rules = (attribute, folder) =>
    generated(`${ANDROID}/res/${application[attribute].replace("@xml", folder)}.xml`);
  const android7 = rules("android:fullBackupContent", "xml");
  const android9 = rules("android:fullBackupContent", "xml-v28");
  const android12 = rules("android:dataExtractionRules", "xml");
  expect(android9).toMatch(
    /domain="database".*path="pictures" requireFlags="deviceToDeviceTransfer"/,
  );
  const cloud =
    '<include domain="database" path="." /><include domain="file" path="thumbnail-backup" />';
  expect(android7).toContain(`<full-backup-content>${cloud}</full-backup-content>`);
  expect(android9).toContain(cloud);
  expect(android12).toContain(`<cloud-backup>${cloud}</cloud-backup>`);
  expect(android12).toMatch(/<device-transfer>.*domain="database".*path="pictures"/);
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
