import {retryConnection} from '../../../app/redux/thunks/sessionThunks';
import {BackendError} from '../../../app/services/interfaces/backend';
import {sleep} from '../../support/sleep';
import {advanceTime, startTestSession} from './testPhone';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

/** Starts an outage that the phone does not report, and records the time of each probe within it. */
async function startSilentOutage() {
  const phone = await startTestSession();
  const startedAt = Date.now();
  const probeTimesMs: number[] = [];
  phone.interpretation.warmUp.mockImplementation(async () => {
    probeTimesMs.push(Date.now() - startedAt);
    throw new BackendError('unreachable');
  });
  phone.interpretation.translate.mockRejectedValueOnce(
    new BackendError('unreachable'),
  );
  await phone.typeText('A', 'hello');
  return {phone, probeTimesMs};
}

test('a link that drops without an error shows Reconnecting, then Connected', async () => {
  const phone = await startTestSession();
  phone.setBackendReachable(false);
  await phone.speak('A', 'hello');
  expect(phone.getSession().connection).toBe('reconnecting');

  phone.setBackendReachable(true);
  await advanceTime(1000);

  expect(phone.getSession().connection).toBe('connected');
});

test('probes follow delays of 1, 2, 4 and 8 s, then 10 s, for 2 minutes', async () => {
  const {probeTimesMs} = await startSilentOutage();

  await advanceTime(300_000);

  expect(probeTimesMs.map(timeMs => timeMs / 1000)).toEqual([
    1, 3, 7, 15, 25, 35, 45, 55, 65, 75, 85, 95, 105, 115,
  ]);
});

test('the connection is lost after 2 minutes', async () => {
  const {phone} = await startSilentOutage();

  await advanceTime(119_999);
  expect(phone.getSession().connection).toBe('reconnecting');
  await advanceTime(1);

  expect(phone.getSession().connection).toBe('lost');
});

test('Retry probes at once and restarts the backoff', async () => {
  const {phone, probeTimesMs} = await startSilentOutage();
  await advanceTime(200_000);

  phone.dispatch(retryConnection());
  await advanceTime(3000);

  expect(phone.getSession().connection).toBe('reconnecting');
  expect(probeTimesMs.slice(-3)).toEqual([200_000, 201_000, 203_000]);
});

test.each([5000, 200_000])(
  'a link that returns after %i ms reconnects at once',
  async outageMs => {
    const phone = await startTestSession();
    await phone.setOnline(false);
    await advanceTime(outageMs);

    await phone.setOnline(true);

    expect(phone.getSession().connection).toBe('connected');
  },
);

test('a probe that hangs on the old link does not delay the new one', async () => {
  const {phone} = await startSilentOutage();
  phone.interpretation.warmUp.mockImplementation(() => sleep(8000));
  await advanceTime(1000);
  await phone.setOnline(false);
  phone.interpretation.warmUp.mockResolvedValue();

  await phone.setOnline(true);

  expect(phone.getSession().connection).toBe('connected');
});

test('a phone that wrongly reports no link reconnects on the next probe', async () => {
  const phone = await startTestSession();
  phone.isNetworkConnected.set(false);

  await advanceTime(1000);

  expect(phone.getSession().connection).toBe('connected');
});

test('a call that times out after the reconnection starts no second outage', async () => {
  const phone = await startTestSession();
  phone.interpretation.translate.mockImplementationOnce(async () => {
    await sleep(8000);
    throw new BackendError('unreachable');
  });
  await phone.typeText('A', 'hello');
  await phone.setOnline(false);
  await phone.setOnline(true);
  await phone.press('A');

  await advanceTime(8000);

  expect(phone.getSession().mic?.status).toBe('open');
});

test('a refusal is not an outage', async () => {
  const phone = await startTestSession();
  phone.failNextTranslation();

  await phone.typeText('A', 'hello');

  expect(phone.getSession().connection).toBe('connected');
});

test('the mic does not open offline', async () => {
  const phone = await startTestSession();
  await phone.setOnline(false);

  await phone.press('A');

  expect(phone.getSession().mic).toBeNull();
});

test('going offline closes the mic and keeps the text', async () => {
  const phone = await startTestSession();
  await phone.press('A');
  phone.recognizer.emitResult('take two');

  await phone.setOnline(false);

  expect(phone.getSession().mic).toBeNull();
  expect(phone.getTurns()).toMatchObject([
    {sourceText: 'take two', translationStatus: 'failed'},
  ]);
});
