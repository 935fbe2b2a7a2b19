import { useMemo, useState } from 'react';
import { useShallow } from 'zustand/react/shallow';

import { useAppStore } from '../../../hooks/useAppStore';
import { useChangeDuringRender } from '../../../hooks/useChangeDuringRender';
import { filterKanji, type KanjiFilter } from '../../../lib/kanji/filterKanji';
import { searchKanji } from '../../../lib/kanji/searchKanji';
import { sortKanji } from '../../../lib/kanji/sortKanji';
import type { Kanji } from '../../../types/kanji';

export interface ListCriteria {
  query: string;
  filter: KanjiFilter;
  /** The kanji that match `query`, sorted. */
  matches: Kanji[];
  /** The `matches` that pass `filter`. Its identity changes only with its contents. */
  visibleKanji: Kanji[];
  /** Also removes the filter, so that a search covers every kanji. */
  changeQuery: (query: string) => void;
  changeFilter: (filter: KanjiFilter) => void;
}

/** The query and the filter last until a progress reset, and are never stored. */
export function useListCriteria(): ListCriteria {
  const [query, setQuery] = useState('');
  const [filter, setFilter] = useState<KanjiFilter>('all');
  const sortMode = useAppStore((state) => state.settings.sortMode);
  const clearNewFlower = useAppStore((state) => state.clearNewFlower);
  const resetCount = useAppStore((state) => state.resetCount);
  const matches = useMemo(() => sortKanji(searchKanji(query), sortMode), [query, sortMode]);
  const visibleKanji = useAppStore(
    useShallow((state) => filterKanji(matches, filter, state.progress)),
  );
  const isNewFlowerHidden = useAppStore(
    ({ newFlowerKanjiId }) =>
      newFlowerKanjiId !== null && !visibleKanji.some((kanji) => kanji.id === newFlowerKanjiId),
  );

  useChangeDuringRender(resetCount, () => {
    setQuery('');
    setFilter('all');
  });

  // A new flower is always shown. The filter goes first, so that a homework query can remain.
  if (isNewFlowerHidden) {
    if (filter === 'all') setQuery('');
    else setFilter('all');
  }

  function changeFilter(newFilter: KanjiFilter): void {
    // The child's choice skips the flower's animation, which would otherwise undo that choice.
    clearNewFlower();
    setFilter(newFilter);
  }

  function changeQuery(newQuery: string): void {
    setQuery(newQuery);
    changeFilter('all');
  }

  return { query, filter, matches, visibleKanji, changeQuery, changeFilter };
}
