import {useEffect} from 'react';
import {StyleSheet, View} from 'react-native';
import type {QrScannerProps} from '../../app/services/interfaces/device';
import type {DeviceStateStore} from './deviceState';

const FRAME_INTERVAL_MS = 100;
/** A real scanner reports the same code on consecutive frames. */
const FRAMES_PER_SCAN = 3;

export function createFakeCamera(deviceState: DeviceStateStore) {
  const hasCamera = deviceState.select(state => state.hasCamera);
  let pendingFrames: string[] = [];

  function QrScanner({isActive, onScan, onUnavailable}: QrScannerProps) {
    useEffect(
      () => hasCamera.subscribe(isPresent => isPresent || onUnavailable()),
      [onUnavailable],
    );

    useEffect(() => {
      if (!isActive) {
        return;
      }
      const timer = setInterval(() => {
        const text = pendingFrames.shift();
        if (text !== undefined) {
          onScan(text);
        }
      }, FRAME_INTERVAL_MS);
      return () => clearInterval(timer);
    }, [isActive, onScan]);

    // A code leaves the camera's view when the scanner stops.
    useEffect(
      () => () => {
        if (isActive) {
          pendingFrames = [];
        }
      },
      [isActive],
    );

    return <View testID="camera-preview" style={styles.preview} />;
  }

  return {
    QrScanner,
    showQrCode(text: string): void {
      pendingFrames = Array<string>(FRAMES_PER_SCAN).fill(text);
    },
  };
}

const styles = StyleSheet.create({
  preview: {...StyleSheet.absoluteFill, backgroundColor: '#2B2D3A'},
});
