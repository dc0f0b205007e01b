import {useMemo} from 'react';
import {useAppSelector} from '../redux/hooks';
import {selectDisplayLanguage} from '../redux/selectors';
import type {Speaker} from '../types/conversation';

/** The staff member reads the interface in the display language, and the visitor in `langB`. */
export function useInterfaceLanguages(langB: string): Record<Speaker, string> {
  const displayLanguage = useAppSelector(selectDisplayLanguage);
  return useMemo(
    () => ({A: displayLanguage, B: langB}),
    [displayLanguage, langB],
  );
}
