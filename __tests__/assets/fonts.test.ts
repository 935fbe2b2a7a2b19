import { readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import CanvasKitInit from 'canvaskit-wasm';

import { fontFamilies } from '../../constants/theme';
import { readDisplayedText } from '../../scripts/fonts/displayedText';
import { ASSETS_DIRECTORY } from '../../scripts/projectPaths';

const FONTS_DIRECTORY = path.join(ASSETS_DIRECTORY, 'fonts');
const DISPLAYED_TEXT = readDisplayedText();
const MISSING_GLYPH_ID = 0;

let canvasKit;

beforeAll(async () => {
  canvasKit = await CanvasKitInit();
});

/** Run `npm run build:fonts` for a missing character. One that remains is not in the typeface. */
function findMissingCharacters(family, text) {
  const fontData = readFileSync(path.join(FONTS_DIRECTORY, `${family}.ttf`));
  const typeface = canvasKit.Typeface.MakeTypefaceFromData(fontData);
  const characters = [...new Set(text.replaceAll('\n', ''))];
  return characters.filter((character) => typeface.getGlyphIDs(character)[0] === MISSING_GLYPH_ID);
}

test('finds a character that a font lacks', () => {
  expect(findMissingCharacters(fontFamilies.medium, '手扌')).toEqual(['扌']);
});

test('the displayed text includes the interface strings', () => {
  expect(DISPLAYED_TEXT.bold).toContain('ふでばな');
});

test.each(Object.keys(fontFamilies))('the %s font has every character that it draws', (role) => {
  expect(findMissingCharacters(fontFamilies[role], DISPLAYED_TEXT[role])).toEqual([]);
});

test('the fonts total under 2.5 MB', () => {
  const sizes = readdirSync(FONTS_DIRECTORY).map((fileName) => statSync(path.join(FONTS_DIRECTORY, fileName)).size);

  expect(sizes.reduce((sum, size) => sum + size)).toBeLessThan(2_500_000);
});
