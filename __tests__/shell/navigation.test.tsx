import { router } from 'expo-router';
import { act, fireEvent, screen } from 'expo-router/testing-library';

import { pressControl } from '../support/pressControl';
import { renderApp } from '../support/renderApp';

function getSelectedTab() {
  return screen.getByRole('tab', { selected: true });
}

test('starts on List', async () => {
  await renderApp();

  expect(getSelectedTab()).toHaveAccessibleName(/List/);
});

test('opens a tab when it is pressed', async () => {
  const app = await renderApp();

  await pressControl(/Settings/, 'tab');

  expect(app.getPathname()).toBe('/settings');
});

test.each(['/unknown/route', '/practice/花'])('redirects %s to List', async (initialUrl) => {
  const app = await renderApp({ initialUrl });

  expect(app.getPathname()).toBe('/');
});

test('returns to List from the error boundary', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const throwRenderError = () => {
    throw new Error('render failed');
  };
  const app = await renderApp({ overrides: { failing: throwRenderError } });
  act(() => router.push('/failing'));

  fireEvent.press(await screen.findByRole('button', { name: /Back to List/ }));

  expect(await screen.findByRole('tab', { selected: true })).toHaveAccessibleName(/List/);
  expect(app.getPathname()).toBe('/');
});
