/** A release that changes the format takes a new version, and migrates the keys of this one. */
export const FORMAT_VERSION = 1;

const PREFIX = `v${FORMAT_VERSION}`;

export const PENDING_DELETIONS_KEY = `${PREFIX}/pendingDeletions`;

export function getConversationKey(conversationId: string): string {
  return `${PREFIX}/conversation/${conversationId}`;
}

export function getTurnKey(conversationId: string, seq: number): string {
  return `${PREFIX}/turn/${conversationId}/${seq}`;
}

export function getSearchTextKey(conversationId: string): string {
  return `${PREFIX}/searchText/${conversationId}`;
}

export function getUnfinishedKey(ownerId: string): string {
  return `${PREFIX}/unfinished/${ownerId}`;
}

export function getPageListKey(ownerId: string): string {
  return `${PREFIX}/pageList/${ownerId}`;
}

export function getPageKey(pageId: string): string {
  return `${PREFIX}/page/${pageId}`;
}

export function getReplicaKey(key: string): string {
  return `${key}/replica`;
}

/** Holds the unreadable value of an index that had to be written again. */
export function getQuarantineKey(key: string): string {
  return `${key}/quarantine`;
}
