module.exports = {
  dependencies: {
    // ML Kit does not build for Apple Silicon simulators, and iOS scans
    // barcodes with AVFoundation (src/services/native/useBarcodeOutput.ts).
    'react-native-vision-camera-barcode-scanner': {
      platforms: { ios: null },
    },
  },
};
