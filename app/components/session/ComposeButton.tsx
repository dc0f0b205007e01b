import {useNavigation} from '@react-navigation/native';
import {useAppTranslation} from '../../hooks/useAppTranslation';
import {useAppSelector} from '../../redux/hooks';
import {selectCanCompose} from '../../redux/sessionSelectors';
import {SPEAKER_TONES} from '../../theme/colors';
import type {Speaker} from '../../types/conversation';
import {IconButton} from '../common/IconButton';

interface ComposeButtonProps {
  speaker: Speaker;
  canChooseSpeaker?: boolean;
}

export function ComposeButton({speaker, canChooseSpeaker}: ComposeButtonProps) {
  const t = useAppTranslation('session');
  const navigation = useNavigation();
  const isEnabled = useAppSelector(selectCanCompose);
  return (
    <IconButton
      testID={`compose-${speaker}`}
      icon="create-outline"
      label={t('compose.open')}
      tone={SPEAKER_TONES[speaker]}
      disabled={!isEnabled}
      onPress={() =>
        navigation.navigate('Compose', {speaker, canChooseSpeaker})
      }
    />
  );
}
