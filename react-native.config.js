module.exports = {
  dependencies: {
    // Installed with nitro-sound, and unused.
    '@react-native-community/slider': {platforms: {android: null, ios: null}},
    // iOS has its own QR detector, and ML Kit does not build for arm64 simulators.
    'react-native-vision-camera-barcode-scanner': {platforms: {ios: null}},
  },
};
