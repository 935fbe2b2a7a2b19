import { useEffect, useState } from 'react';

/** Returns true once `trigger` has been the same object for `delayMs`; false while it is null. */
export function useHasElapsed(trigger: object | null, delayMs: number): boolean {
  const [elapsedTrigger, setElapsedTrigger] = useState<object>();

  useEffect(() => {
    if (!trigger) return;
    const timeout = setTimeout(() => setElapsedTrigger(trigger), delayMs);
    return () => clearTimeout(timeout);
  }, [trigger, delayMs]);

  return trigger === elapsedTrigger;
}
