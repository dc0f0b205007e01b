import {
  StackActions,
  useNavigation,
  usePreventRemove,
} from '@react-navigation/native';
import {useCallback, useEffect, useState} from 'react';
import {useAppDispatch} from '../redux/hooks';
import {endSession, prepareSessionEnd} from '../redux/thunks/sessionThunks';
import type {AudioUsage, EndChoice} from '../types/conversation';

type EndStep =
  | {name: 'talking' | 'finishingSentence' | 'ended'}
  | {name: 'choosing'; audio: AudioUsage};

/** The steps from End, the back button or the back swipe, to leaving the session screen. */
export function useSessionEnd() {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const [step, setStep] = useState<EndStep>({name: 'talking'});

  const submitChoice = useCallback(
    async (choice: EndChoice) => {
      await dispatch(endSession(choice));
      setStep({name: 'ended'});
    },
    [dispatch],
  );

  const requestEnd = useCallback(async () => {
    // The back button and the back swipe stay enabled while an earlier request is pending.
    if (step.name !== 'talking') {
      return;
    }
    setStep({name: 'finishingSentence'});
    try {
      const {turnCount, audio} = await dispatch(prepareSessionEnd());
      if (turnCount > 0) {
        setStep({name: 'choosing', audio});
      } else {
        // This saves nothing, unless the partner's first turn arrives while the room closes.
        // With no turn to lose, a storage failure must not trap the user on this screen.
        await submitChoice('saveText').catch(() => setStep({name: 'ended'}));
      }
    } catch {
      // The recordings could not be listed. The sheet still offers the text, and reports its own failures.
      setStep({name: 'choosing', audio: {turnCount: 0, sizeBytes: 0}});
    }
  }, [dispatch, step.name, submitChoice]);

  usePreventRemove(step.name !== 'ended', requestEnd);

  useEffect(() => {
    if (step.name === 'ended') {
      navigation.dispatch(StackActions.popToTop());
    }
  }, [navigation, step.name]);

  return {
    step,
    requestEnd,
    submitChoice,
    keepTalking: () => setStep({name: 'talking'}),
  };
}
