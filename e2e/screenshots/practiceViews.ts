import { expect } from '@playwright/test';

import type { InkStroke } from '../../types/ink';
import type { AppDriver } from '../support/AppDriver';

/** Launches the app with a child's progress, and opens a view of Practice. */
export async function openPracticeView(
  app: AppDriver,
  kanjiId: string,
  viewName: string,
): Promise<void> {
  await app.startPractice(kanjiId);
  await app.selectRadio(viewName);
}

export async function switchPracticeView(
  app: AppDriver,
  kanjiId: string,
  viewName: string,
): Promise<void> {
  await app.openTab('List');
  await app.openKanji(kanjiId);
  await app.selectRadio(viewName);
}

/** Submits `strokes`, and waits out the double-tap guard of the verdict's button. */
export async function showVerdict(app: AppDriver, strokes: InkStroke[]): Promise<void> {
  await app.square.submitStrokes(strokes);
  await expect(app.getButton(/Try again|Next step|Next question|See results/)).toBeEnabled();
}
