const { getDefaultConfig } = require("expo/metro-config");

const config = getDefaultConfig(__dirname);

// A module is evaluated when first used, so launch pays only for the first screen.
const expoTransformOptions = config.transformer.getTransformOptions;
config.transformer.getTransformOptions = async (...args) => {
  const options = await expoTransformOptions(...args);
  return { ...options, transform: { ...options.transform, inlineRequires: true } };
};

// Phones already take the drag list's source. So does the browser, so that one copy is patched.
config.resolver.resolveRequest = (context, name, platform) =>
  context.resolveRequest(
    context,
    name === "react-native-draggable-flatlist" ? `${name}/src/index.tsx` : name,
    platform,
  );

module.exports = config;
