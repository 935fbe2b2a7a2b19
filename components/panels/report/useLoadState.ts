import { useEffect, useState } from 'react';

export type LoadState<Value> =
  | { status: 'loading' }
  | { status: 'loaded'; value: Value }
  | { status: 'failed'; retryLoad: () => void };

interface Outcome<Value> {
  loadValue: () => Promise<Value>;
  state: LoadState<Value>;
}

/**
 * Calls `loadValue` after `delayMs`, and again whenever its identity changes. The result of an
 * earlier function is never returned, so a recycled list cell cannot show another item's value.
 */
export function useLoadState<Value>(
  loadValue: () => Promise<Value>,
  delayMs = 0,
): LoadState<Value> {
  const [outcome, setOutcome] = useState<Outcome<Value>>();
  const isSettled = outcome?.loadValue === loadValue;

  useEffect(() => {
    if (isSettled) return;
    let isCancelled = false;
    const settleLoad = (state: LoadState<Value>): void => {
      if (!isCancelled) setOutcome({ loadValue, state });
    };
    const timeout = setTimeout(() => {
      loadValue().then(
        (value) => settleLoad({ status: 'loaded', value }),
        () => settleLoad({ status: 'failed', retryLoad: () => setOutcome(undefined) }),
      );
    }, delayMs);
    return () => {
      isCancelled = true;
      clearTimeout(timeout);
    };
  }, [loadValue, delayMs, isSettled]);

  return isSettled ? outcome.state : { status: 'loading' };
}
