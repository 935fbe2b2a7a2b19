import type { Kanji } from '../../types/kanji';
import { type PackedKanji, unpackKanji } from './packedKanji';

/** `require` keeps the type checker from inferring a literal type for the large file. */
const PACKED_KANJI: PackedKanji[] = require('../../assets/data/kanji.packed.json');

/** All grade-6 records, in the order of the official list. */
export const ALL_KANJI: readonly Kanji[] = PACKED_KANJI.map(unpackKanji);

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
