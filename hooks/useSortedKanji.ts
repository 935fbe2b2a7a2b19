import { useMemo } from 'react';

import { ALL_KANJI } from '../lib/kanji/kanjiData';
import { sortKanji } from '../lib/kanji/sortKanji';
import type { Kanji } from '../types/kanji';
import { useAppStore } from './useAppStore';

/** Returns every kanji in the current sort order. */
export function useSortedKanji(): Kanji[] {
  const sortMode = useAppStore((state) => state.settings.sortMode);
  return useMemo(() => sortKanji(ALL_KANJI, sortMode), [sortMode]);
}
