import { ExpoRoot } from 'expo-router';
import type { ReactElement } from 'react';

import { AppProvider } from './hooks/AppProvider';
import type { Services } from './types/services';

const routeContext = require.context('./app');

export function App({ services }: { services: Services }): ReactElement {
  return (
    <AppProvider services={services}>
      <ExpoRoot context={routeContext} />
    </AppProvider>
  );
}
