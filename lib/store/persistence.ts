import { Mutex } from 'async-mutex';
import pTimeout from 'p-timeout';

import type { Step } from '../../types/practice';
import type { Attempt } from '../../types/progress';
import { appendAttempts, MAX_ATTEMPT_COUNT } from '../storage/attemptHistory';
import type { GuardedStorage } from '../storage/guardedStorage';
import type { StoredAttempt } from '../storage/schemas';
import { getAttemptsKey, PROGRESS_KEY, SETTINGS_KEY } from '../storage/storageKeys';
import {
  parseAttempts,
  parseProgress,
  parseSettings,
  serializeProgress,
  serializeRecords,
  serializeSettings,
  type ValueParser,
} from '../storage/valueFormat';
import type { AppState } from './appState';

/** A storage operation that takes longer is reported as failed. */
export const STORAGE_TIMEOUT_MS = 5000;

type PersistedState = Pick<AppState, 'settings' | 'progress'>;

interface StateAccess {
  getState(): AppState;
  setState(changes: Partial<AppState>): void;
}

/**
 * Writes the store's state through to storage. One mutex orders all operations. An operation that
 * times out keeps the mutex, because it could otherwise complete after a newer write and undo it.
 */
export class Persistence {
  private readonly mutex = new Mutex();
  private readonly unsavedAttemptsByKey = new Map<string, Attempt[]>();
  /** The objects that storage holds. State is immutable, so any other object is unsaved. */
  private savedState: Partial<PersistedState> = {};

  constructor(
    private readonly storage: GuardedStorage,
    private readonly store: StateAccess,
  ) {}

  /** Never rejects: a value that cannot be read takes its default. */
  async loadState(): Promise<PersistedState & Pick<AppState, 'storageStatus'>> {
    const [settings, progress] = await Promise.all([
      this.readAtLaunch(SETTINGS_KEY, parseSettings),
      this.readAtLaunch(PROGRESS_KEY, parseProgress),
    ]);
    const state = { settings: settings.value, progress: progress.value };
    const isWritable = settings.isWritable && progress.isWritable;
    this.savedState = state;
    return { ...state, storageStatus: isWritable ? 'ready' : 'unavailable' };
  }

  /** Writes everything that is unsaved, which includes what earlier writes failed to save. */
  saveChanges(): void {
    if (!this.isWritable()) return;
    this.runExclusive(() => this.writeChanges()).catch(() =>
      this.store.setState({ hasWriteFailure: true }),
    );
  }

  saveAttempt(attempt: Attempt): void {
    const key = getAttemptsKey(attempt.kanjiId, attempt.step);
    const attempts = [...this.getUnsavedAttempts(key), attempt];
    this.unsavedAttemptsByKey.set(key, attempts.slice(-MAX_ATTEMPT_COUNT));
    this.saveChanges();
  }

  /** Includes the attempts that are not saved yet. */
  loadAttempts(kanjiId: string, step: Step): Promise<StoredAttempt[]> {
    const key = getAttemptsKey(kanjiId, step);
    return this.runExclusive(async () =>
      appendAttempts(await this.readAttempts(key), this.getUnsavedAttempts(key)),
    );
  }

  /** Empties progress and attempts in storage and then, before any other write, in the store. */
  async removeHistory(): Promise<void> {
    if (!this.isWritable()) throw new Error('removeHistory requires storageStatus "ready"');
    // A reset that timed out behind a write must not stay queued and run after it was reported.
    await pTimeout(this.mutex.waitForUnlock(), STORAGE_TIMEOUT_MS);
    await this.runExclusive(async () => {
      await retryOnce(() => this.storage.removeHistory());
      this.unsavedAttemptsByKey.clear();
      this.savedState.progress = {};
      this.store.setState({ progress: this.savedState.progress });
    });
  }

  private isWritable(): boolean {
    return this.store.getState().storageStatus === 'ready';
  }

  private getUnsavedAttempts(key: string): Attempt[] {
    return this.unsavedAttemptsByKey.get(key) ?? [];
  }

  private runExclusive<Result>(operation: () => Promise<Result>): Promise<Result> {
    return pTimeout(this.mutex.runExclusive(operation), STORAGE_TIMEOUT_MS);
  }

  private async readAtLaunch<Value>(
    key: string,
    parseValue: ValueParser<Value>,
  ): Promise<{ value: Value; isWritable: boolean }> {
    try {
      const parsed = await pTimeout(this.storage.readValue(key, parseValue), STORAGE_TIMEOUT_MS);
      return { value: parsed.value, isWritable: parsed.status !== 'newer' };
    } catch {
      return { value: parseValue(null).value, isWritable: false };
    }
  }

  private async readAttempts(key: string): Promise<StoredAttempt[]> {
    if (!this.isWritable()) return [];
    const { value, status } = await this.storage.readValue(key, parseAttempts);
    if (status === 'newer') this.store.setState({ storageStatus: 'unavailable' });
    return value;
  }

  /** Progress goes first: no failure of another key can cost a flower. */
  private async writeChanges(): Promise<void> {
    const { progress, settings } = this.store.getState();
    const unsavedAttempts = [...this.unsavedAttemptsByKey];

    if (progress !== this.savedState.progress) {
      await retryOnce(() => this.writeValue(PROGRESS_KEY, serializeProgress(progress)));
      this.savedState.progress = progress;
    }
    if (settings !== this.savedState.settings) {
      await retryOnce(() => this.writeValue(SETTINGS_KEY, serializeSettings(settings)));
      this.savedState.settings = settings;
    }
    const attemptWrites = unsavedAttempts.map(([key, attempts]) =>
      retryOnce(() => this.writeAttempts(key, attempts)),
    );
    // `Promise.all` alone would release the mutex at the first failure, with writes in flight.
    await Promise.allSettled(attemptWrites);
    await Promise.all(attemptWrites);
  }

  private async writeAttempts(key: string, attempts: Attempt[]): Promise<void> {
    const storedAttempts = await this.readAttempts(key);
    await this.writeValue(key, serializeRecords(appendAttempts(storedAttempts, attempts)));

    const laterAttempts = this.getUnsavedAttempts(key).filter(
      (attempt) => !attempts.includes(attempt),
    );
    if (laterAttempts.length > 0) this.unsavedAttemptsByKey.set(key, laterAttempts);
    else this.unsavedAttemptsByKey.delete(key);
  }

  /** Checks the status again, because a read since `saveChanges` may have found a newer version. */
  private async writeValue(key: string, text: string): Promise<void> {
    if (this.isWritable()) await this.storage.writeValue(key, text);
  }
}

function retryOnce(operation: () => Promise<void>): Promise<void> {
  return operation().catch(operation);
}
