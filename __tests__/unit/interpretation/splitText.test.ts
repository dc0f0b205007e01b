import {MAX_TEXT_LENGTH} from '../../../contract/limits';
import {splitText} from '../../../app/interpretation/splitText';

test('text at the limit stays whole', () => {
  const text = 'a'.repeat(MAX_TEXT_LENGTH);

  expect(splitText(text)).toEqual([text]);
});

test('long text is split after a sentence, not after the point in a number', () => {
  const firstSentence = `${'word '.repeat(190)}end.`;
  const secondSentence = `Take 1.5 mg ${'daily '.repeat(20)}now.`;

  expect(splitText(`${firstSentence} ${secondSentence}`)).toEqual([
    firstSentence,
    secondSentence,
  ]);
});

test('long text without punctuation is split between words', () => {
  const words = splitText('tablet '.repeat(300)).flatMap(part =>
    part.split(' '),
  );

  expect(words).toEqual(Array(300).fill('tablet'));
});

test('long text without any boundary keeps its surrogate pairs', () => {
  const parts = splitText(`a${'𠮷'.repeat(600)}`);

  expect(parts).toEqual([`a${'𠮷'.repeat(499)}`, '𠮷'.repeat(101)]);
});
