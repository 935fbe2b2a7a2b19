import { expect, type Page } from '@playwright/test';

import type { Point } from '../../types/geometry';
import { pauseClock, waitForRealFrame } from './animation';
import type { Box } from './boxes';
import { type ColorName, readStrokeColors } from './pixels';

const UNWRITTEN_COLORS: ColorName[] = ['white', 'grey'];
/** Shorter than the pause before the first stroke. */
const INITIAL_STEP_MS = 30;
/** Shorter than the time from one stroke to the next, so no two strokes appear in one step. */
const STEP_MS = 150;

/**
 * Waits until `square` shows all `strokes`, taps Replay, and steps through the animation. Returns
 * the 1-based indices of the visible strokes at each change, such as `['', '1', '1 2']`.
 */
export async function recordReplay(page: Page, square: Box, strokes: Point[][]): Promise<string[]> {
  const completeFrame = strokes.map((_, index) => index + 1).join(' ');

  async function readFrame(): Promise<string> {
    const strokeColors = await readStrokeColors(page, square, strokes);
    return strokeColors
      .flatMap((name, index) => (UNWRITTEN_COLORS.includes(name) ? [] : index + 1))
      .join(' ');
  }

  async function advanceToFrame(expectedFrame: string, stepMs: number): Promise<string[]> {
    const frames: string[] = [];
    await expect(async () => {
      await page.clock.fastForward(stepMs);
      await waitForRealFrame(page);
      frames.push(await readFrame());
      expect(frames.at(-1)).toBe(expectedFrame);
    }).toPass();
    return frames;
  }

  await expect.poll(readFrame).toBe(completeFrame);
  await pauseClock(page);
  await page.getByRole('button', { name: 'Replay' }).tap();
  await advanceToFrame('', INITIAL_STEP_MS);
  const frames = ['', ...(await advanceToFrame(completeFrame, STEP_MS))];
  return frames.filter((frame, index) => frame !== frames[index - 1]);
}
