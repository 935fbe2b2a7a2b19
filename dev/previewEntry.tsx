import '@expo/metro-runtime';

import { LoadSkiaWeb } from '@shopify/react-native-skia/lib/module/web';
import { registerRootComponent } from 'expo';

import { createPreviewServices } from './createPreviewServices';

async function startPreview(): Promise<void> {
  const services = createPreviewServices(new URLSearchParams(window.location.search));
  // Skia binds to CanvasKit when it is first imported, so the app is imported afterwards.
  await LoadSkiaWeb({ locateFile: (fileName) => `/${fileName}` });
  const { App } = await import('../App');
  registerRootComponent(() => <App services={services} />);
}

void startPreview();
