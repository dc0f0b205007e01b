import {type PropsWithChildren, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {useTheme} from '../../context/ThemeContext';
import {useAppTranslation} from '../../hooks/useAppTranslation';
import {useFormatters} from '../../hooks/useFormatters';
import {useToast} from '../../hooks/useToast';
import {RADII} from '../../theme/metrics';
import type {AudioUsage, EndChoice} from '../../types/conversation';
import {AppText} from '../common/AppText';
import {Banner} from '../common/Banner';
import {BottomSheet} from '../common/BottomSheet';
import {Button} from '../common/Button';
import {ButtonRow} from '../common/ButtonRow';
import {Icon} from '../common/Icon';
import {ListRow} from '../common/ListRow';

interface SaveSheetProps extends PropsWithChildren {
  title: string;
  description: string;
  /** The audio option is offered only when `audio.turnCount` is above 0. */
  audio: AudioUsage;
  /** A rejection is shown in the sheet, which then stays open. */
  onChoose(choice: EndChoice): Promise<void>;
  /** Adds "Keep talking". Without it the user must choose. */
  onKeepTalking?(): void;
  testID?: string;
}

/** Save text, Save text + audio, or Discard with a confirmation. `children` go above the options. */
export function SaveSheet({
  title,
  description,
  audio,
  onChoose,
  onKeepTalking,
  testID,
  children,
}: SaveSheetProps) {
  const t = useAppTranslation('session');
  const tCommon = useAppTranslation('common');
  const {formatSize} = useFormatters();
  const showToast = useToast();
  const optionStyle = [styles.option, {borderColor: useTheme().border}];
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const [pendingChoice, setPendingChoice] = useState<EndChoice | null>(null);
  const [hasFailed, setHasFailed] = useState(false);
  const isBusy = pendingChoice !== null;
  const hasAudio = audio.turnCount > 0;

  async function submitChoice(choice: EndChoice) {
    setPendingChoice(choice);
    setHasFailed(false);
    try {
      await onChoose(choice);
      setIsConfirmingDiscard(false);
      if (choice !== 'discard') {
        showToast('success', t('end.saved'));
      }
    } catch {
      setHasFailed(true);
    }
    setPendingChoice(null);
  }

  const failureBanner = hasFailed && (
    <Banner tone="danger" message={t('end.failed')} />
  );

  if (isConfirmingDiscard) {
    const cancelDiscard = () => setIsConfirmingDiscard(false);
    return (
      <BottomSheet
        testID={testID}
        title={t('end.discardTitle')}
        description={t('end.discardMessage')}
        onClose={isBusy ? undefined : cancelDiscard}>
        {failureBanner}
        <ButtonRow>
          <Button
            variant="tinted"
            label={tCommon('cancel')}
            disabled={isBusy}
            onPress={cancelDiscard}
          />
          <Button
            tone="danger"
            label={t('end.discard')}
            isLoading={isBusy}
            onPress={() => submitChoice('discard')}
          />
        </ButtonRow>
      </BottomSheet>
    );
  }

  return (
    <BottomSheet
      testID={testID}
      title={title}
      description={description}
      onClose={isBusy ? undefined : onKeepTalking}>
      {children}
      {failureBanner}
      <ListRow
        isStrong
        icon="document-text-outline"
        title={t('end.saveText')}
        description={t(
          hasAudio ? 'end.saveTextDescription' : 'end.saveTextOnlyDescription',
        )}
        disabled={isBusy}
        isLoading={pendingChoice === 'saveText'}
        onPress={() => submitChoice('saveText')}
        style={optionStyle}
      />
      {hasAudio && (
        <ListRow
          isStrong
          icon="mic-outline"
          title={t('end.saveAudio')}
          description={t('end.saveAudioDescription', {
            count: audio.turnCount,
            size: formatSize(audio.sizeBytes),
          })}
          disabled={isBusy}
          isLoading={pendingChoice === 'saveAudio'}
          onPress={() => submitChoice('saveAudio')}
          style={optionStyle}
        />
      )}
      <View style={styles.privacyNote}>
        <Icon name="lock-closed" size={14} color="textMuted" />
        <AppText variant="caption" color="textMuted">
          {t('end.privacy')}
        </AppText>
      </View>
      <ButtonRow>
        <Button
          variant="plain"
          tone="danger"
          label={t('end.discard')}
          disabled={isBusy}
          onPress={() => setIsConfirmingDiscard(true)}
        />
        {onKeepTalking && (
          <Button
            variant="tinted"
            label={t('end.keepTalking')}
            disabled={isBusy}
            onPress={onKeepTalking}
          />
        )}
      </ButtonRow>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  option: {minHeight: 70, borderWidth: 1, borderRadius: RADII.card},
  privacyNote: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
  },
});
