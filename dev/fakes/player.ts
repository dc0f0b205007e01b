import type {
  AudioPlayer,
  PlaybackRequest,
} from '../../app/services/interfaces/audio';
import type {Playback} from './devControls';
import type {AudioFile, FakeFileSystem} from './fileSystem';

const PROGRESS_INTERVAL_MS = 100;

/** A segment counts as played when its midpoint lies in the requested range. */
function describePlayback(
  {path, startMs = 0, endMs}: PlaybackRequest,
  {transcript}: AudioFile,
): Playback {
  const text = (transcript?.segments ?? [])
    .filter(segment => {
      const midpointMs = (segment.startMs + segment.endMs) / 2;
      return startMs <= midpointMs && midpointMs < (endMs ?? Infinity);
    })
    .map(segment => segment.text)
    .join('')
    .trim();
  return {
    path,
    startMs,
    endMs: endMs ?? null,
    text,
    languageTag: transcript?.languageTag ?? null,
    status: 'playing',
  };
}

/** Resolves when the requested range has played, or `signal` aborts. */
function playBuffer(
  context: AudioContext,
  buffer: AudioBuffer,
  {startMs = 0, endMs = buffer.duration * 1000, onProgress}: PlaybackRequest,
  signal: AbortSignal,
): Promise<void> {
  const source = new AudioBufferSourceNode(context, {buffer});
  source.connect(context.destination);
  source.start(0, startMs / 1000, (endMs - startMs) / 1000);
  const startTime = context.currentTime;
  const progressTimer = setInterval(
    () => onProgress?.(startMs + (context.currentTime - startTime) * 1000),
    PROGRESS_INTERVAL_MS,
  );
  return new Promise<void>(resolve => {
    source.addEventListener('ended', () => resolve());
    signal.addEventListener('abort', () => resolve());
  }).finally(() => {
    clearInterval(progressTimer);
    source.stop();
  });
}

export function createFakePlayer(fileSystem: FakeFileSystem) {
  const playbacks: Playback[] = [];
  let context: AudioContext | undefined;
  let controller = new AbortController();

  const player: AudioPlayer = {
    async play(request) {
      controller.abort();
      controller = new AbortController();
      const {signal} = controller;
      // Browsers allow sound only from a context that is created after a user gesture.
      context ??= new AudioContext();

      const file = await fileSystem.findFile(request.path);
      if (!file) {
        throw new Error(`audio file "${request.path}" does not exist`);
      }
      const bytes = Uint8Array.from(atob(file.base64), character =>
        character.charCodeAt(0),
      );
      const buffer = await context.decodeAudioData(bytes.buffer);
      if (signal.aborted) {
        return 'stopped';
      }

      const playback = describePlayback(request, file);
      playbacks.push(playback);
      await playBuffer(context, buffer, request, signal);
      playback.status = signal.aborted ? 'stopped' : 'ended';
      return playback.status;
    },
    stop: async () => controller.abort(),
  };

  return {...player, playbacks};
}
