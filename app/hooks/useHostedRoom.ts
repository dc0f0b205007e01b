import {StackActions, useNavigation} from '@react-navigation/native';
import {useEffect, useRef, useState} from 'react';
import type {HostedRoom} from '../interpretation/room/HostedRoom';
import {useAppDispatch, useAppSelector} from '../redux/hooks';
import {selectProfile} from '../redux/selectors';
import {hostedRoomChanged} from '../redux/slices/hostedRoomSlice';
import {openHostedRoom, setLobbyKeepAwake} from '../redux/thunks/roomThunks';
import type {HostedRoomState} from '../types/rooms';
import type {SessionOptions} from '../types/session';

const INITIAL_STATE: HostedRoomState = {status: 'creating'};

/** Hosts a room while the screen is mounted, and replaces the screen with the session when a guest joins. */
export function useHostedRoom() {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const state = useAppSelector(({hostedRoom}) => hostedRoom ?? INITIAL_STATE);
  const audioSaveAllowed = useAppSelector(
    rootState => selectProfile(rootState)?.audioSaveAllowed ?? false,
  );
  const hostedRoom = useRef<HostedRoom | null>(null);
  const [attemptCount, setAttemptCount] = useState(0);

  useEffect(() => {
    const room = dispatch(openHostedRoom());
    hostedRoom.current = room;
    return () => {
      room?.close();
      dispatch(hostedRoomChanged(null));
    };
  }, [attemptCount, dispatch]);

  const isWaiting = state.status === 'waiting';
  useEffect(() => {
    if (isWaiting) {
      dispatch(setLobbyKeepAwake(true));
      return () => dispatch(setLobbyKeepAwake(false));
    }
  }, [dispatch, isWaiting]);

  useEffect(() => {
    // A screen that has just been popped must close the room instead.
    if (state.status === 'joined' && navigation.isFocused()) {
      const options: SessionOptions = {
        langA: state.hostLanguage,
        langB: state.guestLanguage,
        audioSaveAllowed,
        room: {id: state.roomId, localSpeaker: 'A'},
      };
      hostedRoom.current?.release();
      navigation.dispatch(StackActions.replace('Session', options));
    }
  }, [audioSaveAllowed, navigation, state]);

  return {
    state,
    createNewRoom: () => setAttemptCount(attemptCount + 1),
    retryConnection: () => hostedRoom.current?.retryConnection(),
  };
}
