import {useNavigation, usePreventRemove} from '@react-navigation/native';
import {useEffect, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {getLanguage} from '../../../contract/languages';
import {MAX_TEXT_LENGTH} from '../../../contract/limits';
import {useAppTranslation} from '../../hooks/useAppTranslation';
import {useAppDispatch, useAppSelector} from '../../redux/hooks';
import {editTurn, sendTypedText} from '../../redux/thunks/sessionThunks';
import {selectTurn} from '../../redux/turnSelectors';
import {SPEAKER_TONES} from '../../theme/colors';
import type {Conversation, Speaker} from '../../types/conversation';
import {getSpeakerLanguage} from '../../utils/speakers';
import {AppText} from '../common/AppText';
import {Button} from '../common/Button';
import {ConfirmSheet} from '../common/ConfirmSheet';
import {Screen} from '../common/Screen';
import {ScreenHeader} from '../common/ScreenHeader';
import {SegmentedControl} from '../common/SegmentedControl';
import {TextField} from '../common/TextField';

const SPEAKERS: Speaker[] = ['A', 'B'];

interface ComposeFormProps {
  conversation: Conversation;
  speaker: Speaker;
  /** The turn to edit. Without it the text becomes a new turn. */
  turnId?: string;
  onSpeakerChange?(speaker: Speaker): void;
}

export function ComposeForm({
  conversation,
  speaker,
  turnId,
  onSpeakerChange,
}: ComposeFormProps) {
  const t = useAppTranslation('session');
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const editedTurn = useAppSelector(state =>
    turnId ? selectTurn(state, turnId) : undefined,
  );
  const [initialText] = useState(editedTurn?.sourceText ?? '');
  const [text, setText] = useState(initialText);
  const [step, setStep] = useState<'typing' | 'confirmingDiscard' | 'leaving'>(
    'typing',
  );

  const {direction, nativeName} = getLanguage(
    getSpeakerLanguage(conversation, speaker),
  );
  const sentence = text.trim();
  const isTooLong = sentence.length > MAX_TEXT_LENGTH;
  const title = t(turnId ? 'compose.editTitle' : 'compose.title');

  usePreventRemove(sentence !== initialText && step !== 'leaving', () =>
    setStep('confirmingDiscard'),
  );

  useEffect(() => {
    if (step === 'leaving') {
      navigation.goBack();
    }
  }, [navigation, step]);

  function sendSentence() {
    if (step === 'typing') {
      dispatch(
        editedTurn
          ? editTurn(editedTurn.id, sentence)
          : sendTypedText(speaker, sentence),
      );
      setStep('leaving');
    }
  }

  return (
    <Screen
      header={<ScreenHeader title={title} />}
      footer={
        <Button
          testID="compose-send"
          tone={SPEAKER_TONES[speaker]}
          icon="send"
          label={t('compose.send')}
          disabled={sentence === '' || isTooLong}
          onPress={sendSentence}
        />
      }>
      {onSpeakerChange && (
        <SegmentedControl
          isStretched
          isOnPage
          label={title}
          segments={SPEAKERS.map(value => ({
            value,
            label: getLanguage(getSpeakerLanguage(conversation, value))
              .nativeName,
          }))}
          value={speaker}
          onChange={onSpeakerChange}
        />
      )}
      <TextField
        autoFocus
        multiline
        testID="compose-text"
        label={nativeName}
        isLabelHidden={onSpeakerChange !== undefined}
        placeholder={t('compose.placeholder')}
        value={text}
        errorMessage={
          isTooLong ? t('compose.tooLong', {limit: MAX_TEXT_LENGTH}) : undefined
        }
        onChangeText={setText}
        textDirection={direction}
        style={styles.input}
      />
      <View style={styles.counter}>
        <AppText variant="caption" color={isTooLong ? 'danger' : 'textMuted'}>
          {`${sentence.length}/${MAX_TEXT_LENGTH}`}
        </AppText>
      </View>
      {step === 'confirmingDiscard' && (
        <ConfirmSheet
          title={t('compose.discardTitle')}
          confirmLabel={t('end.discard')}
          cancelLabel={t('compose.keepTyping')}
          onConfirm={() => setStep('leaving')}
          onCancel={() => setStep('typing')}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  input: {
    minHeight: 140,
    maxHeight: 220,
    paddingTop: 14,
    paddingBottom: 14,
    fontSize: 22,
    textAlignVertical: 'top',
  },
  counter: {alignItems: 'flex-end'},
});
