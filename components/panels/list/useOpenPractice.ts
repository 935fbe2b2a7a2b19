import { useNavigation } from 'expo-router';
import { useCallback } from 'react';

import { useAppStore } from '../../../hooks/useAppStore';

/** Returns a stable callback that opens Practice at the first unpassed step of `kanjiId`. */
export function useOpenPractice(): (kanjiId: string) => void {
  const selectKanji = useAppStore((state) => state.selectKanji);
  const navigation = useNavigation<{ navigate: (routeName: 'practice') => void }>();
  return useCallback(
    (kanjiId) => {
      selectKanji(kanjiId);
      // `router.navigate` is queued and replaces the route object, so Practice would render twice.
      navigation.navigate('practice');
    },
    [selectKanji, navigation],
  );
}
