import {activateKeepAwakeAsync, deactivateKeepAwake} from 'expo-keep-awake';

/** Expo's development tools hold the default tag. */
const KEEP_AWAKE_TAG = 'session';

export function setKeepAwake(isEnabled: boolean): void {
  const request = isEnabled
    ? activateKeepAwakeAsync(KEEP_AWAKE_TAG)
    : deactivateKeepAwake(KEEP_AWAKE_TAG);
  // Android rejects when the activity is gone, and then there is no screen to keep awake.
  request.catch(() => {});
}
