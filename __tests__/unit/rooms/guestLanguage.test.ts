import {findGuestLanguage} from '../../../app/utils/guestLanguage';

const OFFERED_TAGS = ['es-MX', 'ko', 'zh-Hans', 'zh-Hant'];

test.each([
  [['ko-KR', 'es-ES'], 'ko'],
  [['sw-KE', 'en-US', 'es-ES'], 'es-MX'],
  [['zh-TW'], 'zh-Hant'],
  [['en-US'], null],
])('a phone set to %j preselects %j', (preferredTags, expected) => {
  expect(findGuestLanguage(OFFERED_TAGS, preferredTags)).toBe(expected);
});

test('the only offered language is preselected', () => {
  expect(findGuestLanguage(['ko'], ['en-US'])).toBe('ko');
});
