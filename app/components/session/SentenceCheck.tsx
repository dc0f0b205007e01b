import {useNavigation} from '@react-navigation/native';
import {StyleSheet, View} from 'react-native';
import {useSessionView} from '../../context/SessionContext';
import {useAppTranslation} from '../../hooks/useAppTranslation';
import {useAppSelector} from '../../redux/hooks';
import {selectCanCompose} from '../../redux/sessionSelectors';
import {selectTurn} from '../../redux/turnSelectors';
import {SPEAKER_TONES} from '../../theme/colors';
import {
  getListenerLanguage,
  getOtherSpeaker,
  getSpeakerLanguage,
} from '../../utils/speakers';
import {AppText} from '../common/AppText';
import {Button} from '../common/Button';
import {ButtonRow} from '../common/ButtonRow';
import {SentenceText} from '../common/SentenceText';
import {BackTranslation} from './BackTranslation';
import {RetryTranslationButton, TranslatingChip} from './TurnStatus';

interface SentenceCheckProps {
  turnId: string;
  onClose(): void;
}

export function SentenceCheck({turnId, onClose}: SentenceCheckProps) {
  const t = useAppTranslation('session');
  const tCommon = useAppTranslation('common');
  const navigation = useNavigation();
  const view = useSessionView();
  const turn = useAppSelector(state => selectTurn(state, turnId));
  const canCompose = useAppSelector(selectCanCompose);
  if (!turn) {
    return <Button label={tCommon('done')} onPress={onClose} />;
  }

  const {speaker, sourceText, translatedText} = turn;
  const tone = SPEAKER_TONES[speaker];
  const sourceLanguage = getSpeakerLanguage(view, speaker);
  return (
    <>
      <View style={styles.field}>
        <AppText variant="captionMedium" color={tone}>
          {t('check.original')}
        </AppText>
        <SentenceText
          fontSize={18}
          text={sourceText}
          language={sourceLanguage}
        />
      </View>
      <View style={styles.field}>
        <AppText
          variant="captionMedium"
          color={SPEAKER_TONES[getOtherSpeaker(speaker)]}>
          {t('check.translation')}
        </AppText>
        {translatedText !== null && (
          <SentenceText
            fontSize={18}
            text={translatedText}
            language={getListenerLanguage(view, speaker)}
          />
        )}
        <TranslatingChip turn={turn} />
        <RetryTranslationButton turn={turn} />
      </View>
      {translatedText !== null && (
        <BackTranslation
          key={translatedText}
          turnId={turnId}
          language={sourceLanguage}
        />
      )}
      <ButtonRow>
        <Button
          variant="tinted"
          tone={tone}
          icon="create-outline"
          label={t('check.edit')}
          disabled={!canCompose}
          onPress={() => {
            onClose();
            navigation.navigate('Compose', {speaker, turnId});
          }}
        />
        <Button tone={tone} label={tCommon('done')} onPress={onClose} />
      </ButtonRow>
    </>
  );
}

const styles = StyleSheet.create({
  field: {alignItems: 'flex-start', gap: 3},
});
