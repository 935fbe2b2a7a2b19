import type { Locator, Page } from '@playwright/test';

import { getBox, getBoxCentre } from './boxes';
import { expect } from './expect';
import { KanjiList } from './KanjiList';
import { Touchscreen } from './Touchscreen';
import { WritingSquare } from './WritingSquare';

type TabName = 'List' | 'Practice' | 'Settings';

/** Runs in the page. The pager hides its inactive scenes from accessibility. */
function isPagerAtRest(): boolean {
  const inactiveScenes = [...document.querySelectorAll('[aria-hidden=true]')]
    .map((element) => element.getBoundingClientRect())
    .filter(({ width }) => Math.round(width) === window.innerWidth);
  return (
    inactiveScenes.length > 0 &&
    inactiveScenes.every(({ left }) => left !== 0 && left % window.innerWidth === 0)
  );
}

/** Runs in the page. Playwright scrolls its target into view, which would displace the pager. */
function disableAncestorScrolling(element: Element): void {
  for (let parent = element.parentElement; parent; parent = parent.parentElement) {
    parent.style.overflow = 'clip';
  }
}

/** Operates the app as a user does: by touch, finding controls by role and name. */
export class AppDriver {
  readonly list: KanjiList;
  readonly square: WritingSquare;

  private constructor(
    readonly page: Page,
    readonly touchscreen: Touchscreen,
  ) {
    this.list = new KanjiList(page);
    this.square = new WritingSquare(page, touchscreen);
  }

  static async attachToPage(page: Page): Promise<AppDriver> {
    return new AppDriver(page, await Touchscreen.attachToPage(page));
  }

  getButton(name: string | RegExp): Locator {
    return this.page.getByRole('button', { name });
  }

  getRadio(name: string | RegExp): Locator {
    return this.page.getByRole('radio', { name });
  }

  getHeading(name: string | RegExp): Locator {
    return this.page.getByRole('heading', { name });
  }

  getTab(name: TabName): Locator {
    return this.page.getByRole('tab', { name });
  }

  /** Starts or restarts the app. `query` selects the preview's demo data and stand-ins. */
  async launchApp(query: Record<string, string> = {}): Promise<void> {
    await this.page.goto(`/?${new URLSearchParams(query)}`);
    await this.waitForTab('List');
    await this.page.getByRole('tablist').evaluate(disableAncestorScrolling);
  }

  /** Waits until the tab is selected and the pager has come to rest on it. */
  async waitForTab(name: TabName): Promise<void> {
    await expect(this.getTab(name)).toHaveAttribute('aria-selected', 'true');
    await this.page.waitForFunction(isPagerAtRest);
  }

  async openTab(name: TabName): Promise<void> {
    await this.getTab(name).tap();
    await this.waitForTab(name);
  }

  async selectRadio(name: string | RegExp): Promise<void> {
    await this.getRadio(name).tap();
    await expect(this.getRadio(name)).toBeChecked();
  }

  /** From List. */
  private async tapTile(kanjiId: string): Promise<void> {
    await this.list.searchKanji(kanjiId);
    await expect(this.getHeading('見つかった字')).toBeVisible();
    await this.list.getTile(kanjiId).tap();
  }

  /** From List, once How to write has been seen. */
  async openKanji(kanjiId: string): Promise<void> {
    await this.tapTile(kanjiId);
    await this.waitForTab('Practice');
  }

  /** Launches the demo of a child who has 24 flowers, and opens a kanji. */
  async startPractice(kanjiId: string): Promise<void> {
    await this.launchApp({ demo: 'in-progress' });
    await this.openKanji(kanjiId);
  }

  /** Launches a new install, opens a kanji, and closes How to write. */
  async startFirstPractice(kanjiId: string, query?: Record<string, string>): Promise<void> {
    await this.launchApp(query);
    await this.tapTile(kanjiId);
    await this.getButton('とじる Close').tap();
    await this.waitForTab('Practice');
  }

  /** Taps a radio or switch in Settings, and returns to Practice. */
  async changeSetting(name: string): Promise<void> {
    await this.openTab('Settings');
    await this.getRadio(name).or(this.page.getByRole('switch', { name })).tap();
    await this.openTab('Practice');
  }

  /** Opens a screen or dialog by its button in Settings. */
  async openFromSettings(buttonName: string): Promise<void> {
    await this.openTab('Settings');
    await this.getButton(buttonName).tap();
  }

  /** Puts a touch down on the reset dialog's hold button, and returns the id of the touch. */
  async startResetHold(): Promise<number> {
    const button = await getBox(this.getButton('Hold for 3 seconds'));
    return this.touchscreen.startTouch(getBoxCentre(button));
  }

  /** Holds the reset dialog's button until the dialog shows the outcome. */
  async confirmReset(): Promise<void> {
    const touchId = await this.startResetHold();
    await expect(this.getButton('とじる Close')).toBeVisible();
    await this.touchscreen.endTouch(touchId);
  }
}
