/** Maximum length of one sentence, in UTF-16 code units. */
export const MAX_TEXT_LENGTH = 1000;
export const MAX_PROVIDER_CALLS_PER_MINUTE = 300;
export const MAX_WRONG_ROOM_CODES_PER_MINUTE = 10;

export const ROOM_WAITING_TIMEOUT_MS = 10 * 60_000;
export const HEARTBEAT_INTERVAL_MS = 15_000;
/** A partner whose heartbeat is older than this is shown as having left. */
export const HEARTBEAT_TIMEOUT_MS = 45_000;
