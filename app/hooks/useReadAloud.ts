import {useAppDispatch, useAppSelector} from '../redux/hooks';
import {selectHasVoice} from '../redux/sessionSelectors';
import {readAloud} from '../redux/thunks/sessionThunks';

/** The read-aloud state of one text. `key` identifies the text among all that are on screen. */
export function useReadAloud(key: string, text: string, language: string) {
  const dispatch = useAppDispatch();
  return {
    hasVoice: useAppSelector(state => selectHasVoice(state, language)),
    status: useAppSelector(({session}) =>
      session.readAloud?.key === key
        ? session.readAloud.status
        : ('idle' as const),
    ),
    toggleReading: () => dispatch(readAloud({key, text, language})),
  };
}
