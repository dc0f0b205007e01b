import {StyleSheet, View} from 'react-native';
import {useTheme} from '../../context/ThemeContext';
import {useAppTranslation} from '../../hooks/useAppTranslation';
import {SPEAKER_TONES} from '../../theme/colors';
import {RADII} from '../../theme/metrics';
import {COMPACT_FONT_SCALE} from '../../theme/typography';
import type {Speaker} from '../../types/conversation';
import {type Layout, LAYOUTS} from '../../types/settings';
import {AppText} from '../common/AppText';
import {Icon} from '../common/Icon';
import {Touchable} from '../common/Touchable';
import {PaneFrame} from '../session/PaneFrame';

const PANE_ORDER: Speaker[] = ['B', 'A'];
const STACKED_SPEAKERS: Speaker[] = ['A', 'B', 'A', 'B'];

function LayoutThumbnail({layout}: {layout: Layout}) {
  const {tones} = useTheme();
  if (layout === 'stacked') {
    return (
      <View style={styles.lines}>
        {STACKED_SPEAKERS.map((speaker, index) => (
          <View
            key={index}
            style={[
              styles.line,
              {backgroundColor: tones[SPEAKER_TONES[speaker]].accent},
            ]}
          />
        ))}
      </View>
    );
  }
  return PANE_ORDER.map(speaker => (
    <PaneFrame
      key={speaker}
      speaker={speaker}
      language="en"
      isRotated={speaker === 'B' && layout === 'splitRotated'}
      style={styles.pane}>
      <AppText
        variant="bodyStrong"
        fontSize={14}
        color={SPEAKER_TONES[speaker]}
        allowFontScaling={false}>
        Aa
      </AppText>
    </PaneFrame>
  ));
}

interface LayoutPickerProps {
  value: Layout;
  onChange(layout: Layout): void;
}

export function LayoutPicker({value, onChange}: LayoutPickerProps) {
  const t = useAppTranslation('account');
  const theme = useTheme();
  return (
    <View
      role="radiogroup"
      aria-label={t('settings.layout')}
      style={styles.picker}>
      {LAYOUTS.map(layout => {
        const isSelected = layout === value;
        const label = t(`settings.layouts.${layout}`);
        return (
          <Touchable
            key={layout}
            role="radio"
            aria-checked={isSelected}
            aria-label={label}
            onPress={() => onChange(layout)}
            style={styles.option}>
            <View>
              <View
                style={[
                  styles.thumbnail,
                  {
                    borderColor: isSelected
                      ? theme.tones.staff.accent
                      : theme.border,
                  },
                ]}>
                <LayoutThumbnail layout={layout} />
              </View>
              {isSelected && (
                <View style={[styles.badge, {backgroundColor: theme.card}]}>
                  <Icon name="checkmark-circle" size={20} color="staff" />
                </View>
              )}
            </View>
            <AppText
              variant="captionMedium"
              isCentered
              color={isSelected ? 'staff' : 'textMuted'}
              maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
              {label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  picker: {
    flexDirection: 'row',
    gap: 4,
    paddingHorizontal: 12,
    paddingVertical: 12,
  },
  option: {flex: 1, alignItems: 'center', gap: 6},
  thumbnail: {
    width: 54,
    height: 72,
    borderWidth: 2,
    borderRadius: RADII.tile,
    overflow: 'hidden',
  },
  badge: {position: 'absolute', top: -6, end: -8, borderRadius: RADII.pill},
  pane: {flex: 1, alignItems: 'center', justifyContent: 'center'},
  lines: {flex: 1, justifyContent: 'center', gap: 5, paddingHorizontal: 7},
  line: {height: 9, borderRadius: 5, opacity: 0.6},
});
