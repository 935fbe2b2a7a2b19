import { expect } from '@playwright/test';

import { test } from './support/fixtures';
import { createCorrectStrokes } from './support/handwriting';

test('no request leaves localhost on any screen', async ({ app, page, context, baseURL }) => {
  const origins = new Set<string>();
  context.on('request', (request) => origins.add(new URL(request.url()).origin));
  page.on('websocket', (socket) => origins.add(new URL(socket.url()).origin));

  await app.launchApp({ demo: 'in-progress' });
  await app.getButton('Review').tap();
  await app.getButton('とじる Close').tap();
  await app.openKanji('亡');
  await app.square.submitStrokes(createCorrectStrokes('亡'));
  await app.selectRadio('Knowledge');
  for (const buttonName of ['How to write', 'Progress report']) {
    await app.openFromSettings(buttonName);
    await app.getButton(/^(とじる Close|もどる Back)$/).tap();
  }
  await app.openFromSettings('About and licences');
  await app.getButton('KanjiVG').tap();
  await expect(page.getByText('Creative Commons').first()).toBeVisible();

  expect([...origins]).toEqual([baseURL]);
});
