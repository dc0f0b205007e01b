import {
  isScannedCode,
  useObjectOutput,
  type CameraOutput,
  type ScannedObjectType,
} from 'react-native-vision-camera';

// A new array on each render would recreate the output.
const OBJECT_TYPES: ScannedObjectType[] = ['qr'];

/** Uses the detector of iOS. Android has its own file, because it has no object output. */
export function useQrOutput(onScan: (text: string) => void): CameraOutput {
  return useObjectOutput({
    types: OBJECT_TYPES,
    onObjectsScanned(objects) {
      const text = objects
        .filter(isScannedCode)
        .find(code => code.value)?.value;
      if (text) {
        onScan(text);
      }
    },
  });
}
