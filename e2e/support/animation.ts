import { expect, type Locator, type Page } from '@playwright/test';

const POLLING_STEP_MS = 150;
const CLOCK_STEP_COUNT = 10;
/** `pauseAt` rejects a time that has passed when the page receives it. */
const PAUSE_OFFSET_MS = 600_000;

/** Stops the page's timers and animation frames. `page.clock.runFor` then advances them. */
export async function pauseClock(page: Page): Promise<void> {
  await page.clock.pauseAt(Date.now() + PAUSE_OFFSET_MS);
}

/** Advances in steps, because an animation starts and draws only over several frames. */
export async function advanceClock(page: Page, durationMs: number): Promise<void> {
  for (let stepIndex = 0; stepIndex < CLOCK_STEP_COUNT; stepIndex++) {
    await waitForRealFrame(page);
    await page.clock.fastForward(durationMs / CLOCK_STEP_COUNT);
  }
}

/** Waits for the browser to render a frame. It works under a paused clock. */
export async function waitForRealFrame(page: Page): Promise<void> {
  await page.evaluate(async () => {
    await new Promise<void>((resolve) => {
      // An observer reports the initial size during the next frame.
      const observer = new ResizeObserver(() => resolve(observer.disconnect()));
      observer.observe(document.body);
    });
  });
}

export async function advanceClockUntilVisible(locator: Locator): Promise<void> {
  await expect(async () => {
    await locator.page().clock.fastForward(POLLING_STEP_MS);
    expect(await locator.isVisible()).toBe(true);
  }).toPass();
}

/** Waits for `frameCount` frames, each followed by an idle main thread. Needs a running clock. */
export async function waitForIdleFrames(page: Page, frameCount: number): Promise<void> {
  for (let frameIndex = 0; frameIndex < frameCount; frameIndex++) {
    await page.evaluate(async () => {
      await new Promise(requestAnimationFrame);
      // Around a touch gesture Chromium can withhold idle callbacks indefinitely.
      await new Promise((resolve) => requestIdleCallback(resolve, { timeout: 200 }));
    });
  }
}
