import type { Locator } from '@playwright/test';

import { GRID_SIZE } from '../../constants/grid';
import type { Point } from '../../types/geometry';

/** In CSS pixels, relative to the viewport. */
export interface Box extends Point {
  width: number;
  height: number;
}

export async function getBox(locator: Locator): Promise<Box> {
  const box = await locator.boundingBox();
  if (!box) throw new Error(`${locator} is not visible`);
  return box;
}

export function getBoxCentre({ x, y, width, height }: Box): Point {
  return { x: x + width / 2, y: y + height / 2 };
}

/** Converts a point in 109-box units to its position in `square`. */
export function convertToPixels({ x, y }: Point, square: Box): Point {
  const scale = square.width / GRID_SIZE;
  return { x: square.x + x * scale, y: square.y + y * scale };
}

/** Scrolls vertically by `distance` CSS pixels. Returns false when the view is already at its end. */
export function scrollView(view: Locator, distance: number): Promise<boolean> {
  return view.evaluate((element, offsetChange) => {
    const previousOffset = element.scrollTop;
    element.scrollTop += offsetChange;
    return element.scrollTop !== previousOffset;
  }, distance);
}
