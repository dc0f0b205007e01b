import type {PropsWithChildren} from 'react';
import {StyleSheet, View} from 'react-native';
import {getLanguage} from '../../../contract/languages';
import {SPEAKER_TONES} from '../../theme/colors';
import {COMPACT_FONT_SCALE} from '../../theme/typography';
import type {Speaker} from '../../types/conversation';
import {AppText} from '../common/AppText';
import {Card} from '../common/Card';
import {Icon} from '../common/Icon';

interface TurnCardProps extends PropsWithChildren {
  speaker: Speaker;
  sourceLanguage: string;
  targetLanguage: string;
}

/** The frame of one turn in the stacked layout. */
export function TurnCard({
  speaker,
  sourceLanguage,
  targetLanguage,
  children,
}: TurnCardProps) {
  const tone = SPEAKER_TONES[speaker];

  function renderName(tag: string) {
    return (
      <AppText
        variant="captionMedium"
        color={tone}
        language={tag}
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
        {getLanguage(tag).nativeName}
      </AppText>
    );
  }

  return (
    <Card style={styles.card}>
      <View style={styles.languages}>
        {renderName(sourceLanguage)}
        <Icon name="arrow-forward" size={13} color={tone} />
        {renderName(targetLanguage)}
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {gap: 4, paddingHorizontal: 16, paddingVertical: 12},
  languages: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: 5,
  },
});
