import {StyleSheet, View} from 'react-native';
import {useTheme} from '../../context/ThemeContext';
import {useAppTranslation} from '../../hooks/useAppTranslation';
import {RADII} from '../../theme/metrics';
import type {Conversation, Turn} from '../../types/conversation';
import {getListenerLanguage, getSpeakerLanguage} from '../../utils/speakers';
import {AppText, type AppTextProps} from '../common/AppText';
import {SentenceText} from '../common/SentenceText';
import {HighlightedText} from './HighlightedText';

interface TurnTextsProps {
  conversation: Conversation;
  turn: Turn;
  query: string;
}

/** A turn's source text and translation, then its earlier versions, latest first. */
export function TurnTexts({conversation, turn, query}: TurnTextsProps) {
  const t = useAppTranslation('history');
  const backgroundColor = useTheme().background;
  const sourceLanguage = getSpeakerLanguage(conversation, turn.speaker);
  const targetLanguage = getListenerLanguage(conversation, turn.speaker);

  function renderSentence(
    text: string | null,
    language: string,
    textProps: AppTextProps,
  ) {
    return text ? (
      <SentenceText text={text} language={language} {...textProps}>
        <HighlightedText text={text} query={query} />
      </SentenceText>
    ) : null;
  }

  return (
    <>
      {renderSentence(turn.sourceText, sourceLanguage, {
        variant: 'bodyMedium',
        fontSize: 17,
      })}
      {renderSentence(turn.translatedText, targetLanguage, {
        fontSize: 15,
        color: 'textMuted',
      })}
      {[...turn.revisions].reverse().map((revision, index) => (
        <View key={index} style={[styles.revision, {backgroundColor}]}>
          <AppText variant="captionMedium" color="textMuted">
            {t(`turn.${revision.kind}`)}
          </AppText>
          {renderSentence(revision.sourceText, sourceLanguage, {
            variant: 'secondary',
          })}
          {renderSentence(revision.translatedText, targetLanguage, {
            variant: 'secondary',
            color: 'textMuted',
          })}
        </View>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  revision: {
    gap: 2,
    marginTop: 6,
    paddingHorizontal: 12,
    paddingVertical: 8,
    borderRadius: RADII.tile,
  },
});
