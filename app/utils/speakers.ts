import type {Conversation, Speaker} from '../types/conversation';

type SpeakerLanguages = Pick<Conversation, 'langA' | 'langB'>;

export function getOtherSpeaker(speaker: Speaker): Speaker {
  return speaker === 'A' ? 'B' : 'A';
}

export function getSpeakerLanguage(
  {langA, langB}: SpeakerLanguages,
  speaker: Speaker,
): string {
  return speaker === 'A' ? langA : langB;
}

/** Returns the language that the sentences of `speaker` are translated into. */
export function getListenerLanguage(
  languages: SpeakerLanguages,
  speaker: Speaker,
): string {
  return getSpeakerLanguage(languages, getOtherSpeaker(speaker));
}
