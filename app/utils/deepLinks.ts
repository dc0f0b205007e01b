import {isRoomCode, normalizeRoomCode} from '../../contract/roomCode';
import type {DeepLink} from '../types/deepLink';

// React Native's `URL` does not parse the host of a custom scheme.
const LINK_PATTERN =
  /^maju:\/\/(translate|join)(?:\/([^/?#]+))?\/?(?:[?#].*)?$/i;

export function createRoomLink(code: string): string {
  return `maju://join/${code}`;
}

export function parseDeepLink(url: string): DeepLink {
  const [, host = '', segment] = LINK_PATTERN.exec(url.trim()) ?? [];
  const action = host.toLowerCase();
  if (action === 'translate' && !segment) {
    return {kind: 'translate'};
  }
  if (action !== 'join') {
    return {kind: 'malformed'};
  }
  if (!segment) {
    return {kind: 'join'};
  }
  const code = normalizeRoomCode(segment);
  return isRoomCode(code) ? {kind: 'room', code} : {kind: 'malformed'};
}

/** The widget's links are for staff. A room's link needs no account. */
export function requiresStaffAccount({kind}: DeepLink): boolean {
  return kind === 'translate' || kind === 'join';
}
