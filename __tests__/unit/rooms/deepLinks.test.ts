import {createRoomLink, parseDeepLink} from '../../../app/utils/deepLinks';

test.each([
  ['maju://translate', {kind: 'translate'}],
  ['maju://translate/', {kind: 'translate'}],
  ['maju://join', {kind: 'join'}],
  ['maju://join/?source=widget', {kind: 'join'}],
  ['maju://join/K7M4QP', {kind: 'room', code: 'K7M4QP'}],
  [' MAJU://Join/k7m-4qp/ ', {kind: 'room', code: 'K7M4QP'}],
])('parses %j', (url, expected) => {
  expect(parseDeepLink(url)).toEqual(expected);
});

test.each([
  '',
  'maju://',
  'maju://settings',
  'maju://translate/es',
  'maju://join/K7M',
  'maju://join/K7M4Q0',
  'maju://join/K7M4QP/extra',
  'maju://join/%E0%A4%A',
  'https://example.org/join/K7M4QP',
  'K7M4QP',
])('%j is malformed', url => {
  expect(parseDeepLink(url)).toEqual({kind: 'malformed'});
});

test('a room link has the documented form', () => {
  expect(createRoomLink('K7M4QP')).toBe('maju://join/K7M4QP');
});
