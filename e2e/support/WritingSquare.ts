import type { Locator, Page } from '@playwright/test';

import type { Point } from '../../types/geometry';
import type { InkStroke } from '../../types/ink';
import { type Box, convertToPixels, getBox } from './boxes';
import { expect } from './expect';
import { downsampleStroke } from './handwriting';
import { type ColorName, readStrokeColors } from './pixels';
import type { Touchscreen } from './Touchscreen';

/** The square of Practice or of the quiz, with its Check button and verdict. */
export class WritingSquare {
  readonly canvas: Locator;
  readonly checkButton: Locator;
  readonly verdictMark: Locator;
  readonly errorBubbles: Locator;

  constructor(
    private readonly page: Page,
    private readonly touchscreen: Touchscreen,
  ) {
    this.canvas = page.getByRole('img', { name: 'Writing square' });
    this.checkButton = page.getByRole('button', { name: '答え合わせ Check' });
    this.verdictMark = page.getByRole('img', { name: /^[○×] / });
    // An advice row has the name of its bubble, followed by a colon and the advice.
    this.errorBubbles = page.getByRole('button', { name: /^(\d+画目|小さすぎる) [^:]+$/ });
  }

  getBox(): Promise<Box> {
    return getBox(this.canvas);
  }

  async getStrokeCount(): Promise<number> {
    const name = await this.canvas.getAttribute('aria-label');
    return Number(name?.match(/(\d+)本$/)?.[1]);
  }

  async expectStrokeCount(strokeCount: number): Promise<void> {
    await expect(this.canvas).toHaveAccessibleName(new RegExp(` ${strokeCount}本$`));
  }

  /** `strokes` are in 109-box units. */
  async writeStrokes(strokes: InkStroke[]): Promise<void> {
    const box = await this.getBox();
    const initialCount = await this.getStrokeCount();
    for (const stroke of strokes) await this.writeStroke(stroke, box);
    await this.expectStrokeCount(initialCount + strokes.length);
  }

  async writeStroke(stroke: InkStroke, square: Box): Promise<void> {
    await this.touchscreen.playSamples(
      downsampleStroke(stroke).map((sample) => ({ ...sample, ...convertToPixels(sample, square) })),
    );
  }

  async checkInk(): Promise<void> {
    await this.checkButton.tap();
  }

  /** Writes `strokes` and taps Check. */
  async submitStrokes(strokes: InkStroke[]): Promise<void> {
    await this.writeStrokes(strokes);
    await this.checkInk();
  }

  async expectPass(): Promise<void> {
    await expect(this.verdictMark).toHaveAccessibleName('○ 合格 Pass');
  }

  /** `bubbleNames` lists every bubble on the square. */
  async expectFail(bubbleNames: string[]): Promise<void> {
    await expect(this.verdictMark).toHaveAccessibleName('× 不合格 Fail');
    expect(
      await this.errorBubbles.evaluateAll((bubbles) => bubbles.map(({ ariaLabel }) => ariaLabel)),
    ).toEqual(bubbleNames);
  }

  async expectStrokeColors(strokes: Point[][], expectedColors: ColorName[]): Promise<void> {
    await expect
      .poll(async () => readStrokeColors(this.page, await this.getBox(), strokes))
      .toEqual(expectedColors);
  }
}
