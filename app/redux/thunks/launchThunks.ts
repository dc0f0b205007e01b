import type {Unsubscribe} from '../../services/interfaces/device';
import {findDisplayLanguage} from '../../utils/displayLanguage';
import {signedOut, staffAccountLoaded} from '../slices/accountSlice';
import {deviceStateChanged} from '../slices/deviceSlice';
import {settingsChanged} from '../slices/settingsSlice';
import type {AppThunk} from '../thunkTypes';
import {signOut, verifyAccount} from './accountThunks';
import {readLaunchLink} from './deepLinkThunks';

function readSystemLanguage(): AppThunk {
  return (dispatch, _getState, {services}) => {
    const systemDisplayLanguage = findDisplayLanguage(
      services.getPreferredLanguageTags(),
    );
    dispatch(deviceStateChanged({systemDisplayLanguage}));
  };
}

/** Loads what the first screen needs, from local storage only. */
export function restoreState(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, {services}) => {
    const [settings, account] = await Promise.all([
      services.preferences.readSettings(),
      services.preferences.readStaffAccount(),
      dispatch(readLaunchLink()),
    ]);
    dispatch(readSystemLanguage());
    dispatch(settingsChanged(settings));
    dispatch(account ? staffAccountLoaded(account) : signedOut(null));
  };
}

/** Keeps the restored state current. Call it after `restoreState` has finished. */
export function subscribeToServices(): AppThunk<Unsubscribe> {
  return (dispatch, getState, {services}) => {
    const subscriptions = [
      services.screenReader.isEnabled.subscribe(isScreenReaderEnabled =>
        dispatch(deviceStateChanged({isScreenReaderEnabled})),
      ),
      services.isAppInForeground.subscribe(isInForeground => {
        if (isInForeground) {
          dispatch(readSystemLanguage());
          dispatch(verifyAccount());
        }
      }),
      // The SDK signs out by itself when it finds the account disabled or its token expired.
      services.auth.currentUser.subscribe(user => {
        const {staff} = getState().account;
        if (staff && staff.uid !== user?.uid) {
          dispatch(signOut({kind: 'accountInactive'}));
        }
      }),
    ];
    return () => subscriptions.forEach(unsubscribe => unsubscribe());
  };
}
