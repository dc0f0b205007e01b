import {
  createResultsScript,
  createSpeechScript,
  fitSpeechSegments,
  getSpeechSegments,
} from '../../../dev/fakes/recognitionScript';
import {createSpeechWav} from '../../../dev/fakes/speechAudio';

const HEADER_BYTES = 44;
const BYTES_PER_MS = 32;

function createWav(text: string): Buffer {
  const segments = [{text, startMs: 100, endMs: 400}];
  return Buffer.from(createSpeechWav(segments, 500), 'base64');
}

test.each([
  ['Yes, to penicillin.', ['Yes,', 'Yes, to', 'Yes, to penicillin.']],
  ['胸口很疼。', ['胸口', '胸口很', '胸口很疼。']],
])('a script speaks "%s" as cumulative partial results', (text, expected) => {
  const {results} = createSpeechScript(text);

  expect(results.map(result => result.text)).toEqual(expected);
});

test("a result's words end 500 ms before the result", () => {
  const {results} = createResultsScript([
    {delayMs: 800, text: 'my left', isFinal: false},
    {delayMs: 300, text: 'my left arm', isFinal: true},
    {delayMs: 400, text: 'is numb', isFinal: false},
  ]);

  expect(getSpeechSegments(results)).toEqual([
    {text: ' my left', startMs: 0, endMs: 300},
    {text: ' arm', startMs: 300, endMs: 600},
    {text: ' is numb', startMs: 600, endMs: 1000},
  ]);
});

test('speech that outlasts the press is sped up to fit it', () => {
  const segments = [{text: 'arm', startMs: 500, endMs: 1000}];

  expect(fitSpeechSegments(segments, 200)).toEqual([
    {text: 'arm', startMs: 100, endMs: 200},
  ]);
});

test('a recording is a 16 kHz WAV that sounds only during speech', () => {
  const wav = createWav('arm');
  const isAudible = (startMs: number, endMs: number) =>
    wav
      .subarray(
        HEADER_BYTES + startMs * BYTES_PER_MS,
        HEADER_BYTES + endMs * BYTES_PER_MS,
      )
      .some(byte => byte !== 0);

  expect(wav.readUInt32LE(24)).toBe(16_000);
  expect([isAudible(0, 100), isAudible(100, 400), isAudible(400, 500)]).toEqual(
    [false, true, false],
  );
});

test('different words produce different audio', () => {
  expect(createWav('fifty').equals(createWav('fifteen'))).toBe(false);
});
