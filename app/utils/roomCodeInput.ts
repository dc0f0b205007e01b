import {
  normalizeRoomCode,
  ROOM_CODE_ALPHABET,
  ROOM_CODE_LENGTH,
} from '../../contract/roomCode';
import type {RoomCodeProblem} from '../types/rooms';

/** Soft hyphens, zero-width characters and direction marks, which come along with copied text. */
const INVISIBLE_CHARACTERS = /[\u00AD\u200B-\u200F\u202A-\u202E\u2060-\u2069]/g;
/** The Japanese keyboard's hyphen key types this long vowel mark. */
const LONG_VOWEL_MARKS = /[\u30FC\uFF70]/g;
const ROOM_LINK_PATTERN = /maju:\/\/join\/([a-z0-9-]*)/i;

export interface RoomCodeInput {
  /** At most `ROOM_CODE_LENGTH` characters, including any that `problem` names. */
  code: string;
  /** Null for a code that is valid so far. */
  problem: RoomCodeProblem | null;
}

function findCharacterProblem(characters: string[]): RoomCodeProblem | null {
  const character = characters.find(
    candidate => !ROOM_CODE_ALPHABET.includes(candidate),
  );
  if (character === undefined) {
    return null;
  }
  // The alphabet omits a Latin letter or a digit only because it looks like another.
  const kind = /[A-Z0-9]/.test(character) ? 'lookAlike' : 'foreignCharacter';
  return {kind, character};
}

/** Parses the text of the code field, whose content was `previousCode` before this edit. */
export function parseRoomCodeInput(
  text: string,
  previousCode = '',
): RoomCodeInput {
  const visibleText = text.replace(INVISIBLE_CHARACTERS, '');
  const linkCode = ROOM_LINK_PATTERN.exec(visibleText)?.[1];
  const fullText = normalizeRoomCode(
    (linkCode ?? visibleText).replace(LONG_VOWEL_MARKS, ''),
  );
  const appendedText = fullText.slice(previousCode.length);
  const isPastedAfterPrevious =
    fullText.startsWith(previousCode) &&
    appendedText.length === ROOM_CODE_LENGTH;

  const characters = [...(isPastedAfterPrevious ? appendedText : fullText)];
  const isTooLong = characters.length > ROOM_CODE_LENGTH;
  const codeCharacters = characters.slice(0, ROOM_CODE_LENGTH);
  return {
    code: codeCharacters.join(''),
    problem:
      findCharacterProblem(codeCharacters) ??
      (isTooLong ? {kind: 'tooLong'} : null),
  };
}

/** Returns why `code` cannot be submitted, or null when it can. */
export function findRoomCodeProblem(code: string): RoomCodeProblem | null {
  const isIncomplete = code.length < ROOM_CODE_LENGTH;
  return (
    findCharacterProblem([...code]) ??
    (isIncomplete ? {kind: 'incomplete'} : null)
  );
}
