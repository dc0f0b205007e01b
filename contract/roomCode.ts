export const ROOM_CODE_LENGTH = 6;
/** Omits the look-alike characters 0, O, 1, I and L. */
export const ROOM_CODE_ALPHABET = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';

/** Ignores case, spaces, dashes and full-width forms. Does not validate the result. */
export function normalizeRoomCode(input: string): string {
  return input
    .normalize('NFKC')
    .toUpperCase()
    .replace(/[\s\-\u2010-\u2015\u2212]/g, '');
}

export function isRoomCode(code: string): boolean {
  return (
    code.length === ROOM_CODE_LENGTH &&
    [...code].every(character => ROOM_CODE_ALPHABET.includes(character))
  );
}
