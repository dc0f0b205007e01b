import {useCallback, useEffect, useState} from 'react';
import {useAppDispatch} from '../redux/hooks';
import {
  readTranscript,
  renameConversation,
} from '../redux/thunks/historyThunks';
import type {Transcript} from '../types/history';

type TranscriptState =
  | {status: 'loading' | 'notFound' | 'failed'; transcript: null}
  | {status: 'loaded'; transcript: Transcript};

const LOADING: TranscriptState = {status: 'loading', transcript: null};

export function useTranscript(conversationId: string) {
  const dispatch = useAppDispatch();
  const [state, setState] = useState<TranscriptState>(LOADING);

  const loadTranscript = useCallback(async () => {
    setState(LOADING);
    try {
      const transcript = await dispatch(readTranscript(conversationId));
      setState(
        transcript
          ? {status: 'loaded', transcript}
          : {status: 'notFound', transcript},
      );
    } catch {
      setState({status: 'failed', transcript: null});
    }
  }, [conversationId, dispatch]);

  useEffect(() => {
    loadTranscript();
  }, [loadTranscript]);

  /** Rejects when storage fails. */
  async function saveTitle(title: string): Promise<void> {
    const {transcript} = state;
    if (transcript) {
      const conversation = await dispatch(
        renameConversation(transcript.conversation, title),
      );
      setState({status: 'loaded', transcript: {...transcript, conversation}});
    }
  }

  return {...state, loadTranscript, saveTitle};
}
