import type {Conversation, Turn} from '../types/conversation';
import type {LocalizedText} from '../types/history';
import {getListenerLanguage, getSpeakerLanguage} from './speakers';

/** Returns the turn in the owner's language, or its source text when it has no translation. */
export function getOwnerText(
  conversation: Conversation,
  {speaker, sourceText, translatedText}: Turn,
): LocalizedText {
  return speaker === conversation.ownerSpeaker || !translatedText
    ? {text: sourceText, languageTag: getSpeakerLanguage(conversation, speaker)}
    : {
        text: translatedText,
        languageTag: getListenerLanguage(conversation, speaker),
      };
}

/** Returns the source text and translation of the turn, then those of its revisions. */
export function listTurnTexts(
  conversation: Conversation,
  turn: Turn,
): LocalizedText[] {
  const sourceLanguage = getSpeakerLanguage(conversation, turn.speaker);
  const targetLanguage = getListenerLanguage(conversation, turn.speaker);
  return [turn, ...turn.revisions].flatMap(version => [
    {text: version.sourceText, languageTag: sourceLanguage},
    {text: version.translatedText ?? '', languageTag: targetLanguage},
  ]);
}
