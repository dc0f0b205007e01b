import {deviceStateChanged} from '../../../app/redux/slices/deviceSlice';
import {advanceTime, startTestSession} from './testPhone';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

const settings = {micMode: 'toggle'} as const;

test('the second tap closes the mic', async () => {
  const phone = await startTestSession({settings});
  await phone.press('A');

  await phone.press('A');

  expect(phone.getSession().mic).toBeNull();
});

test('the mic closes 3 s after a sentence', async () => {
  const phone = await startTestSession({settings});
  await phone.press('A');
  phone.recognizer.emitResult('hello');

  await advanceTime(800 + 2999);
  expect(phone.getSession().mic?.status).toBe('open');
  await advanceTime(2);

  expect(phone.getSession().mic).toBeNull();
});

test('new text after a sentence keeps the mic open', async () => {
  const phone = await startTestSession({settings});
  await phone.press('A');
  phone.recognizer.emitResult('hello');
  await advanceTime(3700);

  phone.recognizer.emitResult('hello again');
  await advanceTime(500);

  expect(phone.getSession().mic?.status).toBe('open');
});

test('the mic waits for a speaker who has not begun', async () => {
  const phone = await startTestSession({settings});
  await phone.press('A');

  await advanceTime(10_000);

  expect(phone.getSession().mic?.status).toBe('open');
});

test('a screen reader makes the mic toggle', async () => {
  const phone = await startTestSession();
  phone.dispatch(deviceStateChanged({isScreenReaderEnabled: true}));

  await phone.press('A');
  await phone.release('A');

  expect(phone.getSession().mic).toMatchObject({
    mode: 'toggle',
    status: 'open',
  });
});
