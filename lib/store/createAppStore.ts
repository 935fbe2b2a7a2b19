import { createStore, type StoreApi } from 'zustand/vanilla';

import { DEFAULT_SETTINGS } from '../../constants/defaultSettings';
import type { ProgressByKanjiId } from '../../types/progress';
import type { KeyValueStorage } from '../../types/services';
import { ALL_KANJI } from '../kanji/kanjiData';
import { sortKanji } from '../kanji/sortKanji';
import { applyAttempt } from '../progress/applyAttempt';
import { findFirstUnpassedStep, findLastPractisedKanjiId } from '../progress/progressRules';
import { decodeAttempt } from '../storage/attemptHistory';
import { createGuardedStorage } from '../storage/guardedStorage';
import type { AppState } from './appState';
import { Persistence } from './persistence';

export type AppStore = StoreApi<AppState>;

type Selection = Pick<AppState, 'currentKanjiId' | 'practiceView'>;

export function createAppStore(storage: KeyValueStorage): AppStore {
  return createStore<AppState>((set, get, store) => {
    const persistence = new Persistence(createGuardedStorage(storage), store);
    let hydration: Promise<void> | undefined;

    return {
      storageStatus: 'loading',
      hasWriteFailure: false,
      settings: DEFAULT_SETTINGS,
      progress: {},
      currentKanjiId: ALL_KANJI[0].id,
      practiceView: 1,
      newFlowerKanjiId: null,
      isPagerLocked: false,
      resetCount: 0,

      hydrateStore() {
        // A second read, after a remount, would replace progress that is not saved yet.
        hydration ??= persistence
          .loadState()
          .then((state) => set({ ...state, ...getInitialSelection(state) }));
        return hydration;
      },

      updateSettings(changes) {
        set({ settings: { ...get().settings, ...changes } });
        persistence.saveChanges();
      },

      selectKanji(kanjiId, view) {
        const selection = getSelection(kanjiId, get().progress);
        set({ ...selection, practiceView: view ?? selection.practiceView });
      },

      recordAttempt(newAttempt) {
        const { progress, settings, newFlowerKanjiId } = get();
        const { kanjiId } = newAttempt;
        const attempt = { ...newAttempt, strictness: settings.strictness, createdAt: Date.now() };
        const record = applyAttempt(progress[kanjiId], attempt);
        const isNewFlower = record.flower && !progress[kanjiId]?.flower;
        set({
          progress: { ...progress, [kanjiId]: record },
          newFlowerKanjiId: isNewFlower ? kanjiId : newFlowerKanjiId,
        });
        persistence.saveAttempt({
          ...attempt,
          id: `${kanjiId}-${record.attempts}-${attempt.createdAt}`,
        });
      },

      async loadAttempts(kanjiId, step) {
        const attempts = await persistence.loadAttempts(kanjiId, step);
        return attempts.map((attempt) => decodeAttempt(attempt, kanjiId, step));
      },

      async loadErrorLists(kanjiId, step) {
        const attempts = await persistence.loadAttempts(kanjiId, step);
        return attempts.map(({ errors }) => errors);
      },

      async resetProgress() {
        try {
          await persistence.removeHistory();
        } catch {
          return false;
        }
        const resetCount = get().resetCount + 1;
        set({ resetCount, newFlowerKanjiId: null, ...getInitialSelection(get()) });
        return true;
      },

      saveChanges: () => persistence.saveChanges(),
      setPracticeView: (practiceView) => set({ practiceView }),
      dismissWriteFailure: () => set({ hasWriteFailure: false }),
      clearNewFlower: () => set({ newFlowerKanjiId: null }),
      setPagerLocked: (isPagerLocked) => set({ isPagerLocked }),
    };
  });
}

function getSelection(kanjiId: string, progress: ProgressByKanjiId): Selection {
  return { currentKanjiId: kanjiId, practiceView: findFirstUnpassedStep(progress[kanjiId]) ?? 1 };
}

function getInitialSelection({
  progress,
  settings,
}: Pick<AppState, 'progress' | 'settings'>): Selection {
  const kanjiId =
    findLastPractisedKanjiId(progress) ?? sortKanji(ALL_KANJI, settings.sortMode)[0].id;
  return getSelection(kanjiId, progress);
}
