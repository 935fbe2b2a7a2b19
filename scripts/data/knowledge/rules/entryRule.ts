import type { Kanji } from '../../../../types/kanji';
import type { KanjiEntry } from '../entrySchema';

/** The kanji that an entry describes. */
export type TargetKanji = Pick<Kanji, 'id' | 'strokeCount'>;

export interface Violation {
  /** Dotted path with 0-based array indices, such as `usages.1`. */
  field: string;
  reason: string;
}

export type EntryRule = (entry: KanjiEntry, kanji: TargetKanji) => Iterable<Violation>;
