import type { LaunchOptions } from '@playwright/test';
import which from 'which';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

function findChromium(): string {
  const configuredPath = process.env.CHROMIUM_PATH;
  const candidates = configuredPath ? [configuredPath] : EXECUTABLE_NAMES;
  const path = candidates.map((name) => which.sync(name, { nothrow: true })).find(Boolean);
  if (!path) {
    throw new Error(
      `Chromium was not found (tried ${candidates.join(', ')}). ` +
        'Install it on PATH, or set CHROMIUM_PATH to a Chromium or Chrome executable.',
    );
  }
  return path;
}

export function getLaunchOptions(): LaunchOptions {
  // Skia needs WebGL, which SwiftShader provides on a machine without a GPU.
  return {
    executablePath: findChromium(),
    args: ['--enable-unsafe-swiftshader', '--disable-quic'],
  };
}
