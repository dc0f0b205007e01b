import {memoizeAsync} from '../../functions/src/providers/memoizeAsync';
import {encodeWav} from '../fakes/encodeWav';

const TONE_SAMPLE_RATE_HZ = 8000;
const TONE_SAMPLE_COUNT = 2400;

/** 300 ms at 440 Hz. */
export const TONE_WAV = Buffer.from(
  encodeWav(
    Int16Array.from(
      {length: TONE_SAMPLE_COUNT},
      (_, index) =>
        8000 * Math.sin((2 * Math.PI * 440 * index) / TONE_SAMPLE_RATE_HZ),
    ),
    TONE_SAMPLE_RATE_HZ,
  ),
);

/** espeak-ng has no Filipino voice. Indonesian has a similar spelling. */
const SUBSTITUTE_VOICES: Record<string, string> = {fil: 'id'};

export const loadEspeak = memoizeAsync(async () => {
  const {default: loadModule} =
    await import('@echogarden/espeak-ng-emscripten');
  return new (await loadModule()).eSpeakNGWorker();
});

export async function synthesizeWav(
  text: string,
  voiceCode: string,
): Promise<Buffer> {
  const espeak = await loadEspeak();
  const [language] = voiceCode.split('-');
  if (espeak.set_voice(SUBSTITUTE_VOICES[language] ?? language) !== 0) {
    throw new Error(`espeak-ng has no voice for voiceCode ${voiceCode}`);
  }
  const samples: number[] = [];
  espeak.synthesize(text, chunk => {
    samples.push(...chunk);
  });
  return Buffer.from(
    encodeWav(Int16Array.from(samples), espeak.get_samplerate()),
  );
}
