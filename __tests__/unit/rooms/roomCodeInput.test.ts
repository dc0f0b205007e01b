import {
  findRoomCodeProblem,
  parseRoomCodeInput,
} from '../../../app/utils/roomCodeInput';

test.each([
  ['lower case with a hyphen', 'k7m-4qp'],
  ['surrounding spaces', ' k7m 4qp\n'],
  ['full-width characters', 'ｋ７ｍ－４ＱＰ'],
  ['the Japanese long vowel mark as a hyphen', 'K7Mー4QP'],
  ['direction marks', '\u202AK7M\u200B4QP\u202C'],
  ['a link', 'maju://join/K7M4QP'],
  ['a link inside a message', 'Join me: maju://join/k7m4qp. Thanks'],
])('accepts %s', (_description, text) => {
  expect(parseRoomCodeInput(text)).toEqual({code: 'K7M4QP', problem: null});
});

test.each(['0', 'O', '1', 'I', 'L'])('names the look-alike %s', character => {
  expect(parseRoomCodeInput(`k7${character.toLowerCase()}`)).toEqual({
    code: `K7${character}`,
    problem: {kind: 'lookAlike', character},
  });
});

test.each(['К', '٧', '가', '#', '😀'])(
  'names the foreign character %s',
  character => {
    expect(parseRoomCodeInput(`K${character}`).problem).toEqual({
      kind: 'foreignCharacter',
      character,
    });
  },
);

test('a seventh character is reported and not kept', () => {
  expect(parseRoomCodeInput('K7M4QPX', 'K7M4QP')).toEqual({
    code: 'K7M4QP',
    problem: {kind: 'tooLong'},
  });
});

test.each(['AB', 'ABCDEF'])('a code pasted after %s replaces it', previous => {
  expect(parseRoomCodeInput(`${previous}k7m-4qp`, previous)).toEqual({
    code: 'K7M4QP',
    problem: null,
  });
});

test('a partial code is no problem while it is typed', () => {
  expect(parseRoomCodeInput('k7', 'K')).toEqual({code: 'K7', problem: null});
});

test.each([
  ['', {kind: 'incomplete'}],
  ['K7M4Q', {kind: 'incomplete'}],
  ['K7M4QO', {kind: 'lookAlike', character: 'O'}],
  ['K7M4QP', null],
])('submitting %j has the problem %j', (code, expected) => {
  expect(findRoomCodeProblem(code)).toEqual(expected);
});
