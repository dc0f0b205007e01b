import {createPreferenceRepository} from '../../../app/services/storage/preferenceRepository';
import {DEFAULT_SETTINGS} from '../../../app/types/settings';
import {createMemoryStore} from '../../support/memoryStorage';

async function readStoredSettings(storedValue: string) {
  const store = createMemoryStore();
  await store.setItem('v1/settings', storedValue);
  return createPreferenceRepository(store).readSettings();
}

test('settings of format version 1 open unchanged', async () => {
  const settings = {
    subtitleSize: 5,
    layout: 'stacked',
    micMode: 'toggle',
    autoRead: true,
    theme: 'dark',
    appLanguage: 'ko',
    lastPair: {mine: 'ko', visitor: 'es-MX'},
    languagesWithoutRecognizer: ['km'],
  };

  expect(await readStoredSettings(JSON.stringify(settings))).toEqual(settings);
});

test('an invalid field reads as its default and keeps the others', async () => {
  const settings = await readStoredSettings(
    '{"subtitleSize":9,"theme":"dark"}',
  );

  expect(settings).toEqual({...DEFAULT_SETTINGS, theme: 'dark'});
});

test('a record that is not JSON reads as the defaults', async () => {
  expect(await readStoredSettings('{"theme":')).toEqual(DEFAULT_SETTINGS);
});
