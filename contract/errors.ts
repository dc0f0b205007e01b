/** The `details.reason` of every error that a callable raises on purpose. */
export const REFUSAL_REASONS = [
  'unauthenticated',
  'accountInactive',
  'invalidArgument',
  'rateLimited',
  'providerFailed',
  'voiceUnavailable',
  'roomNotFound',
  'roomFull',
  'roomExpired',
  'roomClosed',
  'ownRoom',
  'notRoomMember',
] as const;

export type RefusalReason = (typeof REFUSAL_REASONS)[number];
