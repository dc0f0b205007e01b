import type {PropsWithChildren} from 'react';
import {type StyleProp, StyleSheet, View, type ViewStyle} from 'react-native';
import {useHasLargeText} from '../../hooks/useHasLargeText';
import type {Tone} from '../../theme/colors';
import {AppText} from './AppText';
import {Icon, type IconName} from './Icon';
import {IconTile} from './IconTile';
import {Spinner} from './Spinner';
import {Touchable} from './Touchable';

interface ListRowProps extends PropsWithChildren {
  icon: IconName;
  title: string;
  description?: string;
  /** Muted text at the end of the row. `children` go in the same position. */
  value?: string;
  tone?: Tone;
  /** Keeps `children` beside the labels, which wrap instead. Large text still moves them below. */
  hasNarrowControl?: boolean;
  isStrong?: boolean;
  isLoading?: boolean;
  disabled?: boolean;
  /** Makes the row a button with a chevron. */
  onPress?(): void;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

export function ListRow({
  icon,
  title,
  description,
  value,
  tone,
  hasNarrowControl,
  isStrong,
  isLoading,
  disabled,
  onPress,
  style,
  testID,
  children,
}: ListRowProps) {
  const hasLargeText = useHasLargeText();
  const content = (
    <>
      {!hasLargeText && <IconTile icon={icon} tone={tone} />}
      <View style={styles.body}>
        <View
          style={[
            styles.labels,
            hasNarrowControl && !hasLargeText && styles.wrappingLabels,
          ]}>
          <AppText
            variant={isStrong ? 'bodyStrong' : 'bodyMedium'}
            color={tone === 'danger' ? 'danger' : 'text'}>
            {title}
          </AppText>
          {description ? (
            <AppText variant="caption" color="textMuted">
              {description}
            </AppText>
          ) : null}
        </View>
        {value ? (
          <AppText variant="secondary" color="textMuted">
            {value}
          </AppText>
        ) : null}
        {children}
      </View>
    </>
  );

  if (!onPress) {
    return (
      <View testID={testID} style={[styles.row, style]}>
        {content}
      </View>
    );
  }
  return (
    <Touchable
      testID={testID}
      disabled={disabled}
      onPress={onPress}
      style={[styles.row, style]}>
      {content}
      {isLoading ? (
        <Spinner />
      ) : (
        <Icon name="chevron-forward" size={18} color="textMuted" />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    minHeight: 64,
    paddingHorizontal: 16,
    paddingVertical: 12,
  },
  body: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: 12,
    rowGap: 8,
  },
  labels: {maxWidth: '100%', gap: 1},
  wrappingLabels: {flex: 1},
});
