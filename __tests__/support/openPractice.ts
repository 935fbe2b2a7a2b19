import { screen } from 'expo-router/testing-library';

import type { InkStroke } from '../../types/ink';
import type { Step } from '../../types/practice';
import type { Settings } from '../../types/settings';
import { advanceTime } from './advanceTime';
import { createRecordWithPasses } from './createProgress';
import { createUserStorage } from './createUserStorage';
import { pressControl } from './pressControl';
import { renderApp } from './renderApp';
import { writeStrokes } from './writeStrokes';

/** Renders the app on the first unpassed step of `kanjiId`. */
export async function openPractice(
  kanjiId: string,
  passedSteps: Step[] = [],
  settings: Partial<Settings> = {},
) {
  const progress = { [kanjiId]: createRecordWithPasses(passedSteps, kanjiId) };
  const app = await renderApp({
    initialUrl: `/practice/${kanjiId}`,
    storage: createUserStorage(progress, settings),
  });
  await advanceTime(0);
  return app;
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
