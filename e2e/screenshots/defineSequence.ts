import type { CDPSession, Page } from '@playwright/test';
import { join } from 'node:path';

import { BUILD_DIRECTORY } from '../../scripts/projectPaths';
import { waitForIdleFrames, waitForRealFrame } from '../support/animation';
import type { AppDriver } from '../support/AppDriver';
import { test } from '../support/fixtures';
import { PHONE_VIEWPORT } from '../support/viewports';
import { createDisplay, type Display, selectDisplays } from './displays';
import { installReportedFontScale, setReportedFontScale, zoomText } from './fontScale';

export interface ScreenState {
  name: string;
  /** Leads from the previous state of the sequence to this one. */
  enterState?: (app: AppDriver) => Promise<unknown>;
  /** Set when `enterState` leaves the clock paused. */
  isClockPaused?: boolean;
  /** The position of every scroll view, from 0 (start) to 1 (end). */
  scrollFraction?: number;
}

const DISPLAYS = selectDisplays(process.env.SIZES);
const STATE_PATTERN = new RegExp(process.env.STATES ?? '');
/** Every state is entered at this size, where drawing is cheapest. */
const INTERACTION_DISPLAY = createDisplay(PHONE_VIEWPORT);
/** A resize takes several rounds of measuring and rendering. Insets arrive after 50 ms. */
const LAYOUT_ROUND_COUNT = 3;
const LAYOUT_ROUND_MS = 30;

/** Shades the areas that system bars and cutouts cover. */
const INSET_STYLE = `html::after {
  content: ''; position: fixed; inset: 0; z-index: 10000; border: solid #0003;
  border-width: env(safe-area-inset-top) env(safe-area-inset-right)
    env(safe-area-inset-bottom) env(safe-area-inset-left);
}`;

async function waitForLayout(page: Page, isClockPaused = false): Promise<void> {
  for (let roundIndex = 0; roundIndex < LAYOUT_ROUND_COUNT; roundIndex++) {
    await page.waitForTimeout(LAYOUT_ROUND_MS);
    if (isClockPaused) {
      await waitForRealFrame(page);
      await page.clock.fastForward(16);
    } else {
      await waitForIdleFrames(page, 1);
    }
  }
}

async function applyDisplay(page: Page, session: CDPSession, display: Display): Promise<void> {
  await setReportedFontScale(page, display.fontScale);
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets: display.insets });
  await page.setViewportSize(display.viewport);
  // Two displays can differ in the font scale alone.
  await page.evaluate(() => window.visualViewport?.dispatchEvent(new Event('resize')));
}

/** Runs in the page. */
function scrollViews(fraction: number): void {
  for (const element of document.querySelectorAll('div')) {
    if (getComputedStyle(element).overflowY !== 'auto') continue;
    element.scrollTop = fraction * (element.scrollHeight - element.clientHeight);
  }
}

async function captureState(page: Page, session: CDPSession, state: ScreenState): Promise<void> {
  const { name, isClockPaused, scrollFraction } = state;
  for (const display of [...DISPLAYS, INTERACTION_DISPLAY]) {
    await applyDisplay(page, session, display);
    await waitForLayout(page, isClockPaused);
    await page.evaluate(zoomText, display.fontScale);
    if (display === INTERACTION_DISPLAY) return;
    if (scrollFraction !== undefined) await page.evaluate(scrollViews, scrollFraction);
    if (scrollFraction !== undefined || display.fontScale !== 1) {
      await waitForLayout(page, isClockPaused);
    }
    const path = join(BUILD_DIRECTORY, 'screenshots', display.name, `${name}.png`);
    await page.screenshot({ path, style: INSET_STYLE });
  }
}

/** Defines a test that enters `states` in order, and resizes each selected one to every display. */
export function defineSequence(states: ScreenState[]): void {
  const selectedStates = states.filter(({ name }) => STATE_PATTERN.test(name));
  if (selectedStates.length === 0) return;
  const lastIndex = states.indexOf(selectedStates[selectedStates.length - 1]);

  test(selectedStates.map(({ name }) => name).join(', '), async ({ app, page, context }) => {
    const session = await context.newCDPSession(page);
    await installReportedFontScale(page);
    for (const state of states.slice(0, lastIndex + 1)) {
      await state.enterState?.(app);
      if (selectedStates.includes(state)) await captureState(page, session, state);
    }
  });
}
