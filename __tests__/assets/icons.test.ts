import { readFileSync } from 'node:fs';
import path from 'node:path';
import { PNG } from 'pngjs';

import { expo as appConfig } from '../../app.json';
import { palettes } from '../../constants/theme';
import { PROJECT_ROOT } from '../../scripts/projectPaths';

function readImage(relativePath) {
  return PNG.sync.read(readFileSync(path.join(PROJECT_ROOT, relativePath)));
}

test('the app icon is 1024 pixels square with no alpha channel', () => {
  const { width, height, alpha } = readImage(appConfig.icon);

  expect({ width, height, alpha }).toEqual({ width: 1024, height: 1024, alpha: false });
});

test("the mark stays inside the adaptive icon's safe zone of 66 in 108 dp", () => {
  const { width, height, data } = readImage(appConfig.android.adaptiveIcon.monochromeImage);
  let markRadius = 0;
  for (let y = 0; y < height; y += 1) {
    for (let x = 0; x < width; x += 1) {
      const alpha = data[4 * (y * width + x) + 3];
      if (alpha > 0) markRadius = Math.max(markRadius, Math.hypot(x - width / 2, y - height / 2));
    }
  }

  expect(markRadius).toBeGreaterThan(0);
  expect((2 * markRadius) / width).toBeLessThan(66 / 108);
});

test("the adaptive icon's background matches the fill of its foreground", () => {
  expect(appConfig.android.adaptiveIcon.backgroundColor).toBe(palettes.brand.accent);
});
