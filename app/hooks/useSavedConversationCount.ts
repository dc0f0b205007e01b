import {useFocusEffect} from '@react-navigation/native';
import {useCallback} from 'react';
import {selectHistoryTotals} from '../redux/historySelectors';
import {useAppDispatch, useAppSelector} from '../redux/hooks';
import {refreshHistoryTotals} from '../redux/thunks/historyThunks';

/** Reads the count again whenever the screen gains focus. Undefined until it is known. */
export function useSavedConversationCount(): number | undefined {
  const dispatch = useAppDispatch();
  useFocusEffect(
    useCallback(() => {
      dispatch(refreshHistoryTotals());
    }, [dispatch]),
  );
  return useAppSelector(state => selectHistoryTotals(state)?.conversationCount);
}
