import type { Locator, Page } from '@playwright/test';

import { getBox, scrollView } from './boxes';
import { expect } from './expect';

interface GridEntry {
  name: string;
  isHeading: boolean;
}

interface GridSection {
  title: string;
  tileNames: string[];
}

/** In pixels. A row that was not yet rendered at the bottom of one view is in the next one. */
const SCROLL_OVERLAP = 100;

/** Runs in the page. Returns the entries in view, or null while the view has unrendered rows. */
function readVisibleEntries(grid: Element): GridEntry[] | null {
  const maxGap = 80;
  const view = grid.getBoundingClientRect();
  const elements = [...grid.querySelectorAll('[role=button], [role=heading]')]
    .filter((element) => !element.closest('[aria-hidden=true]'))
    .map((element) => ({ element, rect: element.getBoundingClientRect() }))
    .filter(({ rect }) => rect.bottom > view.top && rect.top < view.bottom)
    .sort((first, second) => first.rect.top - second.rect.top || first.rect.x - second.rect.x);
  const bottoms = [view.top, ...elements.map(({ rect }) => rect.bottom)];
  const tops = [...elements.map(({ rect }) => rect.top), view.bottom];
  if (tops.some((top, index) => top - bottoms[index] > maxGap)) return null;
  return elements.map(({ element }) => ({
    name: element.ariaLabel ?? element.textContent,
    isHeading: element.role === 'heading',
  }));
}

/** The List tab. */
export class KanjiList {
  readonly grid: Locator;
  readonly searchField: Locator;

  constructor(private readonly page: Page) {
    this.grid = page.getByTestId('kanji-grid');
    this.searchField = page.getByRole('searchbox');
  }

  getTile(kanjiId: string): Locator {
    return this.grid.getByRole('button', { name: new RegExp(`^${kanjiId}`) });
  }

  async expectFlowerCount(flowerCount: number): Promise<void> {
    const counter = this.page.getByRole('progressbar', { name: 'flowers' });
    await expect(counter).toHaveText(`花まるflowers${flowerCount} / 191`);
  }

  async searchKanji(query: string): Promise<void> {
    // A phone shows a button in place of the field.
    await this.searchField.or(this.page.getByRole('button', { name: '漢字をさがす' })).tap();
    await this.searchField.fill(query);
  }

  /** Scrolls through the virtualized grid, and returns its sections in visual order. */
  async readSections(): Promise<GridSection[]> {
    const { height } = await getBox(this.grid);
    const gridElement = await this.grid.evaluateHandle((grid) => grid);
    const entriesByName = new Map<string, GridEntry>();
    do {
      const entries = await this.page.waitForFunction(readVisibleEntries, gridElement);
      (await entries.jsonValue())?.forEach((entry) => entriesByName.set(entry.name, entry));
    } while (await scrollView(this.grid, height - SCROLL_OVERLAP));

    const sections: GridSection[] = [];
    for (const { name, isHeading } of entriesByName.values()) {
      if (isHeading) sections.push({ title: name, tileNames: [] });
      else sections[sections.length - 1].tileNames.push(name);
    }
    return sections;
  }
}
