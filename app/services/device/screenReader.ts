import {AccessibilityInfo} from 'react-native';
import type {ScreenReader} from '../interfaces/device';
import {majuDeviceModule} from './majuDeviceModule';

export const screenReader: ScreenReader = {
  isEnabled: {
    subscribe(listener) {
      let needsInitialValue = true;
      const subscription = AccessibilityInfo.addEventListener(
        'screenReaderChanged',
        isEnabled => {
          needsInitialValue = false;
          listener(isEnabled);
        },
      );
      AccessibilityInfo.isScreenReaderEnabled().then(isEnabled => {
        if (needsInitialValue) {
          listener(isEnabled);
        }
      });
      return () => {
        needsInitialValue = false;
        subscription.remove();
      };
    },
  },
  // React Native's own announcements carry no language.
  announce: (text, languageTag) => majuDeviceModule.announce(text, languageTag),
};
