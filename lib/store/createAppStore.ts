import { createStore, type StoreApi } from 'zustand/vanilla';
import { DEFAULT_SETTINGS } from '../../constants/defaultSettings';
import type { Attempt, ProgressByKanjiId } from '../../types/progress';
import type { KeyValueStorage } from '../../types/services';
import type { Settings } from '../../types/settings';
import { ALL_KANJI } from '../kanji/kanjiData';
import { sortKanji } from '../kanji/sortKanji';
import { applyAttempt } from '../progress/applyAttempt';
import { findFirstUnpassedStep, findLastPractisedKanjiId } from '../progress/progressRules';
import type { AppState } from './appState';

export type AppStore = StoreApi<AppState>;

export function createAppStore(storage: KeyValueStorage): AppStore {
  let attempts: Attempt[] = [];

  return createStore<AppState>((set, get) => {
    function writeValue(key: 'settings' | 'progress'): void {
      if (get().storageStatus !== 'ready') return;
      storage
        .setItem(`draft:${key}`, JSON.stringify(get()[key]))
        .catch(() => set({ hasWriteFailure: true }));
    }

    return {
      storageStatus: 'loading',
      hasWriteFailure: false,
      settings: DEFAULT_SETTINGS,
      progress: {},
      currentKanjiId: ALL_KANJI[0].id,
      practiceView: 1,
      newFlowerKanjiId: null,
      isPagerLocked: false,

      async hydrateStore() {
        try {
          const settings: Settings | null = JSON.parse(
            (await storage.getItem('draft:settings')) ?? 'null',
          );
          const progress: ProgressByKanjiId = JSON.parse(
            (await storage.getItem('draft:progress')) ?? '{}',
          );
          set({ settings: settings ?? DEFAULT_SETTINGS, progress, storageStatus: 'ready' });
        } catch {
          set({ storageStatus: 'unavailable' });
        }
        const { progress, settings, selectKanji } = get();
        selectKanji(
          findLastPractisedKanjiId(progress) ?? sortKanji(ALL_KANJI, settings.sortMode)[0].id,
        );
      },
      updateSettings(changes) {
        set({ settings: { ...get().settings, ...changes } });
        writeValue('settings');
      },
      selectKanji(kanjiId, view) {
        const practiceView = view ?? findFirstUnpassedStep(get().progress[kanjiId]) ?? 1;
        set({ currentKanjiId: kanjiId, practiceView });
      },
      setPracticeView: (practiceView) => set({ practiceView }),
      recordAttempt(newAttempt) {
        const { progress, settings, newFlowerKanjiId } = get();
        const { kanjiId } = newAttempt;
        const id = String(attempts.length);
        const attempt = {
          ...newAttempt,
          id,
          strictness: settings.strictness,
          createdAt: Date.now(),
        };
        const updated = applyAttempt(progress[kanjiId], attempt);
        const isNewFlower = updated.flower && !progress[kanjiId]?.flower;
        attempts.push(attempt);
        set({
          progress: { ...progress, [kanjiId]: updated },
          newFlowerKanjiId: isNewFlower ? kanjiId : newFlowerKanjiId,
        });
        writeValue('progress');
      },
      loadAttempts: async (kanjiId, step) =>
        attempts
          .filter((attempt) => attempt.kanjiId === kanjiId && attempt.step === step)
          .slice(-20),
      async resetProgress() {
        attempts = [];
        set({ progress: {}, newFlowerKanjiId: null, practiceView: 1 });
        writeValue('progress');
        return true;
      },
      dismissWriteFailure: () => set({ hasWriteFailure: false }),
      clearNewFlower: () => set({ newFlowerKanjiId: null }),
      setPagerLocked: (isPagerLocked) => set({ isPagerLocked }),
    };
  });
}
