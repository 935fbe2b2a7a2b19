import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';

import { useAppStore } from '../../../hooks/useAppStore';

/**
 * Disables the tab swipe while the square is touched or holds unchecked ink, so that a resting
 * palm cannot drag the page. Returns the square's `onTouchChange`.
 */
export function usePagerLock(hasUncheckedInk: boolean): (isTouched: boolean) => void {
  const setPagerLocked = useAppStore((state) => state.setPagerLocked);
  const [isLockedByTouch, setLockedByTouch] = useState(false);
  const isLocked = hasUncheckedInk || isLockedByTouch;

  useFocusEffect(
    useCallback(() => {
      setPagerLocked(isLocked);
      return () => setPagerLocked(false);
    }, [isLocked, setPagerLocked]),
  );

  // While ink holds the lock, a touch changes no state and so causes no render.
  return (isTouched) => setLockedByTouch(isTouched && !hasUncheckedInk);
}
