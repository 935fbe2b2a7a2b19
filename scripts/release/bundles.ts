import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import { runExpo } from './runExpo';

const PLATFORMS = ['ios', 'android'] as const;

/** Hermes publishes its Linux compiler for x64 only. Elsewhere the bundle stays JavaScript. */
const HAS_HERMES_COMPILER = process.platform !== 'linux' || process.arch === 'x64';

export interface Bundle {
  platform: (typeof PLATFORMS)[number];
  /** Paths from the project root, with a leading slash. */
  modulePaths: string[];
  codeBytes: number;
  assetBytes: number;
}

interface ExportMetadata {
  fileMetadata: Record<Bundle['platform'], { bundle: string; assets: { path: string }[] }>;
}

export function exportBundles(outputDirectory: string): void {
  runExpo('cli', [
    'export',
    ...PLATFORMS.flatMap((platform) => ['--platform', platform]),
    ...(HAS_HERMES_COMPILER ? [] : ['--no-bytecode']),
    ...['--output-dir', outputDirectory, '--source-maps'],
  ]);
}

export function readBundles(outputDirectory: string): Bundle[] {
  const readText = (file: string): string => readFileSync(path.join(outputDirectory, file), 'utf8');
  const getSize = (file: string): number => statSync(path.join(outputDirectory, file)).size;
  const { fileMetadata }: ExportMetadata = JSON.parse(readText('metadata.json'));

  return PLATFORMS.map((platform) => {
    const { bundle, assets } = fileMetadata[platform];
    return {
      platform,
      modulePaths: JSON.parse(readText(`${bundle}.map`)).sources,
      codeBytes: getSize(bundle),
      assetBytes: assets.reduce((sum, asset) => sum + getSize(asset.path), 0),
    };
  });
}
