import { renderRouter, screen } from 'expo-router/testing-library';

import { createMemoryStorage } from '../../dev/storage/memoryStorage';
import { AppProvider } from '../../hooks/AppProvider';

/** Renders the whole app with the real router, and waits until the launch read has finished. */
export async function renderApp({
  initialUrl = '/',
  storage = createMemoryStorage(),
  overrides = {},
} = {}) {
  const services = { storage, playHaptic: jest.fn() };
  const { getPathname, unmount } = renderRouter(
    { appDir: 'app', overrides },
    {
      initialUrl,
      wrapper: ({ children }) => <AppProvider services={services}>{children}</AppProvider>,
    },
  );
  await screen.findAllByRole('tab', { includeHiddenElements: true });
  return { ...services, getPathname, unmount };
}
