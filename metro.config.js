const {getDefaultConfig} = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// A release bundle inlines the EXPO_PUBLIC_ variables, and Metro's cache key ignores them.
config.cacheVersion = JSON.stringify(
  Object.entries(process.env).filter(([name]) =>
    name.startsWith('EXPO_PUBLIC_'),
  ),
);

// React Native's defaults. Compared with Expo's they give less bytecode, and they load a module
// at its first use, so that the camera libraries do not delay the launch.
config.transformer.getTransformOptions = async () => ({
  transform: {experimentalImportSupport: false, inlineRequires: true},
});

module.exports = config;
