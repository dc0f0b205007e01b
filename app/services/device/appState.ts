import {AppState, Platform} from 'react-native';
import type {ObservableValue} from '../interfaces/device';
import {skipRepeats} from './skipRepeats';

/** During a permission prompt iOS reports `inactive`, and Android reports `background`. */
export function createForegroundState(
  isPermissionPromptOpen: () => boolean,
): ObservableValue<boolean> {
  function isInForeground(): boolean {
    return (
      AppState.currentState !== 'background' ||
      (Platform.OS === 'android' && isPermissionPromptOpen())
    );
  }

  return {
    subscribe(listener) {
      const notify = skipRepeats(listener);
      const subscription = AppState.addEventListener('change', () =>
        notify(isInForeground()),
      );
      notify(isInForeground());
      return () => subscription.remove();
    },
  };
}
