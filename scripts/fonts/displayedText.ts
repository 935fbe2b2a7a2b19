import { readFileSync } from 'node:fs';
import path from 'node:path';

import type { fontFamilies } from '../../constants/theme';
import { ALL_KANJI } from '../../lib/kanji/kanjiData';
import { getSchoolKanji } from '../data/schoolKanji';
import { ASSETS_DIRECTORY } from '../projectPaths';
import { readInterfaceText } from './interfaceText';

export type FontRole = keyof typeof fontFamilies;

/** Zen Maru Gothic lacks letters such as ă in the names of licensors; the system font draws them. */
const LATIN_EXTENDED_LETTERS = /[\u0100-\u024f]/g;

/** Returns, for each font, a text with every character that the app draws in it. */
export function readDisplayedText(): Record<FontRole, string> {
  // Zen Maru Gothic lacks radical forms such as 扌, so only the handwriting font draws `radical`.
  const proseRecords = ALL_KANJI.map((kanji) => ({ ...kanji, strokes: [], radical: '' }));
  const wordRecords = ALL_KANJI.map((kanji) => [
    kanji.id,
    kanji.radical,
    kanji.radicalName,
    kanji.onReadings,
    kanji.kunReadings,
    kanji.usages,
  ]);
  const interfaceText = readInterfaceText();
  const bold = interfaceText + JSON.stringify(proseRecords);
  const licenceText = readFileSync(path.join(ASSETS_DIRECTORY, 'data/licences.json'), 'utf8');
  const searchableKanji = getSchoolKanji(1, 2, 3, 4, 5, 6).join('');

  return {
    bold,
    medium: bold + licenceText.replace(LATIN_EXTENDED_LETTERS, '') + searchableKanji,
    handwriting: interfaceText + JSON.stringify(wordRecords),
  };
}
