import type { Kanji } from '../../types/kanji';

/**
 * All grade-6 records, in the order of the official list. `require` keeps the type checker from
 * inferring a literal type for the 2 MB file; `npm run build:data` guarantees its shape.
 */
export const ALL_KANJI: readonly Kanji[] = require('../../assets/data/kanji.json');

const KANJI_BY_ID = new Map(ALL_KANJI.map((kanji) => [kanji.id, kanji]));

/** Looks up an untrusted id, such as a route parameter. */
export function findKanji(kanjiId: string): Kanji | undefined {
  return KANJI_BY_ID.get(kanjiId);
}

export function getKanji(kanjiId: string): Kanji {
  const kanji = findKanji(kanjiId);
  if (!kanji) throw new Error(`kanjiId "${kanjiId}" is not a grade-6 kanji`);
  return kanji;
}
