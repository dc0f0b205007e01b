const GRANULARITIES = ['sentence', 'word', 'grapheme'] as const;

/** Splits `text` at the coarsest boundaries that bring every segment within `maxByteCount`. */
function splitIntoSegments(
  text: string,
  maxByteCount: number,
  granularityIndex = 0,
): string[] {
  if (Buffer.byteLength(text) <= maxByteCount) {
    return [text];
  }
  if (granularityIndex === GRANULARITIES.length) {
    return [...text];
  }
  const segmenter = new Intl.Segmenter(undefined, {
    granularity: GRANULARITIES[granularityIndex],
  });
  return [...segmenter.segment(text)].flatMap(({segment}) =>
    splitIntoSegments(segment, maxByteCount, granularityIndex + 1),
  );
}

/** Returns non-blank chunks of at most `maxByteCount` UTF-8 bytes, keeping sentences whole where they fit. */
export function splitByByteCount(text: string, maxByteCount: number): string[] {
  const chunks = [''];
  for (const segment of splitIntoSegments(text, maxByteCount)) {
    const lastIndex = chunks.length - 1;
    if (Buffer.byteLength(chunks[lastIndex] + segment) <= maxByteCount) {
      chunks[lastIndex] += segment;
    } else {
      chunks.push(segment);
    }
  }
  return chunks.filter(chunk => chunk.trim() !== '');
}
