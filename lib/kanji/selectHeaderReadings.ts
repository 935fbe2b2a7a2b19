import type { Kanji } from '../../types/kanji';

/**
 * Returns the leading elementary-school readings that fit `maxCharacterCount` when joined by a
 * one-character separator. The first reading is always included.
 */
export function selectHeaderReadings(
  { readingDetails }: Pick<Kanji, 'readingDetails'>,
  maxCharacterCount: number,
): string[] {
  const readings = readingDetails
    .filter(({ stage }) => stage === 'elementary')
    .map(({ stem, okurigana }) => stem + okurigana);
  return readings.filter(
    (_, index) => index === 0 || readings.slice(0, index + 1).join(' ').length <= maxCharacterCount,
  );
}
