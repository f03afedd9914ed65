const UNTRANSPILED = [
  "(jest-)?react-native",
  "@react-native",
  "@react-navigation",
  "expo",
  "@expo",
  "nanoid",
  "p-limit",
  "yocto-queue",
  "standard-navigation",
];

const SOURCE = "\\.[jt]sx?$";

const project = (displayName, platform, folders) => ({
  displayName,
  preset: `jest-expo/${platform}`,
  testMatch: [`<rootDir>/tests/jest/{${folders}}/*.spec.{ts,tsx}`],
  globals: { pretendPlatform: platform },
  resolver: "react-native-reanimated/jest/resolver",
  setupFiles: ["react-native-gesture-handler/jestSetup"],
  setupFilesAfterEnv: ["<rootDir>/tests/jest/setup.ts"],
  moduleNameMapper: {
    "^@/(.*)$": "<rootDir>/$1",
    "^react-native-draggable-flatlist$": "react-native-draggable-flatlist/src/index.tsx",
  },
  transform: {
    [SOURCE]: [
      "<rootDir>/tests/jest/appProcess/transformer.js",
      { babel: require(`jest-expo/${platform}/jest-preset`).transform[SOURCE] },
    ],
  },
  transformIgnorePatterns: [`/node_modules/(?!${UNTRANSPILED.join("|")})`],
});

module.exports = {
  testTimeout: 120_000,
  projects: [
    project("iOS", "ios", "domain,config,store,services,screens"),
    project("Android", "android", "store,services,screens"),
  ],
};
