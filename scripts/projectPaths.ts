import path from 'node:path';

export const PROJECT_ROOT = path.join(__dirname, '..');
export const CONTENT_DIRECTORY = path.join(PROJECT_ROOT, 'content');
export const ASSETS_DIRECTORY = path.join(PROJECT_ROOT, 'assets');
/** Git-ignored output of exports, screenshots and review sheets. */
export const BUILD_DIRECTORY = path.join(PROJECT_ROOT, 'build');
