import { useCallback, useLayoutEffect, useRef } from 'react';

/** Returns a function of constant identity that calls the last committed `callback`. */
export function useStableCallback<Arguments extends unknown[]>(
  callback: (...callArguments: Arguments) => void,
): (...callArguments: Arguments) => void {
  const latestCallback = useRef(callback);
  useLayoutEffect(() => {
    latestCallback.current = callback;
  });
  return useCallback((...callArguments) => latestCallback.current(...callArguments), []);
}
