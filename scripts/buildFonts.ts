import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import subsetFont from 'subset-font';

import { fontFamilies } from '../constants/theme';
import { type FontRole, readDisplayedText } from './fonts/displayedText';
import { ASSETS_DIRECTORY } from './projectPaths';

const SOURCE_MODULES: [role: FontRole, sourceModule: string][] = [
  ['medium', '@expo-google-fonts/zen-maru-gothic/500Medium/ZenMaruGothic_500Medium.ttf'],
  ['bold', '@expo-google-fonts/zen-maru-gothic/700Bold/ZenMaruGothic_700Bold.ttf'],
  ['handwriting', '@expo-google-fonts/klee-one/600SemiBold/KleeOne_600SemiBold.ttf'],
];

/** In every subset: ASCII, dashes, quotation marks, Japanese punctuation and kana. */
const BASE_CHARACTERS = [
  [0x20, 0x7e],
  [0x2010, 0x2026],
  [0x3000, 0x30ff],
]
  .flatMap(([first, last]) =>
    Array.from({ length: last - first + 1 }, (_, index) => String.fromCodePoint(first + index)),
  )
  .join('');

const SUBSET_OPTIONS = {
  targetFormat: 'truetype' as const,
  // The alternate glyphs of the other OpenType features would triple the size of Klee One.
  keepFeatures: ['ccmp', 'kern', 'mark'],
  // Name IDs 13 and 14 are the licence notice and its URL.
  preserveNameIds: [13, 14],
};

async function buildFonts(): Promise<void> {
  const displayedText = readDisplayedText();
  for (const [role, sourceModule] of SOURCE_MODULES) {
    const source = readFileSync(require.resolve(sourceModule));
    const subset = await subsetFont(source, BASE_CHARACTERS + displayedText[role], SUBSET_OPTIONS);
    const fileName = `${fontFamilies[role]}.ttf`;
    writeFileSync(path.join(ASSETS_DIRECTORY, 'fonts', fileName), subset);
    console.log(`assets/fonts/${fileName}: ${subset.length} bytes`);
  }
}

void buildFonts();
