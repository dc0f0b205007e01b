import {useInterfaceLanguage} from '../context/LanguageContext';
import type {Conversation, Speaker} from '../types/conversation';
import {getDayStart} from '../utils/calendarDays';
import {formatDate} from '../utils/formatDate';
import {getListenerLanguage, getSpeakerLanguage} from '../utils/speakers';
import {useAppTranslation} from './useAppTranslation';
import {useFormatters} from './useFormatters';

export const FIELD_SEPARATOR = ' · ';

/** Joins short fields, and lets a line break only between two of them. */
export function joinFields(fields: string[]): string {
  return fields
    .map(field => field.replace(/ /g, '\u00a0'))
    .join(FIELD_SEPARATOR);
}

/** Formats the fields of a stored conversation in the interface language. */
export function useHistoryFormatters() {
  const {code} = useInterfaceLanguage();
  const t = useAppTranslation('history');
  const formatters = useFormatters();

  function formatDay(time: number, now = Date.now()): string {
    if (getDayStart(time) === getDayStart(now)) {
      return t('today');
    }
    if (getDayStart(time) === getDayStart(now, -1)) {
      return t('yesterday');
    }
    return new Date(time).getFullYear() === new Date(now).getFullYear()
      ? formatDate(time, 'dayOfThisYear', code)
      : formatDate(time, 'dayOfOtherYear', code);
  }

  return {
    ...formatters,
    formatDay,
    formatTime: (time: number) => formatDate(time, 'time', code),
    formatDayAndTime: (time: number) =>
      t('dayAndTime', {
        day: formatDay(time),
        time: formatDate(time, 'time', code),
      }),
    formatConversationDuration: ({startedAt, endedAt}: Conversation) =>
      formatters.formatDuration((endedAt ?? startedAt) - startedAt),
    /** The owner's language comes first. */
    formatLanguages: (conversation: Conversation) =>
      [getSpeakerLanguage, getListenerLanguage]
        .map(getTag => getTag(conversation, conversation.ownerSpeaker))
        .map(formatters.formatLanguageName)
        .join(FIELD_SEPARATOR),
    formatSpeaker({ownerSpeaker}: Conversation, speaker: Speaker): string {
      if (speaker === 'A') {
        return t('speaker.staff');
      }
      return t(ownerSpeaker === 'B' ? 'speaker.you' : 'speaker.visitor');
    },
  };
}
