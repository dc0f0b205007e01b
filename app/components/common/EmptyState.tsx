import type {PropsWithChildren} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import {useTheme} from '../../context/ThemeContext';
import {useHasLargeText} from '../../hooks/useHasLargeText';
import type {Tone} from '../../theme/colors';
import {AppText} from './AppText';
import {Icon, type IconName} from './Icon';

interface EmptyStateProps extends PropsWithChildren {
  icon: IconName;
  title: string;
  message?: string;
  tone?: Tone;
}

/** Fills its parent with an empty or error state. `children` are the ways forward. */
export function EmptyState({
  icon,
  title,
  message,
  tone = 'staff',
  children,
}: EmptyStateProps) {
  const backgroundColor = useTheme().tones[tone].tint;
  const hasLargeText = useHasLargeText();
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}>
      {!hasLargeText && (
        <View style={[styles.circle, {backgroundColor}]}>
          <Icon name={icon} size={52} color={tone} />
        </View>
      )}
      <AppText
        role="heading"
        variant="title"
        isCentered
        maxFontSizeMultiplier={1.4}>
        {title}
      </AppText>
      {message ? (
        <AppText color="textMuted" isCentered>
          {message}
        </AppText>
      ) : null}
      <View style={styles.actions}>{children}</View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 12,
    paddingHorizontal: 32,
    paddingTop: 16,
    paddingBottom: 64,
  },
  circle: {
    width: 112,
    height: 112,
    borderRadius: 56,
    marginBottom: 8,
    alignItems: 'center',
    justifyContent: 'center',
  },
  actions: {gap: 8, marginTop: 8, minWidth: 200, maxWidth: '100%'},
});
