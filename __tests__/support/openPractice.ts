import { fireEvent, screen } from 'expo-router/testing-library';

import { createStorageEntries } from '../../dev/storage/createStorageEntries';
import { createMemoryStorage } from '../../dev/storage/memoryStorage';
import { applyAttempt } from '../../lib/progress/applyAttempt';
import type { InkStroke } from '../../types/ink';
import type { Step } from '../../types/practice';
import type { ProgressByKanjiId } from '../../types/progress';
import type { Settings } from '../../types/settings';
import { renderApp } from './renderApp';
import { advanceTime, writeStrokes } from './writeStrokes';

/** Renders the app on the first unpassed step of `kanjiId`. */
export async function openPractice(
  kanjiId: string,
  passedSteps: Step[] = [],
  settings: Partial<Settings> = {},
) {
  const progress: ProgressByKanjiId = {};
  for (const step of passedSteps) {
    const attempt = { kanjiId, step, result: 'pass' as const, errors: [], createdAt: 1 };
    progress[kanjiId] = applyAttempt(progress[kanjiId], attempt);
  }
  const entries = createStorageEntries({
    settings: { hasSeenHowToWrite: true, ...settings },
    progress,
  });
  const app = await renderApp({
    initialUrl: `/practice/${kanjiId}`,
    storage: createMemoryStorage(entries),
  });
  await advanceTime(0);
  return app;
}

export async function pressControl(name: RegExp | string, role = 'button') {
  fireEvent.press(screen.getByRole(role, { name }));
  await advanceTime(0);
}

/** Writes `strokes`, presses Check, and waits until the verdict's button is enabled. */
export async function checkStrokes(strokes: InkStroke[]) {
  await writeStrokes(strokes);
  await pressControl(/Check/);
  await advanceTime(500);
}

export function getWrittenStrokeCount() {
  return Number(screen.getByTestId('writing-square').props['aria-label'].match(/\d+/)[0]);
}
