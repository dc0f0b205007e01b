import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {useSessionView} from '../../context/SessionContext';
import {useTheme} from '../../context/ThemeContext';
import {useAppTranslation} from '../../hooks/useAppTranslation';
import {useUpdateSettings} from '../../hooks/useUpdateSettings';
import {useAppSelector} from '../../redux/hooks';
import {SPEAKER_TONES} from '../../theme/colors';
import {COMPACT_FONT_SCALE} from '../../theme/typography';
import {IconButton} from '../common/IconButton';
import {PillButton} from '../common/PillButton';
import {ElapsedTime} from './ElapsedTime';
import {ROOM_BAR_FONT_SCALE, RoomStatusChip} from './RoomStatusChip';

/** Below this width, in unscaled points, the bar's buttons have room for an icon or a label, not both. */
const MIN_FULL_WIDTHS = {onePhone: 350, room: 385};
/** Estimates a room bar's width, which long labels raise above the minimum. */
const ICONS_AND_PADDING_WIDTH = 190;
const AVERAGE_CHARACTER_WIDTH = 8;

function useIsBarCompact(): boolean {
  const t = useAppTranslation('session');
  const {isRoom} = useSessionView();
  const {width, fontScale} = useWindowDimensions();
  const characterCount =
    t('bar.autoRead').length +
    t('bar.end').length +
    Math.max(t('bar.reconnecting').length, t('bar.partnerLeft').length);
  const roomWidth = Math.max(
    MIN_FULL_WIDTHS.room,
    ICONS_AND_PADDING_WIDTH + characterCount * AVERAGE_CHARACTER_WIDTH,
  );
  return width / fontScale < (isRoom ? roomWidth : MIN_FULL_WIDTHS.onePhone);
}

function AutoReadToggle({isCompact}: {isCompact: boolean}) {
  const t = useAppTranslation('session');
  const updateSettings = useUpdateSettings();
  const isOn = useAppSelector(state => state.settings.autoRead);
  const buttonProps = {
    role: 'switch',
    'aria-checked': isOn,
    label: t('bar.autoRead'),
    icon: isOn ? 'volume-high' : 'volume-mute-outline',
    tone: SPEAKER_TONES[useSessionView().ownerSpeaker],
    onPress: () => updateSettings({autoRead: !isOn}),
  } as const;
  return isCompact ? (
    <IconButton
      {...buttonProps}
      size={40}
      variant={isOn ? 'filled' : 'tinted'}
    />
  ) : (
    <PillButton
      {...buttonProps}
      isFilled={isOn}
      maxFontSizeMultiplier={COMPACT_FONT_SCALE}
      style={styles.toggle}
    />
  );
}

interface SessionBarProps {
  isEnding: boolean;
  /** The safe area inset, when the bar is at the top of the screen. */
  insetTop?: number;
}

export function SessionBar({isEnding, insetTop}: SessionBarProps) {
  const t = useAppTranslation('session');
  const {isRoom, requestEnd} = useSessionView();
  const borderColor = useTheme().border;
  const isCompact = useIsBarCompact();
  return (
    <View
      style={[
        styles.bar,
        {borderColor},
        insetTop === undefined ? styles.between : {marginTop: insetTop},
      ]}>
      <AutoReadToggle isCompact={isCompact} />
      {isRoom ? <RoomStatusChip /> : <ElapsedTime />}
      <PillButton
        testID="end-session"
        tone="danger"
        icon={isCompact ? undefined : 'stop'}
        label={t('bar.end')}
        isLoading={isEnding}
        disabled={isEnding}
        maxFontSizeMultiplier={
          isRoom ? ROOM_BAR_FONT_SCALE : COMPACT_FONT_SCALE
        }
        onPress={requestEnd}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: 8,
    paddingHorizontal: 14,
    paddingVertical: 7,
    borderBottomWidth: 1,
  },
  between: {borderTopWidth: 1},
  toggle: {flexShrink: 1},
});
