import { readFileSync } from 'node:fs';
import path from 'node:path';
import CanvasKitInit from 'canvaskit-wasm';

import { FONT_LINE_HEIGHT, getIosTextStyle } from '../../components/ui/getIosTextStyle';
import { fontFamilies } from '../../constants/theme';
import { ASSETS_DIRECTORY } from '../../scripts/projectPaths';

const TIGHT_STYLE = { fontSize: 100, lineHeight: 120 };
const UNSCALED = { allowFontScaling: false };
const FITTED = { adjustsFontSizeToFit: true };

test.each(Object.values(fontFamilies))('FONT_LINE_HEIGHT is that of %s', async (family) => {
  const canvasKit = await CanvasKitInit();
  const fontData = readFileSync(path.join(ASSETS_DIRECTORY, 'fonts', `${family}.ttf`));
  const typeface = canvasKit.Typeface.MakeTypefaceFromData(Uint8Array.from(fontData).buffer);

  const { ascent, descent } = new canvasKit.Font(typeface, 100).getMetrics();

  expect(descent - ascent).toBeCloseTo(100 * FONT_LINE_HEIGHT, 1);
});

test('lowers unscaled text by half of its negative leading', () => {
  expect(getIosTextStyle(TIGHT_STYLE, UNSCALED, 1.3).top).toBeCloseTo(12.4);
});

test('leaves text with positive leading unchanged', () => {
  const style = { fontSize: 100, lineHeight: 150 };

  expect(getIosTextStyle(style, UNSCALED, 1.3)).toEqual(style);
});

test('removes lineHeight from fitted text', () => {
  expect(getIosTextStyle(TIGHT_STYLE, FITTED, 1.3)).not.toHaveProperty('lineHeight');
});

test('keeps the outer height of a fitted line', () => {
  const margin = Number(getIosTextStyle(TIGHT_STYLE, FITTED, 1.3).marginVertical);

  expect(130 * FONT_LINE_HEIGHT + 2 * margin).toBeCloseTo(1.3 * 120);
});
