import {encodeWav} from './encodeWav';
import type {SpeechSegment} from './fileSystem';

const SAMPLE_RATE_HZ = 16_000;
const PEAK_AMPLITUDE = 9000;
const HARMONIC_WEIGHTS = [0.5, 0.3, 0.2];
const MIN_PITCH_HZ = 150;
const PITCH_RANGE_HZ = 180;

function getPitchHz(text: string): number {
  const hash = [...text].reduce(
    (sum, character) => (sum * 31 + character.charCodeAt(0)) % 9973,
    0,
  );
  return MIN_PITCH_HZ + (hash % PITCH_RANGE_HZ);
}

/** Returns the loudness at `timeMs`, from 0 to 1. It rises and falls over each segment. */
export function getSpeechLevel(
  segments: SpeechSegment[],
  timeMs: number,
): number {
  const segment = segments.find(
    ({startMs, endMs}) => startMs <= timeMs && timeMs < endMs,
  );
  return segment ? getEnvelope(segment, timeMs) : 0;
}

function getEnvelope({startMs, endMs}: SpeechSegment, timeMs: number): number {
  return Math.sin((Math.PI * (timeMs - startMs)) / (endMs - startMs));
}

function toSampleIndex(timeMs: number): number {
  return Math.floor((timeMs * SAMPLE_RATE_HZ) / 1000);
}

function createSamples(
  segments: SpeechSegment[],
  durationMs: number,
): Int16Array {
  const samples = new Int16Array(toSampleIndex(durationMs));
  for (const segment of segments) {
    const radiansPerSample =
      (2 * Math.PI * getPitchHz(segment.text)) / SAMPLE_RATE_HZ;
    const endIndex = Math.min(toSampleIndex(segment.endMs), samples.length);
    for (
      let index = toSampleIndex(segment.startMs);
      index < endIndex;
      index++
    ) {
      const wave = HARMONIC_WEIGHTS.reduce(
        (sum, weight, harmonic) =>
          sum + weight * Math.sin((harmonic + 1) * radiansPerSample * index),
        0,
      );
      const timeMs = (index * 1000) / SAMPLE_RATE_HZ;
      samples[index] = PEAK_AMPLITUDE * getEnvelope(segment, timeMs) * wave;
    }
  }
  return samples;
}

/** Returns a base64 WAV with one tone per segment, whose pitch is a hash of its text. */
export function createSpeechWav(
  segments: SpeechSegment[],
  durationMs: number,
): string {
  const bytes = encodeWav(createSamples(segments, durationMs), SAMPLE_RATE_HZ);
  return btoa(Array.from(bytes, byte => String.fromCharCode(byte)).join(''));
}
