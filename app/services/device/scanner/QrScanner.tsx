import {StyleSheet} from 'react-native';
import {Camera} from 'react-native-vision-camera';
import type {QrScannerProps} from '../../interfaces/device';
import {useQrOutput} from './useQrOutput';

export function QrScanner({isActive, onScan, onUnavailable}: QrScannerProps) {
  const qrOutput = useQrOutput(onScan);
  // Given a position in place of a device, Camera reports a missing back camera to `onError`.
  return (
    <Camera
      style={StyleSheet.absoluteFill}
      device="back"
      isActive={isActive}
      outputs={[qrOutput]}
      orientationSource="interface"
      implementationMode="compatible"
      onError={onUnavailable}
    />
  );
}
