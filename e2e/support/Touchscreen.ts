import type { CDPSession, Page } from '@playwright/test';
import { setTimeout } from 'node:timers/promises';

import type { Point } from '../../types/geometry';
import type { InkStroke } from '../../types/ink';

/**
 * Runs in the page. On a device the app reads `performance.now()` on the UI thread as a touch
 * arrives. A browser has one thread, where drawing delays that reading by a load-dependent time.
 * So, while a pointer event is dispatched, the clock returns the event's own timestamp.
 */
function installEventClock(): void {
  const readClock = performance.now.bind(performance);
  performance.now = () =>
    window.event instanceof PointerEvent ? window.event.timeStamp : readClock();
}

/**
 * Runs in the page. Chromium would otherwise read a swipe as history navigation, and a flick as a
 * fling that swallows the next tap.
 */
function disableBrowserGestures(): void {
  window.addEventListener('touchmove', (event) => event.preventDefault(), { passive: false });
}

/** Sends trusted touch events through Chromium's input pipeline. Positions are in CSS pixels. */
export class Touchscreen {
  private readonly positionsById = new Map<number, Point>();
  private nextId = 0;

  private constructor(private readonly session: CDPSession) {}

  /** Must be called before the page navigates. */
  static async attachToPage(page: Page): Promise<Touchscreen> {
    await page.addInitScript(installEventClock);
    await page.addInitScript(disableBrowserGestures);
    return new Touchscreen(await page.context().newCDPSession(page));
  }

  /** Returns the id of the new touch. */
  async startTouch(position: Point, timeMs = Date.now()): Promise<number> {
    const id = this.nextId++;
    this.positionsById.set(id, position);
    await this.dispatchEvent('touchStart', [...this.positionsById], timeMs);
    return id;
  }

  async moveTouch(id: number, position: Point, timeMs = Date.now()): Promise<void> {
    this.positionsById.set(id, position);
    await this.dispatchEvent('touchMove', [...this.positionsById], timeMs);
  }

  async endTouch(id: number, timeMs = Date.now()): Promise<void> {
    const endedTouches = [...this.positionsById].filter(([touchId]) => touchId === id);
    this.positionsById.delete(id);
    await this.dispatchEvent('touchEnd', endedTouches, timeMs);
  }

  /** Plays one touch. A slow page receives the samples late, but with their exact timestamps. */
  async playSamples([first, ...moves]: InkStroke): Promise<void> {
    const timeOffsetMs = Date.now() - first.t;
    const id = await this.startTouch(first, timeOffsetMs + first.t);
    for (const sample of moves) {
      await setTimeout(Math.max(0, timeOffsetMs + sample.t - Date.now()));
      // Chromium coalesces moves that are sent before the previous one is acknowledged.
      await this.moveTouch(id, sample, timeOffsetMs + sample.t);
    }
    await this.endTouch(id, timeOffsetMs + moves[moves.length - 1].t);
  }

  private async dispatchEvent(
    type: 'touchStart' | 'touchMove' | 'touchEnd',
    touches: [id: number, position: Point][],
    timeMs: number,
  ): Promise<void> {
    const touchPoints = touches.map(([id, { x, y }]) => ({ id, x, y }));
    const timestamp = timeMs / 1000;
    await this.session.send('Input.dispatchTouchEvent', { type, touchPoints, timestamp });
  }
}
