import {findLanguage, getLanguage} from '../../contract/languages';

/**
 * Returns the most preferred of the phone's languages that is offered, or the only offered one.
 * Otherwise returns null, because a guest cannot change the language after joining.
 */
export function findGuestLanguage(
  offeredTags: string[],
  preferredTags: string[],
): string | null {
  if (offeredTags.length === 1) {
    return offeredTags[0];
  }
  const matches = preferredTags.flatMap(preferredTag =>
    offeredTags.filter(
      tag => getLanguage(tag).code === findLanguage(preferredTag)?.code,
    ),
  );
  return matches[0] ?? null;
}
