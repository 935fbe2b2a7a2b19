import type { KeyValueStorage } from '../../types/services';
import { getBackupKey, selectResetKeys } from './storageKeys';
import type { ParsedValue, ValueParser } from './valueFormat';

/** Storage that copies a corrupt value to a backup key before it overwrites the value. */
export interface GuardedStorage {
  readValue<Value>(key: string, parseValue: ValueParser<Value>): Promise<ParsedValue<Value>>;
  /** `key` must have been read through `readValue`. */
  writeValue(key: string, text: string): Promise<void>;
  /** Removes progress, attempts and their backups. */
  removeHistory(): Promise<void>;
}

export function createGuardedStorage(storage: KeyValueStorage): GuardedStorage {
  const corruptTextByKey = new Map<string, string>();

  return {
    async readValue(key, parseValue) {
      const text = await storage.getItem(key);
      const parsed = parseValue(text);
      if (parsed.status === 'corrupt' && text !== null) corruptTextByKey.set(key, text);
      return parsed;
    },

    async writeValue(key, text) {
      const corruptText = corruptTextByKey.get(key);
      if (corruptText !== undefined) await writeBackup(storage, key, corruptText);
      corruptTextByKey.delete(key);
      await storage.setItem(key, text);
    },

    async removeHistory() {
      const keys = selectResetKeys(await storage.getAllKeys());
      await storage.multiRemove(keys);
      keys.forEach((key) => corruptTextByKey.delete(key));
    },
  };
}

/** Uses the first free backup key, so that a second corruption keeps the backup of the first. */
async function writeBackup(storage: KeyValueStorage, key: string, text: string): Promise<void> {
  for (let backupIndex = 1; ; backupIndex += 1) {
    const backupKey = getBackupKey(key, backupIndex);
    const existingText = await storage.getItem(backupKey);
    if (existingText === text) return;
    if (existingText === null) return storage.setItem(backupKey, text);
  }
}
