import {requireNativeModule} from 'expo';

/** The native functions of modules/maju-device. */
interface MajuDeviceModule {
  announce(text: string, languageTag: string): void;
  /** Android only. */
  isCallActive(): boolean;
}

export const majuDeviceModule =
  requireNativeModule<MajuDeviceModule>('MajuDevice');
