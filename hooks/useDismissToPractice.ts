import { router } from 'expo-router';

import { useAppStore } from './useAppStore';

/** Returns a callback that leaves a stack screen for the first unpassed step of `kanjiId`. */
export function useDismissToPractice(): (kanjiId: string) => void {
  const selectKanji = useAppStore((state) => state.selectKanji);
  return (kanjiId) => {
    selectKanji(kanjiId);
    router.dismissTo('/practice');
  };
}
