import {useState} from 'react';
import {getLanguage} from '../../../contract/languages';
import {useInterfaceLanguage} from '../../context/LanguageContext';
import {useAppTranslation} from '../../hooks/useAppTranslation';
import {useFormatters} from '../../hooks/useFormatters';
import {useAppSelector} from '../../redux/hooks';
import {DISPLAY_LANGUAGES, type Settings} from '../../types/settings';
import {BottomSheet} from '../common/BottomSheet';
import {LanguageOption} from '../common/LanguageOption';
import {ListRow} from '../common/ListRow';
import {OptionList} from '../common/OptionList';

interface AppLanguageRowProps {
  value: Settings['appLanguage'];
  onChange(appLanguage: Settings['appLanguage']): void;
}

export function AppLanguageRow({value, onChange}: AppLanguageRowProps) {
  const t = useAppTranslation('account');
  const {formatLanguageName} = useFormatters();
  const currentLanguage = useInterfaceLanguage();
  const systemLanguage = useAppSelector(
    state => state.device.systemDisplayLanguage,
  );
  const [isOpen, setIsOpen] = useState(false);
  const title = t('settings.appLanguage');

  function selectLanguage(appLanguage: Settings['appLanguage']) {
    setIsOpen(false);
    onChange(appLanguage);
  }

  return (
    <>
      <ListRow
        icon="language"
        title={title}
        value={currentLanguage.nativeName}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <BottomSheet title={title} onClose={() => setIsOpen(false)}>
          <OptionList label={title}>
            <LanguageOption
              language={currentLanguage.tag}
              name={t('settings.systemLanguage')}
              description={formatLanguageName(systemLanguage)}
              isSelected={value === 'system'}
              onPress={() => selectLanguage('system')}
            />
            {DISPLAY_LANGUAGES.map(code => (
              <LanguageOption
                key={code}
                language={code}
                name={getLanguage(code).nativeName}
                description={formatLanguageName(code)}
                isSelected={value === code}
                onPress={() => selectLanguage(code)}
              />
            ))}
          </OptionList>
        </BottomSheet>
      )}
    </>
  );
}
