import {useNavigation} from '@react-navigation/native';
import {getLanguage} from '../../../contract/languages';
import {useAppTranslation} from '../../hooks/useAppTranslation';
import {useGuestJoin} from '../../hooks/useGuestJoin';
import type {JoinableRoom, JoinFailure} from '../../types/rooms';
import {AppText} from '../common/AppText';
import {Button} from '../common/Button';
import {LanguageOption} from '../common/LanguageOption';
import {OptionList} from '../common/OptionList';
import {Screen} from '../common/Screen';
import {ScreenHeader} from '../common/ScreenHeader';
import {JoinProblemBanner} from './JoinProblemBanner';

const RETRYABLE_FAILURES: JoinFailure[] = [
  'rateLimited',
  'unreachable',
  'unknown',
];

interface GuestLanguageFormProps {
  room: JoinableRoom;
  selectedTag: string | null;
  describeLanguage(tag: string): string;
  onSelect(tag: string): void;
}

export function GuestLanguageForm({
  room,
  selectedTag,
  describeLanguage,
  onSelect,
}: GuestLanguageFormProps) {
  const t = useAppTranslation('guest');
  const tCommon = useAppTranslation('common');
  const navigation = useNavigation();
  const {step, submitLanguage} = useGuestJoin(room.code);
  const isJoining = step.name === 'joining' || step.name === 'joined';
  const failure = step.name === 'failed' ? step.failure : null;
  const canJoin = !failure || RETRYABLE_FAILURES.includes(failure);

  const footer = (
    <>
      {failure && <JoinProblemBanner problem={{kind: failure}} />}
      {canJoin ? (
        <Button
          testID="join-confirm"
          tone="visitor"
          label={t('join')}
          disabled={selectedTag === null}
          isLoading={isJoining}
          onPress={() => selectedTag && submitLanguage(selectedTag)}
        />
      ) : (
        <Button
          tone="visitor"
          label={tCommon('back')}
          onPress={() => navigation.goBack()}
        />
      )}
    </>
  );

  return (
    <Screen header={<ScreenHeader title={t('title')} />} footer={footer}>
      <AppText variant="secondary" color="textMuted" isCentered>
        {room.institutionName}
      </AppText>
      <OptionList label={t('title')}>
        {room.languages.map(tag => (
          <LanguageOption
            key={tag}
            tone="visitor"
            language={tag}
            name={getLanguage(tag).nativeName}
            description={describeLanguage(tag)}
            isSelected={tag === selectedTag}
            onPress={() => isJoining || onSelect(tag)}
          />
        ))}
      </OptionList>
    </Screen>
  );
}
