import {TranscriptSegmenter} from '../../../app/interpretation/speech/TranscriptSegmenter';

/** A segmenter, with the sentences that a reader would see and the number of corrections among them. */
export function createTestSegmenter() {
  const output = {sentences: [] as string[], correctionCount: 0};
  const segmenter = new TranscriptSegmenter({
    onPartialText() {},
    onSentence({index, text}) {
      const replacedSentences = output.sentences.splice(index, Infinity, text);
      output.correctionCount += Math.sign(replacedSentences.length);
    },
  });
  return {segmenter, output};
}
