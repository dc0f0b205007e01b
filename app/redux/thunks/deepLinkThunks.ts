import type {Unsubscribe} from '../../services/interfaces/device';
import {parseDeepLink} from '../../utils/deepLinks';
import {ignoreError} from '../../utils/promises';
import {pendingLinkChanged} from '../slices/deepLinkSlice';
import type {AppThunk} from '../thunkTypes';

/** Stores the link that launched the app. Never rejects. */
export function readLaunchLink(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, {services}) => {
    const url = await services.deepLinks.getInitialUrl().catch(ignoreError);
    if (url) {
      dispatch(
        pendingLinkChanged({link: parseDeepLink(url), status: 'launch'}),
      );
    }
  };
}

export function subscribeToDeepLinks(): AppThunk<Unsubscribe> {
  return (dispatch, getState, {services}) =>
    services.deepLinks.subscribe(url => {
      const status = getState().account.isRestored ? 'received' : 'launch';
      dispatch(pendingLinkChanged({link: parseDeepLink(url), status}));
    });
}

/** Drops a link that awaits sign-in, for a user who continues without an account. */
export function discardDeferredLink(): AppThunk {
  return (dispatch, getState) => {
    if (getState().deepLink?.status === 'deferred') {
      dispatch(pendingLinkChanged(null));
    }
  };
}
