import type { Page } from '@playwright/test';
import { PNG } from 'pngjs';

import { colors, palettes } from '../../constants/theme';
import { resamplePolyline } from '../../lib/geometry/polyline';
import type { Point } from '../../types/geometry';
import { type Box, convertToPixels } from './boxes';

const HEX_BY_COLOR_NAME = {
  white: colors.surface,
  grey: colors.modelPending,
  pink: colors.model,
  rose: colors.modelNext,
  black: colors.text,
  navy: colors.ink,
  red: palettes.fail.accent,
  green: palettes.pass.accent,
  magenta: palettes.brand.accent,
};
export type ColorName = keyof typeof HEX_BY_COLOR_NAME;

const REFERENCE_COLORS = Object.entries(HEX_BY_COLOR_NAME).map(([name, hex]) => ({
  name: name as ColorName,
  channels: [...Buffer.from(hex.slice(1), 'hex')],
}));
const SAMPLE_COUNT_PER_STROKE = 15;

/** Returns the nearest reference colour, because Skia's Display P3 canvas shifts the values. */
function getColorName({ data, width }: PNG, { x, y }: Point): ColorName {
  const offset = 4 * (Math.floor(y) * width + Math.floor(x));
  const distances = REFERENCE_COLORS.map(({ channels }) =>
    Math.hypot(...channels.map((value, index) => value - data[offset + index])),
  );
  return REFERENCE_COLORS[distances.indexOf(Math.min(...distances))].name;
}

function findMostFrequentColor(names: ColorName[]): ColorName {
  const counts = names.map((name) => names.filter((other) => other === name).length);
  return names[counts.indexOf(Math.max(...counts))];
}

/** Returns, from one screenshot, the main colour along each of `strokes` (109-box units). */
export async function readStrokeColors(
  page: Page,
  square: Box,
  strokes: Point[][],
): Promise<ColorName[]> {
  const image = PNG.sync.read(await page.screenshot());
  return strokes.map((stroke) =>
    findMostFrequentColor(
      resamplePolyline(stroke, SAMPLE_COUNT_PER_STROKE).map((point) =>
        getColorName(image, convertToPixels(point, square)),
      ),
    ),
  );
}

export async function countPixels(page: Page, clip: Box, colorName: ColorName): Promise<number> {
  const image = PNG.sync.read(await page.screenshot({ clip }));
  let pixelCount = 0;
  for (let y = 0; y < image.height; y++) {
    for (let x = 0; x < image.width; x++) {
      if (getColorName(image, { x, y }) === colorName) pixelCount++;
    }
  }
  return pixelCount;
}
