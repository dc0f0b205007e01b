import {useIsFocused} from '@react-navigation/native';
import {useEffect, useState} from 'react';
import {useAppDispatch, useAppSelector} from '../redux/hooks';
import {
  finishRecoveredConversation,
  recoverConversations,
} from '../redux/thunks/recoveryThunks';
import type {EndChoice} from '../types/conversation';
import type {Transcript} from '../types/history';

/** Holds the owner's unfinished conversations while the screen has focus. */
export function useRecoveredTranscripts(ownerId: string) {
  const dispatch = useAppDispatch();
  const isFocused = useIsFocused();
  // A session that is suspended after the screen gains focus becomes recoverable only then.
  const runningId = useAppSelector(state => state.session.conversation?.id);
  const [transcripts, setTranscripts] = useState<Transcript[]>([]);
  const [hasFailed, setHasFailed] = useState(false);
  const [attemptCount, setAttemptCount] = useState(0);

  useEffect(() => {
    if (!isFocused) {
      return;
    }
    let isCurrent = true;
    dispatch(recoverConversations(ownerId)).then(
      recovered => isCurrent && setTranscripts(recovered),
      () => isCurrent && setHasFailed(true),
    );
    return () => {
      isCurrent = false;
      setTranscripts([]);
      setHasFailed(false);
    };
  }, [attemptCount, dispatch, isFocused, ownerId, runningId]);

  return {
    transcripts,
    hasFailed,
    retryRecovery: () => setAttemptCount(attemptCount + 1),
    /** Hides the conversations until the screen next gains focus. */
    postponeRecovery: () => setTranscripts([]),
    async finishConversation(transcript: Transcript, choice: EndChoice) {
      await dispatch(finishRecoveredConversation(transcript, choice));
      setTranscripts(current =>
        current.filter(
          ({conversation}) => conversation.id !== transcript.conversation.id,
        ),
      );
    },
  };
}
