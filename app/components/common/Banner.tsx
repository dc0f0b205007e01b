import {StyleSheet, View} from 'react-native';
import {useTheme} from '../../context/ThemeContext';
import {useAnnouncement} from '../../hooks/useAnnouncement';
import type {Tone} from '../../theme/colors';
import {RADII} from '../../theme/metrics';
import {AppText} from './AppText';
import {Icon, type IconName} from './Icon';
import {PillButton} from './PillButton';

export interface BannerProps {
  tone: Tone;
  message: string;
  icon?: IconName;
  maxFontSizeMultiplier?: number;
  actions?: {label: string; onPress(): void}[];
}

/** An inline message, which the screen reader speaks when it appears. */
export function Banner({
  tone,
  message,
  icon = 'alert-circle',
  actions = [],
  maxFontSizeMultiplier,
}: BannerProps) {
  useAnnouncement(message);
  return (
    <View
      role="alert"
      style={[styles.banner, {backgroundColor: useTheme().tones[tone].tint}]}>
      <View style={styles.message}>
        <Icon name={icon} color={tone} />
        <AppText
          variant="label"
          color={tone}
          maxFontSizeMultiplier={maxFontSizeMultiplier}>
          {message}
        </AppText>
      </View>
      {actions.length > 0 && (
        <View style={styles.actions}>
          {actions.map(action => (
            <PillButton
              key={action.label}
              isFilled
              tone={tone}
              maxFontSizeMultiplier={maxFontSizeMultiplier}
              {...action}
            />
          ))}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: 8,
    paddingHorizontal: 14,
    paddingVertical: 11,
    borderRadius: RADII.input,
  },
  message: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    maxWidth: '100%',
  },
  actions: {flexDirection: 'row', flexWrap: 'wrap', gap: 8, maxWidth: '100%'},
});
