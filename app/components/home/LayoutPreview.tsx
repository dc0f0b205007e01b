import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {getLanguage} from '../../../contract/languages';
import {useTheme} from '../../context/ThemeContext';
import {useAppTranslation} from '../../hooks/useAppTranslation';
import {useAppSelector} from '../../redux/hooks';
import {SPEAKER_TONES} from '../../theme/colors';
import {RADII} from '../../theme/metrics';
import {COMPACT_FONT_SCALE} from '../../theme/typography';
import type {Speaker} from '../../types/conversation';
import type {LanguagePair} from '../../types/settings';
import {getOtherSpeaker} from '../../utils/speakers';
import {MicPill} from '../session/MicPill';
import {PaneFrame} from '../session/PaneFrame';
import {Subtitle} from '../session/Subtitle';
import {TurnCard} from '../session/TurnCard';

/** At this window height the preview shows subtitles at full size. A shorter window scales them down, to keep Start in view. */
const FULL_SCALE_HEIGHT = 1000;

type SampleKey = 'sample' | 'sampleGreeting';

export function LayoutPreview({pair}: {pair: LanguagePair}) {
  const t = useAppTranslation('account');
  const {t: tSession} = useTranslation('session');
  const theme = useTheme();
  const scale = Math.min(1, useWindowDimensions().height / FULL_SCALE_HEIGHT);
  const layout = useAppSelector(state => state.settings.layout);
  const languages: Record<Speaker, string> = {A: pair.mine, B: pair.visitor};

  function renderSample(
    speaker: Speaker,
    emphasis: 'latest' | 'older',
    key: SampleKey = 'sample',
  ) {
    const language = languages[speaker];
    return (
      <Subtitle
        emphasis={emphasis}
        scale={scale}
        language={language}
        text={tSession(key, {lng: getLanguage(language).code})}
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
      />
    );
  }

  function renderMic(speaker: Speaker) {
    const language = languages[speaker];
    return (
      <MicPill
        isPreview
        tone={SPEAKER_TONES[speaker]}
        icon="mic"
        language={language}
        label={getLanguage(language).nativeName}
      />
    );
  }

  function renderCard(speaker: Speaker, key: SampleKey) {
    const listener = getOtherSpeaker(speaker);
    return (
      <TurnCard
        speaker={speaker}
        sourceLanguage={languages[speaker]}
        targetLanguage={languages[listener]}>
        {renderSample(listener, 'latest', key)}
        {renderSample(speaker, 'older', key)}
      </TurnCard>
    );
  }

  function renderPane(speaker: Speaker) {
    return (
      <PaneFrame
        testID={`preview-pane-${speaker}`}
        speaker={speaker}
        language={languages[speaker]}
        isRotated={speaker === 'B' && layout === 'splitRotated'}
        style={styles.pane}>
        {renderSample(speaker, 'latest')}
        <View style={styles.mics}>{renderMic(speaker)}</View>
      </PaneFrame>
    );
  }

  return (
    <View
      accessible
      role="img"
      aria-label={`${t('home.preview')}: ${t(`settings.layouts.${layout}`)}`}
      testID="layout-preview"
      style={[styles.preview, {borderColor: theme.border}]}>
      {layout === 'stacked' ? (
        <View style={[styles.pane, styles.stacked]}>
          {renderCard('B', 'sampleGreeting')}
          {renderCard('A', 'sample')}
          <View style={styles.mics}>
            {renderMic('A')}
            {renderMic('B')}
          </View>
        </View>
      ) : (
        <>
          {renderPane('B')}
          {renderPane('A')}
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  preview: {
    flexGrow: 1,
    borderWidth: 1,
    borderRadius: RADII.card,
    overflow: 'hidden',
  },
  pane: {
    flexGrow: 1,
    justifyContent: 'space-between',
    gap: 10,
    paddingHorizontal: 18,
    paddingVertical: 12,
  },
  stacked: {justifyContent: 'flex-end', paddingHorizontal: 12},
  mics: {flexDirection: 'row', justifyContent: 'center', gap: 12},
});
