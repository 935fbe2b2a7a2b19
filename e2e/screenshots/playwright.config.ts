import { defineConfig } from '@playwright/test';

import baseConfig from '../../playwright.config';

export default defineConfig(baseConfig, {
  testDir: '.',
  testMatch: '*.states.ts',
  outputDir: '../../build/screenshot-failures',
  // Transitions end at once. A state that shows an animation turns motion on again.
  use: { contextOptions: { reducedMotion: 'reduce' } },
});
