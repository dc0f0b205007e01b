import {createSound} from 'react-native-nitro-sound';
import type {AudioPlayer, PlaybackRequest} from '../interfaces/audio';
import {resolveAudioPath} from './audioDirectory';

const PROGRESS_INTERVAL_MS = 100;
/** iOS emits the end event up to this long before the audio ends. */
const END_EVENT_LEAD_MS = 100;
/** Android emits no event for an error during playback; only the progress events stop. */
const PROGRESS_TIMEOUT_MS = 2000;

type Outcome = 'ended' | 'stopped';

/** Resolves or rejects only after the native player is released. */
async function playFile(
  {path, startMs = 0, endMs = Infinity, onProgress}: PlaybackRequest,
  stopSignal: AbortSignal,
): Promise<Outcome> {
  if (stopSignal.aborted) {
    return 'stopped';
  }
  // A new instance, so that a late event of the previous playback cannot end this one.
  const sound = createSound();
  let progressTimer: ReturnType<typeof setTimeout> | undefined;
  let isPlaying = false;
  let settle: (outcome: Outcome | 'stalled') => void;
  const completion = new Promise<Outcome | 'stalled'>(resolve => {
    settle = resolve;
  });

  function restartProgressTimer(): void {
    clearTimeout(progressTimer);
    progressTimer = setTimeout(() => settle('stalled'), PROGRESS_TIMEOUT_MS);
  }

  stopSignal.addEventListener('abort', () => settle('stopped'));
  sound.setSubscriptionDuration(PROGRESS_INTERVAL_MS / 1000);
  sound.addPlaybackEndListener(() => {
    setTimeout(() => settle('ended'), END_EVENT_LEAD_MS);
  });
  sound.addPlayBackListener(({currentPosition, duration}) => {
    if (!isPlaying || stopSignal.aborted) {
      return;
    }
    restartProgressTimer();
    onProgress?.(Math.min(Math.max(currentPosition, startMs), endMs));
    if (currentPosition >= endMs || startMs >= duration) {
      settle('ended');
    }
  });

  try {
    // iOS ignores `stopPlayer` while `startPlayer` is pending, so a stop waits for it.
    await sound.startPlayer(resolveAudioPath(path));
    if (startMs > 0) {
      await sound.seekToPlayer(startMs);
    }
    isPlaying = true;
    restartProgressTimer();
    const outcome = await completion;
    if (outcome === 'stalled') {
      throw new Error(
        `playback of "${path}" reported no progress for ${PROGRESS_TIMEOUT_MS} ms`,
      );
    }
    return outcome;
  } finally {
    isPlaying = false;
    clearTimeout(progressTimer);
    sound.removePlayBackListener();
    sound.removePlaybackEndListener();
    await sound.stopPlayer();
  }
}

export function createAudioPlayer(): AudioPlayer {
  let stopController = new AbortController();
  let release: Promise<unknown> = Promise.resolve();

  return {
    play(request) {
      stopController.abort();
      stopController = new AbortController();
      const {signal} = stopController;
      const outcome = release.then(() => playFile(request, signal));
      // The caller of `play` receives the error.
      release = outcome.catch(() => {});
      return outcome;
    },
    async stop() {
      stopController.abort();
      await release;
    },
  };
}
