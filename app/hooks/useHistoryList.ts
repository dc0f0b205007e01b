import {useFocusEffect} from '@react-navigation/native';
import {useCallback, useEffect, useMemo} from 'react';
import {LANGUAGE_CODES} from '../../contract/languages';
import {useAppDispatch, useAppSelector} from '../redux/hooks';
import {listClosed, type HistoryList} from '../redux/slices/historySlice';
import {loadHistory, reloadChangedHistory} from '../redux/thunks/historyThunks';
import type {HistoryQuery} from '../types/history';
import {foldQuery, foldText} from '../utils/textSearch';
import {useAppTranslation} from './useAppTranslation';

function useHistoryQuery(text: string): HistoryQuery {
  const tLanguages = useAppTranslation('languages');
  const foldedNames = useMemo(
    () => LANGUAGE_CODES.map(code => foldText(tLanguages(code))),
    [tLanguages],
  );
  return useMemo(() => {
    const foldedText = foldQuery(text);
    const languageCodes = LANGUAGE_CODES.filter((_code, index) =>
      foldedNames[index].startsWith(foldedText),
    );
    return {text, languageCodes};
  }, [foldedNames, text]);
}

/** Loads the current owner's conversations that match `searchText`, while the screen is mounted. */
export function useHistoryList(searchText: string): HistoryList {
  const dispatch = useAppDispatch();
  const query = useHistoryQuery(searchText);

  useEffect(() => {
    dispatch(loadHistory(query));
  }, [dispatch, query]);

  useFocusEffect(
    useCallback(() => {
      dispatch(reloadChangedHistory());
    }, [dispatch]),
  );

  useEffect(
    () => () => {
      dispatch(listClosed());
    },
    [dispatch],
  );

  return useAppSelector(state => state.history.list);
}
