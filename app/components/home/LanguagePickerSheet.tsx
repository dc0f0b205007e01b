import {getLanguage} from '../../../contract/languages';
import {useAppTranslation} from '../../hooks/useAppTranslation';
import {useFormatters} from '../../hooks/useFormatters';
import {useAppSelector} from '../../redux/hooks';
import type {Tone} from '../../theme/colors';
import {BottomSheet} from '../common/BottomSheet';
import {LanguageOption} from '../common/LanguageOption';
import {OptionList} from '../common/OptionList';

interface LanguagePickerSheetProps {
  title: string;
  tone: Tone;
  languages: string[];
  selectedTag: string;
  onSelect(tag: string): void;
  onClose(): void;
}

export function LanguagePickerSheet({
  title,
  tone,
  languages,
  selectedTag,
  onSelect,
  onClose,
}: LanguagePickerSheetProps) {
  const t = useAppTranslation('account');
  const {formatLanguageName} = useFormatters();
  const languagesWithoutRecognizer = useAppSelector(
    state => state.settings.languagesWithoutRecognizer,
  );

  function describeLanguage(tag: string): string {
    return [
      formatLanguageName(tag),
      languagesWithoutRecognizer.includes(tag) && t('home.typingOnly'),
      getLanguage(tag).voiceCode === null && t('home.noVoice'),
    ]
      .filter(Boolean)
      .join(' · ');
  }

  return (
    <BottomSheet title={title} onClose={onClose}>
      <OptionList label={title}>
        {languages.map(tag => (
          <LanguageOption
            key={tag}
            language={tag}
            name={getLanguage(tag).nativeName}
            description={describeLanguage(tag)}
            tone={tone}
            isSelected={tag === selectedTag}
            onPress={() => onSelect(tag)}
          />
        ))}
      </OptionList>
    </BottomSheet>
  );
}
