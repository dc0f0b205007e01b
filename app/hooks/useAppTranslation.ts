import type {FlatNamespace} from 'i18next';
import {useTranslation} from 'react-i18next';
import {useInterfaceLanguage} from '../context/LanguageContext';

/** Returns `t` for the nearest `LanguageScope`, because two languages share the session screen. */
export function useAppTranslation<Namespace extends FlatNamespace>(
  namespace: Namespace,
) {
  return useTranslation(namespace, {lng: useInterfaceLanguage().code}).t;
}
