import { execSync } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { join } from 'node:path';
import handleRequest from 'serve-handler';

import { BUILD_DIRECTORY, PROJECT_ROOT } from '../scripts/projectPaths';

const HOST = '127.0.0.1';
const SERVER_CONFIG = {
  public: join(BUILD_DIRECTORY, 'preview'),
  // The export is a single-page app, so a path that names no file is a route.
  rewrites: [{ source: '**', destination: '/index.html' }],
};

function buildPreview(): void {
  const env = { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };
  execSync('npm run build:preview', { cwd: PROJECT_ROOT, env, stdio: ['ignore', 2, 2] });
}

/**
 * Exports the preview for production, unless `SKIP_BUILD` is set, and serves it on a free port
 * until the process exits. Returns its origin.
 */
export async function servePreview(): Promise<string> {
  if (!process.env.SKIP_BUILD) buildPreview();
  const server = createServer((request, response) =>
    handleRequest(request, response, SERVER_CONFIG),
  );
  await once(server.listen(0, HOST).unref(), 'listening');
  const { port } = server.address() as AddressInfo;
  return `http://${HOST}:${port}`;
}
