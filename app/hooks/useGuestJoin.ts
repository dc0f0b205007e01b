import {
  CommonActions,
  useNavigation,
  usePreventRemove,
} from '@react-navigation/native';
import {useEffect, useState} from 'react';
import {useAppDispatch} from '../redux/hooks';
import {joinRoom, toJoinFailure} from '../redux/thunks/roomThunks';
import type {JoinFailure} from '../types/rooms';
import type {SessionOptions} from '../types/session';

type JoinStep =
  | {name: 'choosing' | 'joining'}
  | {name: 'failed'; failure: JoinFailure}
  | {name: 'joined'; options: SessionOptions};

/** The steps from the guest's confirmation to the session, which replaces the join screens. */
export function useGuestJoin(code: string) {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const [step, setStep] = useState<JoinStep>({name: 'choosing'});

  // Leaving during the call would leave the host in a room whose guest never arrives.
  usePreventRemove(step.name === 'joining', () => {});

  useEffect(() => {
    if (step.name === 'joined') {
      navigation.dispatch(({routes: [rootRoute]}) =>
        CommonActions.reset({
          routes: [
            {key: rootRoute.key, name: rootRoute.name},
            {name: 'Session', params: step.options},
          ],
        }),
      );
    }
  }, [navigation, step]);

  async function submitLanguage(language: string) {
    setStep({name: 'joining'});
    try {
      const options = await dispatch(joinRoom(code, language));
      setStep({name: 'joined', options});
    } catch (error) {
      const failure = toJoinFailure(error);
      // The lookup found this room, so it has since been closed and deleted.
      const isDeleted = failure === 'roomNotFound';
      setStep({name: 'failed', failure: isDeleted ? 'roomClosed' : failure});
    }
  }

  return {step, submitLanguage};
}
