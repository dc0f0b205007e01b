import type {Conversation, Speaker, Turn} from '../types/conversation';
import type {LocalizedText} from '../types/history';

export function getTurnLanguages(conversation: Conversation, speaker: Speaker) {
  const {langA, langB} = conversation;
  return speaker === 'A'
    ? {sourceLanguage: langA, targetLanguage: langB}
    : {sourceLanguage: langB, targetLanguage: langA};
}

/** Returns the turn in the owner's language, or its source text when it has no translation. */
export function getOwnerText(
  conversation: Conversation,
  turn: Turn,
): LocalizedText {
  const languages = getTurnLanguages(conversation, turn.speaker);
  return turn.speaker === conversation.ownerSpeaker || !turn.translatedText
    ? {text: turn.sourceText, languageTag: languages.sourceLanguage}
    : {text: turn.translatedText, languageTag: languages.targetLanguage};
}

/** Returns the source text and translation of the turn, then those of its revisions. */
export function listTurnTexts(
  conversation: Conversation,
  turn: Turn,
): LocalizedText[] {
  const languages = getTurnLanguages(conversation, turn.speaker);
  return [turn, ...turn.revisions].flatMap(version => [
    {text: version.sourceText, languageTag: languages.sourceLanguage},
    {text: version.translatedText ?? '', languageTag: languages.targetLanguage},
  ]);
}
