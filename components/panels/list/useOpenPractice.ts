import { router } from 'expo-router';
import { useCallback } from 'react';

import { useAppStore } from '../../../hooks/useAppStore';

/** Returns a stable callback that opens Practice at the first unpassed step of `kanjiId`. */
export function useOpenPractice(): (kanjiId: string) => void {
  const selectKanji = useAppStore((state) => state.selectKanji);
  return useCallback(
    (kanjiId) => {
      selectKanji(kanjiId);
      router.navigate('/practice');
    },
    [selectKanji],
  );
}
