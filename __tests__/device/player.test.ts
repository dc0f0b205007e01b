import {DOCUMENT_DIRECTORY} from './support/nativeFileSystem';
import {createAudioPlayer} from '../../app/services/device/player';

const DURATION_MS = 5000;

type Listener = (event: {currentPosition: number; duration: number}) => void;

/** The native Sound object. `startPlayer` stays pending until the test settles it. */
function mockCreateSound() {
  const listeners: {progress?: Listener; end?: Listener} = {};
  const sound = {
    finishStart: () => {},
    failStart: (_error: Error) => {},
    startPlayer: jest.fn(
      (_uri: string) =>
        new Promise<void>((resolve, reject) => {
          sound.finishStart = resolve;
          sound.failStart = reject;
        }),
    ),
    seekToPlayer: jest.fn(async () => {}),
    stopPlayer: jest.fn(async () => {}),
    setSubscriptionDuration: jest.fn(),
    addPlayBackListener: (listener: Listener) =>
      (listeners.progress = listener),
    addPlaybackEndListener: (listener: Listener) => (listeners.end = listener),
    removePlayBackListener: () => {},
    removePlaybackEndListener: () => {},
    emitProgress: (currentPosition: number) =>
      listeners.progress?.({currentPosition, duration: DURATION_MS}),
    emitEnd() {
      sound.emitProgress(DURATION_MS);
      listeners.end?.({currentPosition: DURATION_MS, duration: DURATION_MS});
    },
  };
  return sound;
}

const mockSounds: ReturnType<typeof mockCreateSound>[] = [];

jest.mock('react-native-nitro-modules', () => ({
  NitroModules: {
    createHybridObject: () =>
      mockSounds[mockSounds.push(mockCreateSound()) - 1],
  },
}));

beforeEach(() => {
  jest.useFakeTimers();
  mockSounds.length = 0;
});

async function flushPromises(): Promise<void> {
  await jest.advanceTimersByTimeAsync(0);
}

async function waitForSound() {
  await flushPromises();
  return mockSounds[mockSounds.length - 1];
}

async function waitUntilPlaying() {
  const sound = await waitForSound();
  sound.finishStart();
  await flushPromises();
  return sound;
}

test('a file in the audio directory plays to its end and is released', async () => {
  const outcome = createAudioPlayer().play({path: 'speech/1.mp3'});
  const sound = await waitUntilPlaying();

  sound.emitEnd();
  await jest.runAllTimersAsync();

  expect(await outcome).toBe('ended');
  expect(sound.startPlayer).toHaveBeenCalledWith(
    `${DOCUMENT_DIRECTORY}/audio/speech/1.mp3`,
  );
  expect(sound.stopPlayer).toHaveBeenCalledTimes(1);
});

test('the early end event of iOS does not cut off the last syllable', async () => {
  createAudioPlayer().play({path: '1.mp3'});
  const sound = await waitUntilPlaying();

  sound.emitEnd();
  await jest.advanceTimersByTimeAsync(99);

  expect(sound.stopPlayer).not.toHaveBeenCalled();
});

test('a turn plays from its start offset to its end offset', async () => {
  const outcome = createAudioPlayer().play({
    path: 'A.wav',
    startMs: 1000,
    endMs: 2000,
  });
  const sound = await waitUntilPlaying();

  sound.emitProgress(2040);

  expect(await outcome).toBe('ended');
  expect(sound.seekToPlayer).toHaveBeenCalledWith(1000);
});

test('progress stays within the offsets, and begins after the seek', async () => {
  const onProgress = jest.fn();
  createAudioPlayer().play({
    path: 'A.wav',
    startMs: 1000,
    endMs: 2000,
    onProgress,
  });
  (await waitForSound()).emitProgress(0);
  const sound = await waitUntilPlaying();

  [980, 1500, 2040].forEach(sound.emitProgress);

  expect(onProgress.mock.calls.flat()).toEqual([1000, 1500, 2000]);
});

test('a start offset beyond a truncated recording ends the playback', async () => {
  const outcome = createAudioPlayer().play({
    path: 'A.wav',
    startMs: DURATION_MS + 1,
  });

  (await waitUntilPlaying()).emitProgress(0);

  expect(await outcome).toBe('ended');
});

test('stop resolves the playback, although the library emits no end event', async () => {
  const player = createAudioPlayer();
  const outcome = player.play({path: '1.mp3'});
  const sound = await waitUntilPlaying();

  await player.stop();

  expect(sound.stopPlayer).toHaveBeenCalledTimes(1);
  expect(await outcome).toBe('stopped');
});

test('a stop during start-up releases the player after it has started', async () => {
  const player = createAudioPlayer();
  player.play({path: '1.mp3'});
  const sound = await waitForSound();

  const stopRequest = player.stop();
  await flushPromises();
  expect(sound.stopPlayer).not.toHaveBeenCalled();
  sound.finishStart();
  await stopRequest;

  expect(sound.stopPlayer).toHaveBeenCalledTimes(1);
});

test('of three quick requests the first is stopped, the second skipped and the last played', async () => {
  const player = createAudioPlayer();
  const first = player.play({path: '1.mp3'});
  await waitUntilPlaying();

  const second = player.play({path: '2.mp3'});
  player.play({path: '3.mp3'});
  await waitUntilPlaying();

  expect(await Promise.all([first, second])).toEqual(['stopped', 'stopped']);
  expect(
    mockSounds.map(sound => sound.startPlayer.mock.calls[0][0].slice(-5)),
  ).toEqual(['1.mp3', '3.mp3']);
});

test('a late end event of the previous playback does not end the current one', async () => {
  const player = createAudioPlayer();
  player.play({path: '1.mp3'});
  const previousSound = await waitUntilPlaying();
  player.play({path: '2.mp3'});
  const sound = await waitUntilPlaying();

  previousSound.emitEnd();
  await jest.advanceTimersByTimeAsync(500);

  expect(sound.stopPlayer).not.toHaveBeenCalled();
});

test('a missing file rejects, and the next file still plays', async () => {
  const player = createAudioPlayer();
  const outcome = player.play({path: 'missing.wav'});

  (await waitForSound()).failStart(new Error('Audio file does not exist'));
  await expect(outcome).rejects.toThrow('does not exist');
  player.play({path: '2.mp3'});

  expect((await waitForSound()).startPlayer).toHaveBeenCalledWith(
    expect.stringContaining('2.mp3'),
  );
});

test('an error during playback, which only stops the progress events, rejects', async () => {
  const error = createAudioPlayer()
    .play({path: '1.mp3'})
    .catch(reason => reason);

  (await waitUntilPlaying()).emitProgress(100);
  await jest.runAllTimersAsync();

  expect(await error).toHaveProperty(
    'message',
    expect.stringContaining('no progress'),
  );
});

test('a long playback continues while progress arrives', async () => {
  createAudioPlayer().play({path: '1.mp3'});
  const sound = await waitUntilPlaying();

  for (const positionMs of [1000, 2000, 3000, 4000]) {
    await jest.advanceTimersByTimeAsync(1000);
    sound.emitProgress(positionMs);
  }

  expect(sound.stopPlayer).not.toHaveBeenCalled();
});
