import {StyleSheet, View} from 'react-native';
import {getLanguage} from '../../../contract/languages';
import {useAppTranslation} from '../../hooks/useAppTranslation';
import {useHasLargeText} from '../../hooks/useHasLargeText';
import {
  joinFields,
  useHistoryFormatters,
} from '../../hooks/useHistoryFormatters';
import {SPEAKER_TONES} from '../../theme/colors';
import type {Conversation} from '../../types/conversation';
import type {ConversationSummary, TurnMatch} from '../../types/history';
import {getOtherSpeaker, getSpeakerLanguage} from '../../utils/speakers';
import {createExcerpt} from '../../utils/textSearch';
import {AppText} from '../common/AppText';
import {Icon} from '../common/Icon';
import {SentenceText} from '../common/SentenceText';
import {HighlightedText} from './HighlightedText';
import {RowTile} from './RowTile';

function LanguageTile({conversation}: {conversation: Conversation}) {
  const otherSpeaker = getOtherSpeaker(conversation.ownerSpeaker);
  const tone = SPEAKER_TONES[otherSpeaker];
  const {code} = getLanguage(getSpeakerLanguage(conversation, otherSpeaker));
  return (
    <RowTile tone={tone}>
      <AppText
        variant="bodyStrong"
        fontSize={15}
        color={tone}
        allowFontScaling={false}
        isCentered>
        {code.split('-')[0].toUpperCase()}
      </AppText>
    </RowTile>
  );
}

interface ConversationSummaryViewProps {
  summary: ConversationSummary;
  match: TurnMatch | null;
  query: string;
}

/** The content of a History row. A search match replaces the preview. */
export function ConversationSummaryView({
  summary,
  match,
  query,
}: ConversationSummaryViewProps) {
  const {conversation, turnCount, preview} = summary;
  const t = useAppTranslation('history');
  const formatters = useHistoryFormatters();
  const hasLargeText = useHasLargeText();
  const languages = formatters.formatLanguages(conversation);
  const sentence = match
    ? {...match, text: createExcerpt(match.text, query)}
    : preview;
  const details = joinFields([
    formatters.formatTime(conversation.startedAt),
    formatters.formatConversationDuration(conversation),
    formatters.formatTurnCount(turnCount),
  ]);

  return (
    <>
      <LanguageTile conversation={conversation} />
      <View style={styles.body}>
        <AppText variant="bodyStrong" numberOfLines={2}>
          <HighlightedText
            text={conversation.title ?? languages}
            query={query}
          />
        </AppText>
        {conversation.title !== null && (
          <AppText variant="secondary">
            <HighlightedText text={languages} query={query} />
          </AppText>
        )}
        {sentence && (
          <SentenceText
            variant="secondary"
            color="textMuted"
            numberOfLines={match || hasLargeText ? 2 : 1}
            text={sentence.text}
            language={sentence.languageTag}
            style={styles.sentence}>
            <HighlightedText text={sentence.text} query={query} />
          </SentenceText>
        )}
        <View style={styles.details}>
          <AppText variant="caption" color="textMuted">
            {details}
          </AppText>
          {conversation.hasAudio && (
            <View style={styles.audioMark}>
              <Icon name="mic" size={13} color="staff" />
              <AppText variant="captionMedium" color="staff">
                {t('audio')}
              </AppText>
            </View>
          )}
        </View>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  body: {flex: 1, gap: 1},
  // Keeps a short sentence of the opposite direction beside the row's other lines.
  sentence: {alignSelf: 'flex-start', maxWidth: '100%'},
  details: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 8,
  },
  audioMark: {flexDirection: 'row', alignItems: 'center', gap: 2},
});
