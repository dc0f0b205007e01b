import {useNavigation} from '@react-navigation/native';
import {useCallback, useEffect, useRef, useState} from 'react';
import {Keyboard} from 'react-native';
import {useServices} from '../context/ServicesContext';
import {useAppDispatch} from '../redux/hooks';
import {findRoom, toJoinFailure} from '../redux/thunks/roomThunks';
import type {JoinProblem} from '../types/rooms';
import {parseDeepLink} from '../utils/deepLinks';
import {findRoomCodeProblem, parseRoomCodeInput} from '../utils/roomCodeInput';

interface LookupState {
  code: string;
  problem: JoinProblem | null;
  isLoading: boolean;
}

/** Takes a typed, scanned or linked code, and opens the language picker of its room. */
export function useRoomLookup(linkedCode: string | undefined) {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const services = useServices();
  const [state, setState] = useState<LookupState>({
    code: linkedCode ?? '',
    problem: null,
    isLoading: false,
  });
  // An edit or a newer lookup increments it, which discards the response in flight.
  const revision = useRef(0);

  const lookUpCode = useCallback(
    async (code: string) => {
      const lookupRevision = ++revision.current;
      setState({code, problem: null, isLoading: true});
      Keyboard.dismiss();
      const {room, problem} = await dispatch(findRoom(code)).then(
        found => ({room: found, problem: null}),
        error => ({room: null, problem: {kind: toJoinFailure(error)}}),
      );
      if (lookupRevision !== revision.current) {
        return;
      }
      setState({code, problem, isLoading: false});
      if (room && navigation.isFocused()) {
        navigation.navigate('GuestLanguage', room);
      }
    },
    [dispatch, navigation],
  );

  useEffect(() => {
    if (linkedCode) {
      lookUpCode(linkedCode);
    }
  }, [linkedCode, lookUpCode]);

  return {
    ...state,
    changeText(text: string) {
      revision.current += 1;
      setState({...parseRoomCodeInput(text, state.code), isLoading: false});
    },
    submitCode() {
      const problem = findRoomCodeProblem(state.code);
      if (problem) {
        setState({...state, problem});
      } else if (!state.isLoading) {
        lookUpCode(state.code);
      }
    },
    submitScan(text: string) {
      const link = parseDeepLink(text);
      if (link.kind === 'room') {
        services.playHaptic();
        lookUpCode(link.code);
      } else {
        setState(current => ({...current, problem: {kind: 'foreignQrCode'}}));
      }
    },
  };
}
