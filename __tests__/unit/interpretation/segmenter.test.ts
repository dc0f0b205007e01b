import {createTestSegmenter} from './testSegmenter';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

/** Passes cumulative results, with a silence after each. */
function segmentResults(...texts: string[]) {
  const {segmenter, output} = createTestSegmenter();
  for (const text of texts) {
    segmenter.addResult({text, isFinal: false});
    jest.advanceTimersByTime(800);
  }
  return output;
}

test.each([
  ['take 15 mg', 'take 1.5 mg'],
  ['take 1.5 mg', 'take 1 5 mg'],
  ['take 5 mg', 'take .5 mg'],
  ['take 12', 'take 1/2'],
  ['take 1', 'take 15'],
  ['it is 5', 'it is -5'],
  ['use 5', 'use 5%'],
  ['type O', 'type O+'],
  ['I can', "I can't"],
  ['take fifty', 'take fifteen'],
  ['خذ ١٥', 'خذ ١٫٥'],
  ['吃十', '吃十五片'],
  ['吃15片', '吃1.5片'],
  ['กิน ๑๕', 'กิน ๑.๕'],
  ['it hurts', 'It hurts?'],
  ['le duele', '¿Le duele?'],
  ['痛いです', '痛いです？'],
  ['هل يؤلم', 'هل يؤلم؟'],
])('"%s" changed to "%s" is a correction', (text, changedText) => {
  expect(segmentResults(text, changedText)).toEqual({
    sentences: [changedText],
    correctionCount: 1,
  });
});

test.each([
  ['yes it hurts', 'Yes, it hurts.'],
  ['does it hurt?', 'Does it hurt.'],
  ['take 15', 'Take 15.'],
  ["I can't", 'I can’t!'],
  ['ilaç al', 'İlaç al.'],
  ['我头疼', '我，头疼。'],
  ['ปวดหัว', 'ปวด หัว'],
])('"%s" changed to "%s" is ignored', (text, changedText) => {
  expect(segmentResults(text, changedText)).toEqual({
    sentences: [text],
    correctionCount: 0,
  });
});

test('punctuation between two sentences goes to the one that it belongs to', () => {
  const {sentences} = segmentResults('hola', 'Hola. ¿Le duele?');

  expect(sentences).toEqual(['hola', '¿Le duele?']);
});

test('a change that the recognizer takes back within the silence window is no correction', () => {
  const {segmenter, output} = createTestSegmenter();
  segmenter.addResult({text: 'take two', isFinal: false});
  jest.advanceTimersByTime(800);

  segmenter.addResult({text: 'take to', isFinal: false});
  segmenter.addResult({text: 'take two', isFinal: false});
  jest.advanceTimersByTime(800);

  expect(output).toEqual({sentences: ['take two'], correctionCount: 0});
});

test('a withdrawn sentence corrects the one before it', () => {
  expect(segmentResults('take two', 'take two um', 'take two')).toEqual({
    sentences: ['take two'],
    correctionCount: 1,
  });
});

test('a repeated result does not extend the silence window', () => {
  const {segmenter, output} = createTestSegmenter();
  segmenter.addResult({text: 'take two', isFinal: false});
  jest.advanceTimersByTime(700);

  segmenter.addResult({text: 'Take two.', isFinal: true});
  jest.advanceTimersByTime(100);

  expect(output.sentences).toEqual(['Take two.']);
});
