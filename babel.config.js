module.exports = {
  presets: ["babel-preset-expo"],
  // Rewrites Paper imports to single components, so the rest of Paper is not shipped.
  plugins: ["react-native-paper/babel"],
  env: { test: { plugins: ["@babel/plugin-transform-dynamic-import"] } },
};
