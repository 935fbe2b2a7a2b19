import { useFocusEffect } from 'expo-router';
import { useCallback, useRef } from 'react';

import { useAppStore } from '../../../hooks/useAppStore';

/**
 * Disables the tab swipe while the square is touched or holds unchecked ink, so that a resting
 * palm cannot drag the page. Returns the square's `onTouchChange`.
 */
export function usePagerLock(hasUncheckedInk: boolean): (isTouched: boolean) => void {
  const setPagerLocked = useAppStore((state) => state.setPagerLocked);
  // A ref, because state would render the whole step at every touch-down.
  const isSquareTouched = useRef(false);

  useFocusEffect(
    useCallback(() => {
      setPagerLocked(hasUncheckedInk || isSquareTouched.current);
      return () => setPagerLocked(false);
    }, [hasUncheckedInk, setPagerLocked]),
  );

  return (isTouched) => {
    isSquareTouched.current = isTouched;
    setPagerLocked(hasUncheckedInk || isTouched);
  };
}
