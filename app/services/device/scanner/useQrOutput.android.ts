import type {CameraOutput} from 'react-native-vision-camera';
import {
  useBarcodeScannerOutput,
  type TargetBarcodeFormat,
} from 'react-native-vision-camera-barcode-scanner';

// A new array on each render would recreate the output.
const BARCODE_FORMATS: TargetBarcodeFormat[] = ['qr-code'];

/** Uses ML Kit, which react-native.config.js links on Android only. */
export function useQrOutput(onScan: (text: string) => void): CameraOutput {
  return useBarcodeScannerOutput({
    barcodeFormats: BARCODE_FORMATS,
    onBarcodeScanned(barcodes) {
      const text = barcodes.find(barcode => barcode.rawValue)?.rawValue;
      if (text) {
        onScan(text);
      }
    },
    // The error concerns one frame, and scanning continues with the next.
    onError() {},
  });
}
