import { useState } from 'react';

/** Calls `onChange` during the render in which `value` changes, so that no stale frame commits. */
export function useChangeDuringRender<Value>(value: Value, onChange: () => void): void {
  const [previousValue, setPreviousValue] = useState(value);
  if (value !== previousValue) {
    setPreviousValue(value);
    onChange();
  }
}
