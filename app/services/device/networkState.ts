import NetInfo from '@react-native-community/netinfo';
import type {ObservableValue} from '../interfaces/device';
import {skipRepeats} from './skipRepeats';

export function createNetworkState(): ObservableValue<boolean> {
  // The default reachability probe sends requests to a Google host.
  NetInfo.configure({reachabilityShouldRun: () => false});
  return {
    subscribe(listener) {
      const notify = skipRepeats(listener);
      // `isConnected` is null while unknown, which must not disable the mics.
      return NetInfo.addEventListener(state =>
        notify(state.isConnected !== false),
      );
    },
  };
}
