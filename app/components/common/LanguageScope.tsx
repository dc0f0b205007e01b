import {useMemo} from 'react';
import {View, type ViewProps} from 'react-native';
import {getLanguage} from '../../../contract/languages';
import {LanguageContext} from '../../context/LanguageContext';

interface LanguageScopeProps extends ViewProps {
  language: string;
}

/**
 * A view whose subtree uses the interface strings and layout direction of `language`.
 * `I18nManager.forceRTL` would need a restart, and cannot differ between two panes.
 */
export function LanguageScope({
  language: tag,
  style,
  ...viewProps
}: LanguageScopeProps) {
  const language = useMemo(() => getLanguage(tag), [tag]);
  const {direction} = language;
  return (
    <LanguageContext value={language}>
      <View {...viewProps} style={[{direction}, style]} />
    </LanguageContext>
  );
}
