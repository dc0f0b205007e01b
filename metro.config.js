const {getDefaultConfig} = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// A release bundle inlines the EXPO_PUBLIC_ variables, and Metro's cache key ignores them.
config.cacheVersion = JSON.stringify(
  Object.entries(process.env).filter(([name]) =>
    name.startsWith('EXPO_PUBLIC_'),
  ),
);

// Loads a module at its first use, so that the camera libraries do not delay the launch.
config.transformer.getTransformOptions = async () => ({
  transform: {experimentalImportSupport: true, inlineRequires: true},
});

module.exports = config;
