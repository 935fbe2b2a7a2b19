import { router, useFocusEffect, useLocalSearchParams } from 'expo-router';
import { useCallback } from 'react';

import { useAppStore } from '../../../hooks/useAppStore';
import { findKanji } from '../../../lib/kanji/kanjiData';

/** Opens Practice on the `kanjiId` of the link, or List when the link names no grade-6 kanji. */
export function LinkRedirect(): null {
  const { kanjiId = '' } = useLocalSearchParams<{ kanjiId?: string }>();
  const selectKanji = useAppStore((state) => state.selectKanji);

  useFocusEffect(
    useCallback(() => {
      const kanji = findKanji(kanjiId);
      if (kanji) selectKanji(kanji.id);
      // `Redirect` would stack a second tab navigator on the first.
      router.dismissTo(kanji ? '/practice' : '/');
    }, [kanjiId, selectKanji]),
  );

  return null;
}
