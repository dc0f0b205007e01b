import {StyleSheet, View} from 'react-native';
import {useAppTranslation} from '../../hooks/useAppTranslation';
import {useHistoryFormatters} from '../../hooks/useHistoryFormatters';
import {MIN_TOUCH_SIZE} from '../../theme/metrics';
import type {Transcript} from '../../types/history';
import {AppText} from '../common/AppText';
import {Chip} from '../common/Chip';
import {Icon} from '../common/Icon';
import {PillButton} from '../common/PillButton';
import {Touchable} from '../common/Touchable';
import {UnreadableTurnsBanner} from './UnreadableTurnsBanner';

interface TranscriptHeaderProps {
  transcript: Transcript;
  onRename(): void;
  /** Absent when the list starts at the first turn. */
  onShowEarlier?(): void;
}

export function TranscriptHeader({
  transcript,
  onRename,
  onShowEarlier,
}: TranscriptHeaderProps) {
  const {conversation, turns, unreadableTurnCount} = transcript;
  const t = useAppTranslation('history');
  const formatters = useHistoryFormatters();
  const hasTitle = conversation.title !== null;
  const renameLabel = t(hasTitle ? 'rename.change' : 'rename.add');
  return (
    <View style={styles.header}>
      <View style={styles.chips}>
        {hasTitle && <Chip label={formatters.formatLanguages(conversation)} />}
        <Chip label={formatters.formatDayAndTime(conversation.startedAt)} />
        <Chip label={formatters.formatConversationDuration(conversation)} />
        <Chip label={formatters.formatTurnCount(turns.length)} />
        {conversation.mode === 'room' && <Chip label={t('room')} />}
      </View>
      <Touchable
        aria-label={renameLabel}
        onPress={onRename}
        style={styles.rename}>
        <Icon name="create-outline" size={17} color="staff" />
        <AppText variant="label" color="staff">
          {renameLabel}
        </AppText>
      </Touchable>
      <View style={unreadableTurnCount > 0 && styles.banner}>
        <UnreadableTurnsBanner count={unreadableTurnCount} />
      </View>
      {onShowEarlier && (
        <PillButton
          icon="chevron-up"
          label={t('detail.showEarlier')}
          onPress={onShowEarlier}
          style={styles.showEarlier}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {paddingTop: 4},
  chips: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: 6,
  },
  rename: {
    flexDirection: 'row',
    alignSelf: 'center',
    alignItems: 'center',
    gap: 6,
    minHeight: MIN_TOUCH_SIZE,
    maxWidth: '100%',
    paddingHorizontal: 12,
  },
  showEarlier: {alignSelf: 'center', marginBottom: 12},
  banner: {paddingBottom: 10},
});
