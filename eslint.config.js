const { defineConfig } = require("eslint/config");
const expo = require("eslint-config-expo/flat");
const reactNative = require("eslint-plugin-react-native");
const { readdirSync } = require("node:fs");

/** Each layer may import only from those after it. */
const LAYERS = ["navigation", "features", "components", "hooks", "store", "services", "domain"];

const downwardOnly = LAYERS.slice(1).map((layer, index) => ({
  target: `src/${layer}`,
  from: LAYERS.slice(0, index + 1).map((above) => `src/${above}`),
  message: `Imports run downward: ${LAYERS.join(" → ")}.`,
}));

const featuresApart = readdirSync(`${__dirname}/src/features`).map((feature) => ({
  target: `src/features/${feature}`,
  from: "src/features",
  except: [feature],
  message: "What two features share belongs in components or hooks.",
}));

const persistenceBelowScreens = {
  target: ["App.tsx", "src/navigation", "src/features", "src/components"],
  from: "src/store/persistence",
  message: "A screen asks a hook or an action.",
};

const DEVICE_LIBRARIES = [
  "@react-native-async-storage/*",
  "expo-crypto",
  "expo-file-system",
  "expo-haptics",
  "expo-image-manipulator",
  "expo-image-picker",
  "expo-local-authentication",
  "expo-mail-composer",
  "expo-notifications",
  "expo-web-browser",
  "idb-keyval",
];

const forbid = (group, message) => ["error", { patterns: [{ group, message }] }];

module.exports = defineConfig([
  { ignores: ["dist", "ios", "android", ".expo", "test-results"] },
  expo,
  {
    settings: { "import/resolver": { typescript: true } },
    rules: {
      "import/order": [
        "error",
        {
          groups: [["builtin", "external"], "internal", ["parent", "sibling", "index"]],
          pathGroups: [{ pattern: "@/**", group: "internal" }],
          "newlines-between": "always",
          alphabetize: { order: "asc", caseInsensitive: true },
        },
      ],
    },
  },
  { files: ["**/*.{ts,tsx}"], rules: { "@typescript-eslint/no-explicit-any": "error" } },
  { files: ["*.js", "plugins/*.js"], languageOptions: { globals: { __dirname: "readonly" } } },
  {
    files: ["App.tsx", "src/**"],
    plugins: { "react-native": reactNative },
    rules: {
      "react-native/no-inline-styles": "error",
      "react-native/no-raw-text": ["error", { skip: ["InkText", "SpokenText"] }],
      "import/no-restricted-paths": [
        "error",
        { zones: [...downwardOnly, ...featuresApart, persistenceBelowScreens] },
      ],
      "no-restricted-imports": forbid(DEVICE_LIBRARIES, "Only src/services touches the device."),
      "no-restricted-syntax": [
        "error",
        { selector: "Literal[value=/^#[0-9a-f]{3,8}$/i]", message: "Colours live in the theme." },
      ],
    },
  },
  { files: ["src/services/**"], rules: { "no-restricted-imports": "off" } },
  {
    files: ["src/domain/**"],
    rules: {
      "no-restricted-imports": forbid(
        [...DEVICE_LIBRARIES, "react", "react-*", "expo", "expo-*", "zustand"],
        "The domain is pure rules: no React, no Expo.",
      ),
    },
  },
]);
