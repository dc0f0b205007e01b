import type {SynthesizeResponse} from '../../contract/interpretation';
import {getLanguage, LANGUAGE_CODES} from '../../contract/languages';
import {
  getProviderUsage,
  resetProviderControls,
  setProviderControls,
} from '../../dev/functions/providerControls';
import {createStaffClient} from './support/testClient';
import {expectRefusal} from './support/testServer';

const REQUEST = {text: 'No puedo', sourceLanguage: 'es', targetLanguage: 'en'};

test('a failure applies only to the uid that it was set for', async () => {
  const failingStaff = await createStaffClient();
  const otherStaff = await createStaffClient();

  await setProviderControls(failingStaff.uid, {shouldFailTranslate: true});

  await expectRefusal(
    failingStaff.call('translate', REQUEST),
    'providerFailed',
  );
  expect(await otherStaff.call('translate', REQUEST)).toEqual({
    translatedText: "I can't.",
  });
});

test('setting one control keeps the others', async () => {
  const staff = await createStaffClient();
  await setProviderControls(staff.uid, {shouldFailSynthesize: true});

  await setProviderControls(staff.uid, {synthesizeDelayMs: 1});

  await expectRefusal(
    staff.call('synthesize', {text: 'Hola', language: 'es'}),
    'providerFailed',
  );
});

test('a reset ends a failure', async () => {
  const staff = await createStaffClient();
  await setProviderControls(staff.uid, {shouldFailTranslate: true});

  await resetProviderControls(staff.uid);

  await expect(staff.call('translate', REQUEST)).resolves.toBeTruthy();
});

test('the usage counts calls and characters', async () => {
  const staff = await createStaffClient();

  await staff.call('translate', REQUEST);
  await staff.call('translate', REQUEST);

  expect(await getProviderUsage(staff.uid)).toEqual({
    translateCallCount: 2,
    translateCharacterCount: 16,
    synthesizeCallCount: 0,
    synthesizeCharacterCount: 0,
  });
});

test('every language that has a voice is synthesized as a WAV with samples', async () => {
  const staff = await createStaffClient({languages: LANGUAGE_CODES});
  const languages = LANGUAGE_CODES.map(getLanguage).filter(
    ({voiceCode}) => voiceCode,
  );

  for (const {tag, nativeName} of languages) {
    const {audioBase64} = await staff.call<SynthesizeResponse>('synthesize', {
      text: nativeName,
      language: tag,
    });

    const wav = Buffer.from(audioBase64, 'base64');
    expect(wav.toString('ascii', 8, 12)).toBe('WAVE');
    expect(wav.length).toBeGreaterThan(4000);
  }
});
