import { readdirSync } from 'node:fs';
import path from 'node:path';

import { PROJECT_ROOT } from '../projectPaths';

/** Returns the absolute paths of the TypeScript files under a directory of the project. */
export function listSourceFiles(directory: string): string[] {
  return readdirSync(path.join(PROJECT_ROOT, directory), { recursive: true, encoding: 'utf8' })
    .filter((fileName) => /\.tsx?$/.test(fileName))
    .map((fileName) => path.join(PROJECT_ROOT, directory, fileName));
}
