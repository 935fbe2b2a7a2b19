import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import subsetFont from 'subset-font';

import { fontFamilies } from '../constants/theme';
import { ALL_KANJI } from '../lib/kanji/kanjiData';
import { getSchoolKanji } from './data/schoolKanji';
import { ASSETS_DIRECTORY, PROJECT_ROOT } from './projectPaths';

const SOURCE_MODULES = {
  [fontFamilies.medium]: '@expo-google-fonts/zen-maru-gothic/500Medium/ZenMaruGothic_500Medium.ttf',
  [fontFamilies.bold]: '@expo-google-fonts/zen-maru-gothic/700Bold/ZenMaruGothic_700Bold.ttf',
  [fontFamilies.handwriting]: '@expo-google-fonts/klee-one/600SemiBold/KleeOne_600SemiBold.ttf',
};

/** ASCII, Japanese punctuation and kana: what a child can type in the search field. */
const TYPED_RANGES = [
  [0x20, 0x7e],
  [0x3000, 0x30ff],
];

function collectCharacters(): string {
  const typedCharacters = TYPED_RANGES.flatMap(([first, last]) =>
    Array.from({ length: last - first + 1 }, (_, index) => String.fromCodePoint(first + index)),
  );
  const stringsDirectory = path.join(PROJECT_ROOT, 'constants/strings');
  const stringSources = readdirSync(stringsDirectory).map((fileName) =>
    readFileSync(path.join(stringsDirectory, fileName), 'utf8'),
  );
  return [
    ...typedCharacters,
    ...stringSources,
    ...getSchoolKanji(1, 2, 3, 4, 5, 6),
    '！？（）：＋○×—…→',
    JSON.stringify(ALL_KANJI),
  ].join('');
}

async function buildFonts(): Promise<void> {
  const characters = [...new Set(collectCharacters())].join('');
  for (const [family, sourceModule] of Object.entries(SOURCE_MODULES)) {
    const source = readFileSync(require.resolve(sourceModule));
    const subset = await subsetFont(source, characters, { targetFormat: 'truetype' });
    writeFileSync(path.join(ASSETS_DIRECTORY, 'fonts', `${family}.ttf`), subset);
    console.log(`assets/fonts/${family}.ttf: ${subset.length} bytes`);
  }
}

void buildFonts();
