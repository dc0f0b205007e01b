import type {InstitutionProfile} from '../../contract/institution';
import {isSameLanguage} from '../../contract/languages';
import type {LanguagePair} from '../types/settings';

/** Returns `lastPair` while the institution lists both languages, and its default pair otherwise. */
export function getAllowedPair(
  {languages, defaultVisitorLanguage}: InstitutionProfile,
  lastPair: LanguagePair | null,
): LanguagePair {
  const mine = languages.find(
    tag => lastPair && isSameLanguage(tag, lastPair.mine),
  );
  const visitor = languages.find(
    tag => lastPair && isSameLanguage(tag, lastPair.visitor),
  );
  if (mine && visitor && mine !== visitor) {
    return {mine, visitor};
  }
  return {
    mine: languages.filter(tag => tag !== defaultVisitorLanguage)[0],
    visitor: defaultVisitorLanguage,
  };
}

export function swapPair({mine, visitor}: LanguagePair): LanguagePair {
  return {mine: visitor, visitor: mine};
}

/** Choosing the other side's language swaps the pair, so that the two are never equal. */
export function setPairLanguage(
  pair: LanguagePair,
  side: keyof LanguagePair,
  tag: string,
): LanguagePair {
  const nextPair = {...pair, [side]: tag};
  return nextPair.mine === nextPair.visitor ? swapPair(pair) : nextPair;
}
