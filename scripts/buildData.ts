import { writeFileSync } from 'node:fs';
import path from 'node:path';

import { packKanji } from '../lib/kanji/packedKanji';
import { buildKanjiRecords, serializeKanjiRecords } from './data/buildKanjiRecords';
import { ContentError } from './data/contentFile';
import { ASSETS_DIRECTORY } from './projectPaths';

try {
  const records = buildKanjiRecords();
  const strokeCount = records.reduce((sum, record) => sum + record.strokeCount, 0);
  writeFileSync(path.join(ASSETS_DIRECTORY, 'data/kanji.json'), serializeKanjiRecords(records));
  writeFileSync(
    path.join(ASSETS_DIRECTORY, 'data/kanji.packed.json'),
    serializeKanjiRecords(records.map(packKanji)),
  );
  console.log(`assets/data/kanji.json: ${records.length} kanji, ${strokeCount} strokes`);
} catch (error) {
  if (!(error instanceof ContentError)) throw error;
  console.error(error.message);
  process.exitCode = 1;
}
