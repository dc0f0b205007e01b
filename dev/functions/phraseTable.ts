import type {LanguageCode} from '../../contract/languages';
import {DIALOGUES} from '../seed/dialogues';

const PHRASES = DIALOGUES.flatMap(({lines}) => lines.map(({text}) => text));

/** Recognizers differ in case, punctuation and spacing, so a lookup ignores them. */
function normalizePhrase(text: string): string {
  return text
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[\p{P}\s]/gu, '');
}

/** Translates a scripted line. Any other text is returned with a visible mark: `[es] text`. */
export function translatePhrase(
  text: string,
  source: LanguageCode,
  target: LanguageCode,
): string {
  const key = normalizePhrase(text);
  const phrase = PHRASES.find(({[source]: sourceText}) => {
    return sourceText !== undefined && normalizePhrase(sourceText) === key;
  });
  return phrase?.[target] ?? `[${target}] ${text}`;
}
