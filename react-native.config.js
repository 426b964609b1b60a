const ANDROID_ONLY = { platforms: { ios: null } };

module.exports = {
  dependencies: {
    'react-native-background-actions': ANDROID_ONLY,
    // iOS decodes with AVFoundation; this package would add Google's ML Kit there.
    'react-native-vision-camera-barcode-scanner': ANDROID_ONLY,
  },
};
