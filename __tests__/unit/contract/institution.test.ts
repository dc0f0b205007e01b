import {parseInstitutionRecord} from '../../../contract/institution';

function parseRecord(fields: object) {
  return parseInstitutionRecord('clinic', {
    name: 'Clinic',
    languages: ['en', 'es'],
    defaultVisitorLanguage: 'es',
    ...fields,
  });
}

test('language tags are normalized and deduplicated', () => {
  const profile = parseRecord({
    languages: ['KO', 'en_us', ' zh-CN', 'ko', '', 'es'],
  });

  expect(profile.languages).toEqual(['ko', 'en-US', 'zh-Hans', 'es']);
});

test('a missing audioSaveAllowed means false', () => {
  expect(parseRecord({}).audioSaveAllowed).toBe(false);
});

test('the default visitor language takes the region of the listed tag', () => {
  const profile = parseRecord({languages: ['en', 'es-MX']});

  expect(profile.defaultVisitorLanguage).toBe('es-MX');
});

test('a missing default visitor language is the second listed language', () => {
  const profile = parseRecord({
    languages: ['en', 'vi', 'es'],
    defaultVisitorLanguage: undefined,
  });

  expect(profile.defaultVisitorLanguage).toBe('vi');
});

test.each([
  [{languages: ['en', 'xx']}, {kind: 'unsupportedLanguage', tag: 'xx'}],
  [{languages: ['es', 'ES']}, {kind: 'tooFewLanguages'}],
  [
    {defaultVisitorLanguage: 'ko'},
    {kind: 'defaultLanguageNotListed', tag: 'ko'},
  ],
  [
    {audioSaveAllowed: 'yes'},
    {kind: 'invalidField', field: 'audioSaveAllowed'},
  ],
])('the record %j is refused with %j', (fields, problem) => {
  expect(() => parseRecord(fields)).toThrow(expect.objectContaining({problem}));
});
