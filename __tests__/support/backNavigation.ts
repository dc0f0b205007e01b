import {act, screen} from '@testing-library/react-native';
import {BackHandler, Platform} from 'react-native';
import {advanceTime} from './renderApp';

const addBackListener = jest.spyOn(BackHandler, 'addEventListener');

/** Presses the back button on Android, and swipes back on a screen that prevents it on iOS. */
export async function goBack(): Promise<void> {
  act(() => {
    if (Platform.OS === 'android') {
      addBackListener.mock.lastCall?.[1]({} as never);
    } else {
      screen
        .UNSAFE_getAllByProps({preventNativeDismiss: true})[0]
        .props.onNativeDismissCancelled({nativeEvent: {dismissCount: 1}});
    }
  });
  await advanceTime();
}
