const { AndroidConfig, withAndroidManifest } = require("expo/config-plugins");

// The camera permission implies both, and the store would hide the app from a tablet without them.
const OPTIONAL_HARDWARE = ["android.hardware.camera", "android.hardware.camera.autofocus"];

module.exports = (config) =>
  withAndroidManifest(config, (mod) => {
    const { manifest } = mod.modResults;
    const others = (manifest["uses-feature"] ?? []).filter(
      ({ $ }) => !OPTIONAL_HARDWARE.includes($["android:name"]),
    );
    manifest["uses-feature"] = [
      ...others,
      ...OPTIONAL_HARDWARE.map((name) => ({
        $: { "android:name": name, "android:required": "false" },
      })),
    ];

    // The app is in English, so a phone set to Hebrew or Arabic must not mirror it.
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    application.$["android:supportsRtl"] = "false";
    return mod;
  });
