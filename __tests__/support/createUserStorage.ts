import { createStorageEntries } from '../../dev/storage/createStorageEntries';
import { createMemoryStorage } from '../../dev/storage/memoryStorage';

/** Returns the storage of a user who has seen How to write. */
export function createUserStorage(progress = {}, settings = {}) {
  return createMemoryStorage(
    createStorageEntries({ progress, settings: { hasSeenHowToWrite: true, ...settings } }),
  );
}
