import {createContext, useContext} from 'react';
import {getLanguage, type Language} from '../../contract/languages';

/** The interface language of a subtree. `LanguageScope` provides it. */
export const LanguageContext = createContext(getLanguage('en'));

export function useInterfaceLanguage(): Language {
  return useContext(LanguageContext);
}
