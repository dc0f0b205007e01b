import {randomInt} from 'node:crypto';
import {
  ROOM_CODE_ALPHABET,
  ROOM_CODE_LENGTH,
} from '../../../../contract/roomCode';

export function generateRoomCode(): string {
  return Array.from(
    {length: ROOM_CODE_LENGTH},
    () => ROOM_CODE_ALPHABET[randomInt(ROOM_CODE_ALPHABET.length)],
  ).join('');
}
