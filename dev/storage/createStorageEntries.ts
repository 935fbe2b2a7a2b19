import { DEFAULT_SETTINGS } from '../../constants/defaultSettings';
import { PROGRESS_KEY, SETTINGS_KEY } from '../../lib/storage/storageKeys';
import { serializeProgress, serializeSettings } from '../../lib/storage/valueFormat';
import type { ProgressByKanjiId } from '../../types/progress';
import type { Settings } from '../../types/settings';

interface StoredState {
  settings?: Partial<Settings>;
  progress?: ProgressByKanjiId;
}

/** Returns initial entries for `createMemoryStorage`, in the current storage format. */
export function createStorageEntries({
  settings,
  progress = {},
}: StoredState): Record<string, string> {
  return {
    [SETTINGS_KEY]: serializeSettings({ ...DEFAULT_SETTINGS, ...settings }),
    [PROGRESS_KEY]: serializeProgress(progress),
  };
}
