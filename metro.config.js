const { getDefaultConfig } = require("expo/metro-config");

const config = getDefaultConfig(__dirname);

// A module is evaluated when first used, so launch pays only for the first screen.
const expoTransformOptions = config.transformer.getTransformOptions;
config.transformer.getTransformOptions = async (...args) => {
  const options = await expoTransformOptions(...args);
  return { ...options, transform: { ...options.transform, inlineRequires: true } };
};

config.resolver.resolveRequest = (context, name, platform) => {
  // The drag list alone, without the nested kind that its index evaluates. The browser takes the
  // same source as the phones, so that one copy is patched.
  if (name === "react-native-draggable-flatlist")
    return context.resolveRequest(context, `${name}/src/components/DraggableFlatList`, platform);
  return context.resolveRequest(context, name, platform);
};

module.exports = config;
