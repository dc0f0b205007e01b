import {HostedRoom} from '../../interpretation/room/HostedRoom';
import {getErrorReason} from '../../services/interfaces/backend';
import type {JoinableRoom, JoinFailure} from '../../types/rooms';
import type {SessionOptions} from '../../types/session';
import {selectLanguagePair} from '../selectors';
import {accountCheckRequested} from '../slices/accountSlice';
import {hostedRoomChanged} from '../slices/hostedRoomSlice';
import type {AppThunk} from '../thunkTypes';

/** Creates a room in "My language". The caller must close or release it. Null without a staff account. */
export function openHostedRoom(): AppThunk<HostedRoom | null> {
  return (dispatch, getState, {services}) => {
    const pair = selectLanguagePair(getState());
    if (!pair) {
      return null;
    }
    const room = new HostedRoom({
      services,
      hostLanguage: pair.mine,
      onStateChange: state => dispatch(hostedRoomChanged(state)),
      onRefusal: () => dispatch(accountCheckRequested()),
    });
    room.open();
    return room;
  };
}

/** Has no effect while a session runs, because the session then controls the setting. */
export function setLobbyKeepAwake(isEnabled: boolean): AppThunk {
  return (_dispatch, _getState, {services, sessionHolder}) => {
    if (!sessionHolder.session) {
      services.setKeepAwake(isEnabled);
    }
  };
}

function isAccountRefusal(error: unknown): boolean {
  const reason = getErrorReason(error);
  return reason === 'unauthenticated' || reason === 'accountInactive';
}

/** Runs `request` under the staff account, or else under an anonymous one. */
function requestAsGuest<Result>(
  request: () => Promise<Result>,
): AppThunk<Promise<Result>> {
  return async (dispatch, getState, {services: {auth}}) => {
    const isStaff = getState().account.staff !== null;
    try {
      if (!isStaff) {
        // The SDK reuses the phone's anonymous account when it has one.
        await auth.signInAnonymously();
      }
      return await request();
    } catch (error) {
      if (!isAccountRefusal(error)) {
        throw error;
      }
      if (isStaff) {
        dispatch(accountCheckRequested());
        throw error;
      }
      // The stored anonymous account has been deleted since the guest's last visit.
      await auth.signOut();
      await auth.signInAnonymously();
      return request();
    }
  };
}

/** Rejects with an error for `toJoinFailure`. */
export function findRoom(code: string): AppThunk<Promise<JoinableRoom>> {
  return async (dispatch, _getState, {services: {rooms}}) => {
    const options = await dispatch(
      requestAsGuest(() => rooms.call('getRoomJoinOptions', {code})),
    );
    return {code, ...options};
  };
}

/** Resolves to the guest's session options. Rejects with an error for `toJoinFailure`. */
export function joinRoom(
  code: string,
  guestLanguage: string,
): AppThunk<Promise<SessionOptions>> {
  return async (dispatch, _getState, {services: {rooms}}) => {
    const {roomId, hostLanguage, audioSaveAllowed} = await dispatch(
      requestAsGuest(() => rooms.call('joinRoom', {code, guestLanguage})),
    );
    return {
      langA: hostLanguage,
      langB: guestLanguage,
      audioSaveAllowed,
      room: {id: roomId, localSpeaker: 'B'},
    };
  };
}

export function toJoinFailure(error: unknown): JoinFailure {
  const reason = getErrorReason(error);
  switch (reason) {
    case 'roomNotFound':
    case 'ownRoom':
    case 'roomFull':
    case 'roomExpired':
    case 'roomClosed':
    case 'rateLimited':
    case 'unreachable':
      return reason;
    default:
      return 'unknown';
  }
}
