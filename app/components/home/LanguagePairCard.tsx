import {useState} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {getLanguage} from '../../../contract/languages';
import {useAppTranslation} from '../../hooks/useAppTranslation';
import {useFormatters} from '../../hooks/useFormatters';
import {useHasLargeText} from '../../hooks/useHasLargeText';
import {useUpdateSettings} from '../../hooks/useUpdateSettings';
import {useAppSelector} from '../../redux/hooks';
import {NARROW_WIDTH} from '../../theme/metrics';
import type {LanguagePair} from '../../types/settings';
import {setPairLanguage, swapPair} from '../../utils/languagePair';
import {AppText} from '../common/AppText';
import {Banner} from '../common/Banner';
import {Card} from '../common/Card';
import {Icon} from '../common/Icon';
import {IconButton} from '../common/IconButton';
import {Touchable} from '../common/Touchable';
import {LanguagePickerSheet} from './LanguagePickerSheet';

const SIDES = {
  mine: {labelKey: 'home.myLanguage', tone: 'staff'},
  visitor: {labelKey: 'home.visitorLanguage', tone: 'visitor'},
} as const;

interface LanguagePairCardProps {
  pair: LanguagePair;
  languages: string[];
}

export function LanguagePairCard({pair, languages}: LanguagePairCardProps) {
  const t = useAppTranslation('account');
  const {formatLanguageName} = useFormatters();
  const updateSettings = useUpdateSettings();
  const hasLargeText = useHasLargeText();
  const isNarrow = useWindowDimensions().width < NARROW_WIDTH;
  const languagesWithoutRecognizer = useAppSelector(
    state => state.settings.languagesWithoutRecognizer,
  );
  const [openSide, setOpenSide] = useState<keyof LanguagePair | null>(null);

  function renderPicker(side: keyof LanguagePair) {
    const label = t(SIDES[side].labelKey);
    return (
      <Touchable
        aria-label={`${label}: ${formatLanguageName(pair[side])}`}
        onPress={() => setOpenSide(side)}
        style={[
          styles.picker,
          hasLargeText ? styles.fullWidth : styles.halfWidth,
        ]}>
        <AppText variant="captionMedium" color={SIDES[side].tone}>
          {label}
        </AppText>
        <View style={styles.value}>
          <AppText variant="header" fontSize={18} language={pair[side]}>
            {getLanguage(pair[side]).nativeName}
          </AppText>
          <Icon name="chevron-down" size={16} color="textMuted" />
        </View>
      </Touchable>
    );
  }

  return (
    <>
      <Card
        style={[
          styles.card,
          !hasLargeText && styles.row,
          isNarrow && styles.narrow,
        ]}>
        {renderPicker('mine')}
        <IconButton
          icon={hasLargeText ? 'swap-vertical' : 'swap-horizontal'}
          label={t('home.swap')}
          onPress={() => updateSettings({lastPair: swapPair(pair)})}
        />
        {renderPicker('visitor')}
      </Card>
      {[pair.mine, pair.visitor]
        .filter(tag => languagesWithoutRecognizer.includes(tag))
        .map(tag => (
          <Banner
            key={tag}
            tone="warning"
            icon="mic-off-outline"
            message={t('home.noRecognizer', {
              language: formatLanguageName(tag),
            })}
          />
        ))}
      {openSide && (
        <LanguagePickerSheet
          title={t(SIDES[openSide].labelKey)}
          tone={SIDES[openSide].tone}
          languages={languages}
          selectedTag={pair[openSide]}
          onSelect={tag => {
            setOpenSide(null);
            updateSettings({lastPair: setPairLanguage(pair, openSide, tag)});
          }}
          onClose={() => setOpenSide(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  card: {alignItems: 'center', paddingHorizontal: 16},
  row: {flexDirection: 'row', gap: 14},
  narrow: {columnGap: 6, paddingHorizontal: 12},
  picker: {gap: 2, paddingVertical: 14},
  fullWidth: {width: '100%'},
  halfWidth: {flex: 1},
  value: {flexDirection: 'row', alignItems: 'center', gap: 4},
});
