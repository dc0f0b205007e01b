import type {PermissionStatus} from '../../../app/types/permission';
import {createTestDevice} from '../../support/testDevice';
import {advanceTime, startTestSession} from './testPhone';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

function startWithPermission(status: PermissionStatus) {
  const device = createTestDevice();
  device.permissions.statuses.microphone = status;
  return startTestSession({device, settings: {micMode: 'toggle'}});
}

test('the first press prompts for the permission and leaves the mic closed', async () => {
  const phone = await startWithPermission('undetermined');

  await phone.press('A');

  expect(phone.getSession()).toMatchObject({
    microphonePermission: 'granted',
    mic: null,
    micProblems: {A: null},
  });
  expect(phone.recognizer.requests).toEqual([]);
});

test('a denied permission keeps the mic closed', async () => {
  const phone = await startWithPermission('denied');

  await phone.press('A');

  expect(phone.getSession()).toMatchObject({
    microphonePermission: 'denied',
    mic: null,
  });
});

test('a permission granted in system settings works on return', async () => {
  const phone = await startWithPermission('denied');
  phone.isAppInForeground.set(false);
  phone.permissions.statuses.microphone = 'granted';
  phone.isAppInForeground.set(true);
  await advanceTime();

  await phone.press('A');

  expect(phone.getSession().mic?.status).toBe('open');
});

test('typing works without the permission', async () => {
  const phone = await startWithPermission('denied');

  await phone.typeText('B', 'hola');

  expect(phone.getTurns()).toMatchObject([{translatedText: '[en] hola'}]);
});

test('a language that the recognizer refuses is reported and flagged', async () => {
  const phone = await startTestSession();
  await phone.press('B');

  phone.recognizer.emitEnd('languageUnavailable');
  await advanceTime();

  expect(phone.getSession().micProblems.B).toBe('recognizerUnavailable');
  expect(phone.getState().settings.languagesWithoutRecognizer).toEqual(['es']);
});

test('a successful recognition removes the flag of its language', async () => {
  const phone = await startTestSession({
    settings: {languagesWithoutRecognizer: ['es', 'km']},
  });

  await phone.speak('B', 'hola');

  expect(phone.getState().settings.languagesWithoutRecognizer).toEqual(['km']);
});

test('a recognizer that throws leaves no mic stuck', async () => {
  const phone = await startTestSession();
  jest.spyOn(phone.recognizer, 'start').mockImplementationOnce(() => {
    throw new Error('native module failed');
  });

  await phone.press('A');

  expect(phone.getSession()).toMatchObject({
    mic: null,
    micProblems: {A: 'recognitionFailed'},
  });
});
