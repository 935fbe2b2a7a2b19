import type { Step } from '../../types/practice';

export const SETTINGS_KEY = 'settings';
export const PROGRESS_KEY = 'progress';

const HISTORY_KEY_PATTERN = /^(attempts|backup:attempts|backup:progress):/;

export function getAttemptsKey(kanjiId: string, step: Step): string {
  return `attempts:${kanjiId}:${step}`;
}

/** `backupIndex` starts at 1. */
export function getBackupKey(key: string, backupIndex: number): string {
  return `backup:${key}:${backupIndex}`;
}

/**
 * Returns the keys that a reset removes. `progress` is last because iOS removes keys one by one:
 * an interrupted reset must not show an empty list while attempts remain.
 */
export function selectResetKeys(allKeys: readonly string[]): string[] {
  return [...allKeys.filter((key) => HISTORY_KEY_PATTERN.test(key)), PROGRESS_KEY];
}
