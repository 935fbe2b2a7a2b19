import type { StrokePair } from './assignStrokes';
import type { CountResult } from './checkCount';

/** For each value, returns the length of the longest increasing subsequence that ends with it. */
function getSubsequenceLengths(values: number[]): number[] {
  const lengths: number[] = [];
  for (const value of values) {
    lengths.push(
      1 +
        lengths.reduce(
          (max, length, index) => (values[index] < value && length > max ? length : max),
          0,
        ),
    );
  }
  return lengths;
}

/**
 * Returns the pairs that are out of sequence. A stroke written too early or too late shifts the
 * strokes in between; those lie on every longest increasing subsequence, and are not marked.
 */
function findOutOfSequence(pairs: StrokePair[]): StrokePair[] {
  const sequence = pairs.map(({ modelIndex }) => modelIndex);
  const sorted = sequence.slice().sort((first, second) => first - second);
  if (sequence.every((modelIndex, rank) => modelIndex === sorted[rank])) return [];

  const lengthsTo = getSubsequenceLengths(sequence);
  const lengthsFrom = getSubsequenceLengths(
    sequence.map((modelIndex) => -modelIndex).reverse(),
  ).reverse();
  const maxLength = Math.max(...lengthsTo);
  const isOnLongest = (rank: number): boolean =>
    lengthsTo[rank] + lengthsFrom[rank] - 1 === maxLength;
  const hasAlternative = (rank: number): boolean =>
    lengthsTo.some(
      (length, other) => other !== rank && length === lengthsTo[rank] && isOnLongest(other),
    );
  return pairs.filter(
    ({ modelIndex }, rank) =>
      modelIndex !== sorted[rank] && (!isOnLongest(rank) || hasAlternative(rank)),
  );
}

/** In an unfinished character, the newest stroke is also early when it follows an unwritten one. */
export function findMisorderedPairs(
  { pairs, missingErrors }: CountResult,
  isUnfinished: boolean,
): StrokePair[] {
  const outOfSequence = findOutOfSequence(pairs);
  const isEarly = (pair: StrokePair): boolean =>
    isUnfinished &&
    pair === pairs[pairs.length - 1] &&
    // `strokeIndex` is 1-based, so it equals the 0-based index of the stroke after it.
    missingErrors.some(({ strokeIndex, detail }) => strokeIndex === pair.modelIndex && !detail);
  return pairs.filter((pair) => outOfSequence.includes(pair) || isEarly(pair));
}
